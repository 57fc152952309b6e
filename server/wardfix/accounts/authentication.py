"""Issues access tokens and resolves them to users."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from flask import current_app, g, request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select, true

from wardfix.accounts.models import AccessToken, User
from wardfix.common.access import is_anonymous_allowed
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.common.errors import UnauthorizedError
from wardfix.config import ACCESS_TOKEN_LIFETIME
from wardfix.settings.models import HospitalSettings

IDENTITY_STATEMENT = (
    select(User, HospitalSettings)
    .join(AccessToken, AccessToken.user_id == User.id)
    .join(HospitalSettings, true())
    .where(AccessToken.id == bindparam("token_id"), User.active)
)


@dataclass(frozen=True)
class Identity:
    token_id: UUID
    user: User
    # This reference keeps the row in the session's identity map for `get_settings`.
    settings: HospitalSettings


def issue_access_token(user: User) -> str:
    token_id = uuid4()
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    db.session.add(AccessToken(id=token_id, user_id=user.id, expires_at=expires_at))
    token: str = create_access_token(str(user.id), additional_claims={"jti": str(token_id)})
    return token


def resolve_access_token(token: str) -> Identity:
    try:
        token_id = UUID(decode_token(token)["jti"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("invalid_token", f"Access token is invalid: {error}") from error

    row = db.session.execute(IDENTITY_STATEMENT, {"token_id": token_id}).one_or_none()
    if row is None:
        raise UnauthorizedError("invalid_token", "Access token has been revoked.")
    user, settings = row
    return Identity(token_id, user, settings)


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_anonymous_allowed(current_app.view_functions[request.endpoint]):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("invalid_token", "Authorization header has no bearer token.")
    g.identity = resolve_access_token(authorization.token)


def get_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_actor() -> User:
    """Return the user who sent the current request."""
    return get_identity().user
