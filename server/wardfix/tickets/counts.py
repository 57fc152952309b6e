"""The ticket figures behind badges, group headings and local notifications."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import func, select

from wardfix.accounts.models import Role, User
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.tickets.models import Ticket
from wardfix.tickets.transitions import AWAITED_TRANSITIONS, Action, get_required_action
from wardfix.tickets.waiting import (
    build_messages_filter,
    build_pending_filter,
    build_repair_approval_filter,
)

MAX_ACTION_ITEM_COUNT = 50


@dataclass(frozen=True)
class TicketViewCounts:
    message_count: int
    pending_count: int
    repair_approval_count: int


def count_ticket_views(actor: User) -> TicketViewCounts:
    view_filters = (
        build_messages_filter(actor),
        build_pending_filter(actor),
        build_repair_approval_filter(actor),
    )
    counts = [
        select(func.count()).select_from(Ticket).where(view_filter).scalar_subquery()
        for view_filter in view_filters
    ]
    return TicketViewCounts(*db.session.execute(select(*counts)).one())


def count_required_actions(actor: User) -> dict[Action, int]:
    """Return the size of each group in the actor's Messages."""
    counts = [
        func.count().filter(Ticket.status == status).label(transition.action)
        for status, transition in AWAITED_TRANSITIONS.items()
    ]
    row = db.session.execute(select(*counts).where(build_messages_filter(actor))).mappings().one()
    return {Action(label): count for label, count in row.items()}


def list_action_items(actor: User) -> list[dict[str, Any]]:
    """Return the newest items of the actor's Messages, and the repairs returned to them."""
    item_filter = build_messages_filter(actor)
    if actor.has_role(Role.ENGINEER):
        item_filter |= build_pending_filter(actor) & Ticket.return_type.is_not(None)
    rows = db.session.execute(
        select(
            Ticket.id.label("ticket_id"),
            Ticket.ticket_number,
            Ticket.status,
            Ticket.status_changed_at,
            Ticket.urgency,
            Ticket.return_type,
            select(Asset.name).where(Asset.id == Ticket.asset_id).label("asset_name"),
            func.coalesce(Ticket.status_changed_by, Ticket.reporter_id).label("actor_id"),
        )
        .where(item_filter)
        .order_by(Ticket.status_changed_at.desc())
        .limit(MAX_ACTION_ITEM_COUNT)
    )
    return [
        {**row, "required_action": get_required_action(row["status"])} for row in rows.mappings()
    ]
