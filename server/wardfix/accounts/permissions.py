"""Role and department checks that every feature shares."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, func, select, true

from wardfix.accounts.models import Department, Role, User
from wardfix.common.errors import ForbiddenError


def require_role(actor: User, *roles: Role) -> None:
    if not actor.has_role(*roles):
        raise ForbiddenError("forbidden", f"Requires role {' or '.join(roles)}.")


def require_equipment_staff(actor: User) -> None:
    if not actor.is_equipment_staff:
        raise ForbiddenError("forbidden", "Requires a department with isEquipmentDept.")


def can_see_department(actor: User, department_id: UUID) -> bool:
    return actor.is_equipment_staff or actor.department_id == department_id


def build_department_filter(
    actor: User, department_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """The SQL form of `can_see_department`."""
    return true() if actor.is_equipment_staff else department_column == actor.department_id


def build_viewer_filter(
    user_department_column: SQLColumnExpression[UUID],
    department_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the users who can see `department_id`. Unlike OR, one array is an index condition."""
    equipment_ids = select(Department.id).where(Department.is_equipment_dept).correlate(None)
    viewer_ids = func.array_append(func.array(equipment_ids.scalar_subquery()), department_id)
    return user_department_column == any_(viewer_ids)
