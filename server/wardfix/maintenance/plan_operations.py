"""Creates, edits, pauses and resumes maintenance plans."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, insert, literal, select

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.assets.access import lock_visible_asset
from wardfix.assets.models import Asset, AssetStatus
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, InvalidInputError
from wardfix.common.idempotency import find_repeated_record
from wardfix.maintenance.models import IS_TASK_OPEN, PmPlan, PmPlanBatch, PmTask
from wardfix.maintenance.queries import IS_ASSET_MAINTAINABLE, get_plan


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
    is_of_model = (Asset.model == model) & IS_ASSET_MAINTAINABLE
    asset_ids = db.session.scalars(
        select(Asset.id).where(is_of_model).order_by(Asset.id).with_for_update(key_share=True)
    ).all()
    if not asset_ids:
        raise InvalidInputError({"model": ["No asset that is not scrapped has this model."]})

    has_equal_plan = exists().where(
        PmPlan.asset_id == Asset.id,
        PmPlan.interval_days == schedule["interval_days"],
        PmPlan.checklist == schedule["checklist"],
    )
    created_count = insert_plans(is_of_model & ~has_equal_plan, created_by=actor.id, **schedule)
    batch = PmPlanBatch(
        id=request_id,
        created_by=actor.id,
        created_count=created_count,
        skipped_count=len(asset_ids) - created_count,
    )
    db.session.add(batch)
    return batch


def insert_plans(asset_filter: ColumnElement[bool], **plan_values: Any) -> int:
    """Insert a plan and its open task per matching asset in one statement. Return the count."""
    constants = [literal(value, getattr(PmPlan, name).type) for name, value in plan_values.items()]
    plans = (
        insert(PmPlan)
        .from_select(
            ["id", "asset_id", *plan_values],
            select(func.gen_random_uuid(), Asset.id, *constants).where(asset_filter),
        )
        .returning(
            PmPlan.id, PmPlan.asset_id, PmPlan.next_due, PmPlan.assignee_id, PmPlan.checklist
        )
        .cte()
    )
    task_ids = db.session.scalars(
        insert(PmTask)
        .from_select(
            ["id", "plan_id", "asset_id", "due_date", "assignee_id", "checklist"],
            select(func.gen_random_uuid(), plans),
        )
        .returning(PmTask.id)
    )
    return len(task_ids.all())


def lock_maintainable_asset(actor: User, asset_id: UUID) -> None:
    if lock_visible_asset(actor, asset_id).status == AssetStatus.SCRAPPED:
        raise ConflictError("asset_scrapped", f"Asset {asset_id} is scrapped.")


def lock_assignee(assignee_id: UUID | None) -> None:
    """Require an active engineer, and block their deactivation until the transaction ends.

    Call it before locking assets: a deactivation also locks the user first.
    """
    if assignee_id is None:
        return
    statement = select(User.id).where(
        User.id == assignee_id, User.active, User.roles.contains([Role.ENGINEER])
    )
    if db.session.scalar(statement.with_for_update(read=True)) is None:
        raise InvalidInputError({"assigneeId": ["Must be an active engineer."]})
