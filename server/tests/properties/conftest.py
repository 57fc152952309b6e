"""The default run is seeded and short. For random seeds and more examples, run:

pytest tests/properties --hypothesis-profile=thorough
"""

import pytest
from hypothesis import HealthCheck, settings

pytest.register_assert_rewrite("tests.properties.asset_invariants")

settings.register_profile(
    "quick",
    max_examples=20,
    stateful_step_count=12,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
settings.register_profile(
    "thorough",
    settings.get_profile("quick"),
    max_examples=100,
    stateful_step_count=30,
    derandomize=False,
)
settings.load_profile("quick")
