"""Sends an asset that cannot be repaired to scrap approval."""

from wardfix.accounts.models import User
from wardfix.approvals.lifecycle import find_pending_request, open_request, resolve_request
from wardfix.approvals.models import AssetRequestStatus, AssetRequestType
from wardfix.assets.models import Asset

WITHDRAWAL_NOTE = "The equipment cannot be repaired, so it will not be transferred."


def request_scrap_after_repair(actor: User, engineer: User, asset: Asset, reason: str) -> None:
    """Leave `asset` with a pending scrap request, in the name of `engineer` if it is a new one.

    `actor` is the user who signs off the repair. The caller holds the asset's row lock.
    """
    if pending_request := find_pending_request(asset):
        if pending_request.type == AssetRequestType.SCRAP:
            return
        resolve_request(
            actor, pending_request, asset, AssetRequestStatus.WITHDRAWN, WITHDRAWAL_NOTE
        )
    open_request(engineer, asset, AssetRequestType.SCRAP, reason)
