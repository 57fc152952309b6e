"""Opens tickets."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from wardfix.accounts.models import User
from wardfix.assets.access import lock_visible_asset
from wardfix.assets.history import change_asset_status
from wardfix.assets.models import Asset, AssetStatus
from wardfix.common.database import db
from wardfix.common.errors import ConflictError
from wardfix.common.idempotency import find_repeated_record
from wardfix.tickets.mail import mail_awaited_users
from wardfix.tickets.models import IS_TICKET_OPEN, Ticket, TicketEventType, Urgency
from wardfix.tickets.timeline import record_ticket_event


def report_fault(
    actor: User,
    asset_id: UUID,
    description: str,
    urgency: Urgency,
    contact_extension: str | None = None,
    request_id: UUID | None = None,
) -> Ticket:
    if ticket := find_repeated_record(Ticket, request_id, Ticket.reporter_id, actor.id):
        if ticket.asset_id != asset_id:
            raise ConflictError("id_conflict", f"id {request_id} belongs to another assetId.")
        return ticket
    asset = lock_visible_asset(actor, asset_id)
    if existing_ticket := find_open_ticket(asset):
        raise ConflictError(
            "open_ticket_exists",
            f"Asset {asset.id} already has an open ticket.",
            ticket_id=existing_ticket.id,
        )
    ticket = Ticket(
        id=request_id or uuid4(),
        description=description,
        urgency=urgency,
        contact_extension=contact_extension,
    )
    open_ticket(actor, asset, ticket)
    return ticket


def find_open_ticket(asset: Asset) -> Ticket | None:
    return db.session.scalar(
        select(Ticket)
        .options(joinedload(Ticket.asset))
        .where(Ticket.asset_id == asset.id, IS_TICKET_OPEN)
    )


def open_ticket(
    actor: User, asset: Asset, ticket: Ticket, event_details: dict[str, Any] | None = None
) -> None:
    """Store the new `ticket` for the locked `asset`, which has no open ticket."""
    if asset.status == AssetStatus.SCRAPPED:
        raise ConflictError("asset_scrapped", f"Asset {asset.id} has status scrapped.")
    ticket.asset = asset
    ticket.asset_model = asset.model
    ticket.department_id = asset.department_id
    ticket.reporter_id = actor.id
    ticket.previous_asset_status = asset.status
    db.session.add(ticket)
    change_asset_status(actor, asset, AssetStatus.UNDER_REPAIR)
    db.session.flush()
    record_ticket_event(actor, ticket, TicketEventType.CREATED, details=event_details)
    mail_awaited_users(actor, ticket, note=None)
