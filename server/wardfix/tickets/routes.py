from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.common.database import db
from wardfix.common.pagination import Page
from wardfix.tickets.actions import ActionRequest, apply_ticket_action
from wardfix.tickets.comments import add_comment
from wardfix.tickets.detail import get_ticket_detail
from wardfix.tickets.engineers import list_engineers
from wardfix.tickets.lists import TicketQuery, list_tickets
from wardfix.tickets.reports import report_fault
from wardfix.tickets.request_schemas import (
    EngineerQuerySchema,
    TicketActionSchema,
    TicketCommentSchema,
    TicketQuerySchema,
    TicketReportSchema,
)
from wardfix.tickets.schemas import EngineerPageSchema, TicketPageSchema, TicketSchema

blueprint = Blueprint("tickets", __name__)


@blueprint.get("/tickets")
@blueprint.arguments(TicketQuerySchema(), location="query")
@blueprint.response(200, TicketPageSchema)
def get_tickets(query: dict[str, Any]) -> dict[str, Any]:
    """List the tickets of one view."""
    return list_tickets(get_actor(), TicketQuery(**query))


@blueprint.post("/tickets")
@blueprint.arguments(TicketReportSchema())
@blueprint.response(201, TicketSchema)
def create_ticket(payload: dict[str, Any]) -> dict[str, Any]:
    """Report a fault of an asset."""
    ticket = report_fault(get_actor(), **payload)
    db.session.commit()
    return get_ticket_detail(get_actor(), ticket.id)


@blueprint.get("/tickets/<uuid:ticket_id>")
@blueprint.response(200, TicketSchema)
def get_ticket(ticket_id: UUID) -> dict[str, Any]:
    """Return a ticket with its asset, timeline, parts, photos and repair history."""
    return get_ticket_detail(get_actor(), ticket_id)


@blueprint.post("/tickets/<uuid:ticket_id>/actions")
@blueprint.arguments(TicketActionSchema())
@blueprint.response(200, TicketSchema)
def create_ticket_action(payload: dict[str, Any], ticket_id: UUID) -> dict[str, Any]:
    """Apply one of the ticket's availableActions."""
    apply_ticket_action(get_actor(), ticket_id, ActionRequest(**payload))
    db.session.commit()
    return get_ticket_detail(get_actor(), ticket_id)


@blueprint.post("/tickets/<uuid:ticket_id>/comments")
@blueprint.arguments(TicketCommentSchema())
@blueprint.response(201, TicketSchema)
def create_ticket_comment(payload: dict[str, Any], ticket_id: UUID) -> dict[str, Any]:
    """Add a comment to an open ticket's timeline."""
    add_comment(get_actor(), ticket_id, **payload)
    db.session.commit()
    return get_ticket_detail(get_actor(), ticket_id)


@blueprint.get("/engineers")
@blueprint.arguments(EngineerQuerySchema(), location="query")
@blueprint.response(200, EngineerPageSchema)
def get_engineers(query: dict[str, Any]) -> Page:
    """List active engineers with their current load, the least loaded first."""
    return list_engineers(get_actor(), **query)
