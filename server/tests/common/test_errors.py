import pytest

from tests.support.client import create_client
from wardfix import create_app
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


def test_malformed_json_is_invalid_input():
    response = create_client().post("/auth/login", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_oversized_body_error_names_the_limit():
    response = create_client().post("/auth/login", json={"password": "x" * MAX_JSON_BODY_BYTES})

    assert response.status_code == 413
    assert str(MAX_JSON_BODY_BYTES) in response.json["message"]


def test_unknown_path_has_the_json_error_form():
    response = create_client().get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
