"""Who sees a transfer or scrap request, and who acts on it."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, false, select

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import (
    build_department_filter,
    build_viewer_filter,
    can_see_department,
)
from wardfix.approvals.models import (
    IS_REQUEST_PENDING,
    AssetRequest,
    AssetRequestAction,
    AssetRequestStatus,
    AssetRequestType,
)
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError

DECIDED_STATUSES = (AssetRequestStatus.APPROVED, AssetRequestStatus.REJECTED)


def get_informed_target_id(request: AssetRequest) -> UUID | None:
    """Return `to_dept_id` once the request is decided. Until then the target cannot see it."""
    return request.to_dept_id if request.status in DECIDED_STATUSES else None


def list_viewer_department_ids(request: AssetRequest) -> list[UUID]:
    target_id = get_informed_target_id(request)
    return [request.from_dept_id, target_id] if target_id else [request.from_dept_id]


def get_visible_request(
    actor: User, request_type: AssetRequestType, asset_request_id: UUID
) -> AssetRequest:
    request = db.session.get(AssetRequest, asset_request_id)
    if request is None or request.type != request_type or not can_see_request(actor, request):
        raise NotFoundError(
            "request_not_found", f"No visible {request_type} request has id {asset_request_id}."
        )
    return request


def can_see_request(actor: User, request: AssetRequest) -> bool:
    return any(
        can_see_department(actor, department_id)
        for department_id in list_viewer_department_ids(request)
    )


def list_permitted_actions(actor: User, request: AssetRequest) -> list[AssetRequestAction]:
    """Return the actions that `actor` has the right to take, whatever the asset's status."""
    if request.status != AssetRequestStatus.PENDING:
        return []
    if actor.id == request.requester_id:
        return [AssetRequestAction.WITHDRAW]
    if actor.has_role(Role.APPROVER) and can_see_department(actor, request.from_dept_id):
        return [AssetRequestAction.APPROVE, AssetRequestAction.REJECT]
    return []


def build_decidable_filter(actor: User) -> ColumnElement[bool]:
    """Match the requests for which `list_permitted_actions` holds approve and reject."""
    if not actor.has_role(Role.APPROVER):
        return false()
    return and_(
        IS_REQUEST_PENDING,
        AssetRequest.requester_id != actor.id,
        build_department_filter(actor, AssetRequest.from_dept_id),
    )


def list_approvers(request: AssetRequest) -> list[User]:
    """Return the users who can decide `request`, those of the asset's department first."""
    statement = select_approvers(request.from_dept_id, request.requester_id)
    ordering = (User.department_id != request.from_dept_id, User.name)
    return list(db.session.scalars(statement.order_by(*ordering)))


def select_approvers(
    department_id: UUID | SQLColumnExpression[UUID], requester_id: UUID | SQLColumnExpression[UUID]
) -> Select[User]:
    return select(User).where(
        User.active,
        User.roles.contains([Role.APPROVER]),
        User.id != requester_id,
        build_viewer_filter(User.department_id, department_id),
    )
