"""Writes an asset's change history."""

from collections.abc import Mapping
from uuid import UUID

from wardfix.accounts.models import User
from wardfix.assets.models import Asset, AssetEvent, AssetEventType, AssetStatus
from wardfix.common.database import db
from wardfix.common.schemas import convert_to_camel_case

# Maps a snake_case field name to its (old value, new value).
FieldChanges = Mapping[str, tuple[object, object]]


def record_asset_event(
    actor: User,
    asset: Asset,
    event_type: AssetEventType,
    changes: FieldChanges,
    event_id: UUID | None = None,
) -> None:
    db.session.add(
        AssetEvent(
            id=event_id,
            asset_id=asset.id,
            actor_id=actor.id,
            type=event_type,
            changes=serialize_changes(changes),
        )
    )


def change_asset_status(actor: User, asset: Asset, status: AssetStatus) -> None:
    changes = {"status": (asset.status, status)}
    record_asset_event(actor, asset, AssetEventType.STATUS_CHANGED, changes)
    asset.status = status


def serialize_changes(changes: FieldChanges) -> list[dict[str, str | None]]:
    return [
        {
            "field": convert_to_camel_case(field_name),
            "old_value": None if old_value is None else str(old_value),
            "new_value": None if new_value is None else str(new_value),
        }
        for field_name, (old_value, new_value) in changes.items()
    ]
