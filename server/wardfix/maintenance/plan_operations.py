"""Creates, edits, pauses and resumes maintenance plans."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, SQLColumnExpression, Uuid, any_, exists, func, insert, literal, select

from wardfix.accounts.locks import lock_assignments_shared
from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.assets.access import lock_visible_asset
from wardfix.assets.models import IS_ASSET_MAINTAINABLE, Asset, AssetStatus
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, InvalidInputError
from wardfix.common.idempotency import find_repeated_record
from wardfix.maintenance.models import IS_TASK_OPEN, PmPlan, PmPlanBatch, PmTask
from wardfix.maintenance.queries import get_plan
from wardfix.tickets.assignment import require_active_engineer

# One array parameter holds any number of ids, while an IN list is limited to 65,535.
UUID_ARRAY = ARRAY(Uuid())


def create_plan(
    actor: User, asset_id: UUID, request_id: UUID | None = None, **schedule: Any
) -> PmPlan:
    require_role(actor, Role.ADMIN)
    if repeated_plan := find_repeated_record(PmPlan, request_id, PmPlan.created_by, actor.id):
        return repeated_plan
    lock_assignee(schedule.get("assignee_id"))
    lock_maintainable_asset(actor, asset_id)

    plan = PmPlan(id=request_id, asset_id=asset_id, created_by=actor.id, **schedule)
    db.session.add(plan)
    db.session.flush()
    synchronize_open_task(plan)
    return plan


def update_plan(actor: User, plan_id: UUID, version: int | None = None, **changes: Any) -> None:
    asset_id = get_plan(actor, plan_id)["asset_id"]
    require_role(actor, Role.ADMIN)
    lock_assignee(changes.get("assignee_id"))
    lock_maintainable_asset(actor, asset_id)
    plan = db.session.get_one(PmPlan, plan_id)

    # A retry carries the version from before its first attempt, and changes nothing.
    if all(getattr(plan, name) == value for name, value in changes.items()):
        return
    if version is not None and version != plan.version:
        raise ConflictError("version_conflict", f"version is {plan.version}, not {version}.")
    for name, value in changes.items():
        setattr(plan, name, value)
    synchronize_open_task(plan)


def synchronize_open_task(plan: PmPlan) -> None:
    """Create, update or delete the open task so that it matches `plan`, whose asset is locked."""
    task = db.session.scalar(select(PmTask).where(PmTask.plan_id == plan.id, IS_TASK_OPEN))
    if not plan.active:
        if task is not None:
            db.session.delete(task)
        return
    task = task or PmTask(plan_id=plan.id, asset_id=plan.asset_id)
    task.due_date = plan.next_due
    task.assignee_id = plan.assignee_id
    task.checklist = plan.checklist
    db.session.add(task)


def create_plan_batch(
    actor: User, model: str, request_id: UUID | None = None, **schedule: Any
) -> PmPlanBatch:
    """Create a plan for each asset of `model` that has none with this interval and checklist."""
    require_role(actor, Role.ADMIN)
    if batch := find_repeated_record(PmPlanBatch, request_id, PmPlanBatch.created_by, actor.id):
        return batch
    lock_assignee(schedule.get("assignee_id"))
    asset_ids = db.session.scalars(
        select(Asset.id)
        .where(Asset.model == model, IS_ASSET_MAINTAINABLE)
        .order_by(Asset.id)
        .with_for_update(key_share=True)
    ).all()
    if not asset_ids:
        raise InvalidInputError({"model": ["Must be the model of an asset that is not scrapped."]})

    plan_ids = insert_missing_plans(asset_ids, created_by=actor.id, **schedule)
    insert_open_tasks(plan_ids)
    batch = PmPlanBatch(
        id=request_id,
        created_by=actor.id,
        created_count=len(plan_ids),
        skipped_count=len(asset_ids) - len(plan_ids),
    )
    db.session.add(batch)
    return batch


def insert_missing_plans(asset_ids: Sequence[UUID], **plan_values: Any) -> Sequence[UUID]:
    has_equal_plan = exists().where(
        PmPlan.asset_id == Asset.id,
        PmPlan.interval_days == plan_values["interval_days"],
        PmPlan.checklist == plan_values["checklist"],
    )
    constants = [literal(value, getattr(PmPlan, name).type) for name, value in plan_values.items()]
    rows = select(func.gen_random_uuid(), Asset.id, *constants).where(
        Asset.id == any_(literal(asset_ids, UUID_ARRAY)), ~has_equal_plan
    )
    statement = insert(PmPlan).from_select(["id", "asset_id", *plan_values], rows)
    return db.session.scalars(statement.returning(PmPlan.id)).all()


def insert_open_tasks(plan_ids: Sequence[UUID]) -> None:
    columns: dict[str, SQLColumnExpression[Any]] = {
        "id": func.gen_random_uuid(),
        "plan_id": PmPlan.id,
        "asset_id": PmPlan.asset_id,
        "due_date": PmPlan.next_due,
        "assignee_id": PmPlan.assignee_id,
        "checklist": PmPlan.checklist,
    }
    rows = select(*columns.values()).where(PmPlan.id == any_(literal(plan_ids, UUID_ARRAY)))
    db.session.execute(insert(PmTask).from_select(list(columns), rows))


def lock_maintainable_asset(actor: User, asset_id: UUID) -> None:
    if lock_visible_asset(actor, asset_id).status == AssetStatus.SCRAPPED:
        raise ConflictError("asset_scrapped", f"Asset {asset_id} is scrapped.")


def lock_assignee(assignee_id: UUID | None) -> None:
    """Require an active engineer or None, and block their removal. Call it before asset locks."""
    lock_assignments_shared()
    if assignee_id is not None:
        require_active_engineer(assignee_id)
