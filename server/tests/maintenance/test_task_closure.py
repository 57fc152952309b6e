from datetime import date
from functools import partial
from uuid import uuid4

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.database import count_rows
from tests.support.factories import EngineerFactory, TicketFactory
from tests.support.maintenance_factories import PmTaskFactory
from wardfix.maintenance.models import IS_TASK_DONE, IS_TASK_OPEN, PmTask
from wardfix.tickets.models import Ticket

FAILURE = {"results": [True, False], "note": "Battery lasted 18 minutes."}


@pytest.fixture
def client(engineer):
    return create_client(engineer)


def close_task(client, task, **fields):
    return client.post(f"/pm-tasks/{task.id}/close", json={"results": [True, True], **fields})


def test_closed_task_records_the_results_and_the_engineer(client, task, engineer):
    closed_task = close_task(client, task, note="Cleaned the sensor.").json

    assert closed_task["status"] == "done"
    assert closed_task["results"] == [True, True]
    assert closed_task["note"] == "Cleaned the sensor."
    assert closed_task["doneByName"] == engineer.name
    assert closed_task["ticketId"] is None


def test_interval_counts_from_the_closing_day(client):
    late_task = PmTaskFactory(plan__next_due=date(2026, 1, 1))

    assert close_task(client, late_task).json["nextDue"] == "2026-04-09"


def test_closing_day_is_in_the_hospital_time_zone(engineer, task, settings):
    settings.time_zone = "Pacific/Auckland"

    assert close_task(create_client(engineer), task).json["nextDue"] == "2026-04-10"


def test_next_task_of_an_unassigned_plan_stays_unassigned(client, task):
    close_task(client, task)

    [next_task] = client.get("/pm-tasks").json["items"]
    assert (next_task["dueDate"], next_task["assigneeId"]) == ("2026-04-09", None)


def test_concurrent_retries_close_once(client, task):
    responses = run_concurrently([partial(close_task, client, task, id=uuid4(), **FAILURE)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert count_rows(PmTask) == 2
    assert len(client.get(f"/tickets/{responses[0].json['ticketId']}").json["events"]) == 1


def test_one_of_several_concurrent_engineers_closes_the_task(task):
    clients = [create_client(engineer) for engineer in EngineerFactory.create_batch(4)]

    responses = run_concurrently([partial(close_task, client, task) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert (count_rows(PmTask, IS_TASK_DONE), count_rows(PmTask, IS_TASK_OPEN)) == (1, 1)


def test_concurrent_pause_leaves_no_open_task(client, task, admin):
    pause_plan = partial(
        create_client(admin).patch, f"/pm-plans/{task.plan_id}", json={"active": False}
    )

    _, close_response = run_concurrently([pause_plan, partial(close_task, client, task)])

    assert close_response.status_code in {200, 404}
    assert count_rows(PmTask, IS_TASK_OPEN) == 0


def test_closed_task_refuses_other_results(client, task):
    close_task(client, task, id=uuid4())

    response = close_task(client, task, id=uuid4(), **FAILURE)

    assert (response.status_code, response.json["code"]) == (409, "pm_task_closed")


def test_checklist_edited_since_loading_is_a_conflict(client, task, admin):
    reordered_checklist = task.checklist[::-1]
    create_client(admin).patch(f"/pm-plans/{task.plan_id}", json={"checklist": reordered_checklist})

    response = close_task(client, task, checklist=task.checklist)

    assert (response.status_code, response.json["code"]) == (409, "checklist_changed")
    assert close_task(client, task, checklist=reordered_checklist).status_code == 200


@pytest.mark.parametrize("results", [[], [True], [True, None], [True, True, True]])
def test_every_item_needs_one_result(client, task, results):
    assert close_task(client, task, results=results).status_code == 422
    assert count_rows(PmTask, IS_TASK_DONE) == 0


def test_failed_check_needs_a_note(client, task):
    response = close_task(client, task, results=[True, False], note=" ")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["note"])


def test_failed_check_reports_a_repair(client, task):
    closed_task = close_task(client, task, **FAILURE).json

    ticket = client.get(f"/tickets/{closed_task['ticketId']}").json
    assert ticket["ticketNumber"] == closed_task["ticketNumber"]
    assert ticket["description"] == (
        "Failed in maintenance: Battery lasts 60 minutes\nBattery lasted 18 minutes."
    )


def test_failed_check_links_to_an_open_ticket(client, task, asset):
    ticket = TicketFactory(asset=asset)

    assert close_task(client, task, **FAILURE).json["ticketId"] == str(ticket.id)
    assert count_rows(Ticket) == 1


def test_long_description_is_truncated_to_the_note_limit(client):
    task = PmTaskFactory(plan__checklist=["x" * 200] * 100)

    ticket_id = close_task(client, task, results=[False] * 100, note="Flooded.").json["ticketId"]

    assert len(client.get(f"/tickets/{ticket_id}").json["description"]) == 2000


def test_only_the_assignee_closes_an_assigned_task(client):
    assignee = EngineerFactory()
    task = PmTaskFactory(plan__assignee_id=assignee.id)

    assert close_task(client, task).status_code == 403
    assert close_task(create_client(assignee), task).status_code == 200


def test_only_engineers_close_tasks(task, admin, nurse):
    assert close_task(create_client(admin), task).status_code == 403
    assert close_task(create_client(nurse), task).status_code == 404
