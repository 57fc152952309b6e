from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.approvals.approval_list import list_approvals
from wardfix.approvals.models import AssetRequest, AssetRequestType
from wardfix.approvals.operations import apply_request_action, create_request
from wardfix.approvals.permissions import get_visible_request
from wardfix.approvals.queries import build_request_detail, list_own_requests
from wardfix.approvals.schemas import (
    ApprovalListQuerySchema,
    ApprovalPageSchema,
    AssetRequestActionSchema,
    AssetRequestListQuerySchema,
    AssetRequestPageSchema,
    AssetRequestSchema,
    ScrapRequestCreateSchema,
    TransferRequestCreateSchema,
)
from wardfix.common.database import db
from wardfix.common.pagination import Page

blueprint = Blueprint("approvals", __name__)


@blueprint.get("/approvals")
@blueprint.arguments(ApprovalListQuerySchema(), location="query")
@blueprint.response(200, ApprovalPageSchema)
def get_approvals(query: dict[str, Any]) -> Page:
    """List the repairs, transfers and scrapping that wait for my approval, newest first."""
    return list_approvals(get_actor(), **query)


@blueprint.get("/asset-requests")
@blueprint.arguments(AssetRequestListQuerySchema(), location="query")
@blueprint.response(200, AssetRequestPageSchema)
def get_own_requests(query: dict[str, Any]) -> Page:
    """List my own transfer and scrap requests, newest first."""
    return list_own_requests(get_actor(), **query)


@blueprint.post("/transfer-requests")
@blueprint.arguments(TransferRequestCreateSchema())
@blueprint.response(201, AssetRequestSchema)
def create_transfer_request(payload: dict[str, Any]) -> dict[str, Any]:
    """Ask to move an asset to another department."""
    return commit_request(create_request(get_actor(), AssetRequestType.TRANSFER, **payload))


@blueprint.get("/transfer-requests/<uuid:asset_request_id>")
@blueprint.response(200, AssetRequestSchema)
def get_transfer_request(asset_request_id: UUID) -> dict[str, Any]:
    """Return a transfer request."""
    return get_request_detail(AssetRequestType.TRANSFER, asset_request_id)


@blueprint.post("/transfer-requests/<uuid:asset_request_id>/actions")
@blueprint.arguments(AssetRequestActionSchema())
@blueprint.response(200, AssetRequestSchema)
def apply_transfer_action(payload: dict[str, Any], asset_request_id: UUID) -> dict[str, Any]:
    """Approve, reject or withdraw a pending transfer request."""
    return commit_request(
        apply_request_action(get_actor(), AssetRequestType.TRANSFER, asset_request_id, **payload)
    )


@blueprint.post("/scrap-requests")
@blueprint.arguments(ScrapRequestCreateSchema())
@blueprint.response(201, AssetRequestSchema)
def create_scrap_request(payload: dict[str, Any]) -> dict[str, Any]:
    """Ask to scrap an asset."""
    return commit_request(create_request(get_actor(), AssetRequestType.SCRAP, **payload))


@blueprint.get("/scrap-requests/<uuid:asset_request_id>")
@blueprint.response(200, AssetRequestSchema)
def get_scrap_request(asset_request_id: UUID) -> dict[str, Any]:
    """Return a scrap request."""
    return get_request_detail(AssetRequestType.SCRAP, asset_request_id)


@blueprint.post("/scrap-requests/<uuid:asset_request_id>/actions")
@blueprint.arguments(AssetRequestActionSchema())
@blueprint.response(200, AssetRequestSchema)
def apply_scrap_action(payload: dict[str, Any], asset_request_id: UUID) -> dict[str, Any]:
    """Approve, reject or withdraw a pending scrap request. Approval cannot be undone."""
    return commit_request(
        apply_request_action(get_actor(), AssetRequestType.SCRAP, asset_request_id, **payload)
    )


def get_request_detail(request_type: AssetRequestType, asset_request_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    return build_request_detail(actor, get_visible_request(actor, request_type, asset_request_id))


def commit_request(request: AssetRequest) -> dict[str, Any]:
    db.session.commit()
    return build_request_detail(get_actor(), request)
