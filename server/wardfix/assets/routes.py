from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.assets import detail_queries, operations, queries
from wardfix.assets.access import get_visible_asset
from wardfix.assets.detail_schemas import (
    AssetDetailSchema,
    AssetEventPageSchema,
    AssetMaintenanceRecordPageSchema,
    AssetRepairPageSchema,
)
from wardfix.assets.schemas import (
    AssetCreateSchema,
    AssetListQuerySchema,
    AssetPageSchema,
    AssetUpdateSchema,
)
from wardfix.common.database import db
from wardfix.common.pagination import Page, PageQuerySchema

blueprint = Blueprint("assets", __name__)


@blueprint.get("/assets")
@blueprint.arguments(AssetListQuerySchema(), location="query")
@blueprint.response(200, AssetPageSchema)
def list_assets(query: dict[str, Any]) -> Page:
    """List visible assets by name.

    `q` searches name, number, model, serial number and location, and sorts by number.
    """
    return queries.list_assets(get_actor(), **query)


@blueprint.post("/assets")
@blueprint.arguments(AssetCreateSchema())
@blueprint.response(201, AssetDetailSchema)
def create_asset(payload: dict[str, Any]) -> dict[str, Any]:
    """Add an asset."""
    asset = operations.create_asset(get_actor(), **payload)
    db.session.commit()
    return detail_queries.get_asset_detail(get_actor(), asset)


@blueprint.get("/assets/<uuid:asset_id>")
@blueprint.response(200, AssetDetailSchema)
def get_asset(asset_id: UUID) -> dict[str, Any]:
    """Return an asset with the user's actions and the first page of each of its histories."""
    return detail_queries.get_asset_detail(get_actor(), get_visible_asset(get_actor(), asset_id))


@blueprint.patch("/assets/<uuid:asset_id>")
@blueprint.arguments(AssetUpdateSchema())
@blueprint.response(200, AssetDetailSchema)
def update_asset(payload: dict[str, Any], asset_id: UUID) -> dict[str, Any]:
    """Edit an asset, or mark it idle or in use. Only a transfer changes its department."""
    asset = operations.update_asset(get_actor(), asset_id, **payload)
    db.session.commit()
    return detail_queries.get_asset_detail(get_actor(), asset)


@blueprint.get("/assets/<uuid:asset_id>/repairs")
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, AssetRepairPageSchema)
def list_repairs(query: dict[str, Any], asset_id: UUID) -> Page:
    """List an asset's closed repairs, newest first."""
    asset = get_visible_asset(get_actor(), asset_id)
    return detail_queries.list_repairs(get_actor(), asset, **query)


@blueprint.get("/assets/<uuid:asset_id>/events")
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, AssetEventPageSchema)
def list_asset_events(query: dict[str, Any], asset_id: UUID) -> Page:
    """List an asset's change history, newest first."""
    return detail_queries.list_asset_events(get_visible_asset(get_actor(), asset_id), **query)


@blueprint.get("/assets/<uuid:asset_id>/maintenance-records")
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, AssetMaintenanceRecordPageSchema)
def list_maintenance_records(query: dict[str, Any], asset_id: UUID) -> Page:
    """List an asset's finished maintenance checklists, newest first."""
    asset = get_visible_asset(get_actor(), asset_id)
    return detail_queries.list_maintenance_records(asset, **query)
