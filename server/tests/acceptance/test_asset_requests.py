from tests.support.asset_requests import create_request, post_request_action
from tests.support.client import create_client
from tests.support.database import count_rows
from tests.support.factories import AssetFactory
from tests.support.tickets import post_report
from wardfix.assets.models import AssetStatus
from wardfix.tickets.models import Ticket


def list_asset_ids(user):
    return [item["id"] for item in create_client(user).get("/assets").json["items"]]


def test_approved_transfer_moves_an_idle_asset_to_the_list_of_the_target_department(
    nurse, ward, ward_approver, other_ward_nurse
):
    asset = AssetFactory(department=ward, status=AssetStatus.IDLE)
    request = create_request(nurse, "transfer", asset, toDeptId=other_ward_nurse.department_id)

    post_request_action(ward_approver, request, "approve")

    assert list_asset_ids(other_ward_nurse) == [str(asset.id)]
    assert list_asset_ids(nurse) == []


def test_scrapped_asset_cannot_be_reported(nurse, asset, ward_approver):
    post_request_action(ward_approver, create_request(nurse, "scrap", asset), "approve")

    response = post_report(nurse, asset)

    assert (response.status_code, response.json["code"]) == (409, "asset_scrapped")
    assert count_rows(Ticket) == 0
