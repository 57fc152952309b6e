"""Everything that the Ticket detail and Record repair screens show."""

from typing import Any
from uuid import UUID

from sqlalchemy import inspect, select

from wardfix.accounts.models import User
from wardfix.accounts.names import select_user_name
from wardfix.accounts.permissions import can_see_department
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.media.models import Photo
from wardfix.media.queries import list_photos
from wardfix.settings.queries import get_local_date, get_settings
from wardfix.tickets.access import get_visible_ticket
from wardfix.tickets.models import ASSIGNED_STATUSES, Ticket, TicketEvent
from wardfix.tickets.repair_history import (
    count_recent_repairs,
    list_earlier_repairs,
    list_part_suggestions,
)
from wardfix.tickets.repair_records import list_parts
from wardfix.tickets.schemas import RecordedRepairSchema
from wardfix.tickets.summaries import build_summary, select_summaries
from wardfix.tickets.waiting import list_awaited_users


def get_ticket_detail(actor: User, ticket_id: UUID) -> dict[str, Any]:
    ticket = get_visible_ticket(actor, ticket_id)
    summary_statement = select_summaries(actor).where(Ticket.id == ticket.id)
    summary_row = db.session.execute(
        summary_statement.add_columns(Ticket.fault_category, Ticket.labor_hours)
    ).mappings()
    is_actor_repairing = ticket.assignee_id == actor.id and ticket.status in ASSIGNED_STATUSES
    is_asset_visible = can_see_department(actor, ticket.asset.department_id)
    return {
        **build_summary(dict(summary_row.one())),
        "contact_extension": ticket.contact_extension,
        "approval_cost_limit": get_settings().approval_cost_limit,
        "asset": ticket.asset if is_asset_visible else redact_asset(ticket.asset),
        "is_asset_visible": is_asset_visible,
        "is_under_warranty": is_under_warranty(ticket),
        "awaited_users": list_awaited_users(ticket),
        "events": list_events(ticket),
        "parts": list_parts(ticket),
        "photos": list_photos(Photo.ticket_id == ticket.id),
        "earlier_repairs": list_earlier_repairs(actor, ticket),
        "recent_repair_count": count_recent_repairs(ticket),
        "part_suggestions": list_part_suggestions(ticket.asset) if is_actor_repairing else [],
    }


def redact_asset(asset: Asset) -> dict[str, Any]:
    """Return what a previous owner may see of `asset`."""
    return {**inspect(asset).dict, "status": None, "price": None}


def is_under_warranty(ticket: Ticket) -> bool:
    warranty_end = ticket.asset.warranty_end
    return warranty_end is not None and get_local_date(ticket.created_at) <= warranty_end


def list_events(ticket: Ticket) -> list[dict[str, Any]]:
    rows = db.session.execute(
        select(
            TicketEvent.id,
            TicketEvent.ticket_id,
            TicketEvent.type,
            TicketEvent.note,
            TicketEvent.at,
            TicketEvent.details,
            TicketEvent.actor_id,
            select_user_name(TicketEvent.actor_id).label("actor_name"),
            TicketEvent.assignee_id,
            select_user_name(TicketEvent.assignee_id).label("assignee_name"),
        )
        .where(TicketEvent.ticket_id == ticket.id)
        .order_by(TicketEvent.sequence_number)
    )
    return [{**row, **parse_event_details(row["details"])} for row in rows.mappings()]


def parse_event_details(details: dict[str, Any]) -> dict[str, Any]:
    repair = RecordedRepairSchema().load(details["repair"]) if "repair" in details else None
    return {"repair": repair, "pm_task_id": details.get("pm_task_id")}
