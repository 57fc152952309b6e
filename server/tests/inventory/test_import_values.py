from datetime import date
from decimal import Decimal

import pytest

from tests.inventory.support import (
    HEADER,
    TITLES,
    build_column_csv,
    build_csv,
    build_workbook,
    build_xlsx,
    import_file,
    list_asset_values,
    list_row_errors,
    read_sample,
    save_workbook,
)
from tests.support.database import count_rows
from wardfix.assets.models import Asset


def test_ambiguous_date_stops_the_import(client):
    job = import_file(client, read_sample("ambiguous-dates.csv"), skipInvalidRows=True)

    assert job["errorCode"] == "ambiguous_date_order"
    assert (job["errorRowNumber"], job["errorValue"]) == (2, "03/04/2022")
    assert count_rows(Asset) == 0


@pytest.mark.parametrize(
    ("order", "expected"), [("dmy", date(2022, 4, 3)), ("mdy", date(2022, 3, 4))]
)
def test_date_order_resolves_an_ambiguous_date(client, order, expected):
    import_file(client, read_sample("ambiguous-dates.csv"), dateOrder=order)

    assert list_asset_values(Asset.purchase_date) == [expected]


def test_unambiguous_date_decides_the_order_of_the_file(client):
    import_file(client, build_column_csv("Purchased", "03/04/2022", "12/31/2021"))

    assert list_asset_values(Asset.purchase_date) == [date(2022, 3, 4), date(2021, 12, 31)]


def test_file_with_both_date_orders_stays_ambiguous(client):
    content = build_column_csv("Purchased", "03/04/2022", "12/31/2021", "31/12/2021")

    assert import_file(client, content)["errorCode"] == "ambiguous_date_order"


def test_date_that_contradicts_the_chosen_order_is_a_row_error(client):
    job = import_file(client, build_column_csv("Purchased", "12/31/2021"), dateOrder="dmy")

    assert list_row_errors(job) == [(2, "invalid_date")]


def test_date_spellings_give_the_same_day(client):
    spellings = ["2022/3/14", "20220314", "14-Mar-22", "March 14th, 2022", "2022年3月14日"]
    spellings += ["2022-03-14T09:30:00Z", "14.03.22 9:30", "２０２２－０３－１４"]
    spellings += ["Monday, March 14, 2022", "14MAR2022", "44634", "44634.5"]

    import_file(client, build_column_csv("Purchased", *spellings))

    assert list_asset_values(Asset.purchase_date) == [date(2022, 3, 14)] * len(spellings)


@pytest.mark.parametrize("text", ["0000-00-00", "00/01/1900", "1900-01-01 00:00:00.000", " /  / "])
def test_null_date_is_blank(client, text):
    import_file(client, build_column_csv("Purchased", text))

    assert list_asset_values(Asset.purchase_date) == [None]


def test_accounting_dash_is_a_blank_price(client):
    import_file(client, build_column_csv("Price", " $-   "))

    assert list_asset_values(Asset.price) == [None]


def test_wrapped_department_name_becomes_one_line(client):
    job = import_file(client, build_xlsx(TITLES, ["EQ-1", "Pump", "Intensive\nCare"]))

    assert job["unknownDepartments"] == ["Intensive Care"]


def test_model_that_a_spreadsheet_converted_to_a_date_is_a_row_error(client):
    job = import_file(client, build_xlsx([*TITLES, "Model"], [1, "Pump", "ICU", date(2022, 3, 1)]))

    assert list_row_errors(job) == [(2, "converted_to_date")]


def test_ambiguous_amount_stops_the_import(client):
    job = import_file(client, build_column_csv("Price", "900", "1.250"))

    assert (job["errorCode"], job["errorValue"]) == ("ambiguous_decimal_separator", "1.250")


@pytest.mark.parametrize(("separator", "expected"), [("point", "1.25"), ("comma", "1250")])
def test_decimal_separator_resolves_an_ambiguous_amount(client, separator, expected):
    import_file(client, build_column_csv("Price", "1.250"), decimalSeparator=separator)

    assert list_asset_values(Asset.price) == [Decimal(expected)]


@pytest.mark.parametrize(
    "text",
    [
        "123 456,50 €",
        "CHF 123'456.50",
        "₹1,23,456.50",
        "US$123,456.5",
        "123456.5000",
        "123 456,50 Kč",
        "1.234565E+05",
    ],
)
def test_amount_spelling_is_read(client, text):
    import_file(client, build_column_csv("Price", text))

    assert list_asset_values(Asset.price) == [Decimal("123456.50")]


def test_numeric_cells_are_read_as_the_spreadsheet_shows_them(client):
    import_file(client, build_xlsx([*TITLES, "Price"], [451207000001, "Pump", "ICU", 1.1 * 3]))

    assert list_asset_values(Asset.asset_no) == ["451207000001"]
    assert list_asset_values(Asset.price) == [Decimal("3.30")]


@pytest.mark.parametrize(
    ("title", "value", "expected_code"),
    [
        ("Purchased", "31/02/2022", "invalid_date"),
        ("Purchased", "2022", "invalid_date"),
        ("Purchased", "1850-12-30", "invalid_date"),
        ("Price", "-5", "invalid_amount"),
        ("Price", "1.23E+06", "invalid_amount"),
        ("Price", "12k", "invalid_amount"),
        ("Price", "0.125", "invalid_amount"),
        ("Price", "9" * 40, "invalid_amount"),
        ("Status", "On loan", "unknown_status"),
        ("High risk", "Maybe", "invalid_boolean"),
        ("Model", "x" * 201, "too_long"),
        ("Model", "#REF!", "spreadsheet_error"),
        ("Model", "VP\x00" + "7" * 100, "invalid_text"),
        ("Barcode", "4,51E+11", "scientific_notation"),
    ],
)
def test_invalid_text_is_a_row_error(client, title, value, expected_code):
    job = import_file(client, build_column_csv(title, value))

    assert list_row_errors(job) == [(2, expected_code)]


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        (1234567890123456789, "scientific_notation"),
        (date(2022, 3, 4), "converted_to_date"),
        ("#DIV/0!", "spreadsheet_error"),
    ],
)
def test_serial_number_that_a_spreadsheet_converted_is_a_row_error(client, cell, expected_code):
    job = import_file(client, build_xlsx([*TITLES, "Serial"], ["EQ-1", "Pump", "ICU", cell]))

    assert list_row_errors(job) == [(2, expected_code)]


def test_unquoted_delimiter_is_a_row_error(client):
    job = import_file(client, build_csv(HEADER, "1,Bed,ICU", "2,Pump, volumetric,ICU"))

    assert list_row_errors(job) == [(3, "extra_cells")]


def test_status_column_applies_to_new_assets(client):
    import_file(client, build_column_csv("Status", "Disposed", "SPARE", ""))

    assert list_asset_values(Asset.status) == ["scrapped", "idle", "in_use"]


def test_new_asset_under_repair_arrives_out_of_service(client):
    import_file(client, build_column_csv("Status", "Under repair"))

    assert list_asset_values(Asset.status) == ["out_of_service"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Syringe pump", "infusion"),
        ("Défibrillateur / monitor", "resuscitation"),
        ("Bedside monitor", "monitoring"),
        ("Mobile X-ray", "imaging"),
        ("Portable suction unit", "other"),
    ],
)
def test_category_is_inferred_from_the_name(client, name, expected):
    import_file(client, build_csv(HEADER, f"EQ-1,{name},ICU"))

    assert list_asset_values(Asset.asset_category) == [expected]


def test_category_column_overrides_the_name(client):
    import_file(client, build_csv(f"{HEADER},Category", "EQ-1,Syringe pump,ICU,Laboratory"))

    assert list_asset_values(Asset.asset_category) == ["laboratory"]


def test_number_whose_zeros_are_only_a_cell_format_is_a_row_error(client):
    workbook = build_workbook(Assets=[TITLES, [417, "Pump", "ICU"], [10417, "Bed", "ICU"]])
    workbook["Assets"]["A2"].number_format = "00000"

    job = import_file(client, save_workbook(workbook))

    assert list_row_errors(job) == [(2, "leading_zeros_not_stored")]
