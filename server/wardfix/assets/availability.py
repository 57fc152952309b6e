"""Which actions a user has on an asset, and why the asset's state blocks one."""

from dataclasses import dataclass
from enum import StrEnum

from wardfix.accounts.models import Role, User
from wardfix.approvals.models import AssetRequestType
from wardfix.assets.models import Asset, AssetStatus


class AssetActionType(StrEnum):
    REPORT = "report"
    TRANSFER = "transfer"
    SCRAP = "scrap"
    MARK_IDLE = "mark_idle"
    MARK_IN_USE = "mark_in_use"
    UPLOAD = "upload"
    EDIT = "edit"


class BlockReason(StrEnum):
    """Each value is also the `code` of the 409 reply that refuses the action."""

    ASSET_SCRAPPED = "asset_scrapped"
    ASSET_UNDER_REPAIR = "asset_under_repair"
    ASSET_OUT_OF_SERVICE = "asset_out_of_service"
    OPEN_TICKET_EXISTS = "open_ticket_exists"
    PENDING_REQUEST_EXISTS = "pending_request_exists"


@dataclass(frozen=True)
class AssetAction:
    type: AssetActionType
    block_reason: BlockReason | None = None


STATUS_BLOCK_REASONS = {
    AssetStatus.SCRAPPED: BlockReason.ASSET_SCRAPPED,
    AssetStatus.UNDER_REPAIR: BlockReason.ASSET_UNDER_REPAIR,
    AssetStatus.OUT_OF_SERVICE: BlockReason.ASSET_OUT_OF_SERVICE,
}
REPORT_BLOCK_REASONS = {
    AssetStatus.SCRAPPED: BlockReason.ASSET_SCRAPPED,
    AssetStatus.UNDER_REPAIR: BlockReason.OPEN_TICKET_EXISTS,
}


def can_manage_asset(actor: User, asset: Asset) -> bool:
    """Return whether `actor` may request a transfer or scrapping, or set the status by hand."""
    return actor.department_id == asset.department_id or actor.has_role(Role.ADMIN)


def get_request_block_reason(
    asset_status: AssetStatus, request_type: AssetRequestType, has_pending_request: bool
) -> BlockReason | None:
    """Return why an asset cannot be transferred or scrapped, or None if it can."""
    is_scrapping_unrepairable_asset = (
        asset_status == AssetStatus.OUT_OF_SERVICE and request_type == AssetRequestType.SCRAP
    )
    if asset_status in STATUS_BLOCK_REASONS and not is_scrapping_unrepairable_asset:
        return STATUS_BLOCK_REASONS[asset_status]
    return BlockReason.PENDING_REQUEST_EXISTS if has_pending_request else None


def list_asset_actions(actor: User, asset: Asset, has_pending_request: bool) -> list[AssetAction]:
    """Return the actions that `actor` has the right to, including the blocked ones."""
    actions = [AssetAction(AssetActionType.REPORT, REPORT_BLOCK_REASONS.get(asset.status))]
    if can_manage_asset(actor, asset):
        for request_type in AssetRequestType:
            block_reason = get_request_block_reason(asset.status, request_type, has_pending_request)
            actions.append(AssetAction(AssetActionType(request_type), block_reason))
        is_idle = asset.status == AssetStatus.IDLE
        status_action_type = AssetActionType.MARK_IN_USE if is_idle else AssetActionType.MARK_IDLE
        actions.append(AssetAction(status_action_type, STATUS_BLOCK_REASONS.get(asset.status)))
    if actor.has_role(Role.ADMIN):
        actions += [AssetAction(AssetActionType.UPLOAD), AssetAction(AssetActionType.EDIT)]
    return actions
