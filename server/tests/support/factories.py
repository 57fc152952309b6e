from decimal import Decimal

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory, Trait
from factory.alchemy import SQLAlchemyModelFactory

from wardfix.accounts.models import Department, Role, User
from wardfix.assets.models import Asset, AssetStatus
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.tickets.models import FaultCategory, RepairOutcome, Ticket, TicketStatus, Urgency


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class DepartmentFactory(ModelFactory):
    class Meta:
        model = Department

    name = Sequence(lambda index: f"Ward {index}")


class UserFactory(ModelFactory):
    """A department user, by default in a clinical department of their own."""

    class Meta:
        model = User

    account_name = Sequence(lambda index: f"user{index}")
    name = Sequence(lambda index: f"User {index}")
    email = LazyAttribute(lambda user: f"{user.account_name}@hospital.example")
    department = SubFactory(DepartmentFactory)
    roles = LazyFunction(lambda: [Role.DEPT_USER])


class AssetFactory(ModelFactory):
    class Meta:
        model = Asset

    asset_no = Sequence(lambda index: f"TEST-{index:05}")
    name = "Infusion pump"
    department = SubFactory(DepartmentFactory)


class EngineerFactory(UserFactory):
    department = SubFactory(DepartmentFactory, is_equipment_dept=True)
    roles = LazyFunction(lambda: [Role.ENGINEER])


class TicketFactory(ModelFactory):
    """A bare ticket row without a timeline: submitted, or closed with `is_closed=True`."""

    class Meta:
        model = Ticket

    class Params:
        is_closed = Trait(
            asset=SubFactory(AssetFactory),
            status=TicketStatus.CLOSED,
            assignee=SubFactory(EngineerFactory),
            fault_category=FaultCategory.ELECTRICAL,
            work_done="Replaced the battery.",
            labor_hours=Decimal(1),
            repair_outcome=RepairOutcome.FIXED,
            closed_at=LazyFunction(get_current_time),
            accepted_at=SelfAttribute("closed_at"),
            repaired_at=SelfAttribute("closed_at"),
        )

    asset = SubFactory(AssetFactory, status=AssetStatus.UNDER_REPAIR)
    asset_model = SelfAttribute("asset.model")
    department_id = SelfAttribute("asset.department_id")
    reporter = SubFactory(UserFactory)
    description = "Door latch does not close."
    urgency = Urgency.NORMAL
    previous_asset_status = AssetStatus.IN_USE
