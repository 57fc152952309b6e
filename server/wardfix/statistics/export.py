"""Lays out a range's figures and closed tickets as the sheets of a workbook."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select

from wardfix.accounts.models import Department, User
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.errors import InvalidInputError
from wardfix.common.workbooks import CellValue, Sheet, SheetColumn
from wardfix.settings.queries import get_settings, get_time_zone
from wardfix.statistics.date_range import DateRange
from wardfix.statistics.queries import build_ticket_filter, compute_statistics
from wardfix.tickets.models import Ticket

MAX_EXPORTED_TICKET_COUNT = 100_000
FETCH_BATCH_SIZE = 500
SECONDS_PER_HOUR = 3600

COLUMNS = {
    "month": SheetColumn("Month"),
    "ticket_count": SheetColumn("Closed tickets"),
    "ticket_number": SheetColumn("Ticket", 10),
    "asset_no": SheetColumn("Asset number"),
    "asset_name": SheetColumn("Asset", 30),
    "department_name": SheetColumn("Department", 30),
    "engineer_name": SheetColumn("Engineer", 24),
    "urgency": SheetColumn("Urgency", 10),
    "description": SheetColumn("Fault", 50),
    "fault_category": SheetColumn("Fault category"),
    "work_done": SheetColumn("Work done", 50),
    "repair_outcome": SheetColumn("Outcome"),
    "labor_hours": SheetColumn("Labour hours"),
    "total_cost": SheetColumn("Repair cost"),
    "created_at": SheetColumn("Reported"),
    "accepted_at": SheetColumn("Accepted"),
    "repaired_at": SheetColumn("Repair recorded"),
    "closed_at": SheetColumn("Closed"),
}

TICKET_ROWS = (
    select(
        Ticket.ticket_number,
        Asset.asset_no,
        Asset.name.label("asset_name"),
        Department.name.label("department_name"),
        User.name.label("engineer_name"),
        Ticket.urgency,
        Ticket.description,
        Ticket.fault_category,
        Ticket.work_done,
        Ticket.repair_outcome,
        Ticket.labor_hours,
        Ticket.total_cost,
        Ticket.created_at,
        Ticket.accepted_at,
        Ticket.repaired_at,
        Ticket.closed_at,
    )
    .join_from(Ticket, Asset, Asset.id == Ticket.asset_id)
    .join(Department, Department.id == Ticket.department_id)
    .join(User, User.id == Ticket.assignee_id)
    .order_by(Ticket.closed_at, Ticket.ticket_number)
)

# Sheet name, key in the statistics, and keys of its columns.
BREAKDOWN_SHEETS = (
    ("Cost by month", "cost_by_month", ["month", "ticket_count", "total_cost"]),
    ("Cost by department", "cost_by_department", ["department_name", "ticket_count", "total_cost"]),
    ("Workload", "workload_by_engineer", ["engineer_name", "ticket_count", "labor_hours"]),
    ("Faults by category", "faults_by_category", ["fault_category", "ticket_count"]),
    (
        "Costliest assets",
        "costliest_assets",
        ["asset_no", "asset_name", "ticket_count", "total_cost"],
    ),
)


def build_sheets(actor: User, date_range: DateRange) -> list[Sheet]:
    statistics = compute_statistics(actor, date_range)
    if statistics["ticket_count"] > MAX_EXPORTED_TICKET_COUNT:
        message = f"The range must hold at most {MAX_EXPORTED_TICKET_COUNT} closed tickets."
        raise InvalidInputError({"startDate": [message]}, "too_many_tickets")
    tickets = db.session.execute(
        TICKET_ROWS.where(build_ticket_filter(actor, date_range)),
        execution_options={"yield_per": FETCH_BATCH_SIZE},
    )
    return [
        build_summary_sheet(statistics),
        *(
            build_sheet(name, column_keys, statistics[key])
            for name, key, column_keys in BREAKDOWN_SHEETS
        ),
        build_sheet("Closed tickets", list(tickets.keys()), tickets.mappings()),
    ]


def build_summary_sheet(statistics: dict[str, Any]) -> Sheet:
    settings = get_settings()
    maintenance = statistics["maintenance"]
    high_risk_maintenance = statistics["high_risk_maintenance"]
    figures: dict[str, CellValue] = {
        "Hospital": settings.hospital_name,
        "Department": statistics["department_name"] or "All departments",
        "From": statistics["start_date"],
        "To": statistics["end_date"],
        "Time zone": settings.time_zone,
        "Currency": settings.currency,
        "Closed tickets": statistics["ticket_count"],
        "Repair cost": statistics["total_cost"],
        "Labour hours": statistics["labor_hours"],
        "Median hours to accept": convert_to_hours(statistics["median_accept_seconds"]),
        "Median hours to repair": convert_to_hours(statistics["median_repair_seconds"]),
        "Maintenance tasks due": maintenance["task_count"],
        "Maintenance tasks done on time": maintenance["on_time_count"],
        "High-risk maintenance tasks due": high_risk_maintenance["task_count"],
        "High-risk maintenance tasks done on time": high_risk_maintenance["on_time_count"],
    }
    return Sheet("Summary", [SheetColumn("Figure", 40), SheetColumn("Value", 30)], figures.items())


def build_sheet(name: str, column_keys: list[str], rows: Iterable[Mapping[Any, Any]]) -> Sheet:
    time_zone = get_time_zone()
    cell_rows = ([convert_to_cell(row[key], time_zone) for key in column_keys] for row in rows)
    return Sheet(name, [COLUMNS[key] for key in column_keys], cell_rows)


def convert_to_cell(value: CellValue, time_zone: ZoneInfo) -> CellValue:
    if isinstance(value, StrEnum):
        return value.replace("_", " ").capitalize()
    if isinstance(value, datetime):
        # A spreadsheet cell has no time zone.
        return value.astimezone(time_zone).replace(tzinfo=None)
    return value


def convert_to_hours(seconds: int | None) -> Decimal | None:
    return None if seconds is None else round(Decimal(seconds) / SECONDS_PER_HOUR, 2)
