"""The ticket workflow. This table guards actions and drives `availableActions` and Messages."""

from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import NamedTuple

from wardfix.accounts.models import Role
from wardfix.common.errors import ConflictError, ForbiddenError
from wardfix.tickets.models import ASSIGNED_STATUSES
from wardfix.tickets.models import TicketStatus as Status
from wardfix.tickets.parties import Party


class Action(StrEnum):
    DISPATCH = "dispatch"
    ACCEPT = "accept"
    START = "start"
    TRANSFER = "transfer"
    SAVE_DRAFT = "save_draft"
    RECORD = "record"
    SUBMIT = "submit"
    HOLD = "hold"
    RESUME = "resume"
    APPROVE = "approve"
    REJECT = "reject"
    SIGNOFF = "signoff"
    SENDBACK = "sendback"
    CANCEL = "cancel"


class TicketState(NamedTuple):
    """All that decides which actions one user may take on one ticket."""

    status: Status
    is_on_hold: bool
    is_accepted: bool
    is_work_started: bool
    actor_parties: frozenset[Party]


@dataclass(frozen=True)
class Transition:
    action: Action
    source_statuses: Collection[Status]
    parties: Collection[Party]
    condition: Callable[[TicketState], bool] = lambda _state: True
    is_note_required: bool = False
    # Set where the ticket waits in the parties' Messages: the role that they need.
    awaited_role: Role | None = None

    def is_possible(self, state: TicketState) -> bool:
        return state.status in self.source_statuses and self.condition(state)

    def is_permitted(self, state: TicketState) -> bool:
        return not state.actor_parties.isdisjoint(self.parties)


# Where an action has several rows, the first that matches applies.
TRANSITIONS = (
    Transition(Action.DISPATCH, [Status.SUBMITTED], [Party.ADMIN], awaited_role=Role.ADMIN),
    Transition(Action.ACCEPT, [Status.DISPATCHED], [Party.ASSIGNEE], awaited_role=Role.ENGINEER),
    Transition(Action.START, [Status.ACCEPTED], [Party.ASSIGNEE]),
    Transition(
        Action.TRANSFER, ASSIGNED_STATUSES, [Party.ASSIGNEE, Party.ADMIN], is_note_required=True
    ),
    Transition(Action.SAVE_DRAFT, [Status.IN_REPAIR], [Party.ASSIGNEE]),
    Transition(Action.RECORD, [Status.IN_REPAIR], [Party.ASSIGNEE]),
    Transition(Action.SUBMIT, [Status.IN_REPAIR], [Party.ASSIGNEE]),
    Transition(
        Action.HOLD,
        [Status.IN_REPAIR],
        [Party.ASSIGNEE],
        condition=lambda state: not state.is_on_hold,
        is_note_required=True,
    ),
    Transition(
        Action.RESUME,
        [Status.IN_REPAIR],
        [Party.ASSIGNEE],
        condition=lambda state: state.is_on_hold,
    ),
    Transition(
        Action.APPROVE, [Status.AWAITING_APPROVAL], [Party.APPROVER], awaited_role=Role.APPROVER
    ),
    Transition(Action.REJECT, [Status.AWAITING_APPROVAL], [Party.APPROVER], is_note_required=True),
    Transition(
        Action.SIGNOFF, [Status.REPAIRED], [Party.DEPARTMENT_REVIEWER], awaited_role=Role.DEPT_USER
    ),
    Transition(Action.SIGNOFF, [Status.REPAIRED], [Party.ADMIN_REVIEWER], is_note_required=True),
    Transition(
        Action.SENDBACK,
        [Status.REPAIRED],
        [Party.DEPARTMENT_REVIEWER, Party.ADMIN_REVIEWER],
        is_note_required=True,
    ),
    Transition(
        Action.CANCEL,
        [Status.SUBMITTED, Status.DISPATCHED],
        [Party.REPORTER],
        condition=lambda state: not state.is_accepted,
        is_note_required=True,
    ),
    Transition(
        Action.CANCEL,
        [Status.SUBMITTED, Status.DISPATCHED, Status.ACCEPTED],
        [Party.ADMIN],
        condition=lambda state: not state.is_work_started,
        is_note_required=True,
    ),
)

AWAITED_TRANSITIONS = {
    status: transition
    for transition in TRANSITIONS
    if transition.awaited_role
    for status in transition.source_statuses
}


def get_required_action(status: Status) -> Action | None:
    transition = AWAITED_TRANSITIONS.get(status)
    return transition.action if transition else None


@cache
def find_available_transitions(state: TicketState) -> Mapping[Action, Transition]:
    available_transitions: dict[Action, Transition] = {}
    for transition in TRANSITIONS:
        if transition.is_possible(state) and transition.is_permitted(state):
            available_transitions.setdefault(transition.action, transition)
    return available_transitions


def require_transition(state: TicketState, action: Action) -> Transition:
    if transition := find_available_transitions(state).get(action):
        return transition
    if any(row.action == action and row.is_possible(state) for row in TRANSITIONS):
        raise ForbiddenError("forbidden", f"Action {action} is not permitted for this user.")
    raise ConflictError(
        "invalid_transition",
        f"Action {action} is not possible for this ticket in status {state.status}.",
    )
