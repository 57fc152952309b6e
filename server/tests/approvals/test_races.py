from functools import partial
from uuid import uuid4

import pytest

from tests.support.asset_requests import (
    REQUEST_TYPES,
    build_request_body,
    create_request,
    get_request,
    get_request_path,
)
from tests.support.client import create_client
from tests.support.database import count_rows, reload_record
from tests.support.locks import run_in_lock_order
from tests.support.tickets import build_report
from wardfix.approvals.models import AssetRequest
from wardfix.assets.models import AssetEvent, AssetStatus
from wardfix.tickets.models import Ticket


def prepare_post(user, path, body):
    return partial(create_client(user).post, path, json=body)


def prepare_action(user, request, action, **fields):
    return prepare_post(user, f"{get_request_path(request)}/actions", {"type": action, **fields})


def prepare_report(user, asset):
    return prepare_post(user, "/tickets", build_report(asset))


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_only_the_first_of_two_simultaneous_approvals_applies(
    nurse, asset, ward_approver, equipment_approver, request_type
):
    request = create_request(nurse, request_type, asset)

    responses = run_in_lock_order(
        asset,
        prepare_action(equipment_approver, request, "approve"),
        prepare_action(ward_approver, request, "approve"),
    )

    assert [response.status_code for response in responses] == [200, 409]
    assert get_request(nurse, request).json["approverName"] == equipment_approver.name
    assert count_rows(AssetEvent) == 1


def test_approval_behind_a_withdrawal_does_not_scrap_the_asset(nurse, asset, ward_approver):
    request = create_request(nurse, "scrap", asset)

    _, approval = run_in_lock_order(
        asset,
        prepare_action(nurse, request, "withdraw"),
        prepare_action(ward_approver, request, "approve"),
    )

    assert approval.json["code"] == "invalid_transition"
    assert reload_record(asset).status == AssetStatus.IN_USE


def test_retry_of_an_approval_in_flight_succeeds_and_applies_once(nurse, asset, ward_approver):
    request = create_request(nurse, "transfer", asset)
    post_approval = prepare_action(ward_approver, request, "approve", id=uuid4())

    responses = run_in_lock_order(asset, post_approval, post_approval)

    assert [response.status_code for response in responses] == [200, 200]
    assert count_rows(AssetEvent) == 1


def test_simultaneous_transfer_and_scrap_requests_create_one_request(nurse, asset):
    responses = run_in_lock_order(
        asset,
        prepare_post(nurse, "/transfer-requests", build_request_body("transfer", asset)),
        prepare_post(nurse, "/scrap-requests", build_request_body("scrap", asset)),
    )

    assert [response.status_code for response in responses] == [201, 409]
    assert count_rows(AssetRequest) == 1


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_approval_behind_a_report_is_refused(nurse, asset, ward, ward_approver, request_type):
    request = create_request(nurse, request_type, asset)

    report, approval = run_in_lock_order(
        asset, prepare_report(nurse, asset), prepare_action(ward_approver, request, "approve")
    )

    reload_record(asset)
    assert (report.status_code, approval.json["code"]) == (201, "asset_under_repair")
    assert (asset.status, asset.department_id) == (AssetStatus.UNDER_REPAIR, ward.id)


@pytest.mark.parametrize(
    ("request_type", "expected_code"),
    [("scrap", "asset_scrapped"), ("transfer", "asset_not_found")],
)
def test_report_behind_an_approval_opens_no_ticket(
    nurse, asset, ward_approver, request_type, expected_code
):
    request = create_request(nurse, request_type, asset)

    approval, report = run_in_lock_order(
        asset, prepare_action(ward_approver, request, "approve"), prepare_report(nurse, asset)
    )

    assert (approval.status_code, report.json["code"]) == (200, expected_code)
    assert count_rows(Ticket) == 0


def test_report_by_an_engineer_behind_a_transfer_belongs_to_the_new_department(
    nurse, asset, ward_approver, engineer
):
    request = create_request(nurse, "transfer", asset)

    _, report = run_in_lock_order(
        asset, prepare_action(ward_approver, request, "approve"), prepare_report(engineer, asset)
    )

    assert report.json["departmentId"] == request["toDeptId"]
