"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask, Response
from flask_jwt_extended import JWTManager
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from wardfix.accounts import administration_routes, session_routes
from wardfix.accounts import commands as account_commands
from wardfix.accounts.authentication import authenticate_request
from wardfix.accounts.rate_limits import configure_rate_limits
from wardfix.action_summary import routes as action_summary_routes
from wardfix.approvals import routes as approval_routes
from wardfix.assets import routes as asset_routes
from wardfix.common import health
from wardfix.common.database import configure_database, db
from wardfix.common.errors import ErrorSchema, register_error_handlers
from wardfix.common.json_provider import OrjsonResponseProvider
from wardfix.common.task_queue import configure_task_queue
from wardfix.config import load_config
from wardfix.inventory import routes as inventory_routes
from wardfix.maintenance import routes as maintenance_routes
from wardfix.media import routes as media_routes
from wardfix.notifications.setup import configure_notifications
from wardfix.scanning import routes as scanning_routes
from wardfix.settings import routes as settings_routes
from wardfix.statistics import routes as statistics_routes
from wardfix.tickets import routes as ticket_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = (
    health.blueprint,
    session_routes.blueprint,
    administration_routes.blueprint,
    settings_routes.blueprint,
    action_summary_routes.blueprint,
    ticket_routes.blueprint,
    asset_routes.blueprint,
    scanning_routes.blueprint,
    inventory_routes.blueprint,
    media_routes.blueprint,
    approval_routes.blueprint,
    maintenance_routes.blueprint,
    statistics_routes.blueprint,
)


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    # Imported here, because Alembic and the file parsers would add 18 MB to every gunicorn worker.
    from flask_migrate import Migrate

    from wardfix.inventory.commands import import_assets

    app = create_api_app(environment)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    app.cli.add_command(import_assets)
    return app


def create_api_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Create the application without the migration and import commands."""
    app = Flask(__name__, static_folder=None)
    app.config.from_mapping(load_config(environment))
    app.json = OrjsonResponseProvider(app)
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    configure_database(app)
    JWTManager(app)
    configure_rate_limits(app)
    configure_task_queue(app)
    configure_notifications(app)

    api = Api()
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.register_blueprint(account_commands.blueprint)

    app.before_request(authenticate_request)
    app.after_request(disable_default_caching)
    register_error_handlers(app)
    return app


def disable_default_caching(response: Response) -> Response:
    """Keep replies out of a shared phone's HTTP cache, which signing out does not clear."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
