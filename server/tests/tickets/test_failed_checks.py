from uuid import uuid4

import pytest

from tests.support.database import reload_record
from tests.support.factories import AssetFactory
from tests.support.tickets import fetch_ticket
from wardfix.common.database import db
from wardfix.tickets.failed_checks import report_failed_check

DESCRIPTION = "Failed check: Battery lasts 60 minutes."
PM_TASK_ID = uuid4()


def fail_check(user, asset):
    ticket = report_failed_check(user, reload_record(asset), DESCRIPTION, PM_TASK_ID)
    db.session.commit()
    return fetch_ticket(user, {"id": ticket.id})


def test_failed_check_opens_a_ticket_that_links_to_the_task(engineer, asset):
    ticket = fail_check(engineer, asset)

    assert (ticket["description"], ticket["asset"]["status"]) == (DESCRIPTION, "under_repair")
    [event] = ticket["events"]
    assert (event["type"], event["pmTaskId"]) == ("created", str(PM_TASK_ID))


@pytest.mark.parametrize(("is_high_risk", "urgency"), [(True, "urgent"), (False, "normal")])
def test_failed_check_is_urgent_for_a_high_risk_asset(engineer, is_high_risk, urgency):
    assert fail_check(engineer, AssetFactory(is_high_risk=is_high_risk))["urgency"] == urgency


def test_failed_check_comments_on_the_open_ticket(ticket_driver, engineer, asset):
    open_ticket = ticket_driver.create_ticket("accepted", asset)

    ticket = fail_check(engineer, asset)

    assert (ticket["id"], ticket["version"]) == (open_ticket["id"], open_ticket["version"])
    event = ticket["events"][-1]
    assert (event["type"], event["note"]) == ("commented", DESCRIPTION)
    assert event["pmTaskId"] == str(PM_TASK_ID)


def test_failed_check_returns_a_ticket_waiting_for_signoff(ticket_driver, engineer, asset):
    repaired_ticket = ticket_driver.create_ticket("repaired", asset)

    ticket = fail_check(engineer, asset)

    assert (ticket["status"], ticket["returnReason"]) == ("in_repair", DESCRIPTION)
    assert ticket["version"] == repaired_ticket["version"] + 1
