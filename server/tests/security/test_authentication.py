import re
from uuid import uuid4

import jwt
import pytest
import time_machine

from tests.support.client import create_client
from tests.support.openapi import OPERATIONS
from wardfix.common.clock import get_current_time
from wardfix.config import ACCESS_TOKEN_LIFETIME

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/password",
    "POST /auth/password-reset",
}


def create_malformed_token(_user):
    return "not-a-token"


def create_revoked_token(user):
    client = create_client(user)
    client.post("/auth/logout")
    return client.access_token


def create_expired_token(user):
    with time_machine.travel(get_current_time() - 2 * ACCESS_TOKEN_LIFETIME):
        return create_client(user).access_token


def create_token_with_another_key(user):
    claims = jwt.decode(create_client(user).access_token, options={"verify_signature": False})
    return jwt.encode(claims, "secret-key-of-another-installation")


def list_accessible_operations(headers):
    client = create_client()
    return {
        str(operation)
        for operation in OPERATIONS
        if client.open(
            operation.build_path(uuid4()), method=operation.method, headers=headers
        ).status_code
        != 401
    }


def test_openapi_file_lists_every_route(app):
    routes = {
        f"{method} " + re.sub(r"<\w+:(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(map(str, OPERATIONS))


def test_only_public_routes_answer_without_a_token():
    assert list_accessible_operations({}) == PUBLIC_OPERATIONS


@pytest.mark.parametrize(
    "create_token",
    [
        create_malformed_token,
        create_revoked_token,
        create_expired_token,
        create_token_with_another_key,
    ],
)
def test_only_public_routes_answer_an_invalid_token(admin, create_token):
    headers = {"Authorization": f"Bearer {create_token(admin)}"}

    assert list_accessible_operations(headers) == PUBLIC_OPERATIONS
