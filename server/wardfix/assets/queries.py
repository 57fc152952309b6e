"""The asset list, and the reads that Asset detail and a scan share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.accounts.permissions import build_department_filter
from wardfix.assets.models import Asset, AssetStatus
from wardfix.assets.search import build_asset_search_filter, get_asset_sort_key
from wardfix.common.database import db
from wardfix.common.pagination import Page, fetch_page
from wardfix.common.planner import mark_unselective
from wardfix.tickets.models import IS_TICKET_OPEN, Ticket

ASSET_SUMMARY_STATEMENT = select(
    Asset.id,
    Asset.asset_no,
    Asset.barcode,
    Asset.name,
    Asset.model,
    Asset.serial_no,
    Asset.manufacturer,
    Asset.asset_category,
    Asset.department_id,
    Asset.location,
    Asset.status,
    Asset.purchase_date,
    Asset.price,
    Asset.warranty_end,
    Asset.is_high_risk,
    Asset.version,
    select_department_name(Asset.department_id).label("department_name"),
    select(Ticket.id).where(Ticket.asset_id == Asset.id, IS_TICKET_OPEN).label("open_ticket_id"),
)

OPEN_TICKET_STATEMENT = select(
    Ticket.id,
    Ticket.ticket_number,
    Ticket.status,
    Ticket.urgency,
    Ticket.description,
    Ticket.hold_reason,
    Ticket.repair_outcome,
    Ticket.assignee_id,
    Ticket.created_at,
    select_user_name(Ticket.reporter_id).label("reporter_name"),
    select_user_name(Ticket.assignee_id).label("assignee_name"),
)


def build_asset_filter(
    actor: User,
    q: str | None = None,
    status: AssetStatus | None = None,
    department_id: UUID | None = None,
) -> ColumnElement[bool]:
    """Match the assets that `actor` can see, narrowed by the fields of `AssetFilterSchema`."""
    conditions = [build_department_filter(actor, Asset.department_id)]
    if q:
        search_filter = build_asset_search_filter(q)
        # Reading one department's assets is faster than collecting the whole hospital's matches.
        is_one_department = department_id is not None or not actor.is_equipment_staff
        conditions.append(mark_unselective(search_filter) if is_one_department else search_filter)
    if status:
        conditions.append(Asset.status == status)
    if department_id:
        conditions.append(Asset.department_id == department_id)
    return and_(*conditions)


def list_assets(actor: User, limit: int, cursor: str | None = None, **filters: Any) -> Page:
    statement = ASSET_SUMMARY_STATEMENT.where(build_asset_filter(actor, **filters))
    return fetch_page(statement, get_asset_sort_key(filters.get("q")), cursor=cursor, limit=limit)


def get_asset_with_open_ticket(asset_id: UUID) -> dict[str, Any]:
    summary = db.session.execute(ASSET_SUMMARY_STATEMENT.where(Asset.id == asset_id)).one()
    open_ticket = None
    if summary.open_ticket_id:
        statement = OPEN_TICKET_STATEMENT.where(Ticket.id == summary.open_ticket_id)
        open_ticket = db.session.execute(statement).mappings().one()
    return {**summary._asdict(), "open_ticket": open_ticket}
