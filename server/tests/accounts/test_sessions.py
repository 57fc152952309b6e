from datetime import timedelta

import pytest
import time_machine

from tests.support.accounts import PASSWORD, create_user_with_password, sign_in
from tests.support.client import create_client
from tests.support.database import capture_statements, count_rows
from wardfix.accounts.models import AccessToken
from wardfix.accounts.tasks import delete_expired_credentials
from wardfix.common.clock import get_current_time


def test_sign_in_ignores_the_letter_case_of_the_account_name():
    user = create_user_with_password(account_name="g.okafor")

    response = sign_in("G.Okafor", PASSWORD)

    assert response.json["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_account_get_the_same_reply():
    create_user_with_password(account_name="g.okafor")

    wrong_password = sign_in("g.okafor", "wrong-password")
    unknown_account = sign_in("nobody", PASSWORD)

    assert wrong_password.status_code == unknown_account.status_code == 401
    assert wrong_password.json == unknown_account.json


def test_sign_out_revokes_the_token(nurse):
    client = create_client(nurse)

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_malformed_token_is_unauthorized():
    response = create_client().get("/me", headers={"Authorization": "Bearer not-a-token"})

    assert response.status_code == 401


def test_profile_and_settings_load_in_one_statement(nurse):
    client = create_client(nurse)

    with capture_statements() as statements:
        response = client.get("/me")

    assert response.json["settings"]["approvalCostLimit"] == "5000.00"
    assert len(statements) == 1


def test_deactivated_user_cannot_sign_in():
    user = create_user_with_password(active=False)

    assert sign_in(user.account_name, PASSWORD).status_code == 401


def test_user_without_a_password_cannot_sign_in(nurse):
    assert sign_in(nurse.account_name, PASSWORD).status_code == 401


@pytest.mark.parametrize(
    "suffix", ["\x00", "\ud800", "x" * 1_000_000], ids=["nul", "surrogate", "1mb"]
)
def test_sign_in_refuses_an_unusable_password_as_invalid_input(suffix):
    user = create_user_with_password()

    response = sign_in(user.account_name, PASSWORD + suffix)

    assert list(response.json["fieldErrors"]) == ["password"]


def test_token_expires_after_seven_days(nurse):
    client = create_client(nurse)

    with time_machine.travel(get_current_time() + timedelta(days=7, seconds=1)):
        assert client.get("/me").status_code == 401


def test_cleanup_deletes_only_expired_tokens(nurse):
    with time_machine.travel(get_current_time() - timedelta(days=8)):
        create_client(nurse)
    current_client = create_client(nurse)

    delete_expired_credentials()

    assert count_rows(AccessToken) == 1
    assert current_client.get("/me").status_code == 200


def test_reply_is_not_stored_in_an_http_cache(nurse):
    assert create_client(nurse).get("/me").headers["Cache-Control"] == "no-store"
