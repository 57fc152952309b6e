import pytest
from sqlalchemy import delete, select

from tests.support.database import list_queued_mails
from tests.support.factories import UserFactory
from tests.support.tickets import apply_action, build_repair, post_comment, report_ticket
from wardfix.accounts.models import Role
from wardfix.common.database import db
from wardfix.notifications.models import OutboxMail


def clear_outbox():
    db.session.execute(delete(OutboxMail))
    db.session.commit()


def list_recipients():
    return sorted(db.session.scalars(select(OutboxMail.recipient)))


@pytest.mark.parametrize(
    ("status", "actor_fixture", "action", "recipient_fixtures"),
    [
        ("submitted", "admin", "dispatch", ["engineer"]),
        ("dispatched", "engineer", "accept", []),
        ("in_repair", "engineer", "save_draft", []),
        ("in_repair", "engineer", "record", ["ward_approver", "equipment_approver"]),
        ("awaiting_approval", "ward_approver", "approve", ["nurse"]),
        ("awaiting_approval", "ward_approver", "reject", ["engineer"]),
        ("repaired", "nurse", "sendback", ["engineer"]),
        ("repaired", "nurse", "signoff", []),
    ],
)
@pytest.mark.usefixtures("ward_approver", "equipment_approver", "other_ward_nurse")
def test_action_mails_whoever_must_act_next(
    request, ticket_driver, status, actor_fixture, action, recipient_fixtures
):
    ticket = ticket_driver.create_ticket(status)
    fields = {"assigneeId": ticket_driver.engineer.id, "repair": build_repair("5200")}
    clear_outbox()

    apply_action(request.getfixturevalue(actor_fixture), ticket, action, note="Why.", **fields)

    expected_recipients = [request.getfixturevalue(name).email for name in recipient_fixtures]
    assert list_recipients() == sorted(expected_recipients)


def test_actor_gets_no_mail(admin, asset):
    other_admin = UserFactory(department=admin.department, roles=[Role.ADMIN])

    report_ticket(admin, asset)

    assert list_recipients() == [other_admin.email]


def test_mail_describes_the_ticket_and_links_to_it(ticket_driver, admin):
    ticket = ticket_driver.create_ticket(urgency="urgent")

    [mail] = list_queued_mails(admin)

    ticket_number = ticket["ticketNumber"]
    assert mail.subject == f"Urgent: Ticket #{ticket_number} (Infusion pump) needs an engineer"
    assert ticket["description"] in mail.body
    assert f"wardfix://tickets/{ticket['id']}" in mail.body


def test_signoff_mail_warns_about_an_asset_beyond_repair(ticket_driver, nurse):
    ticket_driver.create_ticket("repaired", repair=build_repair(repairOutcome="beyond_repair"))

    [mail] = list_queued_mails(nurse)

    assert "Cannot be repaired. Do not use." in mail.body


def test_administrators_get_mail_when_nobody_can_approve(ticket_driver, admin):
    ticket_driver.create_ticket("awaiting_approval")

    assert "has no approver" in list_queued_mails(admin)[-1].subject


def test_report_action_and_comment_each_publish_the_version(receive_event, ticket_driver, nurse):
    ticket = ticket_driver.create_ticket("dispatched")
    post_comment(nurse, ticket)

    events = [receive_event() for _ in range(3)]

    assert [(event["event"], event["data"]) for event in events] == [
        ("ticket_changed", [{"ticketId": ticket["id"], "version": version}])
        for version in (1, 2, 2)
    ]


def test_event_goes_to_equipment_staff_and_the_tickets_department(receive_event, engineer, asset):
    report_ticket(engineer, asset)

    assert receive_event()["room"] == ["equipment_staff", f"department:{asset.department_id}"]
