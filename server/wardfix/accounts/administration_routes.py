from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from wardfix.accounts import department_operations, queries, schemas, user_operations
from wardfix.accounts.authentication import get_actor
from wardfix.accounts.models import User
from wardfix.accounts.responses import build_account_with_setup_code
from wardfix.common.database import db
from wardfix.common.pagination import Page
from wardfix.common.schemas import IdempotentRequestSchema

blueprint = Blueprint("administration", __name__)


@blueprint.get("/users")
@blueprint.arguments(schemas.UserQuerySchema, location="query")
@blueprint.response(200, schemas.AccountPageSchema)
def list_users(arguments: dict[str, Any]) -> Page:
    """List users by name; q searches name, account name and email. Administrators only."""
    return queries.list_users(get_actor(), **arguments)


@blueprint.post("/users")
@blueprint.arguments(schemas.UserCreateSchema)
@blueprint.response(201, schemas.AccountWithSetupCodeSchema)
def create_user(payload: dict[str, Any]) -> dict[str, Any]:
    """Create a user and issue their one-time code. Administrators only."""
    user, setup_code = user_operations.create_user(get_actor(), **payload)
    db.session.commit()
    return build_account_with_setup_code(user, setup_code)


@blueprint.get("/users/<uuid:user_id>")
@blueprint.response(200, schemas.AccountSchema)
def get_user(user_id: UUID) -> User:
    """Return one user. Administrators only."""
    return queries.get_user(get_actor(), user_id)


@blueprint.patch("/users/<uuid:user_id>")
@blueprint.arguments(schemas.UserUpdateSchema)
@blueprint.response(200, schemas.AccountSchema)
def update_user(payload: dict[str, Any], user_id: UUID) -> User:
    """Change, deactivate or reactivate a user. Administrators only."""
    user = user_operations.update_user(get_actor(), user_id, **payload)
    db.session.commit()
    return user


@blueprint.post("/users/<uuid:user_id>/setup-code")
@blueprint.arguments(IdempotentRequestSchema(), required=False)
@blueprint.response(200, schemas.AccountWithSetupCodeSchema)
def reissue_setup_code(payload: dict[str, Any], user_id: UUID) -> dict[str, Any]:
    """Replace a user's one-time code. Administrators only."""
    user, setup_code = user_operations.reissue_setup_code(get_actor(), user_id, **payload)
    db.session.commit()
    return build_account_with_setup_code(user, setup_code)


@blueprint.get("/departments")
@blueprint.arguments(schemas.DepartmentQuerySchema, location="query")
@blueprint.response(200, schemas.DepartmentPageSchema)
def list_departments(arguments: dict[str, Any]) -> Page:
    """List departments by name."""
    return queries.list_departments(**arguments)


@blueprint.post("/departments")
@blueprint.arguments(schemas.DepartmentCreateSchema)
@blueprint.response(201, schemas.DepartmentSchema)
def create_department(payload: dict[str, Any]) -> dict[str, Any]:
    """Create a department. Administrators only."""
    department = department_operations.create_department(get_actor(), **payload)
    db.session.commit()
    return queries.get_department_row(department.id)


@blueprint.patch("/departments/<uuid:department_id>")
@blueprint.arguments(schemas.DepartmentUpdateSchema)
@blueprint.response(200, schemas.DepartmentSchema)
def update_department(payload: dict[str, Any], department_id: UUID) -> dict[str, Any]:
    """Change a department. Administrators only."""
    department_operations.update_department(get_actor(), department_id, **payload)
    db.session.commit()
    return queries.get_department_row(department_id)
