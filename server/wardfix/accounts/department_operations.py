"""Administrators' changes to departments."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from wardfix.accounts.locks import lock_administration
from wardfix.accounts.models import EQUIPMENT_STAFF_ROLES, Department, Role, User
from wardfix.accounts.permissions import require_role
from wardfix.accounts.sessions import reconnect_sockets
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, InvalidInputError, NotFoundError
from wardfix.common.idempotency import find_repeated_record


def create_department(
    actor: User, name: str, is_equipment_dept: bool = False, request_id: UUID | None = None
) -> Department:
    require_role(actor, Role.ADMIN)
    department = find_repeated_record(Department, request_id, Department.created_by_id, actor.id)
    if department is not None:
        return department

    department = Department(
        id=request_id or uuid4(),
        name=name,
        is_equipment_dept=is_equipment_dept,
        created_by_id=actor.id,
    )
    db.session.add(department)
    flush_department()
    return department


def update_department(
    actor: User, department_id: UUID, name: str | None = None, is_equipment_dept: bool | None = None
) -> None:
    require_role(actor, Role.ADMIN)
    lock_administration()
    department = db.session.get(Department, department_id, populate_existing=True)
    if department is None:
        raise NotFoundError("department_not_found", f"No department has id {department_id}.")

    if is_equipment_dept is not None and is_equipment_dept != department.is_equipment_dept:
        if not is_equipment_dept:
            require_no_equipment_roles(department)
        department.is_equipment_dept = is_equipment_dept
        reconnect_sockets(User.department_id == department.id)
    if name is not None:
        department.name = name
    flush_department()


def flush_department() -> None:
    try:
        db.session.flush()
    except IntegrityError as error:
        raise InvalidInputError(
            {"name": ["A department already has this name."]}, "duplicate_department_name"
        ) from error


def require_no_equipment_roles(department: Department) -> None:
    role_holder = exists().where(
        User.department_id == department.id, User.roles.overlap(list(EQUIPMENT_STAFF_ROLES))
    )
    if db.session.scalar(select(role_holder)):
        raise ConflictError(
            "department_has_equipment_roles",
            "isEquipmentDept must stay true while a member has role admin or engineer.",
        )
