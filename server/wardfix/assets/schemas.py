from typing import Any

from marshmallow import fields, validate

from wardfix.assets.codes import trim_code
from wardfix.assets.models import AssetCategory, AssetStatus
from wardfix.common.fields import Amount, CalendarDate, OptionalText, Text
from wardfix.common.pagination import PageQuerySchema, PageSchema
from wardfix.common.schemas import (
    CamelCaseSchema,
    IdempotentRequestSchema,
    ResponseSchema,
    RowSchema,
)
from wardfix.tickets.models import RepairOutcome, TicketStatus, Urgency

MANUAL_STATUSES = [AssetStatus.IN_USE.value, AssetStatus.IDLE.value]


class Barcode(OptionalText):
    """Trimmed like a scanned code, so that a barcode filled in by scanning matches later scans."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return trim_code(super()._deserialize(value, attr, data, **kwargs))


class AssetFilterSchema(CamelCaseSchema):
    q = Text(min_length=0)
    status = fields.Enum(AssetStatus, by_value=True)
    department_id = fields.UUID()


class AssetListQuerySchema(AssetFilterSchema, PageQuerySchema):
    pass


class OptionalAssetFieldsSchema(CamelCaseSchema):
    barcode = Barcode()
    model = OptionalText()
    serial_no = OptionalText()
    manufacturer = OptionalText()
    asset_category = fields.Enum(AssetCategory, by_value=True)
    location = OptionalText()
    status = fields.String(validate=validate.OneOf(MANUAL_STATUSES))
    purchase_date = CalendarDate(allow_none=True)
    price = Amount(allow_none=True)
    warranty_end = CalendarDate(allow_none=True)
    is_high_risk = fields.Boolean()


class AssetCreateSchema(IdempotentRequestSchema, OptionalAssetFieldsSchema):
    asset_no = Text(required=True)
    name = Text(required=True)
    department_id = fields.UUID(required=True)


class AssetUpdateSchema(IdempotentRequestSchema, OptionalAssetFieldsSchema):
    version = fields.Integer(required=True, strict=True)
    asset_no = Text()
    name = Text()


class AssetSummarySchema(RowSchema):
    id = fields.UUID()
    asset_no = fields.String()
    barcode = fields.String(allow_none=True)
    name = fields.String()
    model = fields.String(allow_none=True)
    serial_no = fields.String(allow_none=True)
    manufacturer = fields.String(allow_none=True)
    asset_category = fields.Enum(AssetCategory, by_value=True)
    department_id = fields.UUID()
    department_name = fields.String()
    location = fields.String(allow_none=True)
    status = fields.Enum(AssetStatus, by_value=True)
    purchase_date = fields.Date(allow_none=True)
    price = Amount(allow_none=True)
    warranty_end = fields.Date(allow_none=True)
    is_high_risk = fields.Boolean()
    version = fields.Integer()
    open_ticket_id = fields.UUID(allow_none=True)


class AssetPageSchema(PageSchema):
    items = fields.Nested(AssetSummarySchema, many=True)


class AssetOpenTicketSchema(ResponseSchema):
    id = fields.UUID()
    ticket_number = fields.Integer()
    status = fields.Enum(TicketStatus, by_value=True)
    urgency = fields.Enum(Urgency, by_value=True)
    description = fields.String()
    hold_reason = fields.String(allow_none=True)
    repair_outcome = fields.Enum(RepairOutcome, by_value=True, allow_none=True)
    reporter_name = fields.String()
    assignee_id = fields.UUID(allow_none=True)
    assignee_name = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()


class AssetWithOpenTicketSchema(AssetSummarySchema):
    open_ticket = fields.Nested(AssetOpenTicketSchema, allow_none=True)
