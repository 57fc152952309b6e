from typing import Any

from flask_smorest import Blueprint

from wardfix.accounts import password_operations, rate_limits
from wardfix.accounts.authentication import get_actor, get_identity, issue_access_token
from wardfix.accounts.models import User
from wardfix.accounts.responses import build_profile
from wardfix.accounts.schemas import (
    CredentialsSchema,
    PasswordChangeSchema,
    PasswordResetSchema,
    PasswordSetupSchema,
    ProfileSchema,
    SessionSchema,
)
from wardfix.accounts.sessions import revoke_access_token, verify_credentials
from wardfix.common.access import allow_anonymous
from wardfix.common.database import db
from wardfix.common.errors import InvalidInputError

blueprint = Blueprint("sessions", __name__)


@blueprint.post("/auth/login")
@allow_anonymous
@blueprint.arguments(CredentialsSchema())
@blueprint.response(200, SessionSchema)
@rate_limits.limit_sign_in_failures
def sign_in(payload: dict[str, Any]) -> dict[str, Any]:
    """Exchange an account name and password for an access token."""
    try:
        user = verify_credentials(**payload)
    finally:
        rate_limits.recheck_sign_in_limit()
    return commit_new_session(user)


@blueprint.post("/auth/logout")
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the request's access token."""
    revoke_access_token(get_identity().token_id)
    db.session.commit()


@blueprint.post("/auth/password")
@allow_anonymous
@blueprint.arguments(PasswordSetupSchema())
@blueprint.response(200, SessionSchema)
@rate_limits.limit_setup_code_failures
def set_password(payload: dict[str, Any]) -> dict[str, Any]:
    """Set a password with a one-time code, revoke the user's tokens and sign them in."""
    user = password_operations.redeem_setup_code(**payload)
    if user is None:
        db.session.commit()
        raise InvalidInputError(
            {"setupCode": ["This code is incorrect or has expired."]}, "invalid_setup_code"
        )
    return commit_new_session(user)


@blueprint.post("/auth/password-reset")
@allow_anonymous
@blueprint.arguments(PasswordResetSchema())
@blueprint.response(204)
@rate_limits.limit_reset_requests
def request_password_reset(payload: dict[str, Any]) -> None:
    """Mail a one-time code. The reply is the same for any account name."""
    password_operations.request_password_reset(**payload)
    db.session.commit()


@blueprint.get("/me")
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, Any]:
    """Return the signed-in user and the hospital's settings."""
    return build_profile(get_actor())


@blueprint.put("/me/password")
@blueprint.arguments(PasswordChangeSchema())
@blueprint.response(200, SessionSchema)
@rate_limits.limit_password_change_failures
def change_password(payload: dict[str, Any]) -> dict[str, Any]:
    """Change the password, revoke all of the user's tokens and return a new one."""
    password_operations.change_password(get_actor(), **payload)
    return commit_new_session(get_actor())


def commit_new_session(user: User) -> dict[str, Any]:
    session = {"access_token": issue_access_token(user), "user": build_profile(user)}
    db.session.commit()
    return session
