"""One clinical department neither reads nor changes another's records, through any route."""

from io import BytesIO
from urllib.parse import urlencode
from uuid import uuid4

import pytest
from openpyxl import load_workbook
from pypdfium2 import PdfDocument

from tests.support.client import create_client
from tests.support.factories import UserFactory
from tests.support.images import upload_image
from tests.support.openapi import OPERATIONS
from tests.support.tickets import TicketDriver
from tests.support.ward_records import create_ward_records
from wardfix.accounts.models import Role
from wardfix.common.workbooks import XLSX_MEDIA_TYPE

READ_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "GET"]
# Every user lists the departments, to choose the target of a transfer.
COLLECTION_OPERATIONS = [
    operation
    for operation in READ_OPERATIONS
    if not operation.path_parameter_name and operation.path != "/departments"
]
# An import belongs to no department.
RECORD_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.path_parameter_name not in (None, "import_id")
]
# Valid bodies, so that a request reaches the permission check.
BODIES_BY_OPERATION = {
    "PATCH /assets/{asset_id}": {"version": 1, "status": "idle"},
    "POST /pm-tasks/{task_id}/close": {"results": [True, True]},
    "POST /scrap-requests/{asset_request_id}/actions": {"type": "approve"},
    "POST /transfer-requests/{asset_request_id}/actions": {"type": "approve"},
    "POST /tickets/{ticket_id}/actions": {"type": "approve", "version": 5},
    "POST /tickets/{ticket_id}/comments": {"note": "Any news?"},
}
# A scan says that the asset is another department's. The others are for administrators only.
FORBIDDEN_PARAMETER_NAMES = {"code", "department_id", "user_id"}


@pytest.fixture
def client(ward):
    """A user with every role that a clinical department can have."""
    return create_client(UserFactory(department=ward, roles=[Role.DEPT_USER, Role.APPROVER]))


@pytest.fixture
def other_ward_driver(other_ward_nurse, admin, engineer):
    return TicketDriver(other_ward_nurse, admin, engineer)


@pytest.fixture
def other_ward_ids(other_ward_driver):
    return create_ward_records(other_ward_driver)


def fetch_content(client, url):
    """Return a response's JSON, cell values or text. A file's bytes hold its creation time."""
    with client.get(url) as response:
        if response.mimetype == XLSX_MEDIA_TYPE:
            return [list(sheet.values) for sheet in load_workbook(BytesIO(response.data))]
        if response.mimetype == "application/pdf":
            return [page.get_textpage().get_text_range() for page in PdfDocument(response.data)]
        assert response.is_json
        return response.json


def generate_collection_urls():
    """Yield each collection unfiltered, searched, and with each value of each enum parameter."""
    for operation in COLLECTION_OPERATIONS:
        yield operation.path
        for name, schema in operation.query_schemas_by_name.items():
            for value in ["pump"] if name == "q" else schema.get("enum", []):
                yield f"{operation.path}?{urlencode({name: value})}"


@pytest.mark.usefixtures("fixed_date")
def test_another_wards_records_change_no_list_count_statistic_export_or_label(
    client, ticket_driver, other_ward_driver
):
    create_ward_records(ticket_driver)
    contents_by_url = {url: fetch_content(client, url) for url in generate_collection_urls()}

    create_ward_records(other_ward_driver)

    for url, expected_content in contents_by_url.items():
        assert fetch_content(client, url) == expected_content, url


@pytest.mark.usefixtures("fixed_date")
def test_filter_by_another_wards_record_gives_the_reply_for_an_unknown_one(client, other_ward_ids):
    for operation in COLLECTION_OPERATIONS:
        for name in operation.query_schemas_by_name.keys() & other_ward_ids.keys():
            url_prefix = f"{operation.path}?{name}="

            content = fetch_content(client, f"{url_prefix}{other_ward_ids[name][0]}")

            assert content == fetch_content(client, f"{url_prefix}{uuid4()}"), url_prefix


def test_another_wards_record_is_refused_on_every_route_with_its_id(client, other_ward_ids):
    for operation in RECORD_OPERATIONS:
        parameter_name = operation.path_parameter_name
        expected_status_code = 403 if parameter_name in FORBIDDEN_PARAMETER_NAMES else 404
        for record_id in other_ward_ids[parameter_name]:
            response = client.open(
                operation.build_path(record_id),
                method=operation.method,
                json=BODIES_BY_OPERATION.get(str(operation), {}),
            )

            assert response.status_code == expected_status_code, operation
            assert response.json.keys() == {"code", "message"}, operation


def test_another_wards_asset_cannot_be_reported_transferred_or_scrapped(
    client, ward, other_ward_ids
):
    bodies_by_path = {
        "/tickets": {"description": "Display is blank.", "urgency": "normal"},
        "/transfer-requests": {"reason": "Needed here.", "toDeptId": ward.id},
        "/scrap-requests": {"reason": "Obsolete."},
    }

    error_codes = {
        client.post(path, json={**body, "assetId": asset_id}).json.get("code")
        for path, body in bodies_by_path.items()
        for asset_id in other_ward_ids["assetId"]
    }

    assert error_codes == {"asset_not_found"}


def test_another_wards_record_takes_no_upload(client, other_ward_ids):
    ticket_id, scrap_request_id, asset_id = other_ward_ids["ownerId"]

    responses = [
        upload_image(client, "ticket", ticket_id),
        upload_image(client, "scrap", scrap_request_id),
        upload_image(client, "asset_doc", asset_id, docType="invoice"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
