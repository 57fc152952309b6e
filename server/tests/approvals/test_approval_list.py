from decimal import Decimal

import pytest

from tests.support.asset_requests import create_request, list_approvals, post_request_action
from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, DepartmentFactory, TicketFactory, UserFactory
from tests.support.tickets import COST_OVER_LIMIT, TicketDriver, apply_action
from wardfix.accounts.models import Role


@pytest.fixture
def waiting_items(ticket_driver, nurse, ward):
    """One item of each type, oldest first."""
    return {
        "scrap": create_request(nurse, "scrap", AssetFactory(department=ward)),
        "repair": ticket_driver.create_ticket("awaiting_approval"),
        "transfer": create_request(nurse, "transfer", AssetFactory(department=ward)),
    }


def test_list_has_all_three_types_newest_first(waiting_items, ward_approver):
    items = list_approvals(ward_approver)

    assert [(item["type"], item["id"]) for item in items] == [
        (approval_type, item["id"]) for approval_type, item in reversed(waiting_items.items())
    ]


@pytest.mark.parametrize("approval_type", ["repair", "transfer", "scrap"])
def test_list_filters_by_type(waiting_items, equipment_approver, approval_type):
    [item] = list_approvals(equipment_approver, type=approval_type)

    assert item["id"] == waiting_items[approval_type]["id"]


def test_list_continues_from_a_cursor(waiting_items, ward_approver):
    cursor = create_client(ward_approver).get("/approvals?limit=2").json["nextCursor"]

    [item] = list_approvals(ward_approver, cursor=cursor)

    assert item["id"] == waiting_items["scrap"]["id"]


@pytest.mark.usefixtures("waiting_items")
def test_list_is_empty_for_an_approver_of_another_clinical_department():
    assert list_approvals(UserFactory(roles=[Role.APPROVER])) == []


@pytest.mark.usefixtures("waiting_items")
def test_list_is_empty_without_the_approver_role(admin):
    assert list_approvals(admin) == []


def test_list_omits_own_requests_and_own_repairs(nurse, admin, equipment_department):
    approver = UserFactory(department=equipment_department, roles=[Role.ENGINEER, Role.APPROVER])
    TicketDriver(nurse, admin, approver).create_ticket("awaiting_approval")
    create_request(approver, "scrap", AssetFactory(department=equipment_department))

    assert list_approvals(approver) == []


def test_resolved_items_leave_the_list(waiting_items, nurse, ward_approver):
    apply_action(ward_approver, waiting_items["repair"], "approve")
    post_request_action(ward_approver, waiting_items["transfer"], "reject")
    post_request_action(nurse, waiting_items["scrap"], "withdraw")

    assert list_approvals(ward_approver) == []


def test_repair_has_its_cost_the_price_and_earlier_repairs(ticket_driver, ward, ward_approver):
    asset = AssetFactory(department=ward, price=Decimal(18000))
    TicketFactory(is_closed=True, asset=asset, total_cost=Decimal(300))
    ticket_driver.create_ticket("awaiting_approval", asset)

    [item] = list_approvals(ward_approver)

    assert (item["totalCost"], item["price"]) == (COST_OVER_LIMIT, "18000.00")
    assert (item["repairCount"], item["lifetimeRepairCost"]) == (1, "300.00")


def test_repair_names_its_ticket_and_engineer(waiting_items, ward_approver, engineer):
    [item] = list_approvals(ward_approver, type="repair")

    assert item["ticketNumber"] == waiting_items["repair"]["ticketNumber"]
    assert item["requesterName"] == engineer.name


def test_transfer_names_both_departments(nurse, asset, ward_approver):
    create_request(nurse, "transfer", asset, toDeptId=DepartmentFactory(name="Emergency").id)

    [item] = list_approvals(ward_approver)

    assert (item["fromDeptName"], item["toDeptName"]) == ("Cardiology", "Emergency")


def test_list_costs_two_statements(waiting_items, ward_approver):
    client = create_client(ward_approver)

    with capture_statements() as statements:
        response = client.get("/approvals")

    assert (len(response.json["items"]), len(statements)) == (len(waiting_items), 2)
