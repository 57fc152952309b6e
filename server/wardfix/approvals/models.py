from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base, CreationTime, UuidPrimaryKey


class AssetRequestType(StrEnum):
    TRANSFER = "transfer"
    SCRAP = "scrap"


class AssetRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class AssetRequestAction(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    WITHDRAW = "withdraw"


class ApprovalType(StrEnum):
    REPAIR = "repair"
    TRANSFER = "transfer"
    SCRAP = "scrap"


PENDING_INDEX_PREDICATE = text("status = 'pending'")


class AssetRequest(Base):
    """A transfer or scrap request. One table lets one index allow a single pending request."""

    __tablename__ = "asset_requests"
    __table_args__ = (
        CheckConstraint("(type = 'transfer') = (to_dept_id IS NOT NULL)", name="transfer_target"),
        CheckConstraint("to_dept_id <> from_dept_id", name="different_departments"),
        Index(
            "uq_asset_requests_pending_asset",
            "asset_id",
            unique=True,
            postgresql_where=PENDING_INDEX_PREDICATE,
        ),
        Index(
            "ix_asset_requests_pending",
            "at",
            "id",
            postgresql_include=["type", "from_dept_id", "requester_id"],
            postgresql_where=PENDING_INDEX_PREDICATE,
        ),
        Index(None, "requester_id", "at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    type: Mapped[AssetRequestType]
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"))
    from_dept_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"))
    to_dept_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]
    status: Mapped[AssetRequestStatus] = mapped_column(default=AssetRequestStatus.PENDING)
    at: Mapped[CreationTime]
    # NULL for a pending or withdrawn request.
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
    decision_note: Mapped[str | None]
    # The client's `id` of the action that resolved the request, which identifies a retry.
    action_id: Mapped[UUID | None]


# The status is a SQL literal: the planner ignores a partial index for a bound parameter.
IS_REQUEST_PENDING = AssetRequest.status == literal_column("'pending'")
