from marshmallow import fields, validate

from wardfix.accounts.models import Role
from wardfix.approvals.schemas import AssetRequestSummarySchema
from wardfix.common.schemas import ResponseSchema
from wardfix.tickets.schemas import TicketActionItemSchema


class ApprovalCountsSchema(ResponseSchema):
    repair = fields.Integer()
    transfer = fields.Integer()
    scrap = fields.Integer()


class MaintenanceCountsSchema(ResponseSchema):
    overdue = fields.Integer(attribute="overdue_count")
    today = fields.Integer(attribute="today_count")


class AssetRequestMessageSchema(AssetRequestSummarySchema):
    missing_role = fields.String(
        allow_none=True,
        validate=validate.OneOf([Role.APPROVER.value]),
        metadata={"description": "Set, for an administrator, if no user can decide the request."},
    )


class SetupProgressSchema(ResponseSchema):
    has_assets = fields.Boolean()
    has_clinical_departments = fields.Boolean()
    has_other_users = fields.Boolean()


class ActionSummarySchema(ResponseSchema):
    message_count = fields.Integer(
        metadata={"description": "The tickets in view=messages, plus assetRequestCount."}
    )
    pending_count = fields.Integer()
    approval_counts = fields.Nested(ApprovalCountsSchema)
    maintenance_counts = fields.Nested(MaintenanceCountsSchema)
    asset_request_count = fields.Integer()
    asset_requests = fields.Nested(
        AssetRequestMessageSchema,
        many=True,
        metadata={"description": "Oldest first. A long list is cut to its newest items."},
    )
    ticket_action_items = fields.Nested(TicketActionItemSchema, many=True)
    department_asset_count = fields.Integer(metadata={"description": "Includes scrapped assets."})
    setup_progress = fields.Nested(
        SetupProgressSchema,
        allow_none=True,
        metadata={"description": "Null unless the user is an administrator."},
    )
