"""Writes server/openapi.json from the routes and their Marshmallow schemas."""

import json
from pathlib import Path

from wardfix import create_app

OUTPUT_PATH = Path(__file__).parents[2] / "server" / "openapi.json"

# Creating the application opens no connection, so these addresses are never used.
UNUSED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/unused",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "unused-secret-key-of-at-least-32-characters",
    "MEDIA_DIRECTORY": "unused",
}

api = create_app(UNUSED_ENVIRONMENT).extensions["flask-smorest"]["apis"][""]["ext_obj"]
OUTPUT_PATH.write_text(json.dumps(api.spec.to_dict(), indent=2, sort_keys=True) + "\n")
