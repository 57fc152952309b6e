"""Signing in and out."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from wardfix.accounts.locks import lock_user
from wardfix.accounts.models import AccessToken, User
from wardfix.accounts.passwords import verify_password
from wardfix.accounts.queries import build_active_account_filter
from wardfix.common.database import db
from wardfix.common.errors import UnauthorizedError
from wardfix.notifications.live_events import close_sockets


def verify_credentials(account_name: str, password: str) -> User:
    """Return the user, locked so that a concurrent revocation cannot miss their new token."""
    account_filter = build_active_account_filter(account_name)
    # The session would keep its connection while hashing, and many sign-ins exhaust the pool.
    with db.engine.connect() as connection:
        password_hash = connection.scalar(select(User.password_hash).where(account_filter))
    if verify_password(password_hash, password):
        user = lock_user(account_filter, User.password_hash == password_hash)
        if user is not None:
            return user
    raise UnauthorizedError("invalid_credentials", "accountName or password is incorrect.")


def revoke_access_token(token_id: UUID) -> None:
    db.session.execute(delete(AccessToken).where(AccessToken.id == token_id))
    close_sockets([token_id])


def revoke_user_tokens(user: User) -> None:
    statement = delete(AccessToken).where(AccessToken.user_id == user.id)
    close_sockets(db.session.scalars(statement.returning(AccessToken.id)))


def reconnect_sockets(user_filter: ColumnElement[bool]) -> None:
    """Close the matching users' sockets. Their apps reconnect with their current permissions."""
    close_sockets(db.session.scalars(select(AccessToken.id).join(User).where(user_filter)))
