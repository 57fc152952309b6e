"""Administrators' changes to users."""

from typing import Any
from uuid import UUID, uuid4, uuid5

from sqlalchemy import exists, select

from wardfix.accounts.locks import lock_administration, lock_assignments_exclusively, lock_user
from wardfix.accounts.models import EQUIPMENT_STAFF_ROLES, Department, Role, SetupCode, User
from wardfix.accounts.permissions import require_role
from wardfix.accounts.queries import build_account_name_filter, get_user
from wardfix.accounts.sessions import reconnect_sockets, revoke_user_tokens
from wardfix.accounts.setup_codes import invalidate_setup_codes, issue_setup_code
from wardfix.common.database import db
from wardfix.common.errors import ConflictError, InvalidInputError
from wardfix.common.idempotency import find_repeated_record
from wardfix.maintenance.lifecycle import unassign_engineer
from wardfix.tickets.assignment import release_engineer_tickets


def create_user(
    actor: User, request_id: UUID | None = None, **values: Any
) -> tuple[User, SetupCode | None]:
    """Return the user and their first setup code. An inactive user gets no code."""
    require_role(actor, Role.ADMIN)
    user_id = request_id or uuid4()
    # Derived from `user_id`, so that a repeated request finds the same code.
    setup_code_id = uuid5(user_id, "setup-code")
    repeated_user = find_repeated_record(User, request_id, User.created_by_id, actor.id)
    if repeated_user is not None:
        return repeated_user, db.session.get(SetupCode, setup_code_id)

    lock_administration()
    user = User(id=user_id, created_by_id=actor.id)
    assign_user_values(user, values)
    db.session.add(user)
    db.session.flush()
    setup_code = issue_setup_code(user, actor, setup_code_id) if user.active else None
    return user, setup_code


def update_user(actor: User, user_id: UUID, **changes: Any) -> User:
    user = get_user(actor, user_id)
    lock_administration()
    lock_user(User.id == user.id)
    previous_roles = get_effective_roles(user)
    previous_department_id = user.department_id
    previous_email = user.email

    assign_user_values(user, changes)
    db.session.flush()

    roles = get_effective_roles(user)
    if Role.ADMIN in previous_roles - roles:
        require_active_administrator()
    if not user.active or user.email != previous_email:
        invalidate_setup_codes(user)
    if not user.active:
        revoke_user_tokens(user)
    elif user.department_id != previous_department_id or roles != previous_roles:
        reconnect_sockets(User.id == user.id)
    if Role.ENGINEER in previous_roles - roles:
        lock_assignments_exclusively()
        release_engineer_tickets(actor, user)
        unassign_engineer(user)
    return user


def reissue_setup_code(
    actor: User, user_id: UUID, request_id: UUID | None = None
) -> tuple[User, SetupCode]:
    user = get_user(actor, user_id)
    repeated_code = find_repeated_record(SetupCode, request_id, SetupCode.issued_by_id, actor.id)
    if repeated_code is not None:
        return get_user(actor, repeated_code.user_id), repeated_code

    lock_user(User.id == user.id)
    if not user.active:
        raise ConflictError("user_inactive", f"User {user_id} is deactivated.")
    return user, issue_setup_code(user, actor, request_id)


def assign_user_values(user: User, values: dict[str, Any]) -> None:
    if "account_name" in values:
        require_unique_account_name(values["account_name"], user.id)
    if "department_id" in values:
        department = db.session.get(Department, values["department_id"], populate_existing=True)
        if department is None:
            raise InvalidInputError({"departmentId": ["No such department."]})
        user.department = department
    for name, value in values.items():
        setattr(user, name, value)
    user.roles = list(dict.fromkeys(user.roles))

    if user.has_role(*EQUIPMENT_STAFF_ROLES) and not user.is_equipment_staff:
        raise InvalidInputError(
            {"roles": ["Only equipment staff can be administrators or engineers."]},
            "role_requires_equipment_department",
        )


def get_effective_roles(user: User) -> set[str]:
    return set(user.roles) if user.active else set()


def require_unique_account_name(account_name: str, user_id: UUID) -> None:
    duplicate = exists().where(build_account_name_filter(account_name), User.id != user_id)
    if db.session.scalar(select(duplicate)):
        raise InvalidInputError(
            {"accountName": ["Someone already has this account name."]}, "duplicate_account_name"
        )


def require_active_administrator() -> None:
    administrator = exists().where(User.active, User.roles.contains([Role.ADMIN]))
    if not db.session.scalar(select(administrator)):
        raise ConflictError("last_administrator", "At least one active user must have role admin.")
