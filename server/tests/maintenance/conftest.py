from datetime import UTC, datetime

import pytest

from tests.support.maintenance_factories import PmTaskFactory


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2026, 3, 10, 12, tzinfo=UTC))


@pytest.fixture
def task(asset):
    """An unassigned task with two checks, due today, of a plan with a 30-day interval."""
    return PmTaskFactory(plan__asset=asset)


@pytest.fixture
def schedule():
    return {"intervalDays": 90, "checklist": ["Casing", "Alarms"], "nextDue": "2026-04-01"}
