"""Response bodies that add fields to a user's own."""

from typing import Any

from wardfix.accounts.code_derivation import derive_code_text
from wardfix.accounts.models import SetupCode, User
from wardfix.accounts.schemas import AccountSchema
from wardfix.accounts.setup_codes import can_receive_mail
from wardfix.settings.queries import get_settings

ACCOUNT_FIELD_NAMES = tuple(AccountSchema().fields)


def build_account(user: User) -> dict[str, Any]:
    return {name: getattr(user, name) for name in ACCOUNT_FIELD_NAMES}


def build_profile(user: User) -> dict[str, Any]:
    return {**build_account(user), "settings": get_settings()}


def build_account_with_setup_code(user: User, setup_code: SetupCode | None) -> dict[str, Any]:
    account = build_account(user)
    if setup_code is not None and setup_code.remaining_attempt_count > 0:
        account["setup_code_expires_at"] = setup_code.expires_at
        if not can_receive_mail(user):
            account["setup_code"] = derive_code_text(setup_code.nonce)
    return account
