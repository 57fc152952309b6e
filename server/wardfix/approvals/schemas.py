from marshmallow import fields, validate

from wardfix.approvals.models import (
    ApprovalType,
    AssetRequestAction,
    AssetRequestStatus,
    AssetRequestType,
)
from wardfix.assets.availability import BlockReason
from wardfix.assets.models import AssetCategory, AssetStatus
from wardfix.common.fields import MAX_NOTE_LENGTH, Amount, OptionalText, Text
from wardfix.common.pagination import PageQuerySchema, PageSchema
from wardfix.common.schemas import IdempotentRequestSchema, ResponseSchema
from wardfix.media.schemas import PhotoSchema
from wardfix.tickets.models import RepairOutcome, Urgency


class ScrapRequestCreateSchema(IdempotentRequestSchema):
    asset_id = fields.UUID(required=True)
    reason = Text(required=True, max_length=MAX_NOTE_LENGTH)


class TransferRequestCreateSchema(ScrapRequestCreateSchema):
    to_dept_id = fields.UUID(required=True)


class AssetRequestActionSchema(IdempotentRequestSchema):
    action = fields.Enum(AssetRequestAction, by_value=True, required=True, data_key="type")
    note = OptionalText(max_length=MAX_NOTE_LENGTH)


class AssetRequestListQuerySchema(PageQuerySchema):
    status = fields.Enum(AssetRequestStatus, by_value=True)


class ApprovalListQuerySchema(PageQuerySchema):
    approval_type = fields.Enum(ApprovalType, by_value=True, data_key="type")


class RequestCardSchema(ResponseSchema):
    """What every card of a request or an approval shows."""

    id = fields.UUID()
    asset_id = fields.UUID()
    asset_name = fields.String()
    asset_no = fields.String()
    asset_category = fields.Enum(AssetCategory, by_value=True)
    from_dept_id = fields.UUID()
    from_dept_name = fields.String()
    to_dept_id = fields.UUID(allow_none=True)
    to_dept_name = fields.String(allow_none=True)
    requester_id = fields.UUID()
    requester_name = fields.String()
    reason = fields.String()
    at = fields.AwareDateTime()


class DecisionFiguresSchema(ResponseSchema):
    """An asset's age, price and closed tickets, which an approver weighs."""

    purchase_date = fields.Date(allow_none=True)
    price = Amount(allow_none=True)
    repair_count = fields.Integer()
    lifetime_repair_cost = Amount()


class AssetRequestSummarySchema(RequestCardSchema):
    type = fields.Enum(AssetRequestType, by_value=True)
    status = fields.Enum(AssetRequestStatus, by_value=True)
    approver_id = fields.UUID(allow_none=True)
    approver_name = fields.String(allow_none=True)
    decided_at = fields.AwareDateTime(allow_none=True)
    decision_note = fields.String(allow_none=True)


class AssetRequestPageSchema(PageSchema):
    items = fields.Nested(AssetRequestSummarySchema, many=True)


class RequestedAssetSchema(DecisionFiguresSchema):
    status = fields.Enum(AssetStatus, by_value=True)
    model = fields.String(allow_none=True)
    manufacturer = fields.String(allow_none=True)
    location = fields.String(allow_none=True)
    warranty_end = fields.Date(allow_none=True)
    is_high_risk = fields.Boolean()


class RequestApproverSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    department_name = fields.String(attribute="department.name")
    extension = fields.String(allow_none=True)


class AssetRequestSchema(AssetRequestSummarySchema):
    asset = fields.Nested(
        RequestedAssetSchema,
        allow_none=True,
        metadata={"description": "Null while the asset belongs to another clinical department."},
    )
    photos = fields.Nested(PhotoSchema, many=True)
    approvers = fields.Nested(
        RequestApproverSchema,
        many=True,
        metadata={"description": "Who can decide a pending request. Empty if nobody can."},
    )
    approval_block_reason = fields.Enum(
        BlockReason,
        by_value=True,
        allow_none=True,
        metadata={"description": "While it is set, availableActions omits approve."},
    )
    available_actions = fields.List(fields.Enum(AssetRequestAction, by_value=True))


class ApprovalSchema(RequestCardSchema, DecisionFiguresSchema):
    type = fields.String(
        validate=validate.OneOf([approval_type.value for approval_type in ApprovalType]),
        metadata={
            "description": "For a repair, id and fromDeptId are the ticket's, the requester is"
            " its engineer, and reason is the work done."
        },
    )
    asset_status = fields.Enum(AssetStatus, by_value=True)
    ticket_number = fields.Integer(allow_none=True)
    total_cost = Amount(allow_none=True)
    urgency = fields.Enum(Urgency, by_value=True, allow_none=True)
    repair_outcome = fields.Enum(RepairOutcome, by_value=True, allow_none=True)


class ApprovalPageSchema(PageSchema):
    items = fields.Nested(ApprovalSchema, many=True)
