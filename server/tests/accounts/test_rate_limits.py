from functools import partial

import pytest

from tests.support.accounts import (
    PASSWORD,
    change_password,
    create_user_with_password,
    request_password_reset,
    set_password,
    sign_in,
)
from tests.support.client import create_client, run_concurrently
from tests.support.processes import (
    find_free_port,
    get_redis_url,
    run_gunicorn,
    run_unresponsive_server,
)
from tests.support.remote_clients import post_json
from wardfix.accounts.rate_limits import MAX_FAILURE_COUNT, MAX_RESET_REQUEST_COUNT


@pytest.fixture
def user():
    return create_user_with_password()


@pytest.fixture
def limited_user():
    user = create_user_with_password()
    for _ in range(MAX_FAILURE_COUNT):
        assert sign_in(user.account_name, "wrong-password").status_code == 401
    return user


def post_sign_in(server, user, password, forwarded_for=None):
    body = {"accountName": user.account_name, "password": password}
    headers = {"X-Forwarded-For": forwarded_for}
    return post_json(server, "/auth/login", body, headers=headers).status_code


def test_repeated_failures_block_even_the_correct_password(limited_user):
    response = sign_in(limited_user.account_name, PASSWORD)

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")
    assert int(response.headers["Retry-After"]) > 0


def test_limit_ignores_letter_case_and_surrounding_spaces(limited_user):
    assert sign_in(f" {limited_user.account_name.upper()}", PASSWORD).status_code == 429


@pytest.mark.usefixtures("limited_user")
def test_limit_does_not_block_another_account_at_the_same_address(user):
    assert sign_in(user.account_name, PASSWORD).status_code == 200


def test_limit_does_not_block_the_account_at_another_address(limited_user):
    response = sign_in(
        limited_user.account_name, PASSWORD, environ_overrides={"REMOTE_ADDR": "192.0.2.1"}
    )

    assert response.status_code == 200


def test_forwarded_address_is_ignored_by_default(limited_user):
    response = sign_in(
        limited_user.account_name, PASSWORD, headers={"X-Forwarded-For": "192.0.2.1"}
    )

    assert response.status_code == 429


def test_limit_uses_the_address_that_the_trusted_proxy_appended(environment, user):
    with run_gunicorn({**environment, "TRUSTED_PROXY_COUNT": "1"}) as server:
        for index in range(MAX_FAILURE_COUNT):
            post_sign_in(server, user, "wrong-password", f"198.51.100.{index}, 192.0.2.1")

        assert post_sign_in(server, user, PASSWORD, "192.0.2.1") == 429
        assert post_sign_in(server, user, PASSWORD, "192.0.2.2") == 200


def test_concurrent_failures_reach_the_limit(environment, user):
    with run_gunicorn(environment) as server:
        post_failure = partial(post_sign_in, server, user, "wrong-password")

        status_codes = run_concurrently([post_failure] * (3 * MAX_FAILURE_COUNT))

    assert set(status_codes) == {401, 429}


def test_successful_sign_ins_are_not_limited(user):
    responses = [sign_in(user.account_name, PASSWORD) for _ in range(MAX_FAILURE_COUNT + 1)]

    assert {response.status_code for response in responses} == {200}


def test_sign_in_works_and_stays_limited_while_redis_is_unresponsive(environment, user):
    redis_port = find_free_port()
    with (
        run_unresponsive_server(redis_port),
        run_gunicorn({**environment, "REDIS_URL": get_redis_url(redis_port)}) as server,
    ):
        passwords = [PASSWORD, *["wrong-password"] * (MAX_FAILURE_COUNT + 1)]

        status_codes = [post_sign_in(server, user, password) for password in passwords]

    assert status_codes == [200, *[401] * MAX_FAILURE_COUNT, 429]


def test_reset_requests_are_limited(user):
    for _ in range(MAX_RESET_REQUEST_COUNT):
        request_password_reset(user.account_name)

    assert request_password_reset(user.account_name).status_code == 429


def test_wrong_setup_codes_are_limited(user):
    for _ in range(MAX_FAILURE_COUNT):
        set_password(user.account_name, "0000-0000")

    assert set_password(user.account_name, "0000-0000").status_code == 429


def test_wrong_current_passwords_are_limited(user):
    client = create_client(user)
    for _ in range(MAX_FAILURE_COUNT):
        change_password(client, current_password="wrong-password")

    assert change_password(client).status_code == 429
