"""The repair loop, from a scanned report to sign-off."""

from tests.support.client import create_client
from tests.support.database import count_rows, reload_record
from tests.support.factories import AssetFactory, EngineerFactory
from tests.support.tickets import (
    apply_action,
    build_repair,
    fetch_ticket,
    list_tickets,
    post_action,
    post_report,
    report_ticket,
)
from wardfix.tickets.models import Ticket


def list_required_actions(user):
    return [(item["id"], item["requiredAction"]) for item in list_tickets(user, "messages")]


def test_scanned_report_puts_the_asset_under_repair_and_asks_for_dispatch(ward, nurse, admin):
    asset = AssetFactory(department=ward, barcode="690123")

    scanned_asset = create_client(nurse).get("/assets/by-code/690123").json
    ticket = report_ticket(nurse, asset, assetId=scanned_asset["id"])

    assert ticket["status"] == "submitted"
    assert reload_record(asset).status == "under_repair"
    assert list_required_actions(admin) == [(ticket["id"], "dispatch")]


def test_another_departments_asset_can_be_neither_scanned_nor_reported(nurse):
    asset = AssetFactory(barcode="690123")

    scan_response = create_client(nurse).get("/assets/by-code/690123")
    report_response = post_report(nurse, asset)

    assert scan_response.json["code"] == "asset_in_other_department"
    assert report_response.status_code == 404
    assert count_rows(Ticket) == 0


def test_dispatch_asks_the_engineer_to_accept(ticket_driver, admin, engineer):
    ticket = ticket_driver.create_ticket("submitted")

    apply_action(admin, ticket, "dispatch", assigneeId=engineer.id)

    assert list_required_actions(engineer) == [(ticket["id"], "accept")]


def test_transfer_changes_the_assignee_and_shows_in_the_timeline(ticket_driver, engineer):
    colleague = EngineerFactory(name="Priya Nair")
    ticket = ticket_driver.create_ticket("accepted")

    ticket = apply_action(engineer, ticket, "transfer", assigneeId=colleague.id, note="On leave.")

    assert (ticket["status"], ticket["assigneeId"]) == ("dispatched", str(colleague.id))
    event = ticket["events"][-1]
    assert (event["type"], event["note"]) == ("transferred", "On leave.")
    assert (event["actorName"], event["assigneeName"]) == (engineer.name, "Priya Nair")


def test_cost_at_the_limit_needs_no_approval(ticket_driver, engineer):
    ticket = ticket_driver.create_ticket("in_repair")
    parts = [
        {"name": "Flow sensor", "qty": 2, "unitCost": "1500"},
        {"name": "Expiratory valve", "qty": 1, "unitCost": "2000"},
    ]

    ticket = apply_action(engineer, ticket, "record", repair=build_repair(parts=parts))

    assert (ticket["totalCost"], ticket["status"]) == ("5000.00", "repaired")


def test_cost_over_the_limit_waits_in_my_approvals(ticket_driver, engineer, ward_approver):
    ticket = ticket_driver.create_ticket("in_repair")

    ticket = apply_action(engineer, ticket, "record", repair=build_repair("5200"))

    assert ticket["status"] == "awaiting_approval"
    [item] = create_client(ward_approver).get("/approvals").json["items"]
    assert (item["type"], item["id"]) == ("repair", ticket["id"])


def test_send_back_without_a_reason_is_blocked(ticket_driver, nurse):
    ticket = ticket_driver.create_ticket("repaired")

    response = post_action(nurse, ticket, "sendback")

    assert response.status_code == 422
    assert fetch_ticket(nurse, ticket)["status"] == "repaired"


def test_send_back_with_a_reason_returns_the_ticket_to_repair(ticket_driver, nurse):
    ticket = ticket_driver.create_ticket("repaired")

    ticket = apply_action(nurse, ticket, "sendback", note="Still does not close.")

    assert ticket["status"] == "in_repair"
