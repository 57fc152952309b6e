from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base, CreationTime, UuidPrimaryKey


class AssetImportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


UNFINISHED_STATUSES = (AssetImportStatus.QUEUED, AssetImportStatus.RUNNING)


class AssetImport(Base):
    __tablename__ = "asset_imports"
    __table_args__ = (
        CheckConstraint("content IS NOT NULL OR status IN ('succeeded', 'failed')", name="content"),
    )

    id: Mapped[UuidPrimaryKey]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    status: Mapped[AssetImportStatus] = mapped_column(default=AssetImportStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The uploaded file, until `delete_expired_import_files` deletes it.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    # As `ImportOptionsSchema` and `ImportResultSchema` serialize them.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    result: Mapped[dict[str, Any]] = mapped_column(JSONB)
