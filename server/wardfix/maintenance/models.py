from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Boolean, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base, UuidPrimaryKey


class PmTaskStatus(StrEnum):
    DUE = "due"
    DONE = "done"


class PmPlan(Base):
    __tablename__ = "pm_plans"
    __table_args__ = (CheckConstraint("interval_days >= 1", name="interval_days"),)

    id: Mapped[UuidPrimaryKey]
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"), index=True)
    interval_days: Mapped[int]
    checklist: Mapped[list[str]] = mapped_column(ARRAY(Text))
    next_due: Mapped[date]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    active: Mapped[bool] = mapped_column(default=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class PmTask(Base):
    __tablename__ = "pm_tasks"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (done_at IS NOT NULL)", name="done_at"),
        Index(
            "uq_pm_tasks_open_plan", "plan_id", unique=True, postgresql_where=text("status = 'due'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("pm_plans.id"), index=True)
    due_date: Mapped[date]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    checklist: Mapped[list[str]] = mapped_column(ARRAY(Text))
    results: Mapped[list[bool] | None] = mapped_column(ARRAY(Boolean))
    note: Mapped[str | None]
    status: Mapped[PmTaskStatus] = mapped_column(default=PmTaskStatus.DUE)
    done_at: Mapped[datetime | None]
    done_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
