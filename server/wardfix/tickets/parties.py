"""The relations that a user can have to a ticket.

Each is defined once, in SQL, and answers both "what may this user do?" and "who may do this?".
"""

from collections.abc import Callable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, true
from sqlalchemy.orm import aliased

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import build_department_filter, build_viewer_filter
from wardfix.tickets.models import Ticket


class Party(StrEnum):
    REPORTER = "reporter"
    ASSIGNEE = "assignee"
    ADMIN = "admin"
    # The remaining parties review a repair, so they exclude its assignee.
    APPROVER = "approver"
    DEPARTMENT_REVIEWER = "department_reviewer"
    ADMIN_REVIEWER = "admin_reviewer"


PartyFilters = dict[Party, ColumnElement[bool]]


def build_party_filters(
    user_id: UUID | SQLColumnExpression[UUID],
    department_id: UUID | SQLColumnExpression[UUID],
    can_see_ticket: ColumnElement[bool],
    has_role: Callable[[Role], ColumnElement[bool]],
) -> PartyFilters:
    is_not_assignee = Ticket.assignee_id != user_id
    return {
        Party.REPORTER: Ticket.reporter_id == user_id,
        Party.ASSIGNEE: Ticket.assignee_id == user_id,
        Party.ADMIN: has_role(Role.ADMIN),
        Party.APPROVER: and_(has_role(Role.APPROVER), can_see_ticket, is_not_assignee),
        Party.DEPARTMENT_REVIEWER: and_(
            has_role(Role.DEPT_USER), Ticket.department_id == department_id, is_not_assignee
        ),
        Party.ADMIN_REVIEWER: and_(has_role(Role.ADMIN), is_not_assignee),
    }


def build_actor_party_filters(actor: User) -> PartyFilters:
    """Return, for each party, a filter for the tickets in which `actor` is that party."""
    return build_party_filters(
        actor.id,
        actor.department_id,
        build_department_filter(actor, Ticket.department_id),
        lambda role: true() if actor.has_role(role) else false(),
    )


Candidate = aliased(User, name="candidate")

# Join conditions between a ticket and the `Candidate` users who are each party.
CANDIDATE_PARTY_FILTERS = build_party_filters(
    Candidate.id,
    Candidate.department_id,
    build_viewer_filter(Candidate.department_id, Ticket.department_id),
    lambda role: Candidate.roles.contains([role.value]),
)
