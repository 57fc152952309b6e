"""Covering indexes for the statistics queries."""

from sqlalchemy import Index, text

from wardfix.assets.models import Asset
from wardfix.maintenance.models import PmTask
from wardfix.tickets.models import CLOSED_INDEX_PREDICATE, Ticket

AGGREGATED_TICKET_COLUMNS = [
    "asset_id",
    "assignee_id",
    "created_at",
    "accepted_at",
    "repaired_at",
    "fault_category",
    "total_cost",
    "labor_hours",
]

ACCEPT_DURATION = Ticket.accepted_at - Ticket.created_at
REPAIR_DURATION = Ticket.repaired_at - Ticket.created_at

Index(
    "ix_tickets_statistics",
    Ticket.closed_at,
    postgresql_include=["department_id", *AGGREGATED_TICKET_COLUMNS],
    postgresql_where=CLOSED_INDEX_PREDICATE,
)
Index(
    "ix_tickets_department_statistics",
    Ticket.department_id,
    Ticket.closed_at,
    postgresql_include=AGGREGATED_TICKET_COLUMNS,
    postgresql_where=CLOSED_INDEX_PREDICATE,
)
# An index-only scan of an expression index needs the expression's columns included.
Index(
    "ix_tickets_accept_duration",
    ACCEPT_DURATION,
    Ticket.closed_at,
    postgresql_include=["accepted_at", "created_at"],
    postgresql_where=CLOSED_INDEX_PREDICATE,
)
Index(
    "ix_tickets_repair_duration",
    REPAIR_DURATION,
    Ticket.closed_at,
    postgresql_include=["repaired_at", "created_at"],
    postgresql_where=CLOSED_INDEX_PREDICATE,
)
Index("ix_assets_high_risk", Asset.id, postgresql_where=text("is_high_risk"))
Index("ix_pm_tasks_statistics", PmTask.due_date, postgresql_include=["asset_id", "done_at"])
