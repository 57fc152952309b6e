"""Locks that last until the transaction ends. Take them in this order, before any asset lock."""

from sqlalchemy import ColumnElement, func, select

from wardfix.accounts.models import User
from wardfix.common.database import db

ASSIGNMENT_LOCK_KEY = func.hashtextextended("assignments", 0)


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


def lock_assignments_exclusively() -> None:
    """Wait for every transaction that may assign work to an engineer, and block new ones."""
    db.session.execute(select(func.pg_advisory_xact_lock(ASSIGNMENT_LOCK_KEY)))


def lock_assignments_shared() -> None:
    """Make the removal of an engineer wait, so that it also releases the work assigned next.

    A lock on the engineer's row would deadlock: a removal locks that row before any asset, and a
    ticket's assignee is known only once its asset is locked.
    """
    db.session.execute(select(func.pg_advisory_xact_lock_shared(ASSIGNMENT_LOCK_KEY)))
