"""Signing in and out."""

from uuid import UUID

from sqlalchemy import delete, func, select

from wardfix.accounts.models import AccessToken, User
from wardfix.accounts.passwords import verify_password
from wardfix.common.database import db
from wardfix.common.errors import UnauthorizedError
from wardfix.notifications.live_events import close_sockets


def verify_credentials(account_name: str, password: str) -> User:
    user = db.session.scalar(
        select(User).where(func.lower(User.account_name) == func.lower(account_name), User.active)
    )
    is_password_valid = verify_password(user.password_hash if user else None, password)
    if user is None or not is_password_valid:
        raise UnauthorizedError("invalid_credentials", "accountName or password is incorrect.")
    return user


def revoke_access_token(token_id: UUID) -> None:
    db.session.execute(delete(AccessToken).where(AccessToken.id == token_id))
    close_sockets([token_id])
