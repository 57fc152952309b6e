from uuid import uuid4

import pytest

from tests.support.asset_requests import REQUEST_TYPES, create_request, post_request
from tests.support.database import count_rows, reload_record
from tests.support.factories import AssetFactory
from wardfix.approvals.models import AssetRequest
from wardfix.assets.models import AssetStatus


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_new_request_is_pending_in_the_name_of_its_requester(nurse, asset, request_type):
    request = create_request(nurse, request_type, asset, reason=" Bay closed. ")

    assert request["status"] == "pending"
    assert request["requesterName"] == nurse.name
    assert request["reason"] == "Bay closed."


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_new_request_leaves_the_asset_unchanged(nurse, asset, request_type):
    original_version = asset.version

    create_request(nurse, request_type, asset)

    assert reload_record(asset).version == original_version


@pytest.mark.parametrize(
    ("request_type", "status", "expected_code"),
    [
        ("transfer", AssetStatus.UNDER_REPAIR, "asset_under_repair"),
        ("transfer", AssetStatus.OUT_OF_SERVICE, "asset_out_of_service"),
        ("transfer", AssetStatus.SCRAPPED, "asset_scrapped"),
        ("scrap", AssetStatus.UNDER_REPAIR, "asset_under_repair"),
        ("scrap", AssetStatus.SCRAPPED, "asset_scrapped"),
    ],
)
def test_asset_status_blocks_a_request(nurse, ward, request_type, status, expected_code):
    response = post_request(nurse, request_type, AssetFactory(department=ward, status=status))

    assert (response.status_code, response.json["code"]) == (409, expected_code)


def test_out_of_service_asset_accepts_a_scrap_request(nurse, ward):
    asset = AssetFactory(department=ward, status=AssetStatus.OUT_OF_SERVICE)

    assert post_request(nurse, "scrap", asset).status_code == 201


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_asset_has_at_most_one_pending_request(nurse, asset, request_type):
    create_request(nurse, "transfer", asset)

    response = post_request(nurse, request_type, asset)

    assert (response.status_code, response.json["code"]) == (409, "pending_request_exists")


def test_transfer_to_the_current_department_is_a_field_error(nurse, asset, ward):
    response = post_request(nurse, "transfer", asset, toDeptId=ward.id)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["toDeptId"])


def test_transfer_to_an_unknown_department_is_a_field_error(nurse, asset):
    response = post_request(nurse, "transfer", asset, toDeptId=uuid4())

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["toDeptId"])


@pytest.mark.parametrize("reason", ["  ", None, "x" * 2001], ids=["blank", "null", "too_long"])
def test_invalid_reason_is_a_field_error(nurse, asset, reason):
    response = post_request(nurse, "scrap", asset, reason=reason)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["reason"])


def test_asset_of_another_clinical_department_is_not_found(other_ward_nurse, asset):
    assert post_request(other_ward_nurse, "scrap", asset).status_code == 404


def test_engineer_cannot_make_a_request_for_a_clinical_department(engineer, asset):
    assert post_request(engineer, "scrap", asset).status_code == 403


def test_request_by_an_administrator_belongs_to_the_department_of_the_asset(admin, asset, ward):
    assert create_request(admin, "transfer", asset)["fromDeptId"] == str(ward.id)


def test_repeated_id_returns_the_same_request(nurse, asset):
    request = create_request(nurse, "scrap", asset, id=uuid4())

    assert create_request(nurse, "scrap", asset, id=request["id"]) == request
    assert count_rows(AssetRequest) == 1


def test_id_of_a_request_of_the_other_type_is_a_conflict(nurse, asset):
    request = create_request(nurse, "transfer", asset)

    response = post_request(nurse, "scrap", asset, id=request["id"])

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")
