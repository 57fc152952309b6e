"""Everything that Asset detail shows. Each history is the first page of a list of its own."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import RowMapping, case, func, select

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.accounts.permissions import build_department_filter
from wardfix.approvals.models import IS_REQUEST_PENDING, AssetRequest
from wardfix.assets.availability import list_asset_actions
from wardfix.assets.models import Asset, AssetEvent
from wardfix.assets.queries import (
    get_asset_with_open_ticket,
)
from wardfix.common.database import db
from wardfix.common.pagination import Page, fetch_page
from wardfix.maintenance.models import IS_TASK_DONE, IS_TASK_OPEN, PmPlan, PmTask
from wardfix.media.queries import count_documents, list_documents
from wardfix.settings.queries import get_today
from wardfix.tickets.models import IS_TICKET_CLOSED, Ticket


def get_asset_detail(actor: User, asset: Asset) -> dict[str, Any]:
    pending_request = find_pending_request(asset)
    open_tasks = list_open_maintenance_tasks(asset)
    return {
        **get_asset_with_open_ticket(asset.id),
        **get_repair_totals(asset),
        "is_under_warranty": asset.warranty_end is not None and asset.warranty_end >= get_today(),
        "actions": list_asset_actions(actor, asset, pending_request is not None),
        "pending_request": pending_request,
        "repairs": list_repairs(actor, asset),
        "document_count": count_documents(asset),
        "documents": list_documents(asset),
        "events": list_asset_events(asset),
        "next_maintenance_date": open_tasks[0]["due_date"] if open_tasks else None,
        "open_maintenance_tasks": open_tasks,
        "maintenance_records": list_maintenance_records(asset),
    }


def find_pending_request(asset: Asset) -> RowMapping | None:
    statement = select(
        AssetRequest.id,
        AssetRequest.type,
        AssetRequest.reason,
        AssetRequest.at,
        select_user_name(AssetRequest.requester_id).label("requester_name"),
        select_department_name(AssetRequest.to_dept_id).label("to_dept_name"),
    ).where(AssetRequest.asset_id == asset.id, IS_REQUEST_PENDING)
    return db.session.execute(statement).mappings().one_or_none()


def get_repair_totals(asset: Asset) -> dict[str, Any]:
    statement = select(
        func.count().label("repair_count"),
        func.coalesce(func.sum(Ticket.total_cost), 0).label("lifetime_repair_cost"),
        func.max(Ticket.closed_at).label("last_repair_at"),
    ).where(Ticket.asset_id == asset.id, IS_TICKET_CLOSED)
    return db.session.execute(statement).one()._asdict()


def list_repairs(actor: User, asset: Asset, **page_query: Any) -> Page:
    is_ticket_visible = build_department_filter(actor, Ticket.department_id)
    statement = select(
        case((is_ticket_visible, Ticket.id)).label("ticket_id"),
        case((is_ticket_visible, Ticket.ticket_number)).label("ticket_number"),
        case((is_ticket_visible, Ticket.fault_category)).label("fault_category"),
        Ticket.repair_outcome,
        Ticket.work_done,
        Ticket.total_cost,
        Ticket.closed_at,
    ).where(Ticket.asset_id == asset.id, IS_TICKET_CLOSED)
    sort_key = [Ticket.closed_at, Ticket.ticket_number]
    return fetch_page(statement, sort_key, is_descending=True, **page_query)


def list_asset_events(asset: Asset, **page_query: Any) -> Page:
    statement = select(
        AssetEvent.id,
        AssetEvent.type,
        AssetEvent.changes,
        AssetEvent.at,
        select_user_name(AssetEvent.actor_id).label("actor_name"),
    ).where(AssetEvent.asset_id == asset.id)
    return fetch_page(statement, [AssetEvent.at, AssetEvent.id], is_descending=True, **page_query)


def list_open_maintenance_tasks(asset: Asset) -> Sequence[RowMapping]:
    statement = (
        select(
            PmTask.id,
            PmTask.plan_id,
            PmTask.due_date,
            PmPlan.interval_days,
            (PmTask.due_date < get_today()).label("is_overdue"),
            select_user_name(PmTask.assignee_id).label("assignee_name"),
        )
        .join_from(PmTask, PmPlan)
        .where(PmTask.asset_id == asset.id, IS_TASK_OPEN)
        .order_by(PmTask.due_date, PmTask.id)
    )
    return db.session.execute(statement).mappings().all()


def list_maintenance_records(asset: Asset, **page_query: Any) -> Page:
    statement = select(
        PmTask.id,
        PmTask.due_date,
        PmTask.done_at,
        PmTask.checklist,
        PmTask.results,
        PmTask.note,
        select_user_name(PmTask.done_by).label("done_by_name"),
    ).where(PmTask.asset_id == asset.id, IS_TASK_DONE)
    return fetch_page(statement, [PmTask.done_at, PmTask.id], is_descending=True, **page_query)
