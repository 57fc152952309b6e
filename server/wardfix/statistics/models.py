"""The stored totals and the covering indexes that statistics read."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.assets.models import Asset
from wardfix.common.database import Base
from wardfix.maintenance.models import PmTask
from wardfix.tickets.models import CLOSED_INDEX_PREDICATE, FaultCategory, Ticket


class MonthlyTotal(Base):
    """One row of `select_ticket_totals` for the whole hospital and an ended month.

    The rows are derived from tickets. Deleting all of them only makes statistics slower.
    """

    __tablename__ = "monthly_totals"
    __table_args__ = (
        Index(
            "uq_monthly_totals_month",
            "start_date",
            unique=True,
            postgresql_where=text("month_index IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    time_zone: Mapped[str]
    start_date: Mapped[date] = mapped_column(index=True)
    end_date: Mapped[date]

    month_index: Mapped[int | None]
    department_id: Mapped[UUID | None]
    engineer_id: Mapped[UUID | None]
    fault_category: Mapped[FaultCategory | None]
    accept_bucket: Mapped[int | None]
    repair_bucket: Mapped[int | None]

    ticket_count: Mapped[int]
    total_cost: Mapped[Decimal] = mapped_column(Numeric)
    labor_hours: Mapped[Decimal] = mapped_column(Numeric)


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
Index(
    "ix_tickets_asset_year_cost",
    Ticket.asset_year_cost,
    Ticket.closed_at,
    postgresql_include=["asset_id"],
    postgresql_where=CLOSED_INDEX_PREDICATE,
)
Index("ix_assets_high_risk", Asset.id, postgresql_where=text("is_high_risk"))
Index("ix_pm_tasks_statistics", PmTask.due_date, postgresql_include=["asset_id", "done_at"])
