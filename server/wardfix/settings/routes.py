from typing import Any

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.common.database import db
from wardfix.settings import operations, queries
from wardfix.settings.models import HospitalSettings
from wardfix.settings.options import get_currency_names, list_canonical_time_zones
from wardfix.settings.schemas import SettingsOptionsSchema, SettingsSchema, SettingsUpdateSchema

blueprint = Blueprint("settings", __name__)


@blueprint.get("/settings")
@blueprint.response(200, SettingsSchema)
def get_settings() -> HospitalSettings:
    """Return the hospital's settings."""
    return queries.get_settings()


@blueprint.patch("/settings")
@blueprint.arguments(SettingsUpdateSchema())
@blueprint.response(200, SettingsSchema)
def update_settings(payload: dict[str, Any]) -> HospitalSettings:
    """Change the hospital's settings. Administrators only."""
    settings = operations.update_settings(get_actor(), **payload)
    db.session.commit()
    return settings


@blueprint.get("/settings/options")
@blueprint.response(200, SettingsOptionsSchema)
def get_settings_options() -> dict[str, Any]:
    """List the canonical time zones and the valid currencies."""
    currencies = [{"code": code, "name": name} for code, name in get_currency_names().items()]
    return {"time_zones": list_canonical_time_zones(), "currencies": currencies}
