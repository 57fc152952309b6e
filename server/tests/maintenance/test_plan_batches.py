from uuid import uuid4

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.database import capture_statements, count_rows
from tests.support.factories import AssetFactory
from wardfix.assets.models import AssetStatus
from wardfix.maintenance.models import PmPlan


@pytest.fixture(autouse=True)
def pumps():
    AssetFactory(model="VP-700", status=AssetStatus.SCRAPPED)
    AssetFactory(model="Aero V8", name="Ventilator")
    return AssetFactory.create_batch(3, model="VP-700")


@pytest.fixture
def post_batch(admin, schedule):
    client = create_client(admin)
    return lambda **fields: client.post(
        "/pm-plan-batches", json={"model": "VP-700", **schedule, **fields}
    )


def test_every_asset_of_the_model_gets_a_task(post_batch, pumps, engineer, schedule):
    response = post_batch(assigneeId=engineer.id)

    tasks = create_client(engineer).get("/pm-tasks").json["items"]
    assert (response.status_code, response.json["createdCount"]) == (201, 3)
    assert sorted(task["assetNo"] for task in tasks) == [pump.asset_no for pump in pumps]
    for task in tasks:
        assert task.items() >= {**schedule, "assigneeId": str(engineer.id)}.items()


def test_retry_returns_the_first_result(post_batch):
    request_id = uuid4()
    first_response = post_batch(id=request_id)
    AssetFactory(model="VP-700")

    response = post_batch(id=request_id)

    assert (response.status_code, response.json) == (201, first_response.json)
    assert count_rows(PmPlan) == 3


def test_assets_with_an_equal_plan_are_skipped(post_batch):
    post_batch()
    AssetFactory(model="VP-700")

    batch = post_batch().json

    assert (batch["createdCount"], batch["skippedCount"]) == (1, 3)


def test_another_interval_adds_a_second_plan(post_batch):
    post_batch()

    assert post_batch(intervalDays=365).json["createdCount"] == 3


def test_concurrent_batches_create_no_duplicates(post_batch):
    run_concurrently([post_batch] * 4)

    assert count_rows(PmPlan) == 3


def test_statement_count_is_constant_in_asset_count(post_batch):
    with capture_statements() as single_asset_statements:
        post_batch(model="Aero V8")
    with capture_statements() as statements:
        post_batch()

    assert len(statements) == len(single_asset_statements)


def test_unknown_model_is_refused(post_batch):
    response = post_batch(model="VP-7")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["model"])


def test_only_administrators_create_batches(engineer, schedule):
    client = create_client(engineer)

    assert client.post("/pm-plan-batches", json={"model": "VP-700", **schedule}).status_code == 403
    assert client.get("/asset-models").status_code == 403


@pytest.mark.parametrize(
    ("query", "expected_counts"),
    [
        ("", {"Aero V8": 1, "VP-700": 4}),
        ("vp-7", {"VP-700": 4}),
        ("volumetric", {"VP-700": 4}),
    ],
)
def test_model_list_counts_all_assets_of_each_matching_model(admin, query, expected_counts):
    AssetFactory(model="VP-700", name="Volumetric pump")
    AssetFactory(model=None)

    models = create_client(admin).get(f"/asset-models?q={query}").json["items"]

    assert {model["model"]: model["assetCount"] for model in models} == expected_counts


def test_model_list_shows_the_most_common_name(admin):
    AssetFactory(model="VP-700", name="Volumetric pump")

    [model] = create_client(admin).get("/asset-models?q=volumetric").json["items"]

    assert model["assetName"] == "Infusion pump"


def test_model_list_continues_after_its_cursor(admin):
    client = create_client(admin)
    cursor = client.get("/asset-models?limit=1").json["nextCursor"]

    page = client.get("/asset-models", query_string={"limit": 1, "cursor": cursor}).json

    assert ([model["model"] for model in page["items"]], page["nextCursor"]) == (["VP-700"], None)
