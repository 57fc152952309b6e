"""Loads one asset on behalf of a user."""

from uuid import UUID

from wardfix.accounts.models import User
from wardfix.accounts.permissions import can_see_department
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError


def get_visible_asset(actor: User, asset_id: UUID) -> Asset:
    return require_visible(actor, asset_id, db.session.get(Asset, asset_id))


def lock_visible_asset(actor: User, asset_id: UUID) -> Asset:
    return require_visible(actor, asset_id, lock_asset(asset_id))


def lock_asset(asset_id: UUID) -> Asset:
    """Load the asset and lock its row until the transaction ends.

    Every write to an asset or to its tickets, requests or maintenance takes this lock before any
    other row lock, which serializes those writes and rules out deadlocks between them.
    """
    asset = db.session.get(
        Asset, asset_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if asset is None:
        raise build_asset_not_found_error(asset_id)
    return asset


def require_visible(actor: User, asset_id: UUID, asset: Asset | None) -> Asset:
    if asset is None or not can_see_department(actor, asset.department_id):
        raise build_asset_not_found_error(asset_id)
    return asset


def build_asset_not_found_error(asset_id: UUID) -> NotFoundError:
    return NotFoundError("asset_not_found", f"No visible asset has id {asset_id}.")
