"""Creates and edits assets."""

from typing import Any
from uuid import UUID, uuid4

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.permissions import require_role
from wardfix.assets.access import lock_visible_asset
from wardfix.assets.availability import STATUS_BLOCK_REASONS, can_manage_asset
from wardfix.assets.codes import reject_duplicate_codes
from wardfix.assets.history import record_asset_event
from wardfix.assets.models import Asset, AssetEvent, AssetEventType
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, ForbiddenError, InvalidInputError
from wardfix.common.idempotency import find_repeated_record


def create_asset(
    actor: User, department_id: UUID, request_id: UUID | None = None, **values: Any
) -> Asset:
    require_role(actor, Role.ADMIN)
    if repeated_asset := find_repeated_record(Asset, request_id, Asset.created_by, actor.id):
        return repeated_asset
    if db.session.get(Department, department_id) is None:
        raise InvalidInputError({"departmentId": [f"No department has id {department_id}."]})

    asset_id = request_id or uuid4()
    asset = Asset(id=asset_id, department_id=department_id, created_by=actor.id, **values)
    with reject_duplicate_codes(asset_id, values):
        db.session.add(asset)
    record_asset_event(actor, asset, AssetEventType.CREATED, {})
    return asset


def update_asset(
    actor: User, asset_id: UUID, version: int, request_id: UUID | None = None, **values: Any
) -> Asset:
    repeated_event = find_repeated_record(AssetEvent, request_id, AssetEvent.actor_id, actor.id)
    asset = lock_visible_asset(actor, asset_id)
    if repeated_event is None:
        require_editable(actor, asset, version, values)
        apply_changes(actor, asset, values, request_id)
    elif repeated_event.asset_id != asset_id:
        raise ConflictError("id_conflict", f"id {request_id} belongs to an edit of another asset.")
    return asset


def require_editable(actor: User, asset: Asset, version: int, values: dict[str, Any]) -> None:
    if values.keys() - {"status"}:
        require_role(actor, Role.ADMIN)
    if not can_manage_asset(actor, asset):
        raise ForbiddenError("forbidden", "Requires role admin or the asset's department.")
    if version != asset.version:
        raise ConflictError("version_conflict", f"version is {asset.version}, not {version}.")
    if "status" in values and asset.status in STATUS_BLOCK_REASONS:
        message = f"status {asset.status} cannot be changed by an edit."
        raise ConflictError(STATUS_BLOCK_REASONS[asset.status], message)


def apply_changes(actor: User, asset: Asset, values: dict[str, Any], event_id: UUID | None) -> None:
    changes = {
        field_name: (getattr(asset, field_name), value)
        for field_name, value in values.items()
        if getattr(asset, field_name) != value
    }
    if not changes:
        return
    with reject_duplicate_codes(asset.id, values):
        for field_name in changes:
            setattr(asset, field_name, values[field_name])
    is_status_change = changes.keys() == {"status"}
    event_type = AssetEventType.STATUS_CHANGED if is_status_change else AssetEventType.EDITED
    record_asset_event(actor, asset, event_type, changes, event_id)
