"""Response schemas. `request_schemas` has the inputs."""

from marshmallow import fields, validate

from wardfix.accounts.models import Role
from wardfix.assets.models import AssetCategory, AssetStatus
from wardfix.common.fields import Amount
from wardfix.common.pagination import PageSchema
from wardfix.common.schemas import ResponseSchema, RowSchema, create_optional_field
from wardfix.media.schemas import PhotoSchema
from wardfix.tickets.models import (
    FaultCategory,
    RepairOutcome,
    ReturnType,
    TicketEventType,
    TicketStatus,
    Urgency,
)
from wardfix.tickets.transitions import AWAITED_TRANSITIONS, Action

REQUIRED_ACTIONS = [transition.action.value for transition in AWAITED_TRANSITIONS.values()]


class TicketSummarySchema(RowSchema):
    id = fields.UUID()
    ticket_number = fields.Integer()
    version = fields.Integer()
    status = fields.Enum(TicketStatus, by_value=True)
    urgency = fields.Enum(Urgency, by_value=True)
    description = fields.String()
    asset_id = fields.UUID()
    asset_name = fields.String()
    asset_no = fields.String()
    asset_category = fields.Enum(AssetCategory, by_value=True)
    asset_location = fields.String(allow_none=True)
    department_id = fields.UUID()
    department_name = fields.String()
    reporter_id = fields.UUID()
    reporter_name = fields.String()
    assignee_id = fields.UUID(allow_none=True)
    assignee_name = fields.String(allow_none=True)
    hold_reason = fields.String(allow_none=True)
    return_type = fields.Enum(ReturnType, by_value=True, allow_none=True)
    return_reason = fields.String(allow_none=True)
    work_done = fields.String(allow_none=True)
    total_cost = Amount()
    repair_outcome = fields.Enum(RepairOutcome, by_value=True, allow_none=True)
    created_at = fields.AwareDateTime()
    status_changed_at = fields.AwareDateTime()
    closed_at = fields.AwareDateTime(allow_none=True)
    is_overdue = fields.Boolean()
    available_actions = fields.List(fields.Enum(Action, by_value=True))
    is_signoff_note_required = fields.Boolean()
    required_action = fields.String(
        allow_none=True,
        validate=validate.OneOf(REQUIRED_ACTIONS),
        metadata={"description": "The action that the ticket waits for, from any user."},
    )
    missing_role = fields.String(
        allow_none=True,
        validate=validate.OneOf([role.value for role in Role]),
        metadata={"description": "The role that requiredAction needs, if no user can take it."},
    )


class RequiredActionCountsSchema(ResponseSchema):
    dispatch = fields.Integer()
    accept = fields.Integer()
    approve = fields.Integer()
    signoff = fields.Integer()


class TicketPageSchema(PageSchema):
    items = fields.Nested(TicketSummarySchema, many=True)
    required_action_counts = create_optional_field(
        fields.Nested(
            RequiredActionCountsSchema,
            metadata={"description": "In the messages view: group sizes, ignoring other filters."},
        )
    )


class TicketActionItemSchema(RowSchema):
    ticket_id = fields.UUID()
    ticket_number = fields.Integer()
    required_action = fields.String(
        allow_none=True,
        validate=validate.OneOf(REQUIRED_ACTIONS),
        metadata={"description": "Null for a repair that was rejected or sent back to the user."},
    )
    return_type = fields.Enum(ReturnType, by_value=True, allow_none=True)
    status_changed_at = fields.AwareDateTime()
    asset_name = fields.String()
    urgency = fields.Enum(Urgency, by_value=True)
    actor_id = fields.UUID(metadata={"description": "The user whose action created the item."})


class PartSuggestionSchema(ResponseSchema):
    name = fields.String()
    unit_cost = Amount()


class PartSchema(PartSuggestionSchema):
    id = fields.UUID()
    qty = fields.Integer()


class RecordedRepairSchema(ResponseSchema):
    fault_category = fields.Enum(FaultCategory, by_value=True)
    work_done = fields.String()
    labor_hours = Amount()
    repair_outcome = fields.Enum(RepairOutcome, by_value=True)
    parts = fields.Nested(PartSchema, many=True)
    total_cost = Amount()
    approval_cost_limit = Amount()


class TicketEventSchema(ResponseSchema):
    id = fields.UUID()
    ticket_id = fields.UUID()
    type = fields.Enum(TicketEventType, by_value=True)
    actor_id = fields.UUID()
    actor_name = fields.String()
    assignee_id = fields.UUID(allow_none=True)
    assignee_name = fields.String(allow_none=True)
    note = fields.String(allow_none=True)
    repair = fields.Nested(RecordedRepairSchema, allow_none=True)
    pm_task_id = fields.UUID(allow_none=True)
    at = fields.AwareDateTime()


class TicketAssetSchema(ResponseSchema):
    id = fields.UUID()
    asset_no = fields.String()
    name = fields.String()
    model = fields.String(allow_none=True)
    manufacturer = fields.String(allow_none=True)
    serial_no = fields.String(allow_none=True)
    asset_category = fields.Enum(AssetCategory, by_value=True)
    status = fields.Enum(AssetStatus, by_value=True, allow_none=True)
    is_high_risk = fields.Boolean()
    price = Amount(allow_none=True)
    purchase_date = fields.Date(allow_none=True)
    warranty_end = fields.Date(allow_none=True)


class EarlierRepairSchema(ResponseSchema):
    ticket_id = fields.UUID(
        allow_none=True, metadata={"description": "Null if the user cannot see the ticket."}
    )
    closed_at = fields.AwareDateTime()
    work_done = fields.String()
    total_cost = Amount()
    repair_outcome = fields.Enum(RepairOutcome, by_value=True)


class AwaitedUserSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class TicketSchema(TicketSummarySchema):
    contact_extension = fields.String(allow_none=True)
    fault_category = fields.Enum(FaultCategory, by_value=True, allow_none=True)
    labor_hours = Amount(allow_none=True)
    work_started_at = fields.AwareDateTime(allow_none=True)
    approval_cost_limit = Amount()
    asset = fields.Nested(TicketAssetSchema)
    is_asset_visible = fields.Boolean(
        metadata={"description": "If false, after a transfer, asset has no status and no price."}
    )
    is_under_warranty = fields.Boolean(metadata={"description": "On the day of the report."})
    awaited_users = fields.Nested(
        AwaitedUserSchema, many=True, metadata={"description": "Who can take requiredAction."}
    )
    events = fields.Nested(TicketEventSchema, many=True, metadata={"description": "Oldest first."})
    parts = fields.Nested(PartSchema, many=True)
    photos = fields.Nested(PhotoSchema, many=True)
    earlier_repairs = fields.Nested(
        EarlierRepairSchema, many=True, metadata={"description": "The latest 5, newest first."}
    )
    recent_repair_count = fields.Integer(
        metadata={"description": "This repair and the asset's others in the 90 days before it."}
    )
    part_suggestions = fields.Nested(PartSuggestionSchema, many=True)


class EngineerSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    open_ticket_count = fields.Integer(
        metadata={"description": "Assigned tickets that are dispatched, accepted or in repair."}
    )
    urgent_ticket_count = fields.Integer()
    has_repaired_asset = fields.Boolean()


class EngineerPageSchema(PageSchema):
    items = fields.Nested(EngineerSchema, many=True)
