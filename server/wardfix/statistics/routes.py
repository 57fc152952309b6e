from typing import Any

from flask import Response
from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.common.database import db
from wardfix.common.workbooks import BINARY_SCHEMA, XLSX_MEDIA_TYPE, send_workbook
from wardfix.statistics.date_range import resolve_date_range
from wardfix.statistics.export import build_sheets
from wardfix.statistics.queries import compute_statistics
from wardfix.statistics.schemas import StatisticsQuerySchema, StatisticsSchema

blueprint = Blueprint("statistics", __name__)


@blueprint.before_request
def begin_snapshot() -> None:
    """Read all figures from one snapshot, so that they agree even if a ticket closes meanwhile."""
    db.session.commit()  # Ends the transaction that authentication began.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@blueprint.get("/stats")
@blueprint.arguments(StatisticsQuerySchema(), location="query")
@blueprint.response(200, StatisticsSchema)
def get_statistics(parameters: dict[str, Any]) -> dict[str, Any]:
    """Return the repair and maintenance figures of a date range."""
    return compute_statistics(get_actor(), resolve_date_range(**parameters))


@blueprint.get("/stats/export")
@blueprint.arguments(StatisticsQuerySchema(), location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=XLSX_MEDIA_TYPE)
def export_statistics(parameters: dict[str, Any]) -> Response:
    """Download the figures and closed tickets of a date range as an XLSX workbook."""
    date_range = resolve_date_range(**parameters)
    file_name = f"wardfix-statistics-{date_range.start_date}-to-{date_range.end_date}.xlsx"
    return send_workbook(build_sheets(get_actor(), date_range), file_name)
