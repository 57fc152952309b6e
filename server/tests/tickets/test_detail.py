from datetime import timedelta

import pytest

from tests.support.client import create_client
from tests.support.database import reload_record
from tests.support.factories import AssetFactory, DepartmentFactory, TicketFactory
from tests.support.tickets import build_repair, fetch_ticket
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.media.models import Photo
from wardfix.settings.queries import get_today


def create_past_repair(asset, age_days, **fields):
    closed_at = get_current_time() - timedelta(days=age_days)
    return TicketFactory(
        is_closed=True, asset=asset, created_at=closed_at, closed_at=closed_at, **fields
    )


def test_other_department_cannot_read_a_ticket(ticket_driver, other_ward_nurse):
    ticket = ticket_driver.create_ticket()

    assert create_client(other_ward_nurse).get(f"/tickets/{ticket['id']}").status_code == 404


def test_detail_lists_only_the_tickets_own_photos(ticket_driver, nurse):
    ticket, other_ticket = ticket_driver.create_ticket(), ticket_driver.create_ticket()
    photo = Photo(
        owner_type="ticket", ticket_id=ticket["id"], photo_type="fault", uploaded_by=nurse.id
    )
    db.session.add(photo)
    db.session.commit()

    assert [item["url"] for item in fetch_ticket(nurse, ticket)["photos"]] == [photo.url]
    assert fetch_ticket(nurse, other_ticket)["photos"] == []


def test_detail_has_the_work_start_time(ticket_driver):
    started_ticket = ticket_driver.create_ticket("in_repair")

    ticket = ticket_driver.advance_ticket(started_ticket, "repaired")

    assert ticket["workStartedAt"] == started_ticket["statusChangedAt"]


def test_earlier_repairs_are_the_latest_five(ticket_driver, asset):
    repairs = [create_past_repair(asset, age_days) for age_days in range(1, 7)]

    ticket = ticket_driver.create_ticket("closed", asset)

    listed_ids = [repair["ticketId"] for repair in ticket["earlierRepairs"]]
    assert listed_ids == [str(repair.id) for repair in repairs[:5]]


def test_previous_owners_repair_shows_without_its_ticket(ticket_driver, asset):
    create_past_repair(asset, 30, department_id=DepartmentFactory().id)

    [repair] = ticket_driver.create_ticket("submitted", asset)["earlierRepairs"]

    assert (repair["ticketId"], repair["workDone"]) == (None, "Replaced the battery.")


def test_previous_owner_does_not_see_the_assets_new_location(ticket_driver, nurse, asset):
    ticket = ticket_driver.create_ticket("closed", asset)
    reload_record(asset).department = DepartmentFactory()
    asset.location = "Bay 2"
    db.session.commit()

    ticket = fetch_ticket(nurse, ticket)

    assert (ticket["assetLocation"], ticket["isAssetVisible"]) == (None, False)


def test_previous_owner_does_not_see_the_assets_status_or_price(ticket_driver, nurse, asset):
    ticket = ticket_driver.create_ticket("closed", asset)
    reload_record(asset).department = DepartmentFactory()
    asset.price = 900
    db.session.commit()

    shown_asset = fetch_ticket(nurse, ticket)["asset"]

    assert shown_asset.items() >= {"name": asset.name, "status": None, "price": None}.items()


def test_recent_repair_count_covers_90_days(ticket_driver, asset):
    for age_days in (91, 89, 10):
        create_past_repair(asset, age_days)
    ticket_driver.create_ticket("cancelled", asset)

    assert ticket_driver.create_ticket("submitted", asset)["recentRepairCount"] == 3


@pytest.mark.parametrize(("remaining_days", "expected"), [(0, True), (-1, False)])
@pytest.mark.usefixtures("fixed_date")
def test_warranty_includes_its_last_day(ticket_driver, ward, remaining_days, expected):
    asset = AssetFactory(department=ward, warranty_end=get_today() + timedelta(remaining_days))

    assert ticket_driver.create_ticket("submitted", asset)["isUnderWarranty"] is expected


@pytest.fixture
def create_model_ticket(ticket_driver, ward):
    def create_ticket(model, status, part_name="Battery", unit_cost="100"):
        repair = build_repair(parts=[{"name": part_name, "qty": 1, "unitCost": unit_cost}])
        asset = AssetFactory(department=ward, model=model)
        return ticket_driver.create_ticket(status, asset, repair)

    return create_ticket


def test_part_suggestions_have_the_last_price_for_the_same_model(create_model_ticket):
    create_model_ticket("VP-700", "closed", "battery", "100")
    create_model_ticket("VP-700", "closed", "Battery", "135")
    create_model_ticket("SP-220", "closed", "Keypad", "98")

    ticket = create_model_ticket("VP-700", "in_repair")

    assert ticket["partSuggestions"] == [{"name": "Battery", "unitCost": "135.00"}]


def test_assets_without_a_model_share_no_part_suggestions(create_model_ticket):
    create_model_ticket(None, "closed")

    assert create_model_ticket(None, "in_repair")["partSuggestions"] == []


def test_asset_keeps_its_own_part_suggestions_when_its_model_changes(ticket_driver, asset):
    [part] = ticket_driver.create_ticket("closed", asset)["parts"]
    reload_record(asset).model = "VP-900"

    ticket = ticket_driver.create_ticket("in_repair", asset)

    assert [suggestion["name"] for suggestion in ticket["partSuggestions"]] == [part["name"]]


def test_part_suggestions_are_only_for_the_assignee(create_model_ticket, nurse):
    create_model_ticket("VP-700", "closed")

    ticket = fetch_ticket(nurse, create_model_ticket("VP-700", "in_repair"))

    assert ticket["partSuggestions"] == []
