"""Aggregates closed tickets and maintenance tasks. docs/statistics.md defines each figure."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Executable,
    and_,
    cast,
    desc,
    extract,
    func,
    literal,
    or_,
    select,
    text,
    union_all,
)

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.permissions import build_department_filter, require_role
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.planner import partition_by_id
from wardfix.maintenance.models import PmTask
from wardfix.settings.queries import get_day_start, get_next_day_start, get_settings, get_today
from wardfix.statistics.date_range import DateRange, split_by_month
from wardfix.statistics.models import ACCEPT_DURATION, REPAIR_DURATION
from wardfix.tickets.models import IS_TICKET_CLOSED, Ticket

COSTLIEST_ASSET_COUNT = 10

TICKET_COUNT = func.count().label("ticket_count")
TOTAL_COST = func.coalesce(func.sum(Ticket.total_cost), 0).label("total_cost")
LABOR_HOURS = func.coalesce(func.sum(Ticket.labor_hours), 0).label("labor_hours")

Rows = list[dict[str, Any]]


def compute_statistics(actor: User, date_range: DateRange) -> dict[str, Any]:
    require_role(actor, Role.ADMIN, Role.APPROVER)
    # Each aggregate scans the whole range, and PostgreSQL's default gives it only two workers.
    db.session.execute(text("SET LOCAL max_parallel_workers_per_gather = 4"))
    ticket_filter = build_ticket_filter(actor, date_range)
    months = sum_cost_by_month(actor, date_range)
    workloads = sum_workload_by_engineer(ticket_filter)
    ticket_count = sum(month["ticket_count"] for month in months)
    return {
        "start_date": date_range.start_date,
        "end_date": date_range.end_date,
        "department_name": None if actor.is_equipment_staff else actor.department.name,
        "ticket_count": ticket_count,
        "total_cost": sum(month["total_cost"] for month in months),
        "labor_hours": sum(workload["labor_hours"] for workload in workloads),
        "median_accept_seconds": find_median_seconds(ACCEPT_DURATION, ticket_filter, ticket_count),
        "median_repair_seconds": find_median_seconds(REPAIR_DURATION, ticket_filter, ticket_count),
        "cost_by_month": months,
        "cost_by_department": sum_cost_by_department(ticket_filter),
        "workload_by_engineer": workloads,
        "faults_by_category": count_faults_by_category(ticket_filter),
        "costliest_assets": list_costliest_assets(actor, ticket_filter),
        **count_on_time_tasks(actor, date_range),
    }


def build_ticket_filter(actor: User, date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        IS_TICKET_CLOSED,
        Ticket.closed_at >= get_day_start(date_range.start_date),
        Ticket.closed_at < get_next_day_start(date_range.end_date),
        build_department_filter(actor, Ticket.department_id),
    )


def sum_cost_by_month(actor: User, date_range: DateRange) -> Rows:
    # One index range per month yields a row for an empty month, and converts no row's time zone.
    statements = [
        select(literal(f"{month.start_date:%Y-%m}").label("month"), TICKET_COUNT, TOTAL_COST).where(
            build_ticket_filter(actor, month)
        )
        for month in split_by_month(date_range)
    ]
    return fetch_rows(union_all(*statements).order_by("month"))


def sum_cost_by_department(ticket_filter: ColumnElement[bool]) -> Rows:
    totals = (
        select(Ticket.department_id, TICKET_COUNT, TOTAL_COST)
        .where(ticket_filter)
        .group_by(Ticket.department_id)
        .subquery()
    )
    return fetch_rows(
        select(totals, Department.name.label("department_name"))
        .join_from(totals, Department, Department.id == totals.c.department_id)
        .order_by(totals.c.total_cost.desc(), Department.name)
    )


def sum_workload_by_engineer(ticket_filter: ColumnElement[bool]) -> Rows:
    totals = (
        select(Ticket.assignee_id.label("engineer_id"), TICKET_COUNT, LABOR_HOURS)
        .where(ticket_filter)
        .group_by(Ticket.assignee_id)
        .subquery()
    )
    return fetch_rows(
        select(totals, User.name.label("engineer_name"))
        .join_from(totals, User, User.id == totals.c.engineer_id)
        .order_by(totals.c.ticket_count.desc(), User.name, User.id)
    )


def count_faults_by_category(ticket_filter: ColumnElement[bool]) -> Rows:
    return fetch_rows(
        select(Ticket.fault_category, TICKET_COUNT)
        .where(ticket_filter)
        .group_by(Ticket.fault_category)
        .order_by(TICKET_COUNT.desc(), Ticket.fault_category)
    )


def list_costliest_assets(actor: User, ticket_filter: ColumnElement[bool]) -> Rows:
    sums = select(Ticket.asset_id, TICKET_COUNT, TOTAL_COST).group_by(Ticket.asset_id)
    totals = (
        partition_by_id(sums.where(ticket_filter), Ticket.asset_id)
        .order_by(desc("total_cost"), "asset_id")
        .limit(COSTLIEST_ASSET_COUNT)
        .subquery()
    )
    return fetch_rows(
        select(
            totals,
            Asset.asset_no,
            Asset.name.label("asset_name"),
            Asset.asset_category,
            build_department_filter(actor, Asset.department_id).label("is_visible"),
        )
        .join_from(totals, Asset, Asset.id == totals.c.asset_id)
        .where(totals.c.total_cost > 0)
        .order_by(totals.c.total_cost.desc(), Asset.id)
    )


def find_median_seconds(
    duration: ColumnElement[Any], ticket_filter: ColumnElement[bool], ticket_count: int
) -> int | None:
    """Read the middle one or two rows in index order; `percentile_cont` would sort every row."""
    if ticket_count == 0:
        return None
    middle_rows = (
        select(duration.label("duration"))
        .where(ticket_filter)
        .order_by(duration)
        .offset((ticket_count - 1) // 2)
        .limit(1 if ticket_count % 2 else 2)
        .subquery()
    )
    return db.session.scalar(
        select(cast(extract("epoch", func.avg(middle_rows.c.duration)), BigInteger))
    )


def count_on_time_tasks(actor: User, date_range: DateRange) -> dict[str, dict[str, int]]:
    done_date = cast(func.timezone(get_settings().time_zone, PmTask.done_at), Date)
    is_high_risk = Asset.id.is_not(None).label("is_high_risk")
    statement = (
        select(
            is_high_risk,
            func.count().label("task_count"),
            func.count().filter(done_date <= PmTask.due_date).label("on_time_count"),
        )
        .outerjoin_from(PmTask, Asset, and_(Asset.id == PmTask.asset_id, Asset.is_high_risk))
        .where(
            PmTask.due_date.between(date_range.start_date, date_range.end_date),
            or_(PmTask.due_date < get_today(), PmTask.done_at.is_not(None)),
        )
        .group_by(is_high_risk)
    )
    if not actor.is_equipment_staff:
        own_asset_ids = select(Asset.id).where(Asset.department_id == actor.department_id)
        statement = statement.where(PmTask.asset_id.in_(own_asset_ids))
    groups = fetch_rows(statement)
    return {
        "maintenance": sum_task_counts(groups),
        "high_risk_maintenance": sum_task_counts([row for row in groups if row["is_high_risk"]]),
    }


def sum_task_counts(groups: Rows) -> dict[str, int]:
    return {key: sum(row[key] for row in groups) for key in ("task_count", "on_time_count")}


def fetch_rows(statement: Executable) -> Rows:
    return [dict(row) for row in db.session.execute(statement).mappings()]
