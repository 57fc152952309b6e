from datetime import UTC, datetime

import pytest

from tests.support.client import create_client


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2026, 11, 20, 12, tzinfo=UTC), tick=False)


@pytest.fixture
def get_statistics(admin):
    return lambda user=admin, **query: create_client(user).get("/stats", query_string=query).json
