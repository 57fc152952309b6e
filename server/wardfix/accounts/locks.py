"""Locks that last until the transaction ends. Take `lock_administration` before `lock_user`."""

from sqlalchemy import ColumnElement, func, select

from wardfix.accounts.models import User
from wardfix.common.database import db


def lock_administration() -> None:
    """Serialize changes to users and departments, whose rules span several rows."""
    db.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended("administration", 0)))
    )


def lock_user(*conditions: ColumnElement[bool]) -> User | None:
    """Lock the user who matches `conditions` and return their current state."""
    # Without the department join, which would drop a user whose department changes meanwhile.
    user_id = db.session.scalar(select(User.id).where(*conditions).with_for_update(key_share=True))
    return db.session.get(User, user_id, populate_existing=True) if user_id else None
