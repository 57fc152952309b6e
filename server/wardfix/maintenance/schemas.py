from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from wardfix.assets.models import AssetCategory
from wardfix.common.fields import MAX_NOTE_LENGTH, BoundedList, CalendarDate, OptionalText, Text
from wardfix.common.pagination import PageQuerySchema, PageSchema
from wardfix.common.schemas import (
    CamelCaseSchema,
    IdempotentRequestSchema,
    ResponseSchema,
    RowSchema,
)
from wardfix.maintenance.models import PmTaskStatus

MAX_CHECKLIST_ITEM_COUNT = 100
MAX_INTERVAL_DAYS = 3650

validate_interval_days = validate.Range(min=1, max=MAX_INTERVAL_DAYS)
validate_item_count = validate.Length(min=1, max=MAX_CHECKLIST_ITEM_COUNT)


class PmScheduleSchema(IdempotentRequestSchema):
    interval_days = fields.Integer(required=True, strict=True, validate=validate_interval_days)
    checklist = BoundedList(Text(), validate_item_count, required=True)
    next_due = CalendarDate(required=True)
    assignee_id = fields.UUID(allow_none=True)


class PmPlanCreationSchema(PmScheduleSchema):
    asset_id = fields.UUID(required=True)


class PmPlanBatchCreationSchema(PmScheduleSchema):
    model = Text(required=True)


class PmPlanUpdateSchema(CamelCaseSchema):
    version = fields.Integer(
        strict=True, metadata={"description": "If given, it must be the plan's current version."}
    )
    interval_days = fields.Integer(strict=True, validate=validate_interval_days)
    checklist = BoundedList(Text(), validate_item_count)
    next_due = CalendarDate()
    assignee_id = fields.UUID(allow_none=True)
    active = fields.Boolean(metadata={"description": "False pauses the plan; true resumes it."})


class AssetModelQuerySchema(PageQuerySchema):
    query = Text(data_key="q", min_length=0, load_default="")


class PmPlanQuerySchema(PageQuerySchema):
    query = Text(data_key="q", min_length=0, load_default="")
    asset_id = fields.UUID()
    active = fields.Boolean()


class PmTaskQuerySchema(PageQuerySchema):
    status = fields.Enum(PmTaskStatus, by_value=True, load_default=PmTaskStatus.DUE)
    plan_id = fields.UUID()
    asset_id = fields.UUID()
    can_close = fields.Boolean(
        metadata={"description": "True lists an engineer's own and unassigned open tasks."}
    )


class PmTaskClosureSchema(IdempotentRequestSchema):
    results = BoundedList(fields.Boolean(), validate_item_count, required=True)
    note = OptionalText(MAX_NOTE_LENGTH)
    checklist = BoundedList(
        Text(),
        validate_item_count,
        metadata={"description": "The items as loaded; 409 `checklist_changed` if they differ."},
    )

    @validates_schema
    def require_failure_note(self, payload: dict[str, Any], **_kwargs: Any) -> None:
        if not all(payload["results"]) and not payload.get("note"):
            raise ValidationError("Required when a result is false.", "note")


class MaintainedAssetSchema(RowSchema):
    asset_id = fields.UUID()
    asset_no = fields.String()
    asset_name = fields.String()
    asset_model = fields.String(allow_none=True)
    asset_category = fields.Enum(AssetCategory, by_value=True)
    is_high_risk = fields.Boolean()
    department_name = fields.String()
    location = fields.String(allow_none=True)


class PmPlanSchema(MaintainedAssetSchema):
    id = fields.UUID()
    version = fields.Integer()
    active = fields.Boolean()
    interval_days = fields.Integer()
    checklist = fields.List(fields.String())
    next_due = fields.Date()
    assignee_id = fields.UUID(allow_none=True)
    assignee_name = fields.String(allow_none=True)
    open_task_id = fields.UUID(allow_none=True)
    is_overdue = fields.Boolean()


class PmPlanPageSchema(PageSchema):
    items = fields.Nested(PmPlanSchema, many=True)


class PmPlanBatchSchema(ResponseSchema):
    id = fields.UUID()
    created_count = fields.Integer()
    skipped_count = fields.Integer(
        metadata={"description": "Assets that already had a plan with this interval and checklist."}
    )


class AssetModelSchema(ResponseSchema):
    model = fields.String()
    asset_name = fields.String()
    asset_category = fields.Enum(AssetCategory, by_value=True)
    asset_count = fields.Integer()


class AssetModelPageSchema(PageSchema):
    items = fields.List(fields.Nested(AssetModelSchema))


class PmTaskSchema(MaintainedAssetSchema):
    id = fields.UUID()
    plan_id = fields.UUID()
    interval_days = fields.Integer()
    next_due = fields.Date(
        allow_none=True, metadata={"description": "The plan's next date; null if it is inactive."}
    )
    status = fields.Enum(PmTaskStatus, by_value=True)
    due_date = fields.Date()
    days_until_due = fields.Integer(
        metadata={"description": "From the hospital's today to `dueDate`; negative once past."}
    )
    is_overdue = fields.Boolean()
    can_close = fields.Boolean()
    assignee_id = fields.UUID(allow_none=True)
    assignee_name = fields.String(allow_none=True)
    checklist = fields.List(fields.String())
    results = fields.List(fields.Boolean(), allow_none=True)
    note = fields.String(allow_none=True)
    done_at = fields.DateTime(allow_none=True)
    done_by = fields.UUID(allow_none=True)
    done_by_name = fields.String(allow_none=True)
    ticket_id = fields.UUID(allow_none=True)
    ticket_number = fields.Integer(allow_none=True)


class PmTaskPageSchema(PageSchema):
    items = fields.Nested(PmTaskSchema, many=True)
