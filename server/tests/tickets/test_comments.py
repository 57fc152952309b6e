from uuid import uuid4

import pytest

from tests.support.tickets import post_comment


def test_comment_joins_the_timeline_and_keeps_the_version(ticket_driver, ward_approver):
    ticket = ticket_driver.create_ticket("in_repair")

    response = post_comment(ward_approver, ticket, "We need it by Friday.")

    assert (response.status_code, response.json["version"]) == (201, ticket["version"])
    event = response.json["events"][-1]
    assert (event["type"], event["note"]) == ("commented", "We need it by Friday.")


def test_repeated_comment_appears_once(ticket_driver, nurse):
    request_id = uuid4()
    ticket = ticket_driver.create_ticket()
    post_comment(nurse, ticket, id=request_id)

    response = post_comment(nurse, ticket, id=request_id)

    assert [event["type"] for event in response.json["events"]] == ["created", "commented"]


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_finished_ticket_takes_no_comment(ticket_driver, nurse, status):
    assert post_comment(nurse, ticket_driver.create_ticket(status)).status_code == 409


@pytest.mark.parametrize("note", [" ", "x" * 2001], ids=["blank", "too_long"])
def test_invalid_comment_is_refused(ticket_driver, nurse, note):
    assert post_comment(nurse, ticket_driver.create_ticket(), note).status_code == 422


def test_other_department_cannot_comment(ticket_driver, other_ward_nurse):
    assert post_comment(other_ward_nurse, ticket_driver.create_ticket()).status_code == 404
