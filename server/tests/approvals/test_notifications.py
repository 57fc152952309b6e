import pytest

from tests.support.asset_requests import REQUEST_TYPES, create_request, post_request_action
from tests.support.client import create_client
from tests.support.database import list_queued_mails
from tests.support.factories import UserFactory
from wardfix.accounts.models import Role
from wardfix.notifications.live_events import EQUIPMENT_STAFF_ROOM, get_department_room


def list_mailed_users(*users):
    return [user for user in users if list_queued_mails(user)]


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_new_request_publishes_its_id_and_type(receive_event, nurse, asset, request_type):
    request = create_request(nurse, request_type, asset)

    event = receive_event()

    assert event["event"] == "approval_changed"
    assert event["data"] == [{"requestId": request["id"], "type": request_type}]


def test_events_reach_the_receiving_department_only_with_the_decision(
    receive_event, nurse, asset, ward, ward_approver
):
    request = create_request(nurse, "transfer", asset)
    post_request_action(ward_approver, request, "approve")

    owner_rooms = {EQUIPMENT_STAFF_ROOM, get_department_room(ward.id)}
    assert set(receive_event()["room"]) == owner_rooms
    assert set(receive_event()["room"]) == {*owner_rooms, get_department_room(request["toDeptId"])}


def test_new_request_is_mailed_only_to_those_who_can_decide(
    nurse, asset, ward_approver, equipment_approver, admin
):
    other_approver = UserFactory(roles=[Role.APPROVER])

    create_request(nurse, "transfer", asset, toDeptId=other_approver.department_id)

    recipients = list_mailed_users(nurse, ward_approver, equipment_approver, admin, other_approver)
    assert recipients == [ward_approver, equipment_approver]


@pytest.mark.parametrize("request_type", REQUEST_TYPES)
def test_mail_to_approvers_has_the_asset_the_reason_and_a_link(
    nurse, asset, ward_approver, request_type
):
    request = create_request(nurse, request_type, asset, reason="Bay closed.")

    [mail] = list_queued_mails(ward_approver)

    assert asset.asset_no in mail.subject
    assert "Bay closed." in mail.body
    assert f"wardfix://{request_type}-requests/{request['id']}" in mail.body


def test_request_without_an_approver_is_mailed_to_administrators(nurse, asset, admin):
    create_request(nurse, "scrap", asset)

    [mail] = list_queued_mails(admin)

    assert "Approver role" in mail.body


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
def test_decision_is_mailed_to_the_requester_and_the_receiving_department(
    nurse, asset, ward_approver, other_ward_nurse, action, expected_status
):
    request = create_request(nurse, "transfer", asset, toDeptId=other_ward_nurse.department_id)

    post_request_action(ward_approver, request, action, note="As discussed.")

    for recipient in (nurse, other_ward_nurse):
        [mail] = list_queued_mails(recipient)
        assert f"{expected_status} by {ward_approver.name}" in mail.body
        assert "As discussed." in mail.body


def test_scrap_decision_is_mailed_only_to_the_requester(
    nurse, asset, ward_approver, other_ward_nurse, engineer
):
    post_request_action(ward_approver, create_request(nurse, "scrap", asset), "approve")

    assert list_mailed_users(nurse, other_ward_nurse, engineer) == [nurse]


def test_decision_is_not_mailed_to_a_requester_who_has_changed_department(
    nurse, asset, ward_approver, other_ward_nurse, admin
):
    request = create_request(nurse, "scrap", asset)
    changes = {"departmentId": other_ward_nurse.department_id}
    create_client(admin).patch(f"/users/{nurse.id}", json=changes)

    post_request_action(ward_approver, request, "reject", note="Still needed.")

    assert list_mailed_users(nurse) == []


def test_withdrawal_by_the_requester_sends_no_mail(nurse, asset, other_ward_nurse):
    request = create_request(nurse, "transfer", asset, toDeptId=other_ward_nurse.department_id)

    post_request_action(nurse, request, "withdraw")

    assert list_mailed_users(nurse, other_ward_nurse) == []
