from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from wardfix.common.fields import (
    MAX_EXTENSION_LENGTH,
    MAX_NOTE_LENGTH,
    Amount,
    BoundedList,
    CalendarDate,
    OptionalText,
    Text,
)
from wardfix.common.pagination import PageQuerySchema
from wardfix.common.schemas import CamelCaseSchema, IdempotentRequestSchema
from wardfix.tickets.lists import TicketView
from wardfix.tickets.models import FaultCategory, RepairOutcome, TicketStatus, Urgency
from wardfix.tickets.transitions import Action

MIN_DESCRIPTION_LENGTH = 5
MAX_DESCRIPTION_LENGTH = 500
MAX_PART_COUNT = 100
MAX_PART_QUANTITY = 99999
MAX_LABOR_HOURS = Decimal("9999.99")


class TicketQuerySchema(PageQuerySchema):
    view = fields.Enum(TicketView, by_value=True, load_default=TicketView.PROGRESS)
    status = fields.Enum(TicketStatus, by_value=True)
    is_open = fields.Boolean(metadata={"description": "Open means neither closed nor cancelled."})
    asset_id = fields.UUID()
    start_date = CalendarDate(
        metadata={"description": "Compared with closedAt in the completed view, else createdAt."}
    )
    end_date = CalendarDate()
    search_query = Text(
        min_length=0,
        data_key="q",
        metadata={"description": "A ticket number, or a search as in GET /assets."},
    )

    @validates_schema
    def validate_date_range(self, query: dict[str, Any], **_kwargs: Any) -> None:
        start_date, end_date = query.get("start_date"), query.get("end_date")
        if start_date and end_date and end_date < start_date:
            raise ValidationError("Must not be before startDate.", "endDate")


class EngineerQuerySchema(PageQuerySchema):
    ticket_id = fields.UUID(metadata={"description": "The ticket behind hasRepairedAsset."})
    query = Text(min_length=0, data_key="q", metadata={"description": "Words of a name."})


class TicketReportSchema(IdempotentRequestSchema):
    asset_id = fields.UUID(required=True)
    description = Text(MIN_DESCRIPTION_LENGTH, MAX_DESCRIPTION_LENGTH, required=True)
    urgency = fields.Enum(Urgency, by_value=True, required=True)
    contact_extension = OptionalText(MAX_EXTENSION_LENGTH)


class PartInputSchema(CamelCaseSchema):
    name = Text(required=True)
    qty = fields.Integer(
        required=True, strict=True, validate=validate.Range(min=1, max=MAX_PART_QUANTITY)
    )
    unit_cost = Amount(required=True)


class RepairInputSchema(CamelCaseSchema):
    """`record` needs the first three fields. `save_draft` changes only the fields that it gets."""

    fault_category = fields.Enum(FaultCategory, by_value=True, allow_none=True)
    work_done = OptionalText(MAX_NOTE_LENGTH)
    labor_hours = Amount(MAX_LABOR_HOURS, allow_none=True)
    parts = BoundedList(fields.Nested(PartInputSchema), validate.Length(max=MAX_PART_COUNT))
    repair_outcome = fields.Enum(RepairOutcome, by_value=True, allow_none=True)


class TicketActionSchema(IdempotentRequestSchema):
    action = fields.Enum(Action, by_value=True, required=True, data_key="type")
    version = fields.Integer(required=True, strict=True)
    assignee_id = fields.UUID()
    note = OptionalText(MAX_NOTE_LENGTH)
    repair = fields.Nested(RepairInputSchema)


class TicketCommentSchema(IdempotentRequestSchema):
    note = Text(max_length=MAX_NOTE_LENGTH, required=True)
