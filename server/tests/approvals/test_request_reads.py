from datetime import date
from decimal import Decimal

from tests.support.asset_requests import create_request, get_request, post_request_action
from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, TicketFactory, UserFactory
from tests.support.tickets import report_ticket
from wardfix.accounts.models import Role
from wardfix.common.database import db
from wardfix.media.models import OwnerType, Photo


def list_own_request_ids(user, **query):
    page = create_client(user).get("/asset-requests", query_string=query).json
    return [item["id"] for item in page["items"]]


def test_detail_has_the_price_age_and_past_repairs_of_the_asset(nurse, ward):
    asset = AssetFactory(department=ward, price=Decimal(1300), purchase_date=date(2013, 5, 2))
    TicketFactory.create_batch(2, is_closed=True, asset=asset, total_cost=Decimal("210.50"))
    TicketFactory(is_closed=True, total_cost=Decimal(999))

    figures = create_request(nurse, "scrap", asset)["asset"]

    assert (figures["price"], figures["purchaseDate"]) == ("1300.00", "2013-05-02")
    assert (figures["repairCount"], figures["lifetimeRepairCost"]) == (2, "421.00")


def test_detail_has_the_scrap_photos(nurse, asset):
    request = create_request(nurse, "scrap", asset)
    photo = Photo(owner_type=OwnerType.SCRAP, scrap_request_id=request["id"], uploaded_by=nurse.id)
    db.session.add(photo)
    db.session.commit()

    photos = get_request(nurse, request).json["photos"]

    assert [item["url"] for item in photos] == [photo.url]


def test_detail_names_the_active_approvers_who_can_decide(
    ward, asset, equipment_approver, ward_approver
):
    requester = UserFactory(department=ward, roles=[Role.APPROVER])
    UserFactory(department=ward, roles=[Role.APPROVER], active=False)
    UserFactory(roles=[Role.APPROVER])

    approvers = create_request(requester, "scrap", asset)["approvers"]

    assert [user["name"] for user in approvers] == [ward_approver.name, equipment_approver.name]


def test_available_actions_depend_on_the_user(nurse, asset, ward_approver, engineer):
    request = create_request(nurse, "transfer", asset)

    assert request["availableActions"] == ["withdraw"]
    assert get_request(ward_approver, request).json["availableActions"] == ["approve", "reject"]
    assert get_request(engineer, request).json["availableActions"] == []


def test_resolved_request_has_no_actions_and_no_approvers(nurse, asset, ward_approver):
    response = post_request_action(ward_approver, create_request(nurse, "scrap", asset), "approve")

    assert (response.json["availableActions"], response.json["approvers"]) == ([], [])


def test_detail_says_why_approval_is_blocked(nurse, asset, ward_approver):
    request = create_request(nurse, "scrap", asset)
    report_ticket(nurse, asset)

    detail = get_request(ward_approver, request).json

    assert detail["approvalBlockReason"] == "asset_under_repair"
    assert detail["availableActions"] == ["reject"]


def test_request_is_not_found_under_the_path_of_the_other_type(nurse, asset):
    request = create_request(nurse, "transfer", asset)

    assert get_request(nurse, {**request, "type": "scrap"}).status_code == 404


def test_other_clinical_department_cannot_read_a_request(nurse, asset, other_ward_nurse):
    assert get_request(other_ward_nurse, create_request(nurse, "scrap", asset)).status_code == 404


def test_receiving_department_reads_a_transfer_only_once_it_is_decided(
    nurse, asset, ward_approver, other_ward_nurse
):
    request = create_request(nurse, "transfer", asset, toDeptId=other_ward_nurse.department_id)
    assert get_request(other_ward_nurse, request).status_code == 404

    post_request_action(ward_approver, request, "reject")

    assert get_request(other_ward_nurse, request).json["status"] == "rejected"


def test_only_the_current_owner_reads_the_figures_of_a_transferred_asset(
    nurse, asset, ward_approver, other_ward_nurse
):
    request = create_request(nurse, "transfer", asset, toDeptId=other_ward_nurse.department_id)

    post_request_action(ward_approver, request, "approve")

    assert get_request(nurse, request).json["asset"] is None
    assert get_request(other_ward_nurse, request).json["asset"]["status"] == "in_use"


def test_own_requests_are_listed_newest_first(nurse, ward, ward_approver):
    transfer = create_request(nurse, "transfer", AssetFactory(department=ward))
    scrap = create_request(nurse, "scrap", AssetFactory(department=ward))
    create_request(ward_approver, "scrap", AssetFactory(department=ward))

    assert list_own_request_ids(nurse) == [scrap["id"], transfer["id"]]


def test_own_requests_filter_by_status(nurse, asset):
    withdrawn_request = create_request(nurse, "transfer", asset)
    post_request_action(nurse, withdrawn_request, "withdraw")
    create_request(nurse, "scrap", asset)

    assert list_own_request_ids(nurse, status="withdrawn") == [withdrawn_request["id"]]


def test_own_requests_continue_from_a_cursor(nurse, ward):
    oldest_request = create_request(nurse, "scrap", AssetFactory(department=ward))
    create_request(nurse, "scrap", AssetFactory(department=ward))

    cursor = create_client(nurse).get("/asset-requests?limit=1").json["nextCursor"]

    assert list_own_request_ids(nurse, cursor=cursor) == [oldest_request["id"]]


def test_own_requests_cost_two_statements(nurse, ward):
    for asset in AssetFactory.create_batch(3, department=ward):
        create_request(nurse, "transfer", asset)
    client = create_client(nurse)

    with capture_statements() as statements:
        response = client.get("/asset-requests")

    assert (len(response.json["items"]), len(statements)) == (3, 2)
