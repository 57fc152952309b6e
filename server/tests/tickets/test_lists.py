import pytest
import time_machine

from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, EngineerFactory, TicketFactory, UserFactory
from tests.support.tickets import apply_action, list_ticket_ids, list_tickets, post_comment
from wardfix.common.database import db

# For each view, a status in which the assignee sees a ticket there.
STATUS_BY_VIEW = {
    "messages": "dispatched",
    "pending": "accepted",
    "completed": "closed",
    "progress": "submitted",
}


def test_pending_sorts_urgent_first_then_oldest_first(ticket_driver, engineer):
    older_ticket = ticket_driver.create_ticket("in_repair")
    newer_ticket = ticket_driver.create_ticket("accepted")
    urgent_ticket = ticket_driver.create_ticket("in_repair", urgency="urgent")

    expected_ids = [urgent_ticket["id"], older_ticket["id"], newer_ticket["id"]]
    assert list_ticket_ids(engineer, "pending") == expected_ids


def test_pending_omits_other_engineers_tickets(ticket_driver):
    ticket_driver.create_ticket("in_repair")

    assert list_tickets(EngineerFactory(), "pending") == []


def test_users_with_the_same_roles_each_list_their_own_department(ticket_driver, nurse):
    ticket = ticket_driver.create_ticket("submitted")
    other_nurse = UserFactory(roles=nurse.roles)

    assert list_ticket_ids(nurse, "progress") == [ticket["id"]]
    assert list_ticket_ids(other_nurse, "progress") == []


def test_completed_lists_a_ticket_for_those_who_took_part(
    ticket_driver, ward, nurse, admin, engineer, ward_approver
):
    commenter, uninvolved_user = UserFactory.create_batch(2, department=ward)
    ticket = ticket_driver.create_ticket("dispatched")
    post_comment(commenter, ticket)
    ticket_driver.engineer = colleague = EngineerFactory()
    ticket = apply_action(admin, ticket, "transfer", assigneeId=colleague.id, note="On leave.")
    ticket = ticket_driver.advance_ticket(ticket, "awaiting_approval")
    ticket_driver.advance_ticket(apply_action(ward_approver, ticket, "approve"), "closed")

    for user in (nurse, admin, engineer, colleague, ward_approver, commenter):
        assert list_ticket_ids(user, "completed") == [ticket["id"]]
    assert list_tickets(uninvolved_user, "completed") == []


def test_completed_omits_open_and_cancelled_tickets(ticket_driver, nurse):
    ticket_driver.create_ticket("repaired")
    ticket_driver.create_ticket("cancelled")

    assert list_tickets(nurse, "completed") == []


def test_completed_hides_a_former_departments_tickets(ticket_driver, nurse, other_ward_nurse):
    ticket_driver.create_ticket("closed")

    nurse.department = other_ward_nurse.department
    db.session.commit()

    assert list_tickets(nurse, "completed") == []


def test_completed_date_range_includes_both_ends_in_the_hospitals_time_zone(
    ticket_driver, nurse, settings
):
    settings.time_zone = "America/New_York"
    ticket_ids = []
    for local_time in ("09T23:59", "10T00:00", "11T23:59", "12T00:00"):
        with time_machine.travel(f"2026-01-{local_time}-05:00", tick=False):
            ticket_ids.append(ticket_driver.create_ticket("closed")["id"])

    listed_ids = list_ticket_ids(nurse, "completed", startDate="2026-01-10", endDate="2026-01-11")

    assert listed_ids == [ticket_ids[2], ticket_ids[1]]


def test_progress_shows_a_ward_only_its_own_tickets(ticket_driver, nurse):
    ticket = ticket_driver.create_ticket()
    TicketFactory()

    assert list_ticket_ids(nurse, "progress") == [ticket["id"]]


def test_progress_shows_equipment_staff_every_ticket_newest_first(engineer):
    older_ticket, newer_ticket = TicketFactory.create_batch(2)

    assert list_ticket_ids(engineer, "progress") == [str(newer_ticket.id), str(older_ticket.id)]


@pytest.mark.parametrize(
    ("filters", "expected_statuses"),
    [
        ({"status": "dispatched"}, {"dispatched"}),
        ({"isOpen": "true"}, {"submitted", "dispatched"}),
        ({"isOpen": "false"}, {"closed", "cancelled"}),
    ],
)
def test_progress_filters_by_status(ticket_driver, nurse, filters, expected_statuses):
    for status in ("submitted", "dispatched", "closed", "cancelled"):
        ticket_driver.create_ticket(status)

    items = list_tickets(nurse, "progress", **filters)

    assert {item["status"] for item in items} == expected_statuses


def test_progress_filters_by_asset(admin):
    ticket, _other_ticket = TicketFactory.create_batch(2)

    assert list_ticket_ids(admin, "progress", assetId=ticket.asset_id) == [str(ticket.id)]


@pytest.mark.parametrize(
    ("search_query", "expected_names"),
    [
        ("VENT", {"Ventilator"}),
        ("eq-742", {"Pump 50%"}),
        ("%", {"Pump 50%"}),
        ("#742", {"Ventilator"}),
        ("742", {"Ventilator", "Pump 50%"}),
        ("9" * 30, set()),
        (" ", {"Ventilator", "Pump 50%"}),
    ],
)
def test_search_matches_the_ticket_number_or_the_asset(admin, search_query, expected_names):
    TicketFactory(ticket_number=742, asset__name="Ventilator", asset__asset_no="EQ-1")
    TicketFactory(asset__name="Pump 50%", asset__asset_no="EQ-742")

    items = list_tickets(admin, "progress", q=search_query)

    assert {item["assetName"] for item in items} == expected_names


def test_search_by_number_omits_the_assets_other_tickets(admin, asset):
    ticket, _other_ticket = TicketFactory.create_batch(2, is_closed=True, asset=asset)

    assert list_ticket_ids(admin, "progress", q=f"#{ticket.ticket_number}") == [str(ticket.id)]


def test_search_omits_other_assets(admin, search_term):
    ticket = TicketFactory()
    TicketFactory(asset__name="Ventilator")

    assert list_ticket_ids(admin, "progress", q=search_term) == [str(ticket.id)]


def test_search_pages_through_every_match(admin, search_term):
    tickets = TicketFactory.create_batch(5)
    client, query = create_client(admin), {"q": search_term, "limit": 2}

    pages = [client.get("/tickets", query_string=query).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/tickets", query_string={**query, "cursor": cursor}).json)

    listed_ids = [item["id"] for page in pages for item in page["items"]]
    assert listed_ids == [str(ticket.id) for ticket in reversed(tickets)]


def test_search_page_is_not_used_up_by_other_departments(nurse, asset, search_term):
    own_ticket = TicketFactory(asset=asset)
    TicketFactory.create_batch(3)

    assert list_ticket_ids(nurse, "progress", q=search_term, limit=1) == [str(own_ticket.id)]


def test_search_finds_own_ticket_of_a_transferred_asset(nurse, ward):
    ticket = TicketFactory(is_closed=True, department_id=ward.id)

    assert list_ticket_ids(nurse, "progress", q="pump") == [str(ticket.id)]


def test_search_matches_the_location_of_own_assets_only(nurse, ward):
    own_ticket = TicketFactory(asset__department=ward, asset__location="Isolation")
    TicketFactory(is_closed=True, department_id=ward.id, asset=AssetFactory(location="Isolation"))

    assert list_ticket_ids(nurse, "progress", q="isolation") == [str(own_ticket.id)]


def test_summary_has_what_a_card_shows(ticket_driver, ward, nurse, engineer):
    asset = AssetFactory(department=ward, location="Room 12", asset_category="infusion")
    ticket_driver.create_ticket("repaired", asset)
    expected_fields = {
        "assetName": "Infusion pump",
        "assetCategory": "infusion",
        "assetLocation": "Room 12",
        "departmentName": "Cardiology",
        "reporterName": nurse.name,
        "assigneeName": engineer.name,
        "totalCost": "120.00",
        "repairOutcome": "fixed",
        "availableActions": ["signoff", "sendback"],
    }

    [item] = list_tickets(nurse, "progress")

    assert {name: item[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ("view=all", "view"),
        ("cursor=abc", "cursor"),
        ("endDate=9999-12-31", "endDate"),
        ("startDate=2026-02-01&endDate=2026-01-31", "endDate"),
    ],
)
def test_invalid_query_names_the_parameter(nurse, query, field_name):
    response = create_client(nurse).get(f"/tickets?{query}")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


@pytest.mark.parametrize("view", STATUS_BY_VIEW)
def test_pages_together_equal_the_whole_list(ticket_driver, engineer, view):
    for urgency in ("normal", "urgent", "normal"):
        ticket_driver.create_ticket(STATUS_BY_VIEW[view], urgency=urgency)

    page = create_client(engineer).get(f"/tickets?view={view}&limit=1").json
    remaining_items = list_tickets(engineer, view, cursor=page["nextCursor"])

    assert len(remaining_items) == 2
    assert page["items"] + remaining_items == list_tickets(engineer, view)


@pytest.mark.parametrize("view", STATUS_BY_VIEW)
def test_list_costs_at_most_three_statements(ticket_driver, engineer, view):
    for _ in range(4):
        ticket_driver.create_ticket(STATUS_BY_VIEW[view])
    client = create_client(engineer)

    with capture_statements() as statements:
        response = client.get(f"/tickets?view={view}&q=pump&startDate=2020-01-01")

    assert len(response.json["items"]) == 4
    assert len(statements) <= 3
