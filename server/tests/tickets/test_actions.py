from uuid import uuid4

import pytest

from tests.support.factories import AssetFactory, EngineerFactory
from tests.support.tickets import apply_action, build_repair, fetch_ticket, post_action
from wardfix.assets.models import AssetStatus
from wardfix.common.database import db
from wardfix.tickets.models import Ticket


def test_each_action_adds_one_event_and_one_version(ticket_driver):
    ticket = ticket_driver.create_ticket("closed")

    expected_types = ["created", "dispatched", "accepted", "started", "repaired", "signed_off"]
    assert [event["type"] for event in ticket["events"]] == expected_types
    assert ticket["version"] == 6


def test_signoff_returns_the_asset_to_use(ticket_driver, ward):
    asset = AssetFactory(department=ward, status=AssetStatus.IDLE)

    assert ticket_driver.create_ticket("closed", asset)["asset"]["status"] == "in_use"


@pytest.mark.parametrize("status", ["in_use", "idle", "out_of_service"])
def test_cancel_restores_the_assets_status(ticket_driver, ward, status):
    asset = AssetFactory(department=ward, status=status)

    assert ticket_driver.create_ticket("cancelled", asset)["asset"]["status"] == status


@pytest.mark.parametrize(
    ("status", "action", "user_fixture"),
    [
        ("submitted", "cancel", "nurse"),
        ("submitted", "cancel", "admin"),
        ("accepted", "transfer", "engineer"),
        ("in_repair", "hold", "engineer"),
        ("awaiting_approval", "reject", "ward_approver"),
        ("repaired", "sendback", "admin"),
        ("repaired", "signoff", "admin"),
    ],
)
def test_action_needs_a_reason(request, ticket_driver, status, action, user_fixture):
    ticket = ticket_driver.create_ticket(status)

    response = post_action(request.getfixturevalue(user_fixture), ticket, action, note="  ")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["note"])


def test_ticket_says_whose_signoff_needs_a_reason(ticket_driver, nurse, admin):
    ticket = ticket_driver.create_ticket("repaired")

    assert fetch_ticket(admin, ticket)["isSignoffNoteRequired"] is True
    assert fetch_ticket(nurse, ticket)["isSignoffNoteRequired"] is False


def test_department_sees_the_hold_reason(ticket_driver, engineer, nurse):
    ticket = ticket_driver.create_ticket("in_repair")

    apply_action(engineer, ticket, "hold", note="Waiting for parts")

    assert fetch_ticket(nurse, ticket)["holdReason"] == "Waiting for parts"


@pytest.mark.parametrize("action", ["resume", "record", "transfer"])
def test_action_ends_a_hold(ticket_driver, engineer, action):
    ticket = ticket_driver.create_ticket("in_repair")
    ticket = apply_action(engineer, ticket, "hold", note="Waiting for parts")
    fields = {"note": "A reason.", "assigneeId": EngineerFactory().id, "repair": build_repair()}

    assert apply_action(engineer, ticket, action, **fields)["holdReason"] is None


def test_second_acceptance_keeps_the_first_acceptance_time(ticket_driver, engineer):
    colleague = EngineerFactory()
    ticket = ticket_driver.create_ticket("accepted")
    first_acceptance_time = ticket["statusChangedAt"]

    ticket = apply_action(engineer, ticket, "transfer", assigneeId=colleague.id, note="On leave.")
    apply_action(colleague, ticket, "accept")

    assert db.session.get(Ticket, ticket["id"]).accepted_at.isoformat() == first_acceptance_time


def test_stale_version_is_reported_before_state_and_role(ticket_driver, nurse):
    stale_ticket = ticket_driver.create_ticket("submitted")
    ticket_driver.advance_ticket(stale_ticket, "accepted")

    response = post_action(nurse, stale_ticket, "dispatch")

    assert (response.status_code, response.json["code"]) == (409, "version_conflict")


def test_repeated_action_returns_the_current_ticket_without_a_conflict(ticket_driver, engineer):
    request_id = uuid4()
    stale_ticket = ticket_driver.create_ticket("dispatched")
    ticket = apply_action(engineer, stale_ticket, "accept", id=request_id)
    ticket = ticket_driver.advance_ticket(ticket, "in_repair")

    assert apply_action(engineer, stale_ticket, "accept", id=request_id) == ticket


def test_id_of_a_refused_action_can_be_used_again(ticket_driver, nurse):
    request_id = uuid4()
    ticket = ticket_driver.create_ticket("repaired")
    post_action(nurse, ticket, "sendback", id=request_id)

    ticket = apply_action(nurse, ticket, "sendback", id=request_id, note="Still broken.")

    assert ticket["status"] == "in_repair"


def test_id_of_a_different_action_is_refused(ticket_driver, engineer):
    ticket = ticket_driver.create_ticket("accepted")

    response = post_action(engineer, ticket, "start", id=ticket["events"][-1]["id"])

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_id_of_another_tickets_action_is_refused(ticket_driver, engineer):
    used_id = ticket_driver.create_ticket("accepted")["events"][-1]["id"]
    ticket = ticket_driver.create_ticket("dispatched")

    response = post_action(engineer, ticket, "accept", id=used_id)

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_action_on_an_unknown_ticket_is_not_found(admin):
    assert post_action(admin, {"id": uuid4(), "version": 1}, "accept").status_code == 404
