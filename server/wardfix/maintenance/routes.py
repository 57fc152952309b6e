from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor
from wardfix.common.database import db
from wardfix.common.pagination import Page
from wardfix.maintenance import asset_models, plan_operations, queries, schemas, task_operations
from wardfix.maintenance.models import PmPlanBatch

blueprint = Blueprint("maintenance", __name__)


@blueprint.get("/pm-plans")
@blueprint.arguments(schemas.PmPlanQuerySchema, location="query")
@blueprint.response(200, schemas.PmPlanPageSchema)
def list_plans(parameters: dict[str, Any]) -> Page:
    """List the plans of assets that are not scrapped, by asset name, or by number with `q`."""
    return queries.list_plans(get_actor(), **parameters)


@blueprint.post("/pm-plans")
@blueprint.arguments(schemas.PmPlanCreationSchema)
@blueprint.response(201, schemas.PmPlanSchema)
def create_plan(payload: dict[str, Any]) -> dict[str, Any]:
    """Create a plan and its first task."""
    plan = plan_operations.create_plan(get_actor(), **payload)
    db.session.commit()
    return queries.get_plan(get_actor(), plan.id)


@blueprint.get("/pm-plans/<uuid:plan_id>")
@blueprint.response(200, schemas.PmPlanSchema)
def get_plan(plan_id: UUID) -> dict[str, Any]:
    """Return one plan."""
    return queries.get_plan(get_actor(), plan_id)


@blueprint.patch("/pm-plans/<uuid:plan_id>")
@blueprint.arguments(schemas.PmPlanUpdateSchema)
@blueprint.response(200, schemas.PmPlanSchema)
def update_plan(payload: dict[str, Any], plan_id: UUID) -> dict[str, Any]:
    """Edit, pause or resume a plan, and its open task with it."""
    plan_operations.update_plan(get_actor(), plan_id, **payload)
    db.session.commit()
    return queries.get_plan(get_actor(), plan_id)


@blueprint.post("/pm-plan-batches")
@blueprint.arguments(schemas.PmPlanBatchCreationSchema)
@blueprint.response(201, schemas.PmPlanBatchSchema)
def create_plan_batch(payload: dict[str, Any]) -> PmPlanBatch:
    """Create the same plan for every asset of a model."""
    batch = plan_operations.create_plan_batch(get_actor(), **payload)
    db.session.commit()
    return batch


@blueprint.get("/asset-models")
@blueprint.arguments(schemas.AssetModelQuerySchema, location="query")
@blueprint.response(200, schemas.AssetModelPageSchema)
def list_asset_models(parameters: dict[str, Any]) -> Page:
    """List asset models, each with its number of assets that are not scrapped."""
    return asset_models.list_asset_models(get_actor(), **parameters)


@blueprint.get("/pm-tasks")
@blueprint.arguments(schemas.PmTaskQuerySchema, location="query")
@blueprint.response(200, schemas.PmTaskPageSchema)
def list_tasks(parameters: dict[str, Any]) -> Page:
    """List open tasks, earliest due first, or finished tasks, latest first."""
    return queries.list_tasks(get_actor(), **parameters)


@blueprint.get("/pm-tasks/<uuid:task_id>")
@blueprint.response(200, schemas.PmTaskSchema)
def get_task(task_id: UUID) -> dict[str, Any]:
    """Return one task with its checklist."""
    return queries.get_task(get_actor(), task_id)


@blueprint.post("/pm-tasks/<uuid:task_id>/close")
@blueprint.arguments(schemas.PmTaskClosureSchema)
@blueprint.response(200, schemas.PmTaskSchema)
def close_task(payload: dict[str, Any], task_id: UUID) -> dict[str, Any]:
    """Close a task and schedule the next one. A failed check reports a repair."""
    task_operations.close_task(get_actor(), task_id, **payload)
    db.session.commit()
    return queries.get_task(get_actor(), task_id)
