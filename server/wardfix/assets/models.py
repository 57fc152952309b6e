from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wardfix.accounts.models import Department
from wardfix.common.database import Base, CreationTime, UuidPrimaryKey
from wardfix.common.search import create_search_index


class AssetStatus(StrEnum):
    IN_USE = "in_use"
    IDLE = "idle"
    UNDER_REPAIR = "under_repair"
    OUT_OF_SERVICE = "out_of_service"
    SCRAPPED = "scrapped"


class AssetCategory(StrEnum):
    INFUSION = "infusion"
    MONITORING = "monitoring"
    RESPIRATORY = "respiratory"
    RESUSCITATION = "resuscitation"
    IMAGING = "imaging"
    LABORATORY = "laboratory"
    SURGICAL = "surgical"
    FURNITURE = "furniture"
    OTHER = "other"


class AssetEventType(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    STATUS_CHANGED = "status_changed"
    TRANSFERRED = "transferred"
    DOCUMENT_ADDED = "document_added"
    DOCUMENT_REMOVED = "document_removed"


class Asset(Base):
    __tablename__ = "assets"
    __table_args__ = (
        CheckConstraint("price >= 0", name="price"),
        Index(None, "name", "asset_no"),
        Index(None, "department_id", "name", "asset_no", postgresql_include=["id"]),
        Index(None, "department_id", "status", "name", "asset_no"),
        Index(None, "status", "name", "asset_no"),
        Index(None, "asset_no", postgresql_include=["id", "status", "search_text"]),
        Index(
            None, "model", "name", "asset_category", postgresql_where=text("status <> 'scrapped'")
        ),
        Index(None, "id", postgresql_include=["search_text"]),
        Index("ix_assets_serial_no", text("lower(serial_no)")),
        create_search_index(),
        Index("ix_assets_bigrams", text("extract_bigrams(search_text)"), postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    asset_no: Mapped[str]
    barcode: Mapped[str | None]
    name: Mapped[str]
    model: Mapped[str | None]
    serial_no: Mapped[str | None]
    manufacturer: Mapped[str | None]
    asset_category: Mapped[AssetCategory] = mapped_column(default=AssetCategory.OTHER)
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"))
    location: Mapped[str | None]
    status: Mapped[AssetStatus] = mapped_column(default=AssetStatus.IN_USE)
    purchase_date: Mapped[date | None]
    price: Mapped[Decimal | None]
    warranty_end: Mapped[date | None]
    is_high_risk: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    version: Mapped[int] = mapped_column()
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(name || ' ' || asset_no || ' ' || coalesce(model, '')"
            " || ' ' || coalesce(serial_no, '') || ' ' || coalesce(location, ''))",
            persisted=True,
        )
    )

    department: Mapped[Department] = relationship(lazy="raise")

    __mapper_args__ = {"version_id_col": version}  # noqa: RUF012


# The status is an SQL literal: the planner ignores a partial index for a bound parameter.
IS_ASSET_MAINTAINABLE = Asset.status != literal_column("'scrapped'")


class AssetCode(Base):
    """An asset's number or barcode as the SQL function `normalize_asset_code` returns it.

    A trigger on `assets` maintains these rows. The primary key makes numbers and barcodes unique
    across both columns.
    """

    __tablename__ = "asset_codes"
    __table_args__ = (Index("ix_asset_codes_unpadded_code", text("ltrim(code, '0')")),)

    code: Mapped[str] = mapped_column(primary_key=True)
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"), index=True)


class AssetEvent(Base):
    """One row of an asset's change history."""

    __tablename__ = "asset_events"
    __table_args__ = (Index(None, "asset_id", "at"),)

    id: Mapped[UuidPrimaryKey]
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"))
    # NULL for a change made from the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    type: Mapped[AssetEventType]
    # Items are {"field", "old_value", "new_value"}, with camelCase field names and text values.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    at: Mapped[CreationTime]
