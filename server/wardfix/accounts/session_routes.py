from typing import Any

from flask_smorest import Blueprint

from wardfix.accounts.authentication import get_actor, get_identity, issue_access_token
from wardfix.accounts.models import User
from wardfix.accounts.schemas import CredentialsSchema, ProfileSchema, SessionSchema
from wardfix.accounts.sessions import revoke_access_token, verify_credentials
from wardfix.common.access import allow_anonymous
from wardfix.common.database import db
from wardfix.settings.queries import get_settings

blueprint = Blueprint("sessions", __name__)


@blueprint.post("/auth/login")
@allow_anonymous
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SessionSchema)
def sign_in(payload: dict[str, Any]) -> dict[str, Any]:
    """Exchange an account name and password for an access token."""
    user = verify_credentials(**payload)
    access_token = issue_access_token(user)
    db.session.commit()
    return {"access_token": access_token, "user": build_profile(user)}


@blueprint.post("/auth/logout")
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the request's access token."""
    revoke_access_token(get_identity().token_id)
    db.session.commit()


@blueprint.get("/me")
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, Any]:
    """Return the signed-in user and the hospital's settings."""
    return build_profile(get_actor())


def build_profile(user: User) -> dict[str, Any]:
    return {**vars(user), "settings": get_settings()}
