from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base, CreationTime, UuidPrimaryKey


class OwnerType(StrEnum):
    TICKET = "ticket"
    ASSET_DOC = "asset_doc"
    SCRAP = "scrap"


class PhotoType(StrEnum):
    FAULT = "fault"
    REPAIR = "repair"


class DocType(StrEnum):
    PURCHASE_APPROVAL = "purchase_approval"
    CONTRACT = "contract"
    INSTALLATION_ACCEPTANCE = "installation_acceptance"
    PURCHASE_ARCHIVE = "purchase_archive"
    INVOICE = "invoice"
    OTHER = "other"


class Photo(Base):
    """An image of a ticket, an asset document or a scrap request, with one foreign key for each."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint(
            "(owner_type = 'ticket') = (ticket_id IS NOT NULL)"
            " AND (owner_type = 'asset_doc') = (asset_id IS NOT NULL)"
            " AND (owner_type = 'scrap') = (scrap_request_id IS NOT NULL)",
            name="owner",
        ),
        CheckConstraint("(owner_type = 'ticket') = (photo_type IS NOT NULL)", name="photo_type"),
        CheckConstraint("(owner_type = 'asset_doc') = (doc_type IS NOT NULL)", name="doc_type"),
        Index(None, "contract_key", "asset_id", postgresql_where=text("contract_key IS NOT NULL")),
        Index(
            "ix_photos_contract_no",
            literal_column("lower(contract_no)").label("lowered_contract_no"),
            postgresql_using="gin",
            postgresql_ops={"lowered_contract_no": "gin_trgm_ops"},
        ),
        Index("ix_photos_pending_thumbnail", "at", postgresql_where=text("is_thumbnail_pending")),
    )

    id: Mapped[UuidPrimaryKey]
    owner_type: Mapped[OwnerType]
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"), index=True)
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id"), index=True)
    scrap_request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("asset_requests.id"), index=True
    )
    photo_type: Mapped[PhotoType | None]
    doc_type: Mapped[DocType | None]
    contract_no: Mapped[str | None]
    # Equal for the documents of one contract, and NULL for other images. Unnumbered contract
    # documents are grouped by asset and sort last.
    contract_key: Mapped[str | None] = mapped_column(
        Computed(
            "CASE WHEN doc_type = 'contract' THEN"
            " coalesce('numbered:' || lower(contract_no), 'unnumbered:' || asset_id::text) END",
            persisted=True,
        )
    )
    is_thumbnail_pending: Mapped[bool] = mapped_column(default=True)
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[CreationTime]

    @property
    def owner_id(self) -> UUID | None:
        return self.ticket_id or self.asset_id or self.scrap_request_id

    @property
    def url(self) -> str:
        return f"/media/{self.id}"

    @property
    def thumbnail_url(self) -> str:
        return f"/media/{self.id}/thumbnail"
