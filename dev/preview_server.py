"""The real server, opened to the browser preview, which a phone does not need."""

import re
from collections.abc import Iterable
from pathlib import Path
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask_cors import CORS
from werkzeug.middleware.shared_data import SharedDataMiddleware

from wardfix import create_app

PREVIEW_EXPORT_DIRECTORY = Path(__file__).parent / "dist"
LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_preview_app() -> WSGIApplication:
    """Accept requests from Metro's origin, and serve an exported preview at /index.html."""
    app = create_app()
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["Content-Disposition"])
    app_with_preview = SharedDataMiddleware(app, {"/": str(PREVIEW_EXPORT_DIRECTORY)})

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # Socket.IO checks the origin itself, and accepts a request that has none.
        is_socket_request = environ["PATH_INFO"].startswith("/socket.io")
        if is_socket_request and re.match(LOOPBACK_ORIGIN_PATTERN, environ.get("HTTP_ORIGIN", "")):
            del environ["HTTP_ORIGIN"]
        return app_with_preview(environ, start_response)

    return handle_request
