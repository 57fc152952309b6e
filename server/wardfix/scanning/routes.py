from typing import Any

from flask_smorest import Blueprint
from werkzeug.routing import BaseConverter

from wardfix.accounts.authentication import get_actor
from wardfix.scanning.queries import resolve_code
from wardfix.scanning.schemas import ScannedAssetSchema, ScanPathSchema


class ScanCodeConverter(BaseConverter):
    """Unlike the `path` converter, it also matches line breaks and a leading slash."""

    regex = r"[\s\S]+"
    part_isolating = False


blueprint = Blueprint("scanning", __name__)
blueprint.record_once(
    lambda state: state.app.url_map.converters.update(scan_code=ScanCodeConverter)
)


@blueprint.get("/assets/by-code/<scan_code:code>", merge_slashes=False)
@blueprint.arguments(ScanPathSchema(), location="path", as_kwargs=True)
@blueprint.response(200, ScannedAssetSchema)
def get_asset_by_code(code: str) -> dict[str, Any]:
    """Resolve a percent-encoded barcode, asset number, serial number, UDI label or URL."""
    return resolve_code(get_actor(), code)
