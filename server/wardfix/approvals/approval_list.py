"""My approvals: the repairs, transfers and scrapping that wait for one approver."""

from sqlalchemy import Subquery, Text, cast, literal, null, select, union_all

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.approvals.models import ApprovalType, AssetRequest
from wardfix.approvals.permissions import build_decidable_filter
from wardfix.approvals.queries import DECISION_FIGURE_COLUMNS
from wardfix.assets.models import Asset
from wardfix.common.pagination import Page, fetch_page
from wardfix.tickets.models import Ticket
from wardfix.tickets.waiting import build_repair_approval_filter


def list_approvals(
    actor: User, limit: int, cursor: str | None = None, approval_type: ApprovalType | None = None
) -> Page:
    approvals = select_approvals(actor)
    statement = select(
        approvals,
        Asset.name.label("asset_name"),
        Asset.asset_no,
        Asset.asset_category,
        Asset.status.label("asset_status"),
        select_department_name(approvals.c.from_dept_id).label("from_dept_name"),
        select_department_name(approvals.c.to_dept_id).label("to_dept_name"),
        select_user_name(approvals.c.requester_id).label("requester_name"),
        *DECISION_FIGURE_COLUMNS,
    ).join(Asset, Asset.id == approvals.c.asset_id)
    if approval_type:
        statement = statement.where(approvals.c.type == approval_type.value)
    sort_key = [approvals.c.at, approvals.c.id]
    return fetch_page(statement, sort_key, cursor=cursor, limit=limit, is_descending=True)


def select_approvals(actor: User) -> Subquery:
    repairs = select(
        Ticket.id,
        literal(ApprovalType.REPAIR.value).label("type"),
        Ticket.asset_id,
        Ticket.department_id.label("from_dept_id"),
        null().label("to_dept_id"),
        Ticket.assignee_id.label("requester_id"),
        Ticket.work_done.label("reason"),
        Ticket.status_changed_at.label("at"),
        Ticket.ticket_number,
        Ticket.total_cost,
        Ticket.urgency,
        Ticket.repair_outcome,
    ).where(build_repair_approval_filter(actor))
    requests = select(
        AssetRequest.id,
        cast(AssetRequest.type, Text),
        AssetRequest.asset_id,
        AssetRequest.from_dept_id,
        AssetRequest.to_dept_id,
        AssetRequest.requester_id,
        AssetRequest.reason,
        AssetRequest.at,
        null().label("ticket_number"),
        null().label("total_cost"),
        null().label("urgency"),
        null().label("repair_outcome"),
    ).where(build_decidable_filter(actor))
    return union_all(repairs, requests).subquery()
