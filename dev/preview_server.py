"""The real server, opened to the browser preview, which a phone does not need."""

from pathlib import Path
from wsgiref.types import WSGIApplication

from flask_cors import CORS
from werkzeug.middleware.shared_data import SharedDataMiddleware

from wardfix import create_app

PREVIEW_EXPORT_DIRECTORY = Path(__file__).parent / "dist"
LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_preview_app() -> WSGIApplication:
    """Accept requests from Metro's origin, and serve an exported preview at /index.html."""
    app = create_app()
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN])
    return SharedDataMiddleware(app, {"/": str(PREVIEW_EXPORT_DIRECTORY)})
