from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import UUID

import pytest
from flask import jsonify
from marshmallow import fields

from wardfix.common.fields import Amount
from wardfix.common.schemas import ResponseSchema, RowSchema
from wardfix.tickets.models import Urgency


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (fields.UUID(), UUID(int=1)),
        (fields.UUID(), None),
        (fields.Date(), date(2026, 3, 4)),
        (fields.AwareDateTime(), datetime(2026, 3, 4, tzinfo=UTC)),
        (fields.AwareDateTime(), datetime(2026, 3, 4, 5, 6, 7, 8000, tzinfo=UTC)),
        (fields.List(fields.Enum(Urgency, by_value=True)), [Urgency.URGENT]),
        (Amount(), Decimal(5)),
        (fields.List(Amount()), [Decimal(5)]),
    ],
)
def test_row_schema_gives_the_same_json_as_marshmallow(app, field, value):
    row = {"field_name": value}
    row_schema = RowSchema.from_dict({"field_name": field})()
    reference_schema = ResponseSchema.from_dict({"field_name": field})()

    with app.app_context():
        assert jsonify(row_schema.dump(row)).json == reference_schema.dump(row)
