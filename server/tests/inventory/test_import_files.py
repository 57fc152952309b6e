import json
import re
from datetime import date
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from sqlalchemy import select

from tests.inventory.support import (
    HEADER,
    TITLES,
    build_csv,
    build_workbook,
    build_xlsx,
    import_file,
    list_asset_values,
    list_row_errors,
    read_sample,
    save_workbook,
    upload_file,
)
from wardfix.accounts.models import Department
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.inventory.importing import limits

CLEAN_ASSETS = [
    ("00417", "Infusion pump", "Cardiology", "0099812", date(2022, 3, 14), Decimal("3900.00")),
    ("EQ-2", "Défibrillateur", "Réanimation", None, date(2021, 11, 2), Decimal("12450.50")),
    ("EQ-3", "Thermometer", "Cardiology", "T-5", None, Decimal("27.83")),
]
CLEAN_TEXT = read_sample("clean.csv").decode()
VALID_ROW = ["EQ-1", "Pump", "Cardiology"]


def list_assets():
    statement = select(
        Asset.asset_no,
        Asset.name,
        Department.name,
        Asset.serial_no,
        Asset.purchase_date,
        Asset.price,
    )
    return db.session.execute(statement.join(Asset.department).order_by(Asset.asset_no)).all()


@pytest.mark.parametrize(
    "file_name", ["clean.csv", "semicolon-bom-decimal-comma.csv", "title-rows-other-headers.csv"]
)
def test_sample_file_gives_the_clean_assets(client, file_name):
    job = import_file(client, read_sample(file_name))

    assert (job["status"], job["createdCount"]) == ("succeeded", 3)
    assert list_assets() == CLEAN_ASSETS


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_TEXT.encode("cp1252"), id="windows-1252"),
        pytest.param(CLEAN_TEXT.replace(",", "\t").encode("utf-16"), id="utf-16 with tabs"),
        pytest.param("\r".join(CLEAN_TEXT.splitlines()).encode(), id="carriage returns"),
        pytest.param(f"sep=;\n{CLEAN_TEXT.replace(',', ';')}".encode(), id="separator line"),
        pytest.param((CLEAN_TEXT + CLEAN_TEXT.splitlines()[0]).encode(), id="repeated header"),
        pytest.param(f"{CLEAN_TEXT}Total,,,,,16378.33".encode(), id="total row"),
        pytest.param(f"{CLEAN_TEXT},,Cardiology Total,,,3927.83".encode(), id="subtotal row"),
        pytest.param(f"{CLEAN_TEXT},,,,,16378.33".encode(), id="sum without a label"),
        pytest.param(f"{CLEAN_TEXT}---,---,---".encode(), id="separator row"),
        pytest.param(re.sub(r"[^,\n]+", r'="\g<0>"', CLEAN_TEXT).encode(), id="text formulas"),
        pytest.param(CLEAN_TEXT.replace("00417", "'00417").encode(), id="apostrophe prefix"),
    ],
)
def test_other_csv_form_gives_the_clean_assets(client, content):
    import_file(client, content)

    assert list_assets() == CLEAN_ASSETS


def test_workbook_with_typed_cells_gives_the_clean_assets(client):
    titles = [*TITLES, "S/N", "Date of purchase", "Price (USD)"]

    job = import_file(client, build_xlsx([], ["Equipment"], [], titles, *CLEAN_ASSETS))

    assert job["headerRowNumber"] == 4
    assert list_assets() == CLEAN_ASSETS


def test_vertically_merged_cell_applies_to_each_of_its_rows(client):
    rows = [
        [*TITLES, "Status"],
        [1, "Bed", "ICU", "Disposed"],
        [2, "Bed", "ICU"],
        [3, "Bed", "ICU"],
    ]
    workbook = build_workbook(Assets=[[None, *row] for row in [[], *rows]])
    workbook["Assets"].merge_cells("E3:E4")

    import_file(client, save_workbook(workbook))

    assert list_asset_values(Asset.status) == ["scrapped", "scrapped", "in_use"]


def test_price_merged_over_several_assets_is_an_error_in_each_row(client):
    rows = [[*TITLES, "Price"], [1, "Bed", "ICU", 9000], [2, "Bed", "ICU"], [3, "Bed", "ICU"]]
    workbook = build_workbook(Assets=rows)
    workbook["Assets"].merge_cells("D2:D4")

    job = import_file(client, save_workbook(workbook))

    assert list_row_errors(job) == [(number, "ambiguous_merged_price") for number in (2, 3, 4)]


def test_asset_merged_over_two_rows_is_imported_once(client):
    rows = [[*TITLES, "Price", "Accessory"], [*VALID_ROW, 900, "Cable"], [*[None] * 4, "Clamp"]]
    workbook = build_workbook(Assets=rows)
    for column_letter in "ABCD":
        workbook["Assets"].merge_cells(f"{column_letter}2:{column_letter}3")

    import_file(client, save_workbook(workbook))

    assert list_asset_values(Asset.price) == [900]


def test_second_row_of_a_merged_header_is_not_an_asset(client):
    workbook = build_workbook(Assets=[[*TITLES, "Service"], [None, None, None, "Due"], VALID_ROW])
    for column_letter in "ABC":
        workbook["Assets"].merge_cells(f"{column_letter}1:{column_letter}2")

    import_file(client, save_workbook(workbook))

    assert list_asset_values(Asset.asset_no) == ["EQ-1"]


@pytest.mark.parametrize("department_name", ["Laboratory", "4"])
def test_asset_named_like_a_total_is_imported(client, department_name):
    import_file(client, build_csv("Name,Tag,Ward", f"Bilirubin total,1,{department_name}"))

    assert list_asset_values(Asset.name) == ["Bilirubin total"]


def test_failed_workbook_lists_its_sheets(client):
    workbook = build_workbook(Cover=[["Asset register"]], Devices=[TITLES, VALID_ROW])

    job = import_file(client, save_workbook(workbook), sheetName="Pumps")

    assert (job["errorCode"], job["sheetNames"]) == ("sheet_not_found", ["Cover", "Devices"])


def test_cover_sheet_is_skipped(client):
    workbook = build_workbook(Cover=[["Asset register"]], Devices=[TITLES, VALID_ROW])

    job = import_file(client, save_workbook(workbook))

    assert (job["sheetName"], job["createdCount"]) == ("Devices", 1)


def test_sheet_name_selects_the_sheet(client):
    workbook = build_workbook(Old=[TITLES, ["OLD-1", "Pump", "ICU"]], New=[TITLES, VALID_ROW])

    import_file(client, save_workbook(workbook), sheetName="New")

    assert list_asset_values(Asset.asset_no) == ["EQ-1"]


def test_unrecognized_columns_are_listed_with_samples(client):
    job = import_file(client, build_csv("Register,,", "Inv.,Gerät,Ward", "1,Pump,ICU", "2,Bed,ICU"))

    assert (job["errorCode"], job["missingFields"]) == ("missing_columns", ["assetNo", "name"])
    assert job["columns"] == [
        {"index": 0, "name": "Inv.", "field": None, "sampleValues": ["1", "2"]},
        {"index": 1, "name": "Gerät", "field": None, "sampleValues": ["Pump", "Bed"]},
        {"index": 2, "name": "Ward", "field": "department", "sampleValues": ["ICU"]},
    ]


def test_column_mapping_assigns_and_ignores_columns(client):
    content = build_csv("Inv.,Name,Name,Ward,Cost", "1,Alice,Pump,ICU,leased")
    mapping = {"Inv.": "assetNo", "Name (C)": "name", "Cost": None}

    import_file(client, content, columnMapping=json.dumps(mapping))

    assert list_assets() == [("1", "Pump", "ICU", None, None, None)]


def test_more_specific_title_wins(client):
    import_file(client, build_csv("Tag,Description,Device name,Dept", "1,Blue case,Pump,ICU"))

    assert list_asset_values(Asset.name) == ["Pump"]


def test_mapping_of_an_absent_column_fails(client):
    job = import_file(client, read_sample("clean.csv"), columnMapping='{"Room": "location"}')

    assert (job["errorCode"], job["errorValue"]) == ("column_not_found", "Room")


def test_unclosed_quote_names_its_row(client):
    job = import_file(client, build_csv(HEADER, "1,Pump,ICU", '2,"Bed,ICU', "3,Pump,ICU"))

    assert (job["errorCode"], job["errorRowNumber"]) == ("malformed_csv", 3)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "no_rows", id="empty"),
        pytest.param(build_csv(HEADER), "no_rows", id="header only"),
        pytest.param(build_xlsx(), "no_rows", id="empty sheet"),
        pytest.param(bytes(range(256)) * 8, "unreadable_file", id="binary"),
        pytest.param(b"<html><table><tr><td>Name", "unreadable_file", id="html"),
        pytest.param(build_xlsx(TITLES)[:900], "unreadable_file", id="truncated xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0" + bytes(900), "unreadable_file", id="truncated xls"),
        pytest.param(build_csv(HEADER + ",x" * 300), "too_many_columns", id="wide csv"),
    ],
)
def test_unusable_file_names_the_cause(client, content, expected_code):
    job = import_file(client, content)

    assert (job["status"], job["errorCode"]) == ("failed", expected_code)


def test_csv_past_the_row_limit_is_refused(client):
    job = import_file(client, build_csv(HEADER, *["1,Pump,ICU"] * (limits.MAX_ROW_COUNT + 1)))

    assert (job["errorCode"], job["processedRowCount"]) == ("too_many_rows", 0)


@pytest.mark.parametrize(
    ("distant_cell", "expected_code"),
    [
        ("XFD1048576", "workbook_too_large"),
        ("CA1000000", "workbook_too_large"),
        ("A300000", "too_many_rows"),
        ("XFD2", "too_many_columns"),
    ],
)
def test_sparse_sheet_is_refused(client, distant_cell, expected_code):
    workbook = build_workbook(Assets=[TITLES, VALID_ROW])
    workbook["Assets"][distant_cell] = "x"

    assert import_file(client, save_workbook(workbook))["errorCode"] == expected_code


def test_workbook_that_expands_past_the_limit_is_refused(client):
    file = BytesIO(build_xlsx(TITLES, VALID_ROW))
    with ZipFile(file, "a", ZIP_DEFLATED) as archive, archive.open("xl/large.xml", "w") as member:
        for _ in range(limits.MAX_UNCOMPRESSED_WORKBOOK_BYTES // limits.MEBIBYTE):
            member.write(b" " * limits.MEBIBYTE)

    assert import_file(client, file.getvalue())["errorCode"] == "workbook_too_large"


@pytest.mark.parametrize("excess_byte_count", [1, limits.MEBIBYTE])
def test_upload_past_the_size_limit_is_refused(client, excess_byte_count):
    response = upload_file(client, bytes(limits.MAX_FILE_BYTES + excess_byte_count))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
