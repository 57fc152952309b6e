from decimal import Decimal

from sqlalchemy import select

from tests.inventory.support import (
    HEADER,
    build_column_csv,
    build_csv,
    get_counts,
    import_file,
    list_asset_values,
    list_row_errors,
    read_sample,
)
from tests.support.database import count_rows, reload_record
from tests.support.factories import AssetFactory, DepartmentFactory
from wardfix.accounts.models import Department
from wardfix.assets.models import Asset, AssetCategory, AssetEvent
from wardfix.common.database import db
from wardfix.inventory.importing import limits


def test_invalid_rows_stop_the_whole_import(client):
    job = import_file(client, read_sample("invalid-rows.csv"))

    assert (job["status"], job["errorCode"], job["createdCount"]) == ("failed", "invalid_rows", 0)
    assert list_row_errors(job) == [
        (2, "duplicate_code"),
        (3, "duplicate_code"),
        (4, "missing_value"),
        (5, "scientific_notation"),
    ]
    assert count_rows(Asset) == count_rows(Department, Department.name == "Cardiology") == 0


def test_row_error_names_its_column_and_value(client):
    job = import_file(client, read_sample("invalid-rows.csv"))

    assert job["rowErrors"][-1] == {
        "rowNumber": 5,
        "code": "scientific_notation",
        "field": "serialNo",
        "column": "Serial number",
        "value": "4.51207E+11",
    }


def test_skipping_invalid_rows_imports_the_others(client):
    job = import_file(client, read_sample("invalid-rows.csv"), skipInvalidRows=True)

    assert (job["status"], job["invalidRowCount"]) == ("succeeded", 4)
    assert list_asset_values(Asset.asset_no) == ["EQ-10"]


def test_row_errors_are_bounded_and_counted(client):
    job = import_file(client, build_column_csv("Price", *["free"] * 250))

    assert (len(job["rowErrors"]), job["rowErrorCount"]) == (200, 250)


def test_dry_run_previews_and_saves_nothing(client):
    job = import_file(client, read_sample("clean.csv"), dryRun=True)

    assert (job["status"], get_counts(job)) == ("succeeded", (3, 0, 0))
    assert [
        (row["assetNo"], row["departmentName"], row["price"]) for row in job["previewRows"]
    ] == [
        ("00417", "Cardiology", "3900.00"),
        ("EQ-2", "Réanimation", "12450.50"),
        ("EQ-3", "Cardiology", "27.83"),
    ]
    assert (count_rows(Asset), count_rows(Department)) == (0, 1)


def test_unknown_department_is_a_row_error_by_default(client, ward):
    job = import_file(client, read_sample("clean.csv"), createDepartments=False)

    assert list_row_errors(job) == [(3, "unknown_department")]
    assert job["unknownDepartments"] == ["Réanimation"]


def test_department_matches_in_any_case_and_spacing(client):
    department = DepartmentFactory(name="Intensive Care")

    import_file(client, build_csv(HEADER, "EQ-1,Pump, INTENSIVE\u00a0 care "))

    assert list_asset_values(Asset.department_id) == [department.id]


def test_too_many_new_departments_are_refused(client):
    rows = (f"{index},Pump,Room {index}" for index in range(limits.MAX_NEW_DEPARTMENT_COUNT + 1))

    assert import_file(client, build_csv(HEADER, *rows))["errorCode"] == "too_many_departments"


def test_importing_again_changes_nothing(client):
    import_file(client, read_sample("clean.csv"))

    job = import_file(client, read_sample("title-rows-other-headers.csv"))

    assert get_counts(job) == (0, 0, 3)
    assert list_asset_values(Asset.version) == [1, 1, 1]
    assert count_rows(AssetEvent) == 3


def test_new_asset_has_a_created_event(client, admin):
    import_file(client, build_csv(HEADER, "EQ-1,Pump,ICU"))

    event = db.session.scalars(select(AssetEvent)).one()
    assert (event.type, event.actor_id, event.changes) == ("created", admin.id, [])


def test_update_increments_the_version_and_records_the_changes(client, admin):
    asset = AssetFactory(asset_no="eq-0", name="Pump", price=Decimal(10))

    job = import_file(client, build_column_csv("Price", "12.5"))

    event = db.session.scalars(select(AssetEvent)).one()
    assert (get_counts(job), reload_record(asset).version) == ((0, 1, 0), 2)
    assert (event.type, event.actor_id) == ("edited", admin.id)
    assert event.changes == [{"field": "price", "old_value": "10.00", "new_value": "12.50"}]


def test_update_never_blanks_a_value(client):
    asset = AssetFactory(asset_no="EQ-1", model="VP-700", asset_category=AssetCategory.SURGICAL)

    import_file(client, build_csv(f"{HEADER},Model,Room", "EQ-1,,,N/A,12"))

    reload_record(asset)
    assert (asset.name, asset.model, asset.location) == ("Infusion pump", "VP-700", "12")
    assert asset.asset_category == "surgical"


def test_update_keeps_status_and_department(client, asset, ward):
    content = build_csv(f"{HEADER},Status", f"{asset.asset_no},Renamed,Oncology,Disposed")

    job = import_file(client, content)

    reload_record(asset)
    assert (asset.name, asset.status, asset.department_id) == ("Renamed", "in_use", ward.id)
    assert (job["ignoredChangeCount"], job["unknownDepartments"]) == (1, [])


def test_code_of_another_asset_is_a_row_error(client):
    AssetFactory(asset_no="OLD-1", barcode="036000291452")
    content = build_csv(f"{HEADER},Barcode", "NEW-1,Pump,ICU,old-1", "0036000291452,Pump,ICU,")

    assert list_row_errors(import_file(client, content)) == [(2, "code_in_use"), (3, "code_in_use")]


def test_barcode_equal_to_the_number_of_another_row_is_a_row_error(client):
    job = import_file(client, build_column_csv("Barcode", "eq-1", "", "EQ-2"))

    assert list_row_errors(job) == [(2, "duplicate_code"), (3, "duplicate_code")]


def test_number_that_lost_its_leading_zeros_creates_no_duplicate(client):
    AssetFactory(asset_no="00417", name="Pump")

    job = import_file(client, build_csv(HEADER, "417,Pump,ICU"))

    assert list_row_errors(job) == [(2, "leading_zeros_differ")]
