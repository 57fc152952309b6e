from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base, CreationTime, UuidPrimaryKey

SETUP_CODE_PLACEHOLDER = "{setup_code}"


class OutboxMail(Base):
    __tablename__ = "outbox_mails"
    __table_args__ = (
        Index(
            None, "next_attempt_at", postgresql_where=text("sent_at IS NULL AND failed_at IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    # Emptied once the mail is sent or has failed.
    body: Mapped[str]
    # At delivery, its code replaces SETUP_CODE_PLACEHOLDER in `body`, so the code is never stored.
    setup_code_nonce: Mapped[bytes | None]
    created_at: Mapped[CreationTime]
    next_attempt_at: Mapped[CreationTime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
