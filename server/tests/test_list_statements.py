"""The SQL statement count of every list in openapi.json."""

import json
from pathlib import Path

import pytest

from tests.support.asset_requests import create_request
from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, TicketFactory, UserFactory
from tests.support.images import upload_document
from tests.support.maintenance_factories import PmTaskFactory
from wardfix.accounts.models import Role

MAX_STATEMENT_COUNT = 3
ROW_COUNT = 3


def find_list_paths():
    document = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
    return [
        path
        for path, path_item in document["paths"].items()
        for parameter in path_item.get("get", {}).get("parameters", [])
        if parameter["name"] == "cursor"
    ]


@pytest.fixture
def client(equipment_department, nurse, ward, asset):
    """The client of a user who sees at least `ROW_COUNT` rows in every list."""
    user = UserFactory(department=equipment_department, roles=list(Role))
    client = create_client(user)
    for index in range(ROW_COUNT):
        TicketFactory(asset=asset, is_closed=True)
        PmTaskFactory(plan__asset=asset, is_done=True)
        PmTaskFactory(plan__asset__model=f"Model {index}")
        upload_document(client, asset, docType="contract", contractNo=f"SC-{index}")
        create_request(user, "transfer", AssetFactory())
        create_request(nurse, "scrap", AssetFactory(department=ward))
    return client


def fetch_counts(client, path, limit):
    """Return the number of rows in the response, and the number of statements."""
    with capture_statements() as statements:
        items = client.get(path, query_string={"limit": limit}).json["items"]
    return len(items), len(statements)


@pytest.mark.parametrize("path_template", find_list_paths())
def test_list_costs_the_same_few_statements_for_any_row_count(client, asset, path_template):
    path = path_template.format(asset_id=asset.id)

    _, statement_count = fetch_counts(client, path, limit=1)

    assert statement_count <= MAX_STATEMENT_COUNT
    assert fetch_counts(client, path, limit=ROW_COUNT) == (ROW_COUNT, statement_count)
