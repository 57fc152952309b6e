from uuid import uuid4

import pytest

from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import EngineerFactory
from tests.support.tickets import apply_action, fetch_ticket, post_action


def update_user(admin, user, **fields):
    response = create_client(admin).patch(f"/users/{user.id}", json=fields)
    assert response.status_code == 200, response.json


def list_engineers(user, **query):
    return create_client(user).get("/engineers", query_string=query).json["items"]


def test_dispatch_needs_an_active_engineer(ticket_driver, admin, nurse):
    ticket = ticket_driver.create_ticket("submitted")
    invalid_ids = [nurse.id, uuid4(), EngineerFactory(active=False).id]

    responses = [post_action(admin, ticket, "dispatch")] + [
        post_action(admin, ticket, "dispatch", assigneeId=user_id) for user_id in invalid_ids
    ]

    assert [list(response.json["fieldErrors"]) for response in responses] == [["assigneeId"]] * 4


def test_transfer_to_the_current_assignee_is_refused(ticket_driver, engineer):
    ticket = ticket_driver.create_ticket("accepted")

    response = post_action(engineer, ticket, "transfer", assigneeId=engineer.id, note="Later.")

    assert list(response.json["fieldErrors"]) == ["assigneeId"]


@pytest.mark.parametrize("status", ["dispatched", "accepted", "in_repair"])
@pytest.mark.parametrize("user_change", [{"active": False}, {"roles": ["approver"]}])
def test_former_engineers_ticket_returns_to_dispatch(
    ticket_driver, admin, engineer, status, user_change
):
    ticket = ticket_driver.create_ticket(status)

    update_user(admin, engineer, **user_change)

    released_ticket = fetch_ticket(admin, ticket)
    assert (released_ticket["status"], released_ticket["assigneeId"]) == ("submitted", None)
    assert released_ticket["version"] == ticket["version"] + 1
    event = released_ticket["events"][-1]
    assert (event["type"], event["assigneeName"]) == ("unassigned", engineer.name)


@pytest.mark.parametrize("status", ["awaiting_approval", "repaired", "closed"])
def test_recorded_repair_keeps_its_deactivated_engineer(ticket_driver, admin, engineer, status):
    ticket = ticket_driver.create_ticket(status)

    update_user(admin, engineer, active=False)

    ticket = fetch_ticket(admin, ticket)
    assert (ticket["status"], ticket["assigneeId"]) == (status, str(engineer.id))


@pytest.mark.parametrize(
    ("status", "action", "user_fixture"),
    [("awaiting_approval", "reject", "ward_approver"), ("repaired", "sendback", "nurse")],
)
def test_repair_returned_to_a_deactivated_engineer_goes_to_dispatch(
    request, ticket_driver, status, action, user_fixture
):
    ticket = ticket_driver.create_ticket(status)
    update_user(ticket_driver.admin, ticket_driver.engineer, active=False)

    ticket = apply_action(request.getfixturevalue(user_fixture), ticket, action, note="Redo it.")

    assert (ticket["status"], ticket["assigneeId"]) == ("submitted", None)


def test_engineers_are_listed_with_their_load_least_loaded_first(ticket_driver, admin, engineer):
    idle_engineer = EngineerFactory(name="Zoe Young")
    EngineerFactory(active=False)
    ticket_driver.create_ticket("dispatched", urgency="urgent")
    ticket_driver.create_ticket("in_repair")
    ticket_driver.create_ticket("repaired", urgency="urgent")

    items = list_engineers(admin)

    loads = [(item["name"], item["openTicketCount"], item["urgentTicketCount"]) for item in items]
    assert loads == [(idle_engineer.name, 0, 0), (engineer.name, 2, 1)]


def test_engineer_list_marks_who_repaired_the_asset_before(ticket_driver, admin, engineer, asset):
    ticket_driver.create_ticket("closed", asset)
    ticket_driver.engineer = EngineerFactory()
    ticket_driver.create_ticket("closed")
    ticket = ticket_driver.create_ticket("dispatched", asset)

    items = list_engineers(admin, ticketId=ticket["id"])

    assert [item["name"] for item in items if item["hasRepairedAsset"]] == [engineer.name]


def test_engineer_list_is_searched_by_name(admin):
    EngineerFactory(name="Daniel Reyes", email="d.reyes@nairobi.example")
    EngineerFactory(name="Priya Nair")

    assert [item["name"] for item in list_engineers(admin, q="NAIR")] == ["Priya Nair"]


def test_engineer_list_is_for_equipment_staff(nurse):
    assert create_client(nurse).get("/engineers").status_code == 403


def test_engineer_list_costs_at_most_three_statements(ticket_driver, admin):
    EngineerFactory.create_batch(4)
    ticket = ticket_driver.create_ticket()
    client = create_client(admin)

    with capture_statements() as statements:
        response = client.get("/engineers", query_string={"ticketId": ticket["id"]})

    assert len(response.json["items"]) == 5
    assert len(statements) <= 3
