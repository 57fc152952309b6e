from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.asset_requests import create_request
from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, DepartmentFactory, TicketFactory
from tests.support.maintenance_factories import PmPlanFactory, PmTaskFactory
from wardfix.common.pagination import DEFAULT_PAGE_SIZE
from wardfix.settings.queries import get_today
from wardfix.tickets.models import TicketStatus

HISTORY_PATH_SUFFIXES = ["/repairs", "/events", "/maintenance-records", "/documents"]


def get_detail(user, asset):
    return create_client(user).get(f"/assets/{asset.id}").json


def get_block_reasons(user, asset):
    return {action["type"]: action["blockReason"] for action in get_detail(user, asset)["actions"]}


@pytest.mark.parametrize("path_suffix", ["", *HISTORY_PATH_SUFFIXES])
def test_another_department_reads_nothing_of_an_asset(other_ward_nurse, asset, path_suffix):
    response = create_client(other_ward_nurse).get(f"/assets/{asset.id}{path_suffix}")

    assert (response.status_code, response.json["code"]) == (404, "asset_not_found")


@pytest.mark.parametrize("path_suffix", HISTORY_PATH_SUFFIXES)
def test_history_list_costs_three_statements(nurse, asset, path_suffix):
    client = create_client(nurse)

    with capture_statements() as statements:
        response = client.get(f"/assets/{asset.id}{path_suffix}")

    assert (response.status_code, len(statements)) == (200, 3)


def test_repair_totals_count_only_closed_tickets(nurse, asset):
    TicketFactory(asset=asset, is_closed=True, total_cost=Decimal(700))
    last_repair = TicketFactory(asset=asset, is_closed=True, total_cost=Decimal("300.10"))
    TicketFactory(asset=asset, status=TicketStatus.CANCELLED)
    TicketFactory(asset=asset, total_cost=Decimal(50))

    body = get_detail(nurse, asset)

    assert (body["repairCount"], body["lifetimeRepairCost"]) == (2, "1000.10")
    assert body["lastRepairAt"] == last_repair.closed_at.isoformat()
    assert [repair["totalCost"] for repair in body["repairs"]["items"]] == ["300.10", "700.00"]


def test_previous_owners_repair_links_to_its_ticket_only_for_equipment_staff(nurse, admin, asset):
    ticket = TicketFactory(asset=asset, is_closed=True, department_id=DepartmentFactory().id)

    [ward_row] = get_detail(nurse, asset)["repairs"]["items"]
    [admin_row] = get_detail(admin, asset)["repairs"]["items"]

    assert admin_row["ticketId"] == str(ticket.id)
    assert ward_row == {**admin_row, "ticketId": None, "ticketNumber": None, "faultCategory": None}


def test_embedded_cursor_reaches_the_older_repairs(nurse, engineer, asset):
    oldest_ticket, *_ = TicketFactory.create_batch(
        DEFAULT_PAGE_SIZE + 1, asset=asset, is_closed=True, reporter=nurse, assignee=engineer
    )
    query = {"cursor": get_detail(nurse, asset)["repairs"]["nextCursor"]}

    page = create_client(nurse).get(f"/assets/{asset.id}/repairs", query_string=query).json

    assert [repair["ticketId"] for repair in page["items"]] == [str(oldest_ticket.id)]


def test_detail_carries_the_open_ticket(nurse, asset):
    ticket = TicketFactory(asset=asset)

    assert get_detail(nurse, asset)["openTicket"]["ticketNumber"] == ticket.ticket_number


def test_detail_carries_the_pending_request(nurse, asset):
    request = create_request(nurse, "transfer", asset, toDeptId=DepartmentFactory(name="ICU").id)

    pending_request = get_detail(nurse, asset)["pendingRequest"]

    assert (pending_request["id"], pending_request["type"]) == (request["id"], "transfer")
    assert (pending_request["requesterName"], pending_request["toDeptName"]) == (nurse.name, "ICU")


@pytest.mark.parametrize(("day_offset", "is_under_warranty"), [(0, True), (-1, False)])
@pytest.mark.usefixtures("fixed_date")
def test_warranty_includes_its_last_day(admin, day_offset, is_under_warranty):
    asset = AssetFactory(warranty_end=get_today() + timedelta(days=day_offset))

    assert get_detail(admin, asset)["isUnderWarranty"] is is_under_warranty


@pytest.mark.usefixtures("fixed_date")
def test_next_maintenance_date_is_that_of_the_earliest_open_task(nurse, asset):
    yesterday = get_today() - timedelta(days=1)
    PmTaskFactory(plan=PmPlanFactory(asset=asset))
    PmTaskFactory(plan=PmPlanFactory(asset=asset, next_due=yesterday))

    body = get_detail(nurse, asset)

    assert body["nextMaintenanceDate"] == yesterday.isoformat()
    assert [task["isOverdue"] for task in body["openMaintenanceTasks"]] == [True, False]


def test_maintenance_record_has_its_checklist_and_engineer(nurse, engineer, asset):
    plan = PmPlanFactory(asset=asset)
    task = PmTaskFactory(plan=plan, is_done=True, done_by=engineer.id)
    PmTaskFactory(plan=plan)
    PmTaskFactory(is_done=True)

    [record] = get_detail(nurse, asset)["maintenanceRecords"]["items"]

    assert (record["checklist"], record["results"]) == (task.checklist, [True, True])
    assert record["doneByName"] == engineer.name


@pytest.mark.parametrize(
    ("user_fixture", "expected_types"),
    [
        ("nurse", ["report", "transfer", "scrap", "mark_idle"]),
        ("engineer", ["report"]),
        ("admin", ["report", "transfer", "scrap", "mark_idle", "upload", "edit"]),
    ],
)
def test_actions_depend_on_role_and_department(request, asset, user_fixture, expected_types):
    user = request.getfixturevalue(user_fixture)

    assert get_block_reasons(user, asset) == dict.fromkeys(expected_types)


def test_idle_asset_offers_mark_in_use(nurse, ward):
    block_reasons = get_block_reasons(nurse, AssetFactory(department=ward, status="idle"))

    assert block_reasons == dict.fromkeys(["report", "transfer", "scrap", "mark_in_use"])


@pytest.mark.parametrize(
    ("status", "report_reason", "scrap_reason"),
    [
        ("under_repair", "open_ticket_exists", "asset_under_repair"),
        ("out_of_service", None, None),
        ("scrapped", "asset_scrapped", "asset_scrapped"),
    ],
)
def test_status_blocks_actions_with_a_reason(nurse, ward, status, report_reason, scrap_reason):
    assert get_block_reasons(nurse, AssetFactory(department=ward, status=status)) == {
        "report": report_reason,
        "transfer": f"asset_{status}",
        "scrap": scrap_reason,
        "mark_idle": f"asset_{status}",
    }


def test_pending_request_blocks_only_further_requests(nurse, asset):
    create_request(nurse, "scrap", asset)

    assert get_block_reasons(nurse, asset) == {
        "report": None,
        "transfer": "pending_request_exists",
        "scrap": "pending_request_exists",
        "mark_idle": None,
    }
