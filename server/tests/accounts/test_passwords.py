from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import text

from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    change_password,
    create_user_with_password,
    get_mailed_code,
    request_password_reset,
    set_password,
    sign_in,
)
from tests.support.client import create_client, run_concurrently
from tests.support.factories import UserFactory
from wardfix.accounts.setup_codes import MAX_ATTEMPT_COUNT
from wardfix.common.clock import get_current_time
from wardfix.common.database import db


@pytest.fixture
def user():
    return create_user_with_password()


@pytest.fixture
def reset_code(user):
    request_password_reset(user.account_name)
    return get_mailed_code(user)


def issue_code(admin, user, **body):
    return create_client(admin).post(f"/users/{user.id}/setup-code", json=body)


def test_mailed_code_replaces_the_password(user, reset_code):
    set_password(user.account_name, reset_code)

    assert sign_in(user.account_name, NEW_PASSWORD).status_code == 200
    assert sign_in(user.account_name, PASSWORD).status_code == 401


def test_setting_a_password_revokes_existing_tokens(user, reset_code):
    client = create_client(user)

    set_password(user.account_name, reset_code)

    assert client.get("/me").status_code == 401


def test_code_ignores_letter_case_and_separators(user, reset_code):
    assert set_password(user.account_name, reset_code.lower().replace("-", " ")).status_code == 200


def test_code_works_once_under_concurrent_requests(user, reset_code):
    body = {"accountName": user.account_name, "setupCode": reset_code, "password": NEW_PASSWORD}

    responses = run_concurrently(
        [partial(create_client().post, "/auth/password", json=body) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_reset_code_expires_after_an_hour(user, reset_code):
    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert set_password(user.account_name, reset_code).json["code"] == "invalid_setup_code"


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPT_COUNT - 1, 200), (MAX_ATTEMPT_COUNT, 422)]
)
def test_code_allows_a_limited_number_of_attempts(user, reset_code, failure_count, expected_status):
    for _ in range(failure_count):
        set_password(user.account_name, "0000-0000")

    assert set_password(user.account_name, reset_code).status_code == expected_status


def test_code_does_not_work_for_another_account(nurse, reset_code):
    request_password_reset(nurse.account_name)

    assert set_password(nurse.account_name, reset_code).status_code == 422


@pytest.mark.usefixtures("reset_code")
def test_wrong_code_and_unknown_account_get_the_same_reply(user):
    assert set_password(user.account_name, "é000").json == set_password("nobody", "é000").json


@pytest.mark.parametrize("table", ["setup_codes", "outbox_mails"])
def test_code_is_not_stored(reset_code, table):
    assert reset_code not in db.session.scalar(text(f"SELECT {table}::text FROM {table}"))


@pytest.mark.parametrize(
    "password",
    ["too-short", PASSWORD + "\x00", PASSWORD + "\ud800", "x" * 1_000_000],
    ids=["short", "nul", "surrogate", "1mb"],
)
def test_invalid_password_is_refused_and_keeps_the_code_valid(user, reset_code, password):
    response = set_password(user.account_name, reset_code, password)

    assert list(response.json["fieldErrors"]) == ["password"]
    assert set_password(user.account_name, reset_code).status_code == 200


def test_password_matches_in_either_unicode_normalization_form(user, reset_code):
    set_password(user.account_name, reset_code, "caf\u00e9-password")

    assert sign_in(user.account_name, "cafe\u0301-password").status_code == 200


def test_reset_request_gets_the_same_reply_for_an_unknown_account(user):
    responses = [request_password_reset(name) for name in (user.account_name, "nobody")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.usefixtures("reset_code")
def test_reset_request_keeps_the_current_password(user):
    assert sign_in(user.account_name, PASSWORD).status_code == 200


def test_reset_request_keeps_the_code_of_a_user_without_email(admin):
    user = UserFactory(email=None)
    setup_code = issue_code(admin, user).json["setupCode"]

    request_password_reset(user.account_name)

    assert set_password(user.account_name, setup_code).status_code == 200


def test_new_code_invalidates_the_previous_code(admin, user, reset_code):
    issue_code(admin, user)

    assert set_password(user.account_name, reset_code).status_code == 422
    assert set_password(user.account_name, get_mailed_code(user)).status_code == 200


def test_repeated_code_request_returns_the_same_code(admin):
    user = UserFactory(email=None)
    request_id = uuid4()

    codes = {issue_code(admin, user, id=request_id).json["setupCode"] for _ in range(2)}

    assert len(codes) == 1


def test_deactivated_user_gets_no_code(admin):
    assert issue_code(admin, UserFactory(active=False)).json["code"] == "user_inactive"


def test_email_change_invalidates_the_code_sent_to_the_previous_address(admin, user, reset_code):
    create_client(admin).patch(f"/users/{user.id}", json={"email": "new@hospital.example"})

    assert set_password(user.account_name, reset_code).status_code == 422


def test_password_change_replaces_the_password(user):
    change_password(create_client(user))

    assert sign_in(user.account_name, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_every_token(user):
    clients = [create_client(user), create_client(user)]

    change_password(clients[0])

    assert [client.get("/me").status_code for client in clients] == [401, 401]


def test_password_change_returns_a_valid_token(user):
    access_token = change_password(create_client(user)).json["accessToken"]

    response = create_client().get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json["id"] == str(user.id)


def test_wrong_current_password_is_a_field_error_and_keeps_the_session(user):
    client = create_client(user)

    response = change_password(client, current_password="wrong-password")

    assert list(response.json["fieldErrors"]) == ["currentPassword"]
    assert client.get("/me").status_code == 200
