from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.database import count_rows
from tests.support.locks import run_in_lock_order
from tests.support.maintenance_factories import PmPlanFactory, PmTaskFactory
from tests.support.tickets import build_repair, build_report, fetch_ticket
from wardfix.tickets.models import Ticket

REQUEST_COUNT = 20


def build_post(user, path, body):
    return partial(create_client(user).post, path, json=body)


def build_deactivation(admin, user):
    return partial(create_client(admin).patch, f"/users/{user.id}", json={"active": False})


def post_concurrently(user, path, body):
    """Return the number of responses for each status code and error code."""
    responses = run_concurrently([build_post(user, path, body) for _ in range(REQUEST_COUNT)])
    return Counter((response.status_code, response.json.get("code")) for response in responses)


def test_simultaneous_reports_of_one_asset_make_one_ticket(nurse, asset):
    results = post_concurrently(nurse, "/tickets", build_report(asset))

    assert results == {(201, None): 1, (409, "open_ticket_exists"): REQUEST_COUNT - 1}
    assert count_rows(Ticket) == 1


def test_simultaneous_retries_of_one_report_all_succeed(nurse, asset):
    results = post_concurrently(nurse, "/tickets", build_report(asset, id=uuid4()))

    assert results == {(201, None): REQUEST_COUNT}
    assert count_rows(Ticket) == 1


def test_simultaneous_actions_on_one_version_make_one_change(ticket_driver, engineer):
    ticket = ticket_driver.create_ticket("in_repair")
    body = {"type": "save_draft", "version": ticket["version"], "repair": build_repair()}

    results = post_concurrently(engineer, f"/tickets/{ticket['id']}/actions", body)

    assert results == {(200, None): 1, (409, "version_conflict"): REQUEST_COUNT - 1}
    updated_ticket = fetch_ticket(engineer, ticket)
    assert len(updated_ticket["events"]) == len(ticket["events"]) + 1
    assert len(updated_ticket["parts"]) == 1


def test_simultaneous_retries_of_one_action_all_succeed(ticket_driver, engineer):
    ticket = ticket_driver.create_ticket("dispatched")
    body = {"id": uuid4(), "type": "accept", "version": ticket["version"]}

    results = post_concurrently(engineer, f"/tickets/{ticket['id']}/actions", body)

    assert results == {(200, None): REQUEST_COUNT}
    assert fetch_ticket(engineer, ticket)["version"] == ticket["version"] + 1


def test_dispatches_during_a_deactivation_leave_the_engineer_no_ticket(
    ticket_driver, admin, engineer
):
    body = {"type": "dispatch", "version": 1, "assigneeId": engineer.id}
    dispatches = [
        build_post(admin, f"/tickets/{ticket_driver.create_ticket()['id']}/actions", body)
        for _ in range(8)
    ]
    deactivate = build_deactivation(admin, engineer)

    deactivation_response, *dispatch_responses = run_concurrently([deactivate, *dispatches])

    assert deactivation_response.status_code == 200
    assert {response.status_code for response in dispatch_responses} <= {200, 422}
    assert count_rows(Ticket, Ticket.assignee_id == engineer.id) == 0


@pytest.mark.parametrize(
    ("status", "action"), [("submitted", "dispatch"), ("repaired", "sendback")]
)
def test_assignment_and_deactivation_that_lock_the_same_asset_do_not_deadlock(
    ticket_driver, admin, engineer, asset, status, action
):
    PmPlanFactory(asset=asset, assignee_id=engineer.id)
    ticket = ticket_driver.create_ticket(status, asset)
    body = {"type": action, "version": ticket["version"], "assigneeId": engineer.id, "note": "Leak"}

    responses = run_in_lock_order(
        asset,
        build_post(admin, f"/tickets/{ticket['id']}/actions", body),
        build_deactivation(admin, engineer),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert fetch_ticket(admin, ticket)["status"] == "submitted"


def test_failed_check_and_deactivation_do_not_deadlock(ticket_driver, admin, engineer, asset):
    task = PmTaskFactory(plan=PmPlanFactory(asset=asset, assignee_id=engineer.id))
    ticket = ticket_driver.create_ticket("repaired", asset)
    body = {"results": [True, False], "note": "Battery is flat."}

    responses = run_in_lock_order(
        asset,
        build_post(engineer, f"/pm-tasks/{task.id}/close", body),
        build_deactivation(admin, engineer),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert fetch_ticket(admin, ticket)["status"] == "submitted"
