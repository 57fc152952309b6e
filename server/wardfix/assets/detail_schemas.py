from marshmallow import fields

from wardfix.approvals.models import AssetRequestType
from wardfix.assets.availability import AssetActionType, BlockReason
from wardfix.assets.models import AssetEventType
from wardfix.assets.schemas import AssetWithOpenTicketSchema
from wardfix.common.fields import Amount
from wardfix.common.pagination import PageSchema
from wardfix.common.schemas import ResponseSchema
from wardfix.media.schemas import DocumentPageSchema
from wardfix.tickets.models import FaultCategory, RepairOutcome


class AssetActionSchema(ResponseSchema):
    type = fields.Enum(AssetActionType, by_value=True)
    block_reason = fields.Enum(BlockReason, by_value=True, allow_none=True)


class AssetPendingRequestSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(AssetRequestType, by_value=True)
    reason = fields.String()
    requester_name = fields.String()
    to_dept_name = fields.String(allow_none=True)
    at = fields.AwareDateTime()


class AssetRepairSchema(ResponseSchema):
    """The nullable fields are null for a previous owner's repair."""

    ticket_id = fields.UUID(allow_none=True)
    ticket_number = fields.Integer(allow_none=True)
    fault_category = fields.Enum(FaultCategory, by_value=True, allow_none=True)
    repair_outcome = fields.Enum(RepairOutcome, by_value=True)
    work_done = fields.String()
    total_cost = Amount()
    closed_at = fields.AwareDateTime()


class AssetRepairPageSchema(PageSchema):
    items = fields.Nested(AssetRepairSchema, many=True)


class AssetFieldChangeSchema(ResponseSchema):
    field = fields.String()
    old_value = fields.String(allow_none=True)
    new_value = fields.String(allow_none=True)


class AssetEventSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(AssetEventType, by_value=True)
    changes = fields.Nested(AssetFieldChangeSchema, many=True)
    actor_name = fields.String(allow_none=True)
    at = fields.AwareDateTime()


class AssetEventPageSchema(PageSchema):
    items = fields.Nested(AssetEventSchema, many=True)


class AssetMaintenanceTaskSchema(ResponseSchema):
    id = fields.UUID()
    plan_id = fields.UUID()
    due_date = fields.Date()
    interval_days = fields.Integer()
    is_overdue = fields.Boolean()
    assignee_name = fields.String(allow_none=True)


class AssetMaintenanceRecordSchema(ResponseSchema):
    id = fields.UUID()
    due_date = fields.Date()
    done_at = fields.AwareDateTime()
    done_by_name = fields.String()
    checklist = fields.List(fields.String())
    results = fields.List(fields.Boolean())
    note = fields.String(allow_none=True)


class AssetMaintenanceRecordPageSchema(PageSchema):
    items = fields.Nested(AssetMaintenanceRecordSchema, many=True)


class AssetDetailSchema(AssetWithOpenTicketSchema):
    is_under_warranty = fields.Boolean()
    actions = fields.Nested(AssetActionSchema, many=True)
    pending_request = fields.Nested(AssetPendingRequestSchema, allow_none=True)
    repair_count = fields.Integer()
    lifetime_repair_cost = Amount()
    last_repair_at = fields.AwareDateTime(allow_none=True)
    repairs = fields.Nested(AssetRepairPageSchema)
    document_count = fields.Integer()
    documents = fields.Nested(DocumentPageSchema)
    events = fields.Nested(AssetEventPageSchema)
    next_maintenance_date = fields.Date(allow_none=True)
    open_maintenance_tasks = fields.Nested(AssetMaintenanceTaskSchema, many=True)
    maintenance_records = fields.Nested(AssetMaintenanceRecordPageSchema)
