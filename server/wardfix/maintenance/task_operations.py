"""Closes a maintenance task."""

from datetime import timedelta
from uuid import UUID

from wardfix.accounts.locks import lock_assignments_shared
from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.assets.access import lock_visible_asset
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, ForbiddenError, InvalidInputError
from wardfix.common.fields import MAX_NOTE_LENGTH
from wardfix.maintenance.models import PmPlan, PmTask, PmTaskStatus
from wardfix.maintenance.plan_operations import synchronize_open_task
from wardfix.maintenance.queries import build_task_not_found_error, get_task
from wardfix.settings.queries import get_local_date
from wardfix.tickets.failed_checks import report_failed_check


def close_task(
    actor: User,
    task_id: UUID,
    results: list[bool],
    note: str | None = None,
    checklist: list[str] | None = None,
    request_id: UUID | None = None,
) -> None:
    """Record `results`, schedule the next task, and report a repair if a check failed."""
    lock_assignments_shared()
    asset = lock_visible_asset(actor, get_task(actor, task_id)["asset_id"])
    require_role(actor, Role.ENGINEER)
    task = db.session.get(PmTask, task_id)
    if task is None:  # Its plan was paused while this request waited for the lock.
        raise build_task_not_found_error(task_id)
    if request_id is not None and (task.close_request_id, task.done_by) == (request_id, actor.id):
        return
    require_closable(actor, task)
    require_matching_checklist(task, results, checklist)

    task.status = PmTaskStatus.DONE
    task.done_at = get_current_time()
    task.done_by = actor.id
    task.results = results
    task.note = note
    task.close_request_id = request_id

    plan = db.session.get_one(PmPlan, task.plan_id)
    plan.next_due = get_local_date(task.done_at) + timedelta(days=plan.interval_days)
    synchronize_open_task(plan)

    if not all(results):
        description = describe_failed_checks(task.checklist, results, note)
        task.ticket_id = report_failed_check(actor, asset, description, task.id).id


def require_closable(actor: User, task: PmTask) -> None:
    if task.status == PmTaskStatus.DONE:
        raise ConflictError("pm_task_closed", f"Task {task.id} is already closed.")
    if task.assignee_id not in (None, actor.id):
        raise ForbiddenError("forbidden", f"Task {task.id} is assigned to another engineer.")


def require_matching_checklist(
    task: PmTask, results: list[bool], loaded_checklist: list[str] | None
) -> None:
    if loaded_checklist is not None and loaded_checklist != task.checklist:
        raise ConflictError("checklist_changed", "checklist differs from the task's checklist.")
    if len(results) != len(task.checklist):
        message = f"Must have {len(task.checklist)} values, one per checklist item."
        raise InvalidInputError({"results": [message]})


def describe_failed_checks(checklist: list[str], results: list[bool], note: str | None) -> str:
    """Return a ticket description. It may be truncated, since the ticket links to the task."""
    failed_items = [item for item, passed in zip(checklist, results, strict=True) if not passed]
    description = f"Failed in maintenance: {'; '.join(failed_items)}\n{note}"
    if len(description) > MAX_NOTE_LENGTH:
        return f"{description[: MAX_NOTE_LENGTH - 1]}…"
    return description
