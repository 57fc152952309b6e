"""The demo hospital's maintenance plans, with a year of finished tasks."""

from collections.abc import Iterator
from datetime import timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from demo_hospital.assets import WALKTHROUGH_BARCODE
from demo_hospital.maintenance_procedures import PROCEDURES
from demo_hospital.people import get_user
from wardfix.assets.models import Asset, AssetStatus
from wardfix.common.database import db
from wardfix.maintenance.models import PmPlan, PmTask, PmTaskStatus
from wardfix.maintenance.plan_operations import create_plan, insert_open_tasks
from wardfix.maintenance.task_operations import close_task
from wardfix.settings.queries import get_day_start, get_today
from wardfix.tickets.models import Ticket, TicketStatus

HISTORY_DURATION = timedelta(days=365)
HIGH_RISK_PLAN_PROBABILITY = 0.9
OTHER_PLAN_PROBABILITY = 0.3
UNASSIGNED_PROBABILITY = 0.15
LATE_PROBABILITY = 0.08
NOTE_PROBABILITY = 0.2
WALKTHROUGH_DAYS_UNTIL_DUE = 24
ENGINEER_ACCOUNT_NAMES = ["d.reyes", "p.nair", "t.becker", "y.demir"]
NOTES = [
    "Cleaned the casing and renewed the service label.",
    "All readings within tolerance.",
    "Tightened the mains cable clamp.",
]
FAILED_CHECK = "Syringe size recognised"
FAILED_CHECK_NOTE = "Reads a 50 ml syringe as 20 ml. The barrel clamp is worn."


class DuePlan(NamedTuple):
    device_name: str
    account_name: str
    days_until_due: int


# Every other plan is due in the future.
DUE_PLANS = [
    DuePlan("Infusion pump", "d.reyes", -9),
    DuePlan("Ventilator", "d.reyes", -4),
    DuePlan("Patient monitor", "d.reyes", -2),
    DuePlan("Defibrillator", "d.reyes", 0),
    DuePlan("Syringe pump", "d.reyes", 0),
    DuePlan("Electrosurgical unit", "p.nair", -1),
    DuePlan("Anaesthesia machine", "t.becker", 0),
]


def seed_maintenance(random: Random) -> None:
    engineer_ids = [get_user(account_name).id for account_name in ENGINEER_ACCOUNT_NAMES]
    author_id = get_user("m.chen").id
    plans = {
        asset: build_plan(random, asset, author_id, engineer_ids) for asset in sample_assets(random)
    }
    apply_fixed_schedules(plans)
    db.session.add_all(plans.values())
    db.session.flush()

    insert_open_tasks([plan.id for plan in plans.values() if plan.active])
    for plan in plans.values():
        db.session.add_all(build_finished_tasks(random, plan, engineer_ids))
    db.session.flush()
    close_task_with_failed_check()


def sample_assets(random: Random) -> Iterator[Asset]:
    statement = select(Asset).where(
        Asset.name.in_(PROCEDURES),
        Asset.status.not_in([AssetStatus.SCRAPPED, AssetStatus.OUT_OF_SERVICE]),
    )
    for asset in db.session.scalars(statement.order_by(Asset.asset_no)):
        probability = HIGH_RISK_PLAN_PROBABILITY if asset.is_high_risk else OTHER_PLAN_PROBABILITY
        if asset.barcode == WALKTHROUGH_BARCODE or random.random() < probability:
            yield asset


def build_plan(random: Random, asset: Asset, author_id: UUID, engineer_ids: list[UUID]) -> PmPlan:
    procedure = PROCEDURES[asset.name]
    is_unassigned = random.random() < UNASSIGNED_PROBABILITY
    return PmPlan(
        asset_id=asset.id,
        interval_days=procedure.interval_days,
        checklist=procedure.checklist,
        next_due=get_today() + timedelta(days=random.randrange(1, procedure.interval_days)),
        assignee_id=None if is_unassigned else random.choice(engineer_ids),
        created_by=author_id,
    )


def apply_fixed_schedules(plans: dict[Asset, PmPlan]) -> None:
    plan_by_device_name = {}
    for asset, plan in plans.items():
        if asset.barcode == WALKTHROUGH_BARCODE:
            reschedule_plan(plan, "d.reyes", WALKTHROUGH_DAYS_UNTIL_DUE)
        elif asset.status == AssetStatus.IN_USE:
            plan_by_device_name[asset.name] = plan
    for device_name, account_name, days_until_due in DUE_PLANS:
        reschedule_plan(plan_by_device_name[device_name], account_name, days_until_due)
    plan_by_device_name["Electric bed"].active = False


def reschedule_plan(plan: PmPlan, account_name: str, days_until_due: int) -> None:
    plan.assignee_id = get_user(account_name).id
    plan.next_due = get_today() + timedelta(days=days_until_due)


def build_finished_tasks(
    random: Random, plan: PmPlan, engineer_ids: list[UUID]
) -> Iterator[PmTask]:
    """Yield tasks latest first, each done one interval before its successor's due date."""
    interval = timedelta(days=plan.interval_days)
    history_start = get_today() - HISTORY_DURATION
    done_date = plan.next_due - interval
    while done_date >= history_start:
        is_late = random.random() < LATE_PROBABILITY
        days_late = random.randint(1, 9) if is_late else -random.randint(0, 3)
        due_date = done_date - timedelta(days=days_late)
        yield PmTask(
            plan_id=plan.id,
            asset_id=plan.asset_id,
            due_date=due_date,
            assignee_id=plan.assignee_id,
            checklist=plan.checklist,
            results=[True] * len(plan.checklist),
            note=random.choice(NOTES) if random.random() < NOTE_PROBABILITY else None,
            status=PmTaskStatus.DONE,
            done_at=get_day_start(done_date) + timedelta(hours=8, minutes=random.randrange(8 * 60)),
            done_by=plan.assignee_id or random.choice(engineer_ids),
        )
        done_date = due_date - interval


def close_task_with_failed_check() -> None:
    """Fail `FAILED_CHECK` on the asset whose submitted ticket reports the same fault."""
    asset = db.session.scalars(
        select(Asset)
        .join(Ticket, Ticket.asset_id == Asset.id)
        .where(Ticket.status == TicketStatus.SUBMITTED, Asset.name == "Syringe pump")
    ).one()
    procedure = PROCEDURES[asset.name]
    plan = create_plan(
        get_user("m.chen"),
        asset.id,
        interval_days=procedure.interval_days,
        checklist=procedure.checklist,
        next_due=get_today(),
    )
    task_id = db.session.scalars(select(PmTask.id).where(PmTask.plan_id == plan.id)).one()
    results = [check != FAILED_CHECK for check in procedure.checklist]
    close_task(get_user("t.becker"), task_id, results, FAILED_CHECK_NOTE)
