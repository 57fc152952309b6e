from pathlib import Path
from typing import Any
from uuid import UUID

from flask import Response, send_from_directory
from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.assets.access import get_visible_asset
from wardfix.common.database import db
from wardfix.common.pagination import Page, PageQuerySchema
from wardfix.common.uploads import allow_upload
from wardfix.common.workbooks import BINARY_SCHEMA
from wardfix.media import operations, queries
from wardfix.media.images import MAX_PHOTO_BYTES
from wardfix.media.models import Photo
from wardfix.media.schemas import (
    ContractPageSchema,
    ContractQuerySchema,
    DocumentPageSchema,
    PhotoSchema,
    PhotoUploadSchema,
)
from wardfix.media.storage import get_original_path, get_thumbnail_path

JPEG_MEDIA_TYPE = "image/jpeg"
CACHE_MAX_AGE_SECONDS = 24 * 60 * 60

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@allow_upload(MAX_PHOTO_BYTES)
@blueprint.arguments(PhotoUploadSchema(), location="files")
@blueprint.response(201, PhotoSchema)
def upload_photo(payload: dict[str, Any]) -> Photo:
    """Add a JPEG, PNG or WebP image to a ticket, an asset's documents or a scrap request."""
    photo = operations.upload_photo(get_actor(), **payload)
    db.session.commit()
    return photo


@blueprint.get("/media/<uuid:photo_id>")
@blueprint.response(200, BINARY_SCHEMA, content_type=JPEG_MEDIA_TYPE)
def download_photo(photo_id: UUID) -> Response:
    """Return an image to a user who can see its owner."""
    photo = queries.get_visible_photo(get_actor(), photo_id)
    return send_image(get_original_path(photo.id), CACHE_MAX_AGE_SECONDS)


@blueprint.get("/media/<uuid:photo_id>/thumbnail")
@blueprint.response(200, BINARY_SCHEMA, content_type=JPEG_MEDIA_TYPE)
def download_thumbnail(photo_id: UUID) -> Response:
    """Return an image's thumbnail, or the original until the thumbnail exists."""
    photo = queries.get_visible_photo(get_actor(), photo_id)
    thumbnail_path = get_thumbnail_path(photo.id)
    if thumbnail_path.exists():
        return send_image(thumbnail_path, CACHE_MAX_AGE_SECONDS)
    return send_image(get_original_path(photo.id), max_age_seconds=0)


@blueprint.delete("/media/<uuid:photo_id>")
@blueprint.response(204)
def delete_document(photo_id: UUID) -> None:
    """Remove a wrongly uploaded document. The asset's history records the removal."""
    operations.delete_document(get_actor(), photo_id)
    db.session.commit()


@blueprint.get("/assets/<uuid:asset_id>/documents")
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, DocumentPageSchema)
def list_documents(query: dict[str, Any], asset_id: UUID) -> dict[str, Any]:
    """List an asset's documents by type, then in upload order."""
    return queries.list_documents(get_visible_asset(get_actor(), asset_id), **query)


@blueprint.get("/contracts")
@blueprint.arguments(ContractQuerySchema(), location="query")
@blueprint.response(200, ContractPageSchema)
def list_contracts(query: dict[str, Any]) -> Page:
    """List contracts by number, then the unnumbered ones, each under its asset."""
    return queries.list_contracts(get_actor(), **query)


def send_image(path: Path, max_age_seconds: int) -> Response:
    response = send_from_directory(path.parent, path.name, mimetype=JPEG_MEDIA_TYPE)
    response.headers["Cache-Control"] = f"private, max-age={max_age_seconds}"
    # On a shared phone, one account must not be served another account's cached image.
    response.vary.add("Authorization")
    return response
