import pytest

from tests.support.asset_requests import (
    create_request,
    get_request,
    list_approvals,
    post_request_action,
)
from tests.support.database import list_queued_mails, reload_record
from tests.support.tickets import build_repair
from wardfix.assets.models import AssetStatus

BEYOND_REPAIR = build_repair(repairOutcome="beyond_repair", workDone="Motor burnt out.")


def test_sign_off_opens_a_scrap_request_in_the_name_of_the_engineer(
    ticket_driver, asset, engineer, ward_approver
):
    ticket_driver.create_ticket("closed", asset, BEYOND_REPAIR)

    [request] = list_approvals(ward_approver)

    assert (request["type"], request["requesterName"]) == ("scrap", engineer.name)
    assert "Motor burnt out." in request["reason"]


def test_sign_off_replaces_a_pending_transfer(ticket_driver, asset, nurse, ward_approver):
    transfer = create_request(nurse, "transfer", asset)

    ticket_driver.create_ticket("closed", asset, BEYOND_REPAIR)

    assert get_request(nurse, transfer).json["status"] == "withdrawn"
    assert [item["type"] for item in list_approvals(ward_approver)] == ["scrap"]


def test_requester_of_the_withdrawn_transfer_gets_the_reason(ticket_driver, asset, ward_approver):
    transfer = create_request(ward_approver, "transfer", asset)

    ticket_driver.create_ticket("closed", asset, BEYOND_REPAIR)

    [mail] = [mail for mail in list_queued_mails(ward_approver) if transfer["id"] in mail.body]
    assert "cannot be repaired" in mail.body


def test_sign_off_keeps_a_pending_scrap_request(ticket_driver, asset, nurse, ward_approver):
    request = create_request(nurse, "scrap", asset)

    ticket_driver.create_ticket("closed", asset, BEYOND_REPAIR)

    assert [item["id"] for item in list_approvals(ward_approver)] == [request["id"]]


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("approve", AssetStatus.SCRAPPED), ("reject", AssetStatus.OUT_OF_SERVICE)],
)
def test_no_decision_returns_the_asset_to_use(
    ticket_driver, asset, ward_approver, action, expected_status
):
    ticket_driver.create_ticket("closed", asset, BEYOND_REPAIR)
    [request] = list_approvals(ward_approver)

    post_request_action(ward_approver, request, action)

    assert reload_record(asset).status == expected_status
