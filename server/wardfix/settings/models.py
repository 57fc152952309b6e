from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wardfix.common.database import Base

SETTINGS_ROW_ID = 1


class HospitalSettings(Base):
    __tablename__ = "settings"
    __table_args__ = (
        CheckConstraint(f"id = {SETTINGS_ROW_ID}", name="single_row"),
        CheckConstraint("approval_cost_limit >= 0", name="approval_cost_limit"),
        CheckConstraint("urgent_accept_timeout_minutes >= 1", name="urgent_accept_timeout"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=SETTINGS_ROW_ID)
    hospital_name: Mapped[str]
    approval_cost_limit: Mapped[Decimal] = mapped_column(default=Decimal(5000))
    currency: Mapped[str]
    time_zone: Mapped[str]
    urgent_accept_timeout_minutes: Mapped[int] = mapped_column(default=30)
