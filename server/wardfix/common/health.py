from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from wardfix.common.access import allow_anonymous
from wardfix.common.database import db
from wardfix.common.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
