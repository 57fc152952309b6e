from uuid import uuid4

import pytest
from flask import request_finished
from sqlalchemy import func, select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tests.support.client import create_client
from wardfix import create_app
from wardfix.common.database import db
from wardfix.config import MAX_JSON_BODY_BYTES
from wardfix.environment import REQUIRED_VARIABLES, ConfigurationError


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_server_refuses_to_start_and_names_the_missing_variable(environment, variable_name):
    with pytest.raises(ConfigurationError, match=variable_name):
        create_app({**environment, variable_name: ""})


def test_validation_error_lists_fields_by_json_name():
    response = create_client().post("/auth/login", json={"password": "secret"})

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == ["accountName"]


@pytest.mark.parametrize(
    "body", ["{", "[" * 100_000, "1" * 5000], ids=["truncated", "deeply_nested", "long_integer"]
)
def test_malformed_json_is_invalid_input(body):
    response = create_client().post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_oversized_body_error_names_the_limit():
    response = create_client().post("/auth/login", json={"password": "x" * MAX_JSON_BODY_BYTES})

    assert response.status_code == 413
    assert str(MAX_JSON_BODY_BYTES) in response.json["message"]


def test_unknown_path_has_the_json_error_form():
    response = create_client().get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("path", "body", "field_path"),
    [
        ("/pm-plans", {"checklist": [""] * 101}, "checklist"),
        (f"/pm-tasks/{uuid4()}/close", {"results": [None] * 101}, "results"),
        (f"/tickets/{uuid4()}/actions", {"repair": {"parts": [{}] * 101}}, "repair.parts"),
    ],
    ids=["checklist", "results", "parts"],
)
def test_oversized_list_error_names_the_limit_instead_of_each_item(admin, path, body, field_path):
    response = create_client(admin).post(path, json=body)

    [message] = response.json["fieldErrors"][field_path]
    assert "100" in message


def test_exhausted_connection_pool_is_a_retryable_error(monkeypatch):
    def raise_pool_timeout():
        raise PoolTimeoutError

    monkeypatch.setattr(db.engine.pool, "connect", raise_pool_timeout)

    response = create_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_unknown_field_with_an_unpaired_surrogate_is_invalid_input():
    response = create_client().post("/auth/login", json={"\ud800": 1})

    assert response.status_code == 422
    assert "\ud800" in response.json["fieldErrors"]


def test_connection_lost_after_the_last_statement_keeps_the_response(app, nurse):
    def terminate_connection(_app, **_arguments):
        process_id = db.session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            assert connection.scalar(select(func.pg_terminate_backend(process_id, 60_000)))

    with request_finished.connected_to(terminate_connection, app):
        assert create_client(nurse).get("/me").status_code == 200
