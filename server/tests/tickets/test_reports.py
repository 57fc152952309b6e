from uuid import uuid4

import pytest

from tests.support.database import count_rows
from tests.support.factories import AssetFactory
from tests.support.tickets import post_report, report_ticket
from wardfix.assets.models import AssetEvent, AssetStatus
from wardfix.tickets.models import Ticket


def test_report_keeps_what_the_reporter_entered(nurse, asset):
    entered_fields = {
        "description": "输液泵 <b>alarm</b> 100%; --",
        "urgency": "urgent",
        "contactExtension": "4417",
    }

    ticket = report_ticket(nurse, asset, **entered_fields)

    assert {name: ticket[name] for name in entered_fields} == entered_fields


def test_report_by_equipment_staff_belongs_to_the_assets_department(engineer, asset, ward):
    assert report_ticket(engineer, asset)["departmentId"] == str(ward.id)


def test_report_is_recorded_in_the_assets_history(nurse, asset):
    report_ticket(nurse, asset)

    assert count_rows(AssetEvent, AssetEvent.actor_id == nurse.id) == 1


def test_ticket_numbers_are_sequential(ticket_driver):
    first_ticket, second_ticket = ticket_driver.create_ticket(), ticket_driver.create_ticket()

    assert second_ticket["ticketNumber"] == first_ticket["ticketNumber"] + 1


def test_second_report_names_the_open_ticket(nurse, asset):
    ticket = report_ticket(nurse, asset)

    response = post_report(nurse, asset)

    assert (response.status_code, response.json["code"]) == (409, "open_ticket_exists")
    assert response.json["ticketId"] == ticket["id"]


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_asset_can_be_reported_again_after_its_ticket_ends(ticket_driver, nurse, asset, status):
    ticket_driver.create_ticket(status, asset)

    assert post_report(nurse, asset).status_code == 201


def test_scrapped_asset_cannot_be_reported(nurse, ward):
    response = post_report(nurse, AssetFactory(department=ward, status=AssetStatus.SCRAPPED))

    assert (response.status_code, response.json["code"]) == (409, "asset_scrapped")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("description", "Dead"),
        ("description", "   a    "),
        ("description", "x" * 501),
        ("description", "Broken\x00"),
        ("urgency", "critical"),
        ("contactExtension", "1" * 31),
        ("assetId", "690123"),
    ],
)
def test_invalid_report_names_the_field(nurse, asset, field_name, value):
    response = post_report(nurse, asset, **{field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


def test_repeated_report_returns_the_current_ticket(ticket_driver, nurse, asset):
    request_id = uuid4()
    ticket = ticket_driver.create_ticket("closed", asset, id=request_id)

    repeated_ticket = report_ticket(nurse, asset, id=request_id)

    assert (repeated_ticket["id"], repeated_ticket["status"]) == (ticket["id"], "closed")
    assert count_rows(Ticket) == 1


def test_report_with_another_users_id_is_refused(nurse, asset, other_ward_nurse):
    ticket = report_ticket(nurse, asset)
    other_asset = AssetFactory(department=other_ward_nurse.department)

    response = post_report(other_ward_nurse, other_asset, id=ticket["id"])

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_report_with_the_id_of_another_assets_ticket_is_refused(nurse, ward, asset):
    ticket = report_ticket(nurse, asset)

    response = post_report(nurse, AssetFactory(department=ward), id=ticket["id"])

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")
