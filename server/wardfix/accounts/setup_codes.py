"""One-time codes that let a user set their password. Callers hold the lock on the user's row."""

import hmac
import re
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update

from wardfix.accounts.code_derivation import derive_code_text
from wardfix.accounts.models import SetupCode, User
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.notifications.models import SETUP_CODE_PLACEHOLDER
from wardfix.notifications.outbox import enqueue_mail, is_mail_enabled
from wardfix.settings.queries import get_settings, get_time_zone

MAX_ATTEMPT_COUNT = 5
ADMINISTRATOR_CODE_LIFETIME = timedelta(days=7)
RESET_CODE_LIFETIME = timedelta(hours=1)


def can_receive_mail(user: User) -> bool:
    return is_mail_enabled() and user.email is not None


def issue_setup_code(
    user: User, administrator: User | None = None, setup_code_id: UUID | None = None
) -> SetupCode:
    """Replace the user's code, and mail it if they can receive mail."""
    invalidate_setup_codes(user)
    lifetime = ADMINISTRATOR_CODE_LIFETIME if administrator else RESET_CODE_LIFETIME
    setup_code = SetupCode(
        id=setup_code_id or uuid4(),
        user_id=user.id,
        issued_by_id=administrator.id if administrator else None,
        nonce=secrets.token_bytes(),
        expires_at=get_current_time() + lifetime,
        remaining_attempt_count=MAX_ATTEMPT_COUNT,
    )
    db.session.add(setup_code)
    enqueue_setup_code_mail(user, setup_code)
    return setup_code


def invalidate_setup_codes(user: User) -> None:
    db.session.execute(
        update(SetupCode).where(SetupCode.user_id == user.id).values(remaining_attempt_count=0)
    )


def verify_setup_code(user: User, entered_code: str) -> bool:
    """Use one attempt of the user's code. Ignores letter case, spaces and hyphens."""
    setup_code = db.session.scalar(
        select(SetupCode)
        .where(SetupCode.user_id == user.id, SetupCode.remaining_attempt_count > 0)
        .where(SetupCode.expires_at > get_current_time())
    )
    if setup_code is None:
        return False
    setup_code.remaining_attempt_count -= 1
    return hmac.compare_digest(
        normalize_code(entered_code), normalize_code(derive_code_text(setup_code.nonce))
    )


def normalize_code(code: str) -> bytes:
    return re.sub(r"\W", "", code).upper().encode()


def enqueue_setup_code_mail(user: User, setup_code: SetupCode) -> None:
    expiry_time = setup_code.expires_at.astimezone(get_time_zone())
    subject = "Reset your Wardfix password" if user.has_password else "Set up your Wardfix account"
    body = (
        f"Hello {user.name},\n\n"
        f"Enter this code in the Wardfix app of {get_settings().hospital_name} "
        "to choose your password.\n\n"
        f"Account name: {user.account_name}\n"
        f"Code: {SETUP_CODE_PLACEHOLDER}\n\n"
        f"The code works once, until {expiry_time:%d %B %Y at %H:%M}. "
        "If you did not expect this message, you can ignore it.\n"
    )
    enqueue_mail([user], subject, body, setup_code.nonce)
