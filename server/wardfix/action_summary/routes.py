from typing import Any

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.action_summary.queries import build_action_summary
from wardfix.action_summary.schemas import ActionSummarySchema

blueprint = Blueprint("action_summary", __name__)


@blueprint.get("/action-summary")
@blueprint.response(200, ActionSummarySchema)
def get_action_summary() -> dict[str, Any]:
    """Return the counts behind the app's badges, and the items that wait for me."""
    return build_action_summary(get_actor())
