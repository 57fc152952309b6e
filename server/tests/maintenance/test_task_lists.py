from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import EngineerFactory, TicketFactory
from tests.support.maintenance_factories import PmTaskFactory
from wardfix.maintenance.counts import DueTaskCounts, count_due_tasks


def list_tasks(user, **query):
    return create_client(user).get("/pm-tasks", query_string=query).json["items"]


def list_task_ids(user, **query):
    return [task["id"] for task in list_tasks(user, **query)]


@pytest.fixture
def mixed_tasks(engineer):
    PmTaskFactory(due_date=date(2026, 3, 11), assignee_id=engineer.id)
    PmTaskFactory(due_date=date(2026, 3, 8), assignee_id=engineer.id)
    PmTaskFactory(due_date=date(2026, 3, 9), assignee_id=EngineerFactory().id)
    PmTaskFactory(due_date=date(2026, 3, 10))
    PmTaskFactory(due_date=date(2026, 3, 1), is_done=True)


def test_every_open_task_is_listed_earliest_first(engineer, mixed_tasks):
    tasks = list_tasks(engineer, status="due")

    assert [task["daysUntilDue"] for task in tasks] == [-2, -1, 0, 1]
    assert [task["isOverdue"] for task in tasks] == [True, True, False, False]


@pytest.mark.parametrize(("can_close", "expected_days"), [(True, [-2, 0, 1]), (False, [-1])])
def test_engineer_can_close_own_and_unassigned_tasks(
    engineer, mixed_tasks, can_close, expected_days
):
    tasks = list_tasks(engineer, canClose=can_close)

    assert [task["daysUntilDue"] for task in tasks] == expected_days
    assert {task["canClose"] for task in tasks} == {can_close}


def test_engineer_counts_own_and_unassigned_tasks(engineer, mixed_tasks):
    assert count_due_tasks(engineer) == DueTaskCounts(overdue_count=1, today_count=1)


def test_administrator_counts_all_tasks(admin, mixed_tasks):
    assert count_due_tasks(admin) == DueTaskCounts(overdue_count=2, today_count=1)


def test_other_users_count_nothing_without_a_statement(nurse, mixed_tasks):
    with capture_statements() as statements:
        assert count_due_tasks(nurse) == DueTaskCounts(overdue_count=0, today_count=0)

    assert statements == []


def test_overdue_follows_the_hospital_time_zone(engineer, task, settings):
    settings.time_zone = "Pacific/Auckland"

    assert [task["isOverdue"] for task in list_tasks(engineer)] == [True]


def test_repeated_list_request_uses_the_new_date(engineer, task, time_machine):
    [first_row] = list_tasks(engineer)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=1))

    [second_row] = list_tasks(engineer)

    assert second_row["daysUntilDue"] == first_row["daysUntilDue"] - 1


def test_finished_tasks_are_listed_latest_first(engineer):
    earlier_task = PmTaskFactory(is_done=True, done_at=datetime(2026, 1, 1, tzinfo=UTC))
    later_task = PmTaskFactory(is_done=True)

    assert list_task_ids(engineer, status="done") == [str(later_task.id), str(earlier_task.id)]


def test_list_filters_by_plan_or_asset(engineer, task):
    PmTaskFactory()

    assert list_task_ids(engineer, planId=task.plan_id) == [str(task.id)]
    assert list_task_ids(engineer, assetId=task.asset_id) == [str(task.id)]


def test_department_sees_only_finished_tasks_of_its_assets(nurse, asset, task):
    own_task = PmTaskFactory(is_done=True, plan__asset=asset)
    other_task = PmTaskFactory(is_done=True)

    assert list_task_ids(nurse, status="done") == [str(own_task.id)]
    assert list_task_ids(nurse, status="due") == []
    assert create_client(nurse).get(f"/pm-tasks/{other_task.id}").status_code == 404


def test_ticket_of_a_previous_owner_is_not_linked(nurse, asset):
    task = PmTaskFactory(is_done=True, plan__asset=asset, ticket_id=TicketFactory().id)

    assert create_client(nurse).get(f"/pm-tasks/{task.id}").json["ticketId"] is None
