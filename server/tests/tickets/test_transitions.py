"""Every status, action and role, against a table that is independent of the server's."""

import pytest

from tests.support.factories import EngineerFactory, UserFactory
from tests.support.tickets import apply_action, build_repair, fetch_ticket, post_action
from wardfix.accounts.models import Role

ACTIONS = {
    *("dispatch", "accept", "start", "transfer", "save_draft", "record", "submit"),
    *("hold", "resume", "approve", "reject", "signoff", "sendback", "cancel"),
}
APPROVERS = {"ward_approver", "equipment_approver"}
REVIEWERS = {"reporter", "ward_colleague", "admin"}
OUTSIDERS = {"other_ward_nurse", "other_ward_approver"}

TRANSFER = {"transfer": ({"assignee", "admin"}, "dispatched")}
REPAIR_WORK = {
    **TRANSFER,
    "save_draft": ({"assignee"}, "in_repair"),
    "record": ({"assignee"}, "repaired"),
    "submit": ({"assignee"}, "repaired"),
}
# state -> action -> (permitted roles, resulting status)
EXPECTED_TRANSITIONS = {
    "submitted": {
        "dispatch": ({"admin"}, "dispatched"),
        "cancel": ({"reporter", "admin"}, "cancelled"),
    },
    "dispatched": {
        **TRANSFER,
        "accept": ({"assignee"}, "accepted"),
        "cancel": ({"reporter", "admin"}, "cancelled"),
    },
    "accepted": {
        **TRANSFER,
        "start": ({"assignee"}, "in_repair"),
        "cancel": ({"admin"}, "cancelled"),
    },
    "in_repair": {**REPAIR_WORK, "hold": ({"assignee"}, "in_repair")},
    "on_hold": {**REPAIR_WORK, "resume": ({"assignee"}, "in_repair")},
    "awaiting_approval": {"approve": (APPROVERS, "repaired"), "reject": (APPROVERS, "in_repair")},
    "repaired": {"signoff": (REVIEWERS, "closed"), "sendback": (REVIEWERS, "in_repair")},
    "closed": {},
    "cancelled": {},
}


@pytest.fixture
def users_by_role(ward, nurse, admin, engineer, ward_approver, equipment_approver):
    return {
        "reporter": nurse,
        "ward_colleague": UserFactory(department=ward),
        "ward_approver": ward_approver,
        "admin": admin,
        "assignee": engineer,
        "other_engineer": EngineerFactory(),
        "equipment_approver": equipment_approver,
        "equipment_dept_user": UserFactory(department=admin.department),
        "other_ward_nurse": UserFactory(),
        "other_ward_approver": UserFactory(roles=[Role.APPROVER]),
    }


def create_ticket_in_state(driver, state):
    if state not in ("in_repair", "on_hold"):
        return driver.create_ticket(state)
    ticket = driver.create_ticket("in_repair")
    ticket = apply_action(driver.engineer, ticket, "save_draft", repair=build_repair())
    if state == "on_hold":
        ticket = apply_action(driver.engineer, ticket, "hold", note="Waiting for parts")
    return ticket


def get_expected_result(state, action, role):
    if role in OUTSIDERS:
        return 404, "ticket_not_found"
    if action not in EXPECTED_TRANSITIONS[state]:
        return 409, "invalid_transition"
    permitted_roles, status = EXPECTED_TRANSITIONS[state][action]
    return (200, status) if role in permitted_roles else (403, "forbidden")


@pytest.mark.parametrize("state", EXPECTED_TRANSITIONS)
def test_each_action_by_each_role_has_the_expected_result(ticket_driver, users_by_role, state):
    fields = {"note": "A reason.", "assigneeId": EngineerFactory().id, "repair": build_repair()}
    ticket = create_ticket_in_state(ticket_driver, state)
    results = {}

    for action in sorted(ACTIONS):
        for role, user in users_by_role.items():
            response = post_action(user, ticket, action, **fields)
            if response.status_code == 200:
                results[action, role] = (200, response.json["status"])
                ticket = create_ticket_in_state(ticket_driver, state)
            else:
                results[action, role] = (response.status_code, response.json["code"])

    assert results == {key: get_expected_result(state, *key) for key in results}


@pytest.mark.parametrize("state", EXPECTED_TRANSITIONS)
def test_available_actions_are_exactly_the_permitted_ones(ticket_driver, users_by_role, state):
    ticket = create_ticket_in_state(ticket_driver, state)

    available_actions = {
        role: set(fetch_ticket(user, ticket)["availableActions"])
        for role, user in users_by_role.items()
        if role not in OUTSIDERS
    }

    assert available_actions == {
        role: {action for action in ACTIONS if get_expected_result(state, action, role)[0] == 200}
        for role in available_actions
    }


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("awaiting_approval", "approve"),
        ("awaiting_approval", "reject"),
        ("repaired", "signoff"),
        ("repaired", "sendback"),
    ],
)
def test_assignee_with_every_role_cannot_review_their_own_repair(ticket_driver, status, action):
    user = EngineerFactory(roles=list(Role))
    ticket_driver.reporter = ticket_driver.engineer = user
    ticket = ticket_driver.create_ticket(status)

    assert post_action(user, ticket, action, note="A reason.").status_code == 403


def test_reporter_cannot_cancel_a_ticket_transferred_after_acceptance(ticket_driver, admin, nurse):
    ticket = ticket_driver.create_ticket("accepted")
    ticket = apply_action(admin, ticket, "transfer", assigneeId=EngineerFactory().id, note="Ill.")

    assert post_action(nurse, ticket, "cancel", note="Not needed.").status_code == 403


def test_ticket_transferred_after_work_started_cannot_be_cancelled(ticket_driver, admin):
    ticket = ticket_driver.create_ticket("in_repair")
    ticket = apply_action(admin, ticket, "transfer", assigneeId=EngineerFactory().id, note="Ill.")

    response = post_action(admin, ticket, "cancel", note="Not needed.")

    assert response.json["code"] == "invalid_transition"
