"""Loads one ticket, and a user's relation to tickets."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import joinedload

from wardfix.accounts.models import User
from wardfix.accounts.permissions import can_see_department
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError
from wardfix.tickets.models import Ticket
from wardfix.tickets.parties import Party, build_actor_party_filters
from wardfix.tickets.transitions import TicketState

PARTY_LABELS = {party: f"is_{party}" for party in Party}


def get_visible_ticket(actor: User, ticket_id: UUID) -> Ticket:
    return require_visible(actor, ticket_id, load_ticket(ticket_id))


def lock_visible_ticket(actor: User, ticket_id: UUID) -> Ticket:
    return require_visible(actor, ticket_id, lock_ticket(ticket_id))


def lock_ticket(ticket_id: UUID) -> Ticket | None:
    """Take the lock that `lock_visible_asset` takes on the ticket's asset, then load the ticket."""
    db.session.execute(
        select(Asset.id)
        .join(Ticket)
        .where(Ticket.id == ticket_id)
        .with_for_update(key_share=True, of=Asset)
    )
    return load_ticket(ticket_id)


def load_ticket(ticket_id: UUID) -> Ticket | None:
    return db.session.get(
        Ticket, ticket_id, options=[joinedload(Ticket.asset)], populate_existing=True
    )


def require_visible(actor: User, ticket_id: UUID, ticket: Ticket | None) -> Ticket:
    if ticket is None or not can_see_department(actor, ticket.department_id):
        raise NotFoundError("ticket_not_found", f"No visible ticket has id {ticket_id}.")
    return ticket


def build_state_columns(actor: User) -> list[SQLColumnExpression[Any]]:
    """Return the columns that `build_ticket_state` reads."""
    party_filters = build_actor_party_filters(actor)
    party_columns = [party_filters[party].label(label) for party, label in PARTY_LABELS.items()]
    return [
        Ticket.status,
        Ticket.hold_reason,
        Ticket.accepted_at,
        Ticket.work_started_at,
        *party_columns,
    ]


def build_ticket_state(row: Mapping[Any, Any]) -> TicketState:
    return TicketState(
        status=row["status"],
        is_on_hold=row["hold_reason"] is not None,
        is_accepted=row["accepted_at"] is not None,
        is_work_started=row["work_started_at"] is not None,
        actor_parties=frozenset(party for party, label in PARTY_LABELS.items() if row[label]),
    )


def fetch_ticket_state(actor: User, ticket: Ticket) -> TicketState:
    statement = select(*build_state_columns(actor)).where(Ticket.id == ticket.id)
    return build_ticket_state(db.session.execute(statement).mappings().one())
