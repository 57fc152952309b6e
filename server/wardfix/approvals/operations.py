"""Creates transfer and scrap requests, and applies actions to them."""

from uuid import UUID

from wardfix.accounts.models import Department, User
from wardfix.approvals.lifecycle import find_pending_request, open_request, resolve_request
from wardfix.approvals.models import (
    AssetRequest,
    AssetRequestAction,
    AssetRequestStatus,
    AssetRequestType,
)
from wardfix.approvals.permissions import get_visible_request, list_permitted_actions
from wardfix.assets.access import lock_asset, lock_visible_asset
from wardfix.assets.availability import can_manage_asset, get_request_block_reason
from wardfix.assets.history import change_asset_status, record_asset_event
from wardfix.assets.models import Asset, AssetEventType, AssetStatus
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, ForbiddenError, InvalidInputError
from wardfix.common.idempotency import find_repeated_record
from wardfix.maintenance.lifecycle import end_asset_plans

STATUS_BY_ACTION = {
    AssetRequestAction.APPROVE: AssetRequestStatus.APPROVED,
    AssetRequestAction.REJECT: AssetRequestStatus.REJECTED,
    AssetRequestAction.WITHDRAW: AssetRequestStatus.WITHDRAWN,
}


def create_request(
    actor: User,
    request_type: AssetRequestType,
    *,
    asset_id: UUID,
    reason: str,
    to_dept_id: UUID | None = None,
    request_id: UUID | None = None,
) -> AssetRequest:
    if request := find_repeated_record(
        AssetRequest, request_id, AssetRequest.requester_id, actor.id
    ):
        if (request.type, request.asset_id) != (request_type, asset_id):
            raise ConflictError("id_conflict", f"id {request_id} belongs to another request.")
        return request

    asset = lock_visible_asset(actor, asset_id)
    if not can_manage_asset(actor, asset):
        raise ForbiddenError("forbidden", "Requires the asset's department or role admin.")
    require_available_asset(asset, request_type, find_pending_request(asset) is not None)
    if to_dept_id is not None:
        validate_target_department(asset, to_dept_id)
    return open_request(
        actor, asset, request_type, reason, to_dept_id=to_dept_id, request_id=request_id
    )


def apply_request_action(
    actor: User,
    request_type: AssetRequestType,
    asset_request_id: UUID,
    *,
    action: AssetRequestAction,
    note: str | None = None,
    request_id: UUID | None = None,
) -> AssetRequest:
    request = get_visible_request(actor, request_type, asset_request_id)
    # Not `lock_visible_asset`: after a transfer, the previous owner still sees the request.
    asset = lock_asset(request.asset_id)
    db.session.refresh(request)

    if is_repeated_action(actor, request, action, request_id):
        return request
    if request.status != AssetRequestStatus.PENDING:
        raise ConflictError(
            "invalid_transition", f"Cannot {action} a request with status {request.status}."
        )
    if action not in list_permitted_actions(actor, request):
        raise ForbiddenError("forbidden", f"User {actor.id} may not {action} this request.")

    if action == AssetRequestAction.APPROVE:
        apply_request_to_asset(actor, request, asset)
    request.action_id = request_id
    resolve_request(actor, request, asset, STATUS_BY_ACTION[action], note)
    return request


def is_repeated_action(
    actor: User, request: AssetRequest, action: AssetRequestAction, action_id: UUID | None
) -> bool:
    return (
        action_id is not None
        and request.action_id == action_id
        and request.status == STATUS_BY_ACTION[action]
        and actor.id == (request.approver_id or request.requester_id)
    )


def require_available_asset(
    asset: Asset, request_type: AssetRequestType, has_pending_request: bool
) -> None:
    if block_reason := get_request_block_reason(asset.status, request_type, has_pending_request):
        raise ConflictError(
            block_reason, f"Cannot {request_type} asset {asset.asset_no}: {block_reason}."
        )


def validate_target_department(asset: Asset, to_dept_id: UUID) -> None:
    if to_dept_id == asset.department_id:
        raise InvalidInputError({"toDeptId": ["Must differ from the asset's department."]})
    if db.session.get(Department, to_dept_id) is None:
        raise InvalidInputError({"toDeptId": ["Must be an existing department."]})


def apply_request_to_asset(actor: User, request: AssetRequest, asset: Asset) -> None:
    require_available_asset(asset, request.type, has_pending_request=False)
    if request.type == AssetRequestType.TRANSFER:
        transfer_asset(actor, asset, db.session.get_one(Department, request.to_dept_id))
    else:
        change_asset_status(actor, asset, AssetStatus.SCRAPPED)
        end_asset_plans(asset)


def transfer_asset(actor: User, asset: Asset, target: Department) -> None:
    source = db.session.get_one(Department, asset.department_id)
    changes: dict[str, tuple[str, str | None]] = {"department": (source.name, target.name)}
    if asset.location is not None:
        changes["location"] = (asset.location, None)
    record_asset_event(actor, asset, AssetEventType.TRANSFERRED, changes)
    asset.department_id = target.id
    asset.location = None
