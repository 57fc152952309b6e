from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.assets.schemas import AssetFilterSchema
from wardfix.common.database import db
from wardfix.common.uploads import allow_upload
from wardfix.common.workbooks import BINARY_SCHEMA, XLSX_MEDIA_TYPE, send_workbook
from wardfix.inventory import operations, queries
from wardfix.inventory.export import build_asset_sheet
from wardfix.inventory.importing.limits import MAX_FILE_BYTES
from wardfix.inventory.labels.queries import list_labels
from wardfix.inventory.labels.schemas import LabelQuerySchema
from wardfix.inventory.labels.sheet import render_label_sheets
from wardfix.inventory.labels.stock import LABEL_STOCKS, PaperSize
from wardfix.inventory.schemas import (
    AssetImportCreateSchema,
    AssetImportRerunSchema,
    AssetImportSchema,
)
from wardfix.settings.queries import get_today

PDF_MEDIA_TYPE = "application/pdf"

blueprint = Blueprint("inventory", __name__)


@blueprint.post("/asset-imports")
@allow_upload(MAX_FILE_BYTES)
@blueprint.arguments(AssetImportCreateSchema(), location="files")
@blueprint.response(202, AssetImportSchema)
def create_asset_import(payload: dict[str, Any]) -> dict[str, Any]:
    """Queue the import of a CSV file or an Excel workbook."""
    job = operations.create_asset_import(get_actor(), **payload)
    db.session.commit()
    return queries.get_asset_import(get_actor(), job.id)


@blueprint.post("/asset-imports/<uuid:import_id>/reruns")
@blueprint.arguments(AssetImportRerunSchema())
@blueprint.response(202, AssetImportSchema)
def rerun_asset_import(payload: dict[str, Any], import_id: UUID) -> dict[str, Any]:
    """Queue a new import of an earlier import's file, or 409 `import_file_expired`."""
    job = operations.rerun_asset_import(get_actor(), import_id, **payload)
    db.session.commit()
    return queries.get_asset_import(get_actor(), job.id)


@blueprint.get("/asset-imports/<uuid:import_id>")
@blueprint.response(200, AssetImportSchema)
def get_asset_import(import_id: UUID) -> dict[str, Any]:
    """Return an import's progress or result."""
    return queries.get_asset_import(get_actor(), import_id)


@blueprint.get("/assets/export")
@blueprint.arguments(AssetFilterSchema(), location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MEDIA_TYPE)
def export_assets(filters: dict[str, Any]) -> Response:
    """Return the assets that match a search as an XLSX workbook."""
    return send_workbook([build_asset_sheet(get_actor(), **filters)], f"assets-{get_today()}.xlsx")


@blueprint.get("/assets/labels")
@blueprint.arguments(LabelQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, BINARY_SCHEMA, content_type=PDF_MEDIA_TYPE)
def download_labels(paper_size: PaperSize, start_position: int, **filters: Any) -> Response:
    """Return PDF label sheets for one asset or a search, or 413 `too_many_labels`."""
    labels = list_labels(get_actor(), **filters)
    file = render_label_sheets(labels, LABEL_STOCKS[paper_size], start_position - 1)
    return send_file(file, PDF_MEDIA_TYPE, as_attachment=True, download_name="asset-labels.pdf")
