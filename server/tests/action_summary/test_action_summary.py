from datetime import timedelta

import pytest

from tests.support.asset_requests import create_request, post_request_action
from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, UserFactory
from tests.support.maintenance_factories import PmTaskFactory
from tests.support.tickets import apply_action
from wardfix.accounts.models import Role
from wardfix.approvals.messages import MAX_MESSAGE_COUNT
from wardfix.assets.models import AssetStatus
from wardfix.settings.queries import get_today

NO_APPROVALS = {"repair": 0, "transfer": 0, "scrap": 0}


def fetch_summary(user):
    response = create_client(user).get("/action-summary")
    assert response.status_code == 200, response.json
    return response.json


def count_summary_statements(user):
    client = create_client(user)
    with capture_statements() as statements:
        assert client.get("/action-summary").status_code == 200
    return len(statements)


def test_engineer_has_separate_message_and_pending_counts(ticket_driver, engineer):
    for status in ("dispatched", "accepted", "in_repair"):
        ticket_driver.create_ticket(status)

    summary = fetch_summary(engineer)

    assert (summary["messageCount"], summary["pendingCount"]) == (1, 2)


def test_message_count_adds_requests_to_tickets(ticket_driver, nurse, asset, ward_approver):
    ticket_driver.create_ticket("awaiting_approval")
    create_request(nurse, "scrap", asset)

    assert fetch_summary(ward_approver)["messageCount"] == 2


def test_approvals_are_counted_by_type(ticket_driver, nurse, ward, ward_approver):
    ticket_driver.create_ticket("awaiting_approval")
    for request_type in ["transfer"] * 2 + ["scrap"] * 3:
        create_request(nurse, request_type, AssetFactory(department=ward))

    counts = fetch_summary(ward_approver)["approvalCounts"]

    assert counts == {"repair": 1, "transfer": 2, "scrap": 3}


def test_ticket_action_item_names_the_required_action(ticket_driver, admin):
    ticket = ticket_driver.create_ticket()

    [item] = fetch_summary(admin)["ticketActionItems"]

    assert (item["ticketId"], item["requiredAction"]) == (ticket["id"], "dispatch")


def test_only_a_returned_repair_in_pending_is_an_action_item(ticket_driver, nurse, engineer):
    ticket_driver.create_ticket("in_repair")
    ticket = apply_action(nurse, ticket_driver.create_ticket("repaired"), "sendback", note="Beeps.")

    [item] = fetch_summary(engineer)["ticketActionItems"]

    expected = {"ticketId": ticket["id"], "returnType": "sent_back", "actorId": str(nurse.id)}
    assert item.items() >= expected.items()


def test_waiting_request_has_its_card_fields(nurse, asset, ward_approver):
    request = create_request(nurse, "transfer", asset)

    [item] = fetch_summary(ward_approver)["assetRequests"]

    assert item.pop("missingRole") is None
    assert item.items() <= request.items()
    assert (item["assetName"], item["requesterId"]) == (asset.name, str(nurse.id))


def test_resolved_request_leaves_the_summary(nurse, asset, ward_approver):
    post_request_action(nurse, create_request(nurse, "scrap", asset), "withdraw")

    assert fetch_summary(ward_approver)["messageCount"] == 0


def test_approver_of_another_clinical_department_gets_no_request(nurse, asset):
    create_request(nurse, "scrap", asset)

    summary = fetch_summary(UserFactory(roles=[Role.APPROVER]))

    assert (summary["assetRequests"], summary["approvalCounts"]) == ([], NO_APPROVALS)


def test_long_request_list_keeps_the_newest_and_the_full_count(nurse, ward, ward_approver):
    assets = AssetFactory.create_batch(MAX_MESSAGE_COUNT + 1, department=ward)
    request_ids = [create_request(nurse, "scrap", asset)["id"] for asset in assets]

    summary = fetch_summary(ward_approver)

    assert [item["id"] for item in summary["assetRequests"]] == request_ids[1:]
    assert summary["assetRequestCount"] == len(request_ids)


def test_request_that_nobody_can_decide_names_the_missing_role_to_administrators(
    ward_approver, asset, admin
):
    request = create_request(ward_approver, "scrap", asset)

    summary = fetch_summary(admin)

    [item] = summary["assetRequests"]
    assert (item["id"], item["missingRole"]) == (request["id"], "approver")
    assert (summary["messageCount"], summary["approvalCounts"]) == (1, NO_APPROVALS)


def test_own_request_of_the_only_approver_has_a_missing_role(asset, equipment_department):
    admin = UserFactory(department=equipment_department, roles=[Role.ADMIN, Role.APPROVER])
    create_request(admin, "scrap", asset)

    [item] = fetch_summary(admin)["assetRequests"]

    assert item["missingRole"] == "approver"


def test_request_with_an_approver_does_not_reach_administrators(
    nurse, ward, asset, other_ward_nurse, admin
):
    UserFactory(department=ward, roles=[Role.APPROVER])
    create_request(nurse, "scrap", asset)
    other_asset = AssetFactory(department=other_ward_nurse.department)
    undecidable_request = create_request(other_ward_nurse, "scrap", other_asset)

    [item] = fetch_summary(admin)["assetRequests"]

    assert item["id"] == undecidable_request["id"]


@pytest.mark.usefixtures("fixed_date")
def test_maintenance_is_counted_as_overdue_or_due_today(engineer):
    for day_offset in (-2, -1, 0, 1):
        PmTaskFactory(due_date=get_today() + timedelta(days=day_offset))

    assert fetch_summary(engineer)["maintenanceCounts"] == {"overdue": 2, "today": 1}


def test_asset_count_covers_every_asset_of_my_department(nurse, ward):
    AssetFactory.create_batch(2, department=ward)
    AssetFactory(department=ward, status=AssetStatus.SCRAPPED)
    AssetFactory()

    assert fetch_summary(nurse)["departmentAssetCount"] == 3


def test_new_hospital_has_no_setup_step_done(admin):
    assert fetch_summary(admin)["setupProgress"] == {
        "hasAssets": False,
        "hasClinicalDepartments": False,
        "hasOtherUsers": False,
    }


def test_setup_is_done_with_an_asset_a_clinical_department_and_another_user(admin, ward):
    AssetFactory(department=ward)
    UserFactory(department=ward)

    assert set(fetch_summary(admin)["setupProgress"].values()) == {True}


def test_setup_progress_is_for_administrators_only(engineer):
    assert fetch_summary(engineer)["setupProgress"] is None


def test_department_user_with_no_messages_costs_three_statements(nurse):
    assert count_summary_statements(nurse) == 3


def test_statement_count_is_constant_in_the_number_of_items(
    ticket_driver, nurse, ward, equipment_department
):
    user = UserFactory(department=equipment_department, roles=list(Role))
    statement_counts = []
    for asset in AssetFactory.create_batch(2, department=ward):
        ticket_driver.create_ticket()
        create_request(nurse, "transfer", asset)
        statement_counts.append(count_summary_statements(user))

    assert statement_counts == [7, 7]
