"""Reads transfer and scrap requests."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, select

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.accounts.permissions import build_department_filter
from wardfix.approvals.models import (
    AssetRequest,
    AssetRequestAction,
    AssetRequestStatus,
    AssetRequestType,
)
from wardfix.approvals.permissions import (
    list_approvers,
    list_permitted_actions,
)
from wardfix.assets.availability import get_request_block_reason
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.pagination import Page, fetch_page
from wardfix.media.models import Photo
from wardfix.media.queries import list_photos
from wardfix.tickets.models import IS_TICKET_CLOSED, Ticket

SUMMARY_STATEMENT = select(
    *AssetRequest.__table__.columns,
    Asset.name.label("asset_name"),
    Asset.asset_no,
    Asset.asset_category,
    select_department_name(AssetRequest.from_dept_id).label("from_dept_name"),
    select_department_name(AssetRequest.to_dept_id).label("to_dept_name"),
    select_user_name(AssetRequest.requester_id).label("requester_name"),
    select_user_name(AssetRequest.approver_id).label("approver_name"),
).join_from(AssetRequest, Asset)

IS_PAST_REPAIR = and_(Ticket.asset_id == Asset.id, IS_TICKET_CLOSED)

# The fields of `DecisionFiguresSchema`.
DECISION_FIGURE_COLUMNS = (
    Asset.purchase_date,
    Asset.price,
    select(func.count()).where(IS_PAST_REPAIR).label("repair_count"),
    select(func.coalesce(func.sum(Ticket.total_cost), 0))
    .where(IS_PAST_REPAIR)
    .label("lifetime_repair_cost"),
)


def list_own_requests(
    actor: User, limit: int, cursor: str | None = None, status: AssetRequestStatus | None = None
) -> Page:
    statement = SUMMARY_STATEMENT.where(
        AssetRequest.requester_id == actor.id,
        build_department_filter(actor, AssetRequest.from_dept_id),
    )
    if status is not None:
        statement = statement.where(AssetRequest.status == status)
    sort_key = (AssetRequest.at, AssetRequest.id)
    return fetch_page(statement, sort_key, cursor=cursor, limit=limit, is_descending=True)


def build_request_detail(actor: User, request: AssetRequest) -> dict[str, Any]:
    summary_statement = SUMMARY_STATEMENT.where(AssetRequest.id == request.id)
    asset = find_asset_overview(actor, request.asset_id)
    is_pending = request.status == AssetRequestStatus.PENDING
    block_reason = (
        get_request_block_reason(asset["status"], request.type, has_pending_request=False)
        if is_pending and asset
        else None
    )
    return {
        **db.session.execute(summary_statement).mappings().one(),
        "asset": asset,
        "photos": list_photos(Photo.scrap_request_id == request.id)
        if request.type == AssetRequestType.SCRAP
        else [],
        "approvers": list_approvers(request) if is_pending else [],
        "approval_block_reason": block_reason,
        "available_actions": [
            action
            for action in list_permitted_actions(actor, request)
            if not (block_reason and action == AssetRequestAction.APPROVE)
        ],
    }


def find_asset_overview(actor: User, asset_id: UUID) -> dict[str, Any] | None:
    """Return None if the asset now belongs to a department that `actor` cannot see."""
    statement = select(
        Asset.status,
        Asset.model,
        Asset.manufacturer,
        Asset.location,
        Asset.warranty_end,
        Asset.is_high_risk,
        *DECISION_FIGURE_COLUMNS,
    ).where(Asset.id == asset_id, build_department_filter(actor, Asset.department_id))
    row = db.session.execute(statement).mappings().one_or_none()
    return dict(row) if row else None
