from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Boolean, CheckConstraint, ForeignKey, Index, Text, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base, UuidPrimaryKey


class PmTaskStatus(StrEnum):
    DUE = "due"
    DONE = "done"


class PmPlan(Base):
    """An active plan has exactly one open task, and a paused plan has none."""

    __tablename__ = "pm_plans"
    __table_args__ = (
        CheckConstraint("interval_days >= 1", name="interval_days"),
        Index("ix_pm_plans_paused", "asset_id", postgresql_where=text("NOT active")),
    )

    id: Mapped[UuidPrimaryKey]
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"), index=True)
    interval_days: Mapped[int]
    checklist: Mapped[list[str]] = mapped_column(ARRAY(Text))
    next_due: Mapped[date]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    version: Mapped[int] = mapped_column(default=1)

    __mapper_args__ = {"version_id_col": version}  # noqa: RUF012


class PmPlanBatch(Base):
    """The result of one request that created a plan for every asset of a model."""

    __tablename__ = "pm_plan_batches"

    id: Mapped[UuidPrimaryKey]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_count: Mapped[int]
    skipped_count: Mapped[int]


OPEN_INDEX_PREDICATE = text("status = 'due'")
DONE_INDEX_PREDICATE = text("status = 'done'")


class PmTask(Base):
    __tablename__ = "pm_tasks"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (done_at IS NOT NULL)", name="done_at"),
        CheckConstraint("cardinality(results) = cardinality(checklist)", name="result_count"),
        Index(
            "uq_pm_tasks_open_plan", "plan_id", unique=True, postgresql_where=OPEN_INDEX_PREDICATE
        ),
        Index(
            "ix_pm_tasks_open",
            "due_date",
            "id",
            postgresql_include=["assignee_id"],
            postgresql_where=OPEN_INDEX_PREDICATE,
        ),
        Index(None, "asset_id", "due_date", postgresql_include=["done_at"]),
        Index("ix_pm_tasks_done", "done_at", "id", postgresql_where=DONE_INDEX_PREDICATE),
        Index(None, "asset_id", "done_at", "id", postgresql_where=DONE_INDEX_PREDICATE),
    )

    id: Mapped[UuidPrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("pm_plans.id"), index=True)
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"))
    due_date: Mapped[date]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    checklist: Mapped[list[str]] = mapped_column(ARRAY(Text))
    results: Mapped[list[bool] | None] = mapped_column(ARRAY(Boolean))
    note: Mapped[str | None]
    status: Mapped[PmTaskStatus] = mapped_column(default=PmTaskStatus.DUE)
    done_at: Mapped[datetime | None]
    done_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The client's id of the request that closed the task, which identifies a retry.
    close_request_id: Mapped[UUID | None]
    # The ticket that a failed check created or commented on.
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"))


# The statuses are SQL literals: the planner ignores a partial index for a bound parameter.
IS_TASK_OPEN = PmTask.status == literal_column("'due'")
IS_TASK_DONE = PmTask.status == literal_column("'done'")


class PmDigest(Base):
    """A hospital-local day whose mails of due tasks have been queued."""

    __tablename__ = "pm_digests"

    local_date: Mapped[date] = mapped_column(primary_key=True)
