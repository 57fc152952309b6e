from uuid import uuid4

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.database import capture_statements, count_rows
from tests.support.factories import AssetFactory, EngineerFactory
from tests.support.maintenance_factories import PmPlanFactory, PmTaskFactory
from wardfix.assets.models import AssetStatus
from wardfix.maintenance.models import PmPlan, PmTask


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def payload(asset, schedule):
    return {"assetId": asset.id, **schedule}


def list_open_tasks(client):
    return client.get("/pm-tasks").json["items"]


def test_new_plan_has_one_open_task(client, payload, engineer):
    response = client.post("/pm-plans", json={**payload, "assigneeId": engineer.id})

    [task] = list_open_tasks(client)
    assert response.status_code == 201
    assert response.json["openTaskId"] == task["id"]
    assert task["dueDate"] == "2026-04-01"
    assert task["checklist"] == ["Casing", "Alarms"]
    assert task["assigneeName"] == engineer.name


def test_concurrent_retries_create_one_plan(client, payload):
    payload["id"] = uuid4()

    responses = run_concurrently([lambda: client.post("/pm-plans", json=payload)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert (count_rows(PmPlan), count_rows(PmTask)) == (1, 1)


@pytest.mark.parametrize(
    ("field", "value", "error_path"),
    [
        ("intervalDays", 0, "intervalDays"),
        ("intervalDays", 1.5, "intervalDays"),
        ("intervalDays", 10**12, "intervalDays"),
        ("checklist", [], "checklist"),
        ("checklist", ["Casing", " "], "checklist.1"),
        ("checklist", ["Casing"] * 101, "checklist"),
        ("nextDue", "9999-12-31", "nextDue"),
        ("assigneeId", "00000000-0000-0000-0000-000000000000", "assigneeId"),
    ],
)
def test_invalid_field_is_named(client, payload, field, value, error_path):
    response = client.post("/pm-plans", json={**payload, field: value})

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [error_path]


@pytest.mark.parametrize("attributes", [{"active": False}, {"roles": ["admin"]}])
def test_assignee_must_be_an_active_engineer(client, payload, attributes):
    payload["assigneeId"] = EngineerFactory(**attributes).id

    assert client.post("/pm-plans", json=payload).status_code == 422


def test_scrapped_asset_gets_no_plan(client, payload):
    payload["assetId"] = AssetFactory(status=AssetStatus.SCRAPPED).id

    response = client.post("/pm-plans", json=payload)

    assert (response.status_code, response.json["code"]) == (409, "asset_scrapped")


def test_only_administrators_change_plans(engineer, payload, task):
    client = create_client(engineer)

    assert client.post("/pm-plans", json=payload).status_code == 403
    assert client.patch(f"/pm-plans/{task.plan_id}", json={"active": False}).status_code == 403


def test_clinical_staff_cannot_read_plans(nurse, task):
    client = create_client(nurse)

    assert client.get("/pm-plans").status_code == 403
    assert client.get(f"/pm-plans/{task.plan_id}").status_code == 404


def test_edit_updates_the_open_task(client, task, engineer):
    changes = {"checklist": ["Cables"], "nextDue": "2026-05-01", "assigneeId": engineer.id}

    client.patch(f"/pm-plans/{task.plan_id}", json=changes)

    edited_task = client.get(f"/pm-tasks/{task.id}").json
    assert edited_task["checklist"] == ["Cables"]
    assert edited_task["dueDate"] == "2026-05-01"
    assert edited_task["assigneeId"] == str(engineer.id)


def test_finished_task_keeps_its_checklist_after_an_edit(client):
    task = PmTaskFactory(is_done=True, plan__checklist=["Casing"])

    client.patch(f"/pm-plans/{task.plan_id}", json={"checklist": ["Cables"]})

    assert client.get(f"/pm-tasks/{task.id}").json["checklist"] == ["Casing"]


def test_edit_from_before_a_task_closed_is_a_conflict(client, task, engineer):
    plan = client.get(f"/pm-plans/{task.plan_id}").json
    create_client(engineer).post(f"/pm-tasks/{task.id}/close", json={"results": [True, True]})

    response = client.patch(
        f"/pm-plans/{task.plan_id}", json={"version": plan["version"], "nextDue": plan["nextDue"]}
    )

    assert (response.status_code, response.json["code"]) == (409, "version_conflict")


def test_retried_edit_succeeds(client, task):
    changes = {"version": 1, "intervalDays": 60}
    first_response = client.patch(f"/pm-plans/{task.plan_id}", json=changes)

    response = client.patch(f"/pm-plans/{task.plan_id}", json=changes)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_pausing_deletes_the_open_task(client, task):
    response = client.patch(f"/pm-plans/{task.plan_id}", json={"active": False})

    assert response.json["active"] is False
    assert list_open_tasks(client) == []


def test_resuming_creates_an_open_task(client):
    plan = PmPlanFactory(active=False)

    client.patch(f"/pm-plans/{plan.id}", json={"active": True, "nextDue": "2026-06-01"})

    assert [task["dueDate"] for task in list_open_tasks(client)] == ["2026-06-01"]


def test_plan_of_a_scrapped_asset_cannot_resume(client):
    plan = PmPlanFactory(active=False, asset__status=AssetStatus.SCRAPPED)

    response = client.patch(f"/pm-plans/{plan.id}", json={"active": True})

    assert (response.status_code, response.json["code"]) == (409, "asset_scrapped")


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Defibrillator", "Ventilator"]),
        ({"q": "VENT"}, ["Ventilator"]),
        ({"q": "%"}, []),
        ({"active": "false"}, ["Defibrillator"]),
    ],
)
def test_list_filters_plans(client, query, expected_names):
    PmPlanFactory(asset__name="Ventilator")
    PmPlanFactory(asset__name="Defibrillator", active=False)
    PmPlanFactory(asset__name="Centrifuge", asset__status=AssetStatus.SCRAPPED, active=False)

    plans = client.get("/pm-plans", query_string=query).json["items"]

    assert [plan["assetName"] for plan in plans] == expected_names


def test_pages_hold_each_plan_of_an_asset_once(client, asset):
    plans = PmPlanFactory.create_batch(3, asset=asset)
    PmPlanFactory()
    path = f"/pm-plans?assetId={asset.id}&limit=2"

    first_page = client.get(path).json
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json

    listed_ids = [plan["id"] for plan in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(str(plan.id) for plan in plans)


def test_search_omits_other_assets_plans(client, search_term):
    plan = PmPlanFactory()
    PmPlanFactory(asset__name="Ventilator")

    items = client.get("/pm-plans", query_string={"q": search_term}).json["items"]

    assert [item["id"] for item in items] == [str(plan.id)]


@pytest.mark.parametrize("path", ["/pm-plans", "/pm-tasks", "/asset-models"])
def test_list_costs_two_statements(client, path):
    for index in range(3):
        PmTaskFactory(plan__asset__model=f"Model {index}")

    with capture_statements() as statements:
        response = client.get(path)

    assert len(response.json["items"]) == 3
    assert len(statements) == 2
