"""Whom a ticket waits for: Messages, its counts and the ticket's awaited users."""

import pytest

from tests.support.client import create_client
from tests.support.factories import AssetFactory, EngineerFactory, UserFactory
from tests.support.tickets import fetch_ticket, list_ticket_ids, list_tickets
from wardfix.accounts.models import Role
from wardfix.tickets.counts import TicketViewCounts, count_ticket_views, list_action_items
from wardfix.tickets.models import TicketStatus


def list_required_actions(user):
    return [item["requiredAction"] for item in list_tickets(user, "messages")]


def test_each_role_gets_only_its_own_items(
    ticket_driver, nurse, admin, engineer, ward_approver, equipment_approver
):
    for status in TicketStatus:
        ticket_driver.create_ticket(status)

    assert list_required_actions(admin) == ["dispatch"]
    assert list_required_actions(engineer) == ["accept"]
    assert list_required_actions(ward_approver) == ["approve"]
    assert list_required_actions(equipment_approver) == ["approve"]
    assert list_required_actions(nurse) == ["signoff"]
    assert list_required_actions(EngineerFactory()) == []
    assert list_required_actions(UserFactory(roles=[Role.DEPT_USER, Role.APPROVER])) == []


def test_messages_sort_by_group_then_urgency_then_age(ticket_driver, equipment_department):
    user = UserFactory(department=equipment_department, roles=[Role.ADMIN, Role.APPROVER])
    urgent_approval = ticket_driver.create_ticket("awaiting_approval", urgency="urgent")
    older_report, newer_report = ticket_driver.create_ticket(), ticket_driver.create_ticket()
    urgent_report = ticket_driver.create_ticket(urgency="urgent")

    expected_tickets = [urgent_report, older_report, newer_report, urgent_approval]
    assert list_ticket_ids(user, "messages") == [ticket["id"] for ticket in expected_tickets]


def test_group_counts_cover_every_page(ticket_driver, equipment_department):
    user = UserFactory(department=equipment_department, roles=[Role.ADMIN, Role.APPROVER])
    for status in ("submitted", "submitted", "awaiting_approval", "dispatched"):
        ticket_driver.create_ticket(status)

    page = create_client(user).get("/tickets?view=messages&limit=1").json

    assert page["requiredActionCounts"] == {"dispatch": 2, "accept": 0, "approve": 1, "signoff": 0}


def test_repair_that_nobody_can_approve_goes_to_administrators(ticket_driver, admin, ward):
    UserFactory(department=ward, roles=[Role.APPROVER], active=False)
    UserFactory(roles=[Role.APPROVER])
    ticket_driver.engineer = EngineerFactory(roles=[Role.ENGINEER, Role.APPROVER])
    ticket_driver.create_ticket("awaiting_approval")

    [item] = list_tickets(admin, "messages")

    assert (item["requiredAction"], item["missingRole"]) == ("approve", "approver")


def test_repair_that_no_department_user_can_sign_off_goes_to_administrators(ticket_driver, admin):
    ticket_driver.create_ticket("repaired")
    ticket_driver.reporter = admin
    ticket = ticket_driver.create_ticket("repaired", AssetFactory())

    [item] = list_tickets(admin, "messages")

    assert (item["id"], item["missingRole"]) == (ticket["id"], "dept_user")


def test_missing_role_item_disappears_once_someone_has_the_role(ticket_driver, admin, ward):
    ticket_driver.create_ticket("awaiting_approval")

    UserFactory(department=ward, roles=[Role.APPROVER])

    assert list_tickets(admin, "messages") == []


def test_waiting_ticket_names_who_can_act(ticket_driver, nurse, ward_approver, equipment_approver):
    UserFactory(roles=[Role.APPROVER])

    ticket = fetch_ticket(nurse, ticket_driver.create_ticket("awaiting_approval"))

    awaited_names = {user["name"] for user in ticket["awaitedUsers"]}
    assert awaited_names == {ward_approver.name, equipment_approver.name}


def test_view_counts_follow_the_users_roles(ticket_driver, engineer, ward_approver):
    for status in TicketStatus:
        ticket_driver.create_ticket(status)

    assert count_ticket_views(engineer) == TicketViewCounts(
        message_count=1, pending_count=2, repair_approval_count=0
    )
    assert count_ticket_views(ward_approver) == TicketViewCounts(
        message_count=1, pending_count=0, repair_approval_count=1
    )


@pytest.mark.parametrize(
    ("status", "recipient_role", "actor_role"),
    [("submitted", "admin", "reporter"), ("dispatched", "engineer", "admin")],
)
def test_action_item_names_the_user_who_caused_it(
    ticket_driver, status, recipient_role, actor_role
):
    ticket_driver.create_ticket(status)

    [item] = list_action_items(getattr(ticket_driver, recipient_role))

    assert item["actor_id"] == getattr(ticket_driver, actor_role).id
