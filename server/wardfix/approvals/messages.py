"""The transfer and scrap requests that show in a user's Messages."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, or_, select

from wardfix.accounts.models import Role, User
from wardfix.approvals.models import IS_REQUEST_PENDING, AssetRequest, AssetRequestType
from wardfix.approvals.permissions import build_decidable_filter, select_approvers
from wardfix.approvals.queries import SUMMARY_STATEMENT
from wardfix.common.database import db

MAX_MESSAGE_COUNT = 30


@dataclass(frozen=True)
class WaitingRequestCounts:
    message_count: int = 0
    transfer_approval_count: int = 0
    scrap_approval_count: int = 0


def count_waiting_requests(actor: User) -> WaitingRequestCounts:
    if not actor.has_role(Role.APPROVER, Role.ADMIN):
        return WaitingRequestCounts()
    is_decidable = build_decidable_filter(actor)
    statement = select(
        func.count(AssetRequest.id),
        func.count().filter(is_decidable, AssetRequest.type == AssetRequestType.TRANSFER),
        func.count().filter(is_decidable, AssetRequest.type == AssetRequestType.SCRAP),
    ).where(build_message_filter(actor))
    return WaitingRequestCounts(*db.session.execute(statement).one())


def list_request_messages(actor: User) -> list[dict[str, Any]]:
    """Return the requests in the Messages of `actor`, oldest first.

    Past `MAX_MESSAGE_COUNT` the oldest are left out, so that a new one always raises an alert.
    """
    missing_role = case((build_decidable_filter(actor), None), else_=Role.APPROVER.value)
    statement = (
        SUMMARY_STATEMENT.add_columns(missing_role.label("missing_role"))
        .where(build_message_filter(actor))
        .order_by(AssetRequest.at.desc(), AssetRequest.id.desc())
        .limit(MAX_MESSAGE_COUNT)
    )
    return [dict(row) for row in reversed(db.session.execute(statement).mappings().all())]


def build_message_filter(actor: User) -> ColumnElement[bool]:
    """Match what `actor` can decide and, for an administrator, what nobody can decide."""
    if not actor.has_role(Role.ADMIN):
        return build_decidable_filter(actor)
    approvers = select_approvers(AssetRequest.from_dept_id, AssetRequest.requester_id)
    has_approver = approvers.correlate(AssetRequest).exists()
    return and_(IS_REQUEST_PENDING, or_(build_decidable_filter(actor), ~has_approver))
