from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardfix.accounts.models import User
from wardfix.assets.models import Asset, AssetStatus
from wardfix.common.database import Base, CreationTime, UuidPrimaryKey


class TicketStatus(StrEnum):
    SUBMITTED = "submitted"
    DISPATCHED = "dispatched"
    ACCEPTED = "accepted"
    IN_REPAIR = "in_repair"
    AWAITING_APPROVAL = "awaiting_approval"
    REPAIRED = "repaired"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class Urgency(StrEnum):
    NORMAL = "normal"
    URGENT = "urgent"


class FaultCategory(StrEnum):
    ELECTRICAL = "electrical"
    MECHANICAL = "mechanical"
    SOFTWARE = "software"
    CONSUMABLE = "consumable"
    USER_ERROR = "user_error"
    OTHER = "other"


class RepairOutcome(StrEnum):
    FIXED = "fixed"
    NO_FAULT_FOUND = "no_fault_found"
    BEYOND_REPAIR = "beyond_repair"


class ReturnType(StrEnum):
    """How a recorded repair came back for more work."""

    REJECTED = "rejected"
    SENT_BACK = "sent_back"


class TicketEventType(StrEnum):
    CREATED = "created"
    DISPATCHED = "dispatched"
    ACCEPTED = "accepted"
    STARTED = "started"
    TRANSFERRED = "transferred"
    DRAFT_SAVED = "draft_saved"
    HELD = "held"
    RESUMED = "resumed"
    REPAIRED = "repaired"
    APPROVED = "approved"
    REJECTED = "rejected"
    SIGNED_OFF = "signed_off"
    SENT_BACK = "sent_back"
    CANCELLED = "cancelled"
    COMMENTED = "commented"
    UNASSIGNED = "unassigned"


PENDING_STATUSES = (TicketStatus.ACCEPTED, TicketStatus.IN_REPAIR)
# In these statuses the next step is the assignee's.
ASSIGNED_STATUSES = (TicketStatus.DISPATCHED, *PENDING_STATUSES)

OPEN_INDEX_PREDICATE = text("status NOT IN ('closed', 'cancelled')")
CLOSED_INDEX_PREDICATE = text("status = 'closed'")


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", name="closed_at"),
        CheckConstraint(
            "status IN ('submitted', 'cancelled') OR assignee_id IS NOT NULL", name="assignee"
        ),
        CheckConstraint(
            "status NOT IN ('awaiting_approval', 'repaired', 'closed')"
            " OR num_nulls(fault_category, work_done, labor_hours, repair_outcome) = 0",
            name="complete_repair_record",
        ),
        CheckConstraint("total_cost >= 0 AND labor_hours >= 0", name="amounts"),
        CheckConstraint("hold_reason IS NULL OR status = 'in_repair'", name="hold_reason"),
        Index(
            "uq_tickets_open_asset", "asset_id", unique=True, postgresql_where=OPEN_INDEX_PREDICATE
        ),
        Index(
            "ix_tickets_open_assignee",
            "assignee_id",
            postgresql_include=["status", "urgency", "department_id"],
            postgresql_where=OPEN_INDEX_PREDICATE,
        ),
        Index(
            "ix_tickets_open_created_at",
            "created_at",
            "ticket_number",
            postgresql_where=OPEN_INDEX_PREDICATE,
        ),
        Index(
            "ix_tickets_open_changed_at", "status_changed_at", postgresql_where=OPEN_INDEX_PREDICATE
        ),
        Index(
            "ix_tickets_open_priority",
            "status",
            text("(urgency <> 'urgent')"),
            "created_at",
            "ticket_number",
            postgresql_where=OPEN_INDEX_PREDICATE,
        ),
        Index(
            "ix_tickets_asset_repairs",
            "asset_id",
            "closed_at",
            postgresql_include=["id", "total_cost"],
            postgresql_where=CLOSED_INDEX_PREDICATE,
        ),
        Index(
            "ix_tickets_model_repairs",
            "asset_model",
            "closed_at",
            postgresql_include=["id"],
            postgresql_where=CLOSED_INDEX_PREDICATE,
        ),
        Index(
            None,
            "asset_id",
            "created_at",
            postgresql_include=["id", "ticket_number", "department_id", "status"],
        ),
        Index(None, "created_at", "ticket_number"),
        Index(None, "status", "created_at", "ticket_number"),
        Index(None, "department_id", "asset_id"),
        Index(None, "department_id", "created_at", "ticket_number"),
        Index(None, "department_id", "status", "created_at", "ticket_number"),
    )

    id: Mapped[UuidPrimaryKey]
    ticket_number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"))
    # The asset's model at the time of the report, which indexes the repairs of one model.
    asset_model: Mapped[str | None]
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    description: Mapped[str]
    urgency: Mapped[Urgency]
    contact_extension: Mapped[str | None]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.SUBMITTED)
    # Cancelling the ticket restores this status.
    previous_asset_status: Mapped[AssetStatus]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    hold_reason: Mapped[str | None]
    # Both are cleared by the next complete repair record.
    return_type: Mapped[ReturnType | None]
    return_reason: Mapped[str | None]
    fault_category: Mapped[FaultCategory | None]
    work_done: Mapped[str | None]
    labor_hours: Mapped[Decimal | None]
    total_cost: Mapped[Decimal] = mapped_column(default=Decimal(0))
    repair_outcome: Mapped[RepairOutcome | None]
    created_at: Mapped[CreationTime]
    status_changed_at: Mapped[CreationTime]
    # NULL until the first status change after the report.
    status_changed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    escalated_at: Mapped[datetime | None]
    # The first acceptance, which a transfer between engineers does not reset.
    accepted_at: Mapped[datetime | None]
    # The latest `start` action.
    work_started_at: Mapped[datetime | None]
    # The latest complete repair record.
    repaired_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # The cost of the asset's repairs closed in the last 367 days. A trigger sets it at closing.
    asset_year_cost: Mapped[Decimal | None] = mapped_column(Numeric)
    # Incremented explicitly, once per action: the automatic counter ignores a change to parts.
    version: Mapped[int] = mapped_column(default=1)

    asset: Mapped[Asset] = relationship(lazy="raise")
    reporter: Mapped[User] = relationship(foreign_keys=[reporter_id], lazy="raise")
    assignee: Mapped[User | None] = relationship(foreign_keys=[assignee_id], lazy="raise")

    __mapper_args__ = {"version_id_col": version, "version_id_generator": False}  # noqa: RUF012


# The statuses are SQL literals: the planner ignores a partial index for a bound parameter.
IS_TICKET_OPEN = Ticket.status.not_in([literal_column("'closed'"), literal_column("'cancelled'")])
IS_TICKET_CLOSED = Ticket.status == literal_column("'closed'")


class TicketEvent(Base):
    """One row of a ticket's timeline. A trigger refuses updates."""

    __tablename__ = "ticket_events"
    __table_args__ = (Index(None, "ticket_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[TicketEventType]
    note: Mapped[str | None]
    # The engineer who was assigned or unassigned.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Optional keys: "repair" (as `RecordedRepairSchema` dumps it) and "pm_task_id".
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    at: Mapped[CreationTime]


class TicketParticipant(Base):
    """A user who took part in a closed ticket. Written at sign-off, for the Completed list."""

    __tablename__ = "ticket_participants"
    __table_args__ = (Index(None, "user_id", "closed_at", "ticket_id"),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    closed_at: Mapped[datetime]


class Part(Base):
    __tablename__ = "parts"
    __table_args__ = (
        CheckConstraint("qty >= 1", name="qty"),
        CheckConstraint("unit_cost >= 0", name="unit_cost"),
    )

    id: Mapped[UuidPrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), index=True)
    position: Mapped[int]
    name: Mapped[str]
    qty: Mapped[int]
    unit_cost: Mapped[Decimal]
