"""Opens and resolves requests. Callers check permissions and hold the asset's row lock."""

from uuid import UUID, uuid4

from sqlalchemy import select

from wardfix.accounts.models import User
from wardfix.approvals.models import (
    IS_REQUEST_PENDING,
    AssetRequest,
    AssetRequestStatus,
    AssetRequestType,
)
from wardfix.approvals.notifications import notify_request_opened, notify_request_resolved
from wardfix.assets.models import Asset
from wardfix.common.clock import get_current_time
from wardfix.common.database import db


def find_pending_request(asset: Asset) -> AssetRequest | None:
    return db.session.scalar(
        select(AssetRequest).where(AssetRequest.asset_id == asset.id, IS_REQUEST_PENDING)
    )


def open_request(
    requester: User,
    asset: Asset,
    request_type: AssetRequestType,
    reason: str,
    *,
    to_dept_id: UUID | None = None,
    request_id: UUID | None = None,
) -> AssetRequest:
    request = AssetRequest(
        id=request_id or uuid4(),
        type=request_type,
        asset_id=asset.id,
        from_dept_id=asset.department_id,
        to_dept_id=to_dept_id,
        requester_id=requester.id,
        reason=reason,
    )
    db.session.add(request)
    db.session.flush()
    notify_request_opened(requester, request, asset)
    return request


def resolve_request(
    actor: User, request: AssetRequest, asset: Asset, status: AssetRequestStatus, note: str | None
) -> None:
    request.status = status
    request.approver_id = None if status == AssetRequestStatus.WITHDRAWN else actor.id
    request.decided_at = get_current_time()
    request.decision_note = note
    notify_request_resolved(actor, request, asset)
