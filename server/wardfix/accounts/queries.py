"""Reads of users and departments."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, func, select

from wardfix.accounts.models import Department, Role, User
from wardfix.accounts.permissions import require_role
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError
from wardfix.common.pagination import Page, fetch_page
from wardfix.common.search import build_search_filter

USER_ROWS = select(
    User.id,
    User.account_name,
    User.name,
    User.department_id,
    Department.name.label("department_name"),
    Department.is_equipment_dept.label("is_equipment_staff"),
    User.roles,
    User.active,
    User.email,
    User.extension,
    User.password_hash.is_not(None).label("has_password"),
).join(User.department)

DEPARTMENT_ROWS = select(
    Department.id,
    Department.name,
    Department.is_equipment_dept,
    select(func.count())
    .where(User.department_id == Department.id, User.active)
    .scalar_subquery()
    .label("member_count"),
)


def build_account_name_filter(account_name: str) -> ColumnElement[bool]:
    return func.lower(User.account_name) == func.lower(account_name)


def build_active_account_filter(account_name: str) -> ColumnElement[bool]:
    return and_(build_account_name_filter(account_name), User.active)


def list_users(
    actor: User,
    query: str = "",
    department_id: UUID | None = None,
    active: bool | None = None,
    **page_arguments: Any,
) -> Page:
    require_role(actor, Role.ADMIN)
    statement = USER_ROWS.where(build_search_filter(User.search_text, query))
    if department_id is not None:
        statement = statement.where(User.department_id == department_id)
    if active is not None:
        statement = statement.where(User.active == active)
    return fetch_page(statement, [func.lower(User.name, type_=Text), User.id], **page_arguments)


def get_user(actor: User, user_id: UUID) -> User:
    require_role(actor, Role.ADMIN)
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("user_not_found", f"No user has id {user_id}.")
    return user


def list_departments(query: str = "", **page_arguments: Any) -> Page:
    lowered_name = func.lower(Department.name, type_=Text)
    statement = DEPARTMENT_ROWS.where(build_search_filter(lowered_name, query))
    return fetch_page(statement, [lowered_name], **page_arguments)


def get_department_row(department_id: UUID) -> dict[str, Any]:
    statement = DEPARTMENT_ROWS.where(Department.id == department_id)
    return dict(db.session.execute(statement).mappings().one())


def list_equipment_staff(*roles: Role) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(User.department)
        .where(Department.is_equipment_dept, User.roles.overlap([role.value for role in roles]))
    ).all()
