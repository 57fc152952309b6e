from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.asset_requests import (
    REQUEST_TYPES,
    create_request,
    get_request,
    post_request,
    post_request_action,
)
from tests.support.database import count_rows, reload_record
from tests.support.factories import AssetFactory, DepartmentFactory, TicketFactory, UserFactory
from tests.support.maintenance_factories import PmPlanFactory
from tests.support.tickets import report_ticket
from wardfix.accounts.models import Role
from wardfix.assets.models import AssetEvent, AssetStatus
from wardfix.common.database import db


def test_transferred_asset_keeps_its_status_and_loses_its_location(nurse, ward, ward_approver):
    asset = AssetFactory(department=ward, status=AssetStatus.IDLE, location="Room 4")
    target = DepartmentFactory()
    request = create_request(nurse, "transfer", asset, toDeptId=target.id)

    post_request_action(ward_approver, request, "approve")

    reload_record(asset)
    assert (asset.department_id, asset.status, asset.location) == (target.id, "idle", None)


def test_transfer_is_in_the_asset_history(nurse, asset, ward_approver):
    request = create_request(nurse, "transfer", asset, toDeptId=DepartmentFactory(name="ICU").id)

    post_request_action(ward_approver, request, "approve")

    event = db.session.scalars(select(AssetEvent)).one()
    assert (event.type, event.actor_id) == ("transferred", ward_approver.id)
    assert event.changes == [{"field": "department", "old_value": "Cardiology", "new_value": "ICU"}]


def test_past_costs_stay_with_the_previous_department(nurse, asset, ward, ward_approver):
    ticket = TicketFactory(is_closed=True, asset=asset)

    post_request_action(ward_approver, create_request(nurse, "transfer", asset), "approve")

    assert reload_record(ticket).department_id == ward.id


def test_approved_scrap_request_scraps_the_asset(nurse, asset, equipment_approver):
    post_request_action(equipment_approver, create_request(nurse, "scrap", asset), "approve")

    assert reload_record(asset).status == AssetStatus.SCRAPPED


def test_scrapping_ends_the_maintenance_plans_of_the_asset(nurse, asset, ward_approver):
    plan = PmPlanFactory(asset=asset)

    post_request_action(ward_approver, create_request(nurse, "scrap", asset), "approve")

    assert not reload_record(plan).active


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
def test_decision_records_its_author_time_and_note(
    nurse, asset, ward_approver, action, expected_status
):
    request = create_request(nurse, "scrap", asset)

    decided_request = post_request_action(ward_approver, request, action, note="Checked.").json

    assert decided_request["status"] == expected_status
    assert decided_request["approverName"] == ward_approver.name
    assert decided_request["decisionNote"] == "Checked."
    assert decided_request["decidedAt"] > request["at"]


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_rejection_leaves_the_asset_unchanged(nurse, asset, ward_approver, request_type):
    original_version = asset.version

    post_request_action(ward_approver, create_request(nurse, request_type, asset), "reject")

    assert reload_record(asset).version == original_version


def test_withdrawn_request_has_no_approver(nurse, asset):
    response = post_request_action(nurse, create_request(nurse, "scrap", asset), "withdraw")

    assert (response.json["status"], response.json["approverId"]) == ("withdrawn", None)


def test_withdrawal_allows_a_new_request(nurse, asset):
    post_request_action(nurse, create_request(nurse, "scrap", asset), "withdraw")

    assert post_request(nurse, "transfer", asset).status_code == 201


def test_only_the_requester_withdraws(nurse, asset, ward_approver):
    request = create_request(nurse, "scrap", asset)

    assert post_request_action(ward_approver, request, "withdraw").status_code == 403


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_approver_cannot_decide_their_own_request(ward_approver, asset, action):
    request = create_request(ward_approver, "scrap", asset)

    assert post_request_action(ward_approver, request, action).status_code == 403


def test_decision_requires_the_approver_role(nurse, asset, admin):
    request = create_request(nurse, "scrap", asset)

    assert post_request_action(admin, request, "approve").status_code == 403


def test_approver_of_the_receiving_department_cannot_decide(nurse, asset):
    target_approver = UserFactory(roles=[Role.APPROVER])
    request = create_request(nurse, "transfer", asset, toDeptId=target_approver.department_id)

    assert post_request_action(target_approver, request, "approve").status_code == 404


def test_approved_scrapping_cannot_be_withdrawn(nurse, asset, ward_approver):
    request = create_request(nurse, "scrap", asset)
    post_request_action(ward_approver, request, "approve")

    response = post_request_action(nurse, request, "withdraw")

    assert (response.status_code, response.json["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_request_stays_pending_while_its_asset_is_under_repair(
    nurse, asset, ward_approver, request_type
):
    request = create_request(nurse, request_type, asset)
    report_ticket(nurse, asset)

    response = post_request_action(ward_approver, request, "approve")

    assert (response.status_code, response.json["code"]) == (409, "asset_under_repair")
    assert get_request(nurse, request).json["status"] == "pending"


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_repeated_action_id_succeeds_and_applies_once(nurse, asset, ward_approver, request_type):
    request, action_id = create_request(nurse, request_type, asset), uuid4()
    first_response = post_request_action(ward_approver, request, "approve", id=action_id)

    response = post_request_action(ward_approver, request, "approve", id=action_id)

    assert (response.status_code, response.json) == (200, first_response.json)
    assert count_rows(AssetEvent) == 1


def test_action_id_of_another_user_is_not_a_retry(nurse, asset, ward_approver, equipment_approver):
    request, action_id = create_request(nurse, "scrap", asset), uuid4()
    post_request_action(ward_approver, request, "approve", id=action_id)

    response = post_request_action(equipment_approver, request, "approve", id=action_id)

    assert response.status_code == 409


def test_action_id_with_another_type_is_not_a_retry(nurse, asset, ward_approver):
    request, action_id = create_request(nurse, "scrap", asset), uuid4()
    post_request_action(ward_approver, request, "approve", id=action_id)

    assert post_request_action(ward_approver, request, "reject", id=action_id).status_code == 409
