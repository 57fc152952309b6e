"""The people who appear in the demo tickets."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from demo_hospital.people import get_user
from wardfix.accounts.models import Role, User
from wardfix.common.database import db


class Staff(NamedTuple):
    admin: User
    approver: User
    engineers: list[User]
    reporters_by_department: dict[UUID, list[User]]


def load_staff() -> Staff:
    users = db.session.scalars(select(User).where(User.active).order_by(User.extension)).all()
    reporters_by_department = defaultdict(list)
    for user in users:
        if user.has_role(Role.DEPT_USER):
            reporters_by_department[user.department_id].append(user)
    engineers = [user for user in users if user.has_role(Role.ENGINEER)]
    return Staff(get_user("m.chen"), get_user("r.adeyemi"), engineers, reporters_by_department)
