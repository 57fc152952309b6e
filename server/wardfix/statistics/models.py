"""Covering indexes, so that no figure reads the rows of `tickets` or `pm_tasks`."""

from sqlalchemy import Index, text

from wardfix.maintenance.models import PmTask
from wardfix.tickets.models import Ticket

CLOSED_INDEX_PREDICATE = text("status = 'closed'")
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
Index("ix_pm_tasks_statistics", PmTask.due_date, postgresql_include=["asset_id", "done_at"])
