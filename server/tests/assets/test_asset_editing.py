from functools import partial
from uuid import uuid4

import pytest

from tests.support.client import create_client, run_concurrently
from tests.support.database import count_rows, reload_record
from tests.support.factories import AssetFactory
from wardfix.assets.models import Asset, AssetEvent, AssetStatus


def post_asset(client, department, **fields):
    body = {"assetNo": "EQ-1", "name": "Ventilator", "departmentId": str(department.id), **fields}
    return client.post("/assets", json=body)


def patch_asset(client, asset, **fields):
    return client.patch(f"/assets/{asset.id}", json={"version": 1, **fields})


def test_administrator_creates_an_asset_with_every_field(admin, ward):
    fields = {
        "barcode": "690123",
        "model": "Aero V8",
        "serialNo": "VX77120",
        "manufacturer": "Halden",
        "assetCategory": "respiratory",
        "location": "Bed 4",
        "status": "idle",
        "purchaseDate": "2022-03-14",
        "price": "3900.50",
        "warrantyEnd": "2025-03-14",
        "isHighRisk": True,
    }

    response = post_asset(create_client(admin), ward, **fields)

    assert response.status_code == 201
    assert {name: response.json[name] for name in fields} == fields


def test_creation_is_recorded_in_the_history(admin, ward):
    [event] = post_asset(create_client(admin), ward).json["events"]["items"]

    assert (event["type"], event["actorName"]) == ("created", admin.name)


def test_only_an_administrator_creates_assets(engineer, ward):
    assert post_asset(create_client(engineer), ward).status_code == 403


@pytest.mark.parametrize(
    "fields",
    [
        {"assetNo": " "},
        {"departmentId": "00000000-0000-4000-8000-000000000000"},
        {"price": "1.005"},
        {"status": "scrapped"},
    ],
)
def test_invalid_field_is_named_in_the_error(admin, ward, fields):
    response = post_asset(create_client(admin), ward, **fields)

    assert response.status_code == 422
    assert response.json["fieldErrors"].keys() == fields.keys()


def test_barcode_is_stored_without_a_symbology_prefix(admin, ward):
    assert post_asset(create_client(admin), ward, barcode="]C0690123").json["barcode"] == "690123"


def test_barcode_may_equal_the_assets_own_number(admin, ward):
    assert post_asset(create_client(admin), ward, assetNo="A1", barcode="a1").status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"assetNo": "eq-7"},
        {"assetNo": "036000291452"},
        {"barcode": "EQ-7"},
        {"barcode": "0036000291452"},
        {"assetNo": "EQ-7", "barcode": "036000291452"},
    ],
)
def test_duplicate_code_is_a_field_error(admin, ward, fields):
    AssetFactory(asset_no="EQ-7", barcode="036000291452")

    response = post_asset(create_client(admin), ward, **fields)

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {
        name: ["Already used by asset EQ-7."] for name in fields
    }


def test_concurrent_creations_with_one_number_create_one_asset(admin, ward):
    requests = [partial(post_asset, create_client(admin), ward) for _ in range(8)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201] + [422] * 7
    assert count_rows(Asset) == 1


def test_repeated_creation_returns_the_same_asset(admin, ward):
    request_id = str(uuid4())
    requests = [partial(post_asset, create_client(admin), ward, id=request_id) for _ in range(4)]

    responses = run_concurrently(requests)

    assert {(item.status_code, item.json["id"]) for item in responses} == {(201, request_id)}
    assert count_rows(AssetEvent) == 1


def test_edit_records_only_the_changed_fields(admin, asset):
    response = patch_asset(create_client(admin), asset, name=asset.name, serialNo="VX1")

    [event] = response.json["events"]["items"]
    assert (response.json["serialNo"], response.json["version"]) == ("VX1", 2)
    assert (event["type"], event["actorName"]) == ("edited", admin.name)
    assert event["changes"] == [{"field": "serialNo", "oldValue": None, "newValue": "VX1"}]


def test_edit_without_a_change_keeps_the_version_and_history(admin, asset):
    response = patch_asset(create_client(admin), asset, name=asset.name)

    assert (response.json["version"], response.json["events"]["items"]) == (1, [])


def test_cleared_barcode_is_free_for_another_asset(admin, asset):
    client = create_client(admin)
    patch_asset(client, AssetFactory(barcode="690123"), barcode="")

    assert patch_asset(client, asset, barcode="690123").status_code == 200


def test_edit_with_a_duplicate_barcode_changes_nothing(admin, asset):
    AssetFactory(barcode="690123")

    response = patch_asset(
        create_client(admin), asset, assetNo=asset.asset_no, barcode="690123", name="Renamed"
    )

    assert list(response.json["fieldErrors"]) == ["barcode"]
    assert reload_record(asset).name == "Infusion pump"


def test_edit_cannot_change_the_department(admin, asset):
    response = patch_asset(create_client(admin), asset, departmentId=str(admin.department_id))

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == ["departmentId"]


def test_concurrent_edits_of_one_version_apply_once(admin, asset):
    requests = [
        partial(patch_asset, create_client(admin), asset, location=f"Room {index}")
        for index in range(8)
    ]

    error_codes = [response.json.get("code") for response in run_concurrently(requests)]

    assert error_codes.count("version_conflict") == 7
    assert reload_record(asset).version == 2


def test_repeated_edit_succeeds_without_a_version_conflict(admin, asset):
    send_edit = partial(patch_asset, create_client(admin), asset, id=str(uuid4()), location="Bay 2")
    send_edit()

    response = send_edit()

    assert (response.status_code, response.json["version"]) == (200, 2)


def test_edit_id_cannot_be_reused_for_another_asset(admin, asset):
    send_edit = partial(patch_asset, create_client(admin), id=str(uuid4()), location="Bay 2")
    send_edit(asset)

    assert send_edit(AssetFactory()).json["code"] == "id_conflict"


@pytest.mark.parametrize(("old_status", "new_status"), [("in_use", "idle"), ("idle", "in_use")])
def test_department_member_switches_between_idle_and_in_use(nurse, ward, old_status, new_status):
    asset = AssetFactory(department=ward, status=old_status)

    response = patch_asset(create_client(nurse), asset, status=new_status)

    [event] = response.json["events"]["items"]
    assert (response.json["status"], event["type"]) == (new_status, "status_changed")


@pytest.mark.parametrize("status", ["under_repair", "out_of_service", "scrapped"])
def test_other_statuses_cannot_be_changed_by_an_edit(admin, status):
    response = patch_asset(create_client(admin), AssetFactory(status=status), status="in_use")

    assert (response.status_code, response.json["code"]) == (409, f"asset_{status}")


def test_fields_of_an_asset_under_repair_can_be_edited(admin):
    asset = AssetFactory(status=AssetStatus.UNDER_REPAIR)

    assert patch_asset(create_client(admin), asset, location="Workshop").status_code == 200


def test_department_member_cannot_edit_fields(nurse, asset):
    assert patch_asset(create_client(nurse), asset, status="idle", name="Pump").status_code == 403


def test_engineer_cannot_mark_another_departments_asset_idle(engineer, asset):
    assert patch_asset(create_client(engineer), asset, status="idle").status_code == 403


def test_edit_of_an_invisible_asset_is_not_found(other_ward_nurse, asset):
    assert patch_asset(create_client(other_ward_nurse), asset, status="idle").status_code == 404
