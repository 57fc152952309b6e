"""Names as scalar subqueries. Unlike joins, they run only for the rows that remain after LIMIT."""

from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, select

from wardfix.accounts.models import Department, User


def select_user_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    return select(User.name).where(User.id == user_id).scalar_subquery()


def select_department_name(department_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    return select(Department.name).where(Department.id == department_id).scalar_subquery()
