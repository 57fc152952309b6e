"""Whom a ticket waits for, derived from the transition table."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, case, or_, select

from wardfix.accounts.models import Role, User
from wardfix.common.database import db
from wardfix.tickets.models import IS_TICKET_OPEN, PENDING_STATUSES, Ticket, TicketStatus
from wardfix.tickets.parties import (
    CANDIDATE_PARTY_FILTERS,
    Candidate,
    PartyFilters,
    build_actor_party_filters,
)
from wardfix.tickets.transitions import AWAITED_TRANSITIONS


def build_awaited_party_filter(
    status: TicketStatus, party_filters: PartyFilters
) -> ColumnElement[bool]:
    return or_(*(party_filters[party] for party in AWAITED_TRANSITIONS[status].parties))


def build_candidate_filter(status: TicketStatus) -> ColumnElement[bool]:
    return and_(Candidate.active, build_awaited_party_filter(status, CANDIDATE_PARTY_FILTERS))


def build_no_candidate_filter(status: TicketStatus) -> ColumnElement[bool]:
    # For NOT EXISTS, the planner hashes every user instead of looking up the few that it needs.
    candidate_id = select(Candidate.id).where(build_candidate_filter(status)).limit(1)
    return candidate_id.correlate(Ticket).scalar_subquery().is_(None)


# The role that a waiting ticket needs if no user can act on it, otherwise NULL.
MISSING_ROLE = case(
    *(
        (
            and_(Ticket.status == status, build_no_candidate_filter(status)),
            str(transition.awaited_role),
        )
        for status, transition in AWAITED_TRANSITIONS.items()
    )
)


def build_waiting_filter(status: TicketStatus, party_filters: PartyFilters) -> ColumnElement[bool]:
    return and_(Ticket.status == status, build_awaited_party_filter(status, party_filters))


def build_repair_approval_filter(actor: User) -> ColumnElement[bool]:
    """Match the tickets whose repair waits for approval by `actor`."""
    return build_waiting_filter(TicketStatus.AWAITING_APPROVAL, build_actor_party_filters(actor))


def build_messages_filter(actor: User) -> ColumnElement[bool]:
    party_filters = build_actor_party_filters(actor)
    filters = [build_waiting_filter(status, party_filters) for status in AWAITED_TRANSITIONS]
    if actor.has_role(Role.ADMIN):
        filters.append(MISSING_ROLE.is_not(None))
    return and_(IS_TICKET_OPEN, or_(*filters))


def build_pending_filter(actor: User) -> ColumnElement[bool]:
    # IS_TICKET_OPEN is implied, but selects the partial index.
    return and_(IS_TICKET_OPEN, Ticket.assignee_id == actor.id, Ticket.status.in_(PENDING_STATUSES))


def list_awaited_users(ticket: Ticket) -> Sequence[User]:
    """Return the users who can take the ticket's required action, if it has one."""
    if ticket.status not in AWAITED_TRANSITIONS:
        return []
    return db.session.scalars(
        select(Candidate)
        .join(Ticket, Ticket.id == ticket.id)
        .where(build_candidate_filter(ticket.status))
        .order_by(Candidate.name)
    ).all()
