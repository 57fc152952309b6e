"""Reads maintenance plans and tasks, each as one flat row."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, and_, bindparam, case, not_, select

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.accounts.permissions import (
    build_department_filter,
    require_equipment_staff,
)
from wardfix.accounts.placeholder import get_actor_parameters, get_actor_placeholder
from wardfix.assets.models import IS_ASSET_MAINTAINABLE, Asset
from wardfix.assets.search import build_asset_search_filter, get_asset_sort_key, is_common_search
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError
from wardfix.common.pagination import (
    Page,
    PreparedPage,
    SortKey,
    build_page_filter,
    fetch_page,
    fetch_prepared_page,
    prepare_page,
)
from wardfix.common.planner import mark_unselective
from wardfix.maintenance.models import IS_TASK_DONE, IS_TASK_OPEN, PmPlan, PmTask, PmTaskStatus
from wardfix.maintenance.permissions import build_closable_filter, build_visibility_filter
from wardfix.settings.queries import get_today
from wardfix.tickets.models import Ticket

# Evaluated at each execution, so that a cached statement stays correct after midnight.
TODAY = bindparam("today", callable_=get_today, type_=Date)

ASSET_COLUMNS = (
    Asset.asset_no,
    Asset.name.label("asset_name"),
    Asset.model.label("asset_model"),
    Asset.asset_category,
    Asset.is_high_risk,
    select_department_name(Asset.department_id).label("department_name"),
    Asset.location,
)
TASK_STATEMENT = (
    select(
        PmTask.id,
        PmTask.plan_id,
        PmTask.asset_id,
        PmTask.status,
        PmTask.due_date,
        PmTask.assignee_id,
        PmTask.checklist,
        PmTask.results,
        PmTask.note,
        PmTask.done_at,
        PmTask.done_by,
        *ASSET_COLUMNS,
        PmPlan.interval_days,
        case((PmPlan.active, PmPlan.next_due)).label("next_due"),
        select_user_name(PmTask.assignee_id).label("assignee_name"),
        select_user_name(PmTask.done_by).label("done_by_name"),
        Ticket.id.label("ticket_id"),
        Ticket.ticket_number,
    )
    .join_from(PmTask, PmPlan, PmPlan.id == PmTask.plan_id)
    .join(Asset, Asset.id == PmTask.asset_id)
)


def list_plans(
    actor: User, query: str, asset_id: UUID | None = None, active: bool | None = None, **paging: Any
) -> Page:
    require_equipment_staff(actor)
    plan_ids = select(PmPlan.id).join(Asset).where(IS_ASSET_MAINTAINABLE)
    if query:
        matches = build_asset_search_filter(query)
        plan_ids = plan_ids.where(mark_unselective(matches) if is_common_search(query) else matches)
    if asset_id is not None:
        plan_ids = plan_ids.where(PmPlan.asset_id == asset_id)
    if active is not None:
        plan_ids = plan_ids.where(PmPlan.active == active)
    sort_key: SortKey = [*get_asset_sort_key(query), PmPlan.id]
    statement = select_plans().where(build_page_filter(plan_ids, sort_key, **paging))
    return fetch_page(statement, sort_key, **paging)


def get_plan(actor: User, plan_id: UUID) -> dict[str, Any]:
    row = db.session.execute(select_plans().where(PmPlan.id == plan_id)).mappings().one_or_none()
    if row is None or not actor.is_equipment_staff:
        raise NotFoundError("pm_plan_not_found", f"No visible plan has id {plan_id}.")
    return dict(row)


def select_plans() -> Select[*tuple[Any, ...]]:
    open_task_id = select(PmTask.id).where(PmTask.plan_id == PmPlan.id, IS_TASK_OPEN)
    return select(
        *PmPlan.__table__.columns,
        *ASSET_COLUMNS,
        select_user_name(PmPlan.assignee_id).label("assignee_name"),
        open_task_id.label("open_task_id"),
        and_(PmPlan.active, PmPlan.next_due < TODAY).label("is_overdue"),
    ).join_from(PmPlan, Asset, Asset.id == PmPlan.asset_id)


def list_tasks(actor: User, **query: Any) -> Page:
    # Ids and cursors rarely repeat, and would only evict the statements that do.
    is_cacheable = query.keys() <= {"status", "can_close", "limit"}
    prepare = prepare_cached_task_page if is_cacheable else prepare_task_page
    page = prepare(get_actor_placeholder(actor), **query)
    return fetch_prepared_page(page, get_actor_parameters(actor))


def prepare_task_page(
    actor: User,
    status: PmTaskStatus,
    plan_id: UUID | None = None,
    asset_id: UUID | None = None,
    can_close: bool | None = None,
    **paging: Any,
) -> PreparedPage:
    filters = [build_visibility_filter(actor)]
    if plan_id is not None:
        filters.append(PmTask.plan_id == plan_id)
    if asset_id is not None:
        filters.append(PmTask.asset_id == asset_id)
    if can_close is not None:
        is_closable = build_closable_filter(actor)
        filters.append(is_closable if can_close else not_(is_closable))
    if status == PmTaskStatus.DONE:
        return prepare_done_task_page(actor, filters, **paging)
    statement = select_tasks(actor).where(IS_TASK_OPEN, *filters)
    return prepare_page(statement, [PmTask.due_date, PmTask.id], **paging)


prepare_cached_task_page = lru_cache(prepare_task_page)


def prepare_done_task_page(
    actor: User, filters: list[ColumnElement[bool]], **paging: Any
) -> PreparedPage:
    """No index orders a department's tasks, so the page's ids are chosen before any join."""
    sort_key: SortKey = [PmTask.done_at, PmTask.id]
    task_ids = select(PmTask.id).where(IS_TASK_DONE, *filters)
    is_on_page = build_page_filter(task_ids, sort_key, is_descending=True, **paging)
    return prepare_page(
        select_tasks(actor).where(is_on_page), sort_key, is_descending=True, **paging
    )


def get_task(actor: User, task_id: UUID) -> dict[str, Any]:
    statement = select_tasks(actor).where(PmTask.id == task_id, build_visibility_filter(actor))
    row = db.session.execute(statement).mappings().one_or_none()
    if row is None:
        raise build_task_not_found_error(task_id)
    return dict(row)


def build_task_not_found_error(task_id: UUID) -> NotFoundError:
    return NotFoundError("pm_task_not_found", f"No visible task has id {task_id}.")


def select_tasks(actor: User) -> Select[*tuple[Any, ...]]:
    # A ticket of the asset's previous owner is not visible to its current owner.
    is_visible_ticket = and_(
        Ticket.id == PmTask.ticket_id, build_department_filter(actor, Ticket.department_id)
    )
    return TASK_STATEMENT.add_columns(
        (PmTask.due_date - TODAY).label("days_until_due"),
        and_(IS_TASK_OPEN, PmTask.due_date < TODAY).label("is_overdue"),
        build_closable_filter(actor).label("can_close"),
    ).outerjoin(Ticket, is_visible_ticket)
