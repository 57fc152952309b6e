"""Schemathesis sends valid and invalid requests to every operation, as users of every role."""

from io import BytesIO

import pytest
import schemathesis
from hypothesis import Phase, given, note
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.client import create_client
from tests.support.factories import UserFactory
from tests.support.images import create_image
from tests.support.openapi import OPENAPI_PATH, OPERATIONS
from tests.support.tickets import TicketDriver
from tests.support.ward_records import create_ward_records
from wardfix.accounts.models import Role

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
IMPORT_FILE_CONTENT = b"Asset number,Name,Department\nA-1,Infusion pump,Cardiology\n"
# True in three of four draws.
BIASED_BOOLEANS = st.sampled_from([True, True, True, False])


@pytest.fixture
def api_schema(app):
    api_schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    api_schema.app = app
    return api_schema


@pytest.fixture
def all_roles_user(equipment_department):
    return UserFactory(department=equipment_department, roles=list(Role))


@pytest.fixture
def users(all_roles_user, nurse, ward_approver, admin, engineer):
    """Half of the requests come from the user who passes the most permission checks."""
    return st.just(all_roles_user) | st.sampled_from([nurse, ward_approver, admin, engineer])


@pytest.fixture
def known_values(nurse, all_roles_user, engineer):
    """Return existing ids and other accepted values, by parameter or field name."""
    form = {"file": (BytesIO(IMPORT_FILE_CONTENT), "assets.csv")}
    asset_import = create_client(all_roles_user).post("/asset-imports", data=form).json
    return {
        **create_ward_records(TicketDriver(nurse, all_roles_user, all_roles_user)),
        "import_id": [asset_import["id"]],
        "assigneeId": [str(engineer.id)],
        "toDeptId": [str(engineer.department_id)],
        "model": ["Volumat"],
        "results": [[True, True], [True, False]],
        "roles": [["dept_user"]],
        "email": ["new.user@hospital.example"],
        "currency": ["EUR"],
        "timeZone": ["Pacific/Kiritimati"],
        "cursor": [""],
        "file": [create_image(), IMPORT_FILE_CONTENT],
    }


def insert_known_values(data, case, known_values):
    """Replace most generated ids with existing ones, so that requests get past a 404."""
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            for name in sorted(values.keys() & known_values.keys()):
                if data.draw(BIASED_BOOLEANS):
                    values[name] = data.draw(st.sampled_from(known_values[name]))


def insert_current_version(client, case):
    """Replace a generated version with the record's, so that requests get past a 409."""
    if isinstance(case.body, dict) and "version" in case.body:
        record = client.get(case.formatted_path.removesuffix("/actions")).json or {}
        case.body["version"] = record.get("version", case.body["version"])


def fuzz_operation(api_operation, users, known_values):
    cases = api_operation.as_strategy(GenerationMode.POSITIVE)
    if api_operation.query or api_operation.body:
        cases |= api_operation.as_strategy(GenerationMode.NEGATIVE)

    # The examples share one database, so a failure cannot be shrunk by replaying it.
    @hypothesis_settings(phases=[Phase.generate])
    @given(case=cases, user=users, data=st.data())
    def validate_response(case, user, data):
        note(f"roles={user.roles}")
        client = create_client(user)
        insert_known_values(data, case, known_values)
        if data.draw(BIASED_BOOLEANS):
            insert_current_version(client, case)
        headers = {"Authorization": f"Bearer {client.access_token}"}
        case.call_and_validate(session=client, headers=headers, checks=CHECKS)

    validate_response()


def test_responses_match_the_openapi_file_without_a_server_error(
    api_schema, users, known_values, subtests
):
    for operation in OPERATIONS:
        with subtests.test(str(operation)):
            fuzz_operation(api_schema[operation.path][operation.method], users, known_values)
