"""Setting, changing and resetting a password."""

from wardfix.accounts.locks import lock_user
from wardfix.accounts.models import User
from wardfix.accounts.passwords import hash_password, verify_password
from wardfix.accounts.queries import build_active_account_filter
from wardfix.accounts.sessions import revoke_user_tokens
from wardfix.accounts.setup_codes import (
    can_receive_mail,
    invalidate_setup_codes,
    issue_setup_code,
    verify_setup_code,
)
from wardfix.common.errors import InvalidInputError


def replace_password(user: User, password: str) -> None:
    """Set the password of a locked `user`, and revoke their tokens and setup codes."""
    user.password_hash = hash_password(password)
    revoke_user_tokens(user)
    invalidate_setup_codes(user)


def change_password(actor: User, current_password: str, password: str) -> None:
    lock_user(User.id == actor.id)
    if not verify_password(actor.password_hash, current_password):
        raise InvalidInputError(
            {"currentPassword": ["This is not your current password."]}, "incorrect_password"
        )
    replace_password(actor, password)


def redeem_setup_code(account_name: str, setup_code: str, password: str) -> User | None:
    """Return None for an invalid code, so that the caller still commits the used attempt."""
    user = lock_user(build_active_account_filter(account_name))
    if user is None or not verify_setup_code(user, setup_code):
        return None
    replace_password(user, password)
    return user


def request_password_reset(account_name: str) -> None:
    user = lock_user(build_active_account_filter(account_name))
    # A code that cannot be mailed would only invalidate the one that an administrator issued.
    if user is not None and can_receive_mail(user):
        issue_setup_code(user)
