from datetime import timedelta

import pytest

from tests.support.database import list_queued_mails
from tests.support.factories import EngineerFactory
from tests.support.tickets import apply_action, fetch_ticket
from wardfix.common.clock import get_current_time
from wardfix.tickets.tasks import run_escalation

ACCEPT_TIMEOUT = timedelta(minutes=30)


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    return time_machine


def count_escalation_mails(user):
    return sum("overdue" in mail.subject for mail in list_queued_mails(user))


@pytest.mark.parametrize(
    ("status", "urgency", "age", "expected"),
    [
        ("submitted", "urgent", ACCEPT_TIMEOUT, True),
        ("dispatched", "urgent", ACCEPT_TIMEOUT, True),
        ("submitted", "urgent", ACCEPT_TIMEOUT - timedelta(seconds=1), False),
        ("accepted", "urgent", ACCEPT_TIMEOUT, False),
        ("cancelled", "urgent", ACCEPT_TIMEOUT, False),
        ("submitted", "normal", ACCEPT_TIMEOUT, False),
    ],
)
def test_only_an_unaccepted_urgent_ticket_becomes_overdue(
    clock, ticket_driver, status, urgency, age, expected
):
    ticket = ticket_driver.create_ticket(status, urgency=urgency)

    clock.shift(age)

    assert fetch_ticket(ticket_driver.admin, ticket)["isOverdue"] is expected


def test_dispatch_does_not_restart_the_timeout(clock, ticket_driver):
    ticket = ticket_driver.create_ticket(urgency="urgent")
    clock.shift(ACCEPT_TIMEOUT)

    assert ticket_driver.advance_ticket(ticket, "dispatched")["isOverdue"] is True


def test_transfer_after_acceptance_restarts_the_timeout(clock, ticket_driver, admin):
    ticket = ticket_driver.create_ticket("accepted", urgency="urgent")
    clock.shift(ACCEPT_TIMEOUT)

    ticket = apply_action(admin, ticket, "transfer", assigneeId=EngineerFactory().id, note="Ill.")
    assert ticket["isOverdue"] is False

    clock.shift(ACCEPT_TIMEOUT)
    assert fetch_ticket(admin, ticket)["isOverdue"] is True


def test_overdue_ticket_mails_administrators_and_equipment_approvers_once(
    clock, ticket_driver, admin, equipment_approver, ward_approver, engineer
):
    ticket_driver.create_ticket("dispatched", urgency="urgent")
    clock.shift(ACCEPT_TIMEOUT)

    run_escalation()
    run_escalation()

    users = (admin, equipment_approver, ward_approver, engineer)
    assert [count_escalation_mails(user) for user in users] == [1, 1, 0, 0]


def test_ticket_within_the_timeout_is_not_escalated(ticket_driver, admin):
    ticket_driver.create_ticket(urgency="urgent")

    run_escalation()

    assert count_escalation_mails(admin) == 0
