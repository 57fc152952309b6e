"""Lets users with the same permissions share a cached statement.

Building a list's statement and computing its cache key takes a quarter of the request's CPU time.
"""

from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, bindparam

from wardfix.accounts.models import Department, Role, User


def get_actor_placeholder(actor: User) -> User:
    """Return a transient user with the permissions of `actor` and bound parameters as its ids.

    Execute a statement that was built for it with `get_actor_parameters(actor)`.
    """
    return create_placeholder(frozenset(actor.roles), actor.is_equipment_staff)


def get_actor_parameters(actor: User) -> dict[str, UUID]:
    return {"actor_id": actor.id, "actor_department_id": actor.department_id}


@cache
def create_placeholder(roles: frozenset[Role], is_equipment_staff: bool) -> User:
    return User(
        id=bindparam("actor_id", type_=Uuid),
        department_id=bindparam("actor_department_id", type_=Uuid),
        department=Department(is_equipment_dept=is_equipment_staff),
        roles=list(roles),
    )
