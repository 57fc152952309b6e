from urllib.parse import quote

import pypdfium2
import pytest
import zxingcpp

from tests.inventory.support import (
    build_column_csv,
    import_file,
)
from tests.support.client import create_client
from tests.support.factories import AssetFactory
from wardfix.inventory.labels import queries
from wardfix.inventory.labels.stock import LABEL_STOCKS

PIXELS_PER_POINT = 300 / 72
QR_CODE = zxingcpp.BarcodeFormat.QRCode
CODE_128 = zxingcpp.BarcodeFormat.Code128


def download_labels(client, **query):
    response = client.get("/assets/labels", query_string=query)
    assert response.mimetype == "application/pdf", response.json
    return pypdfium2.PdfDocument(response.data)


def render_page(page):
    return page.render(scale=PIXELS_PER_POINT).to_pil().convert("L")


def decode_page(page):
    return {(code.format, code.text) for code in zxingcpp.read_barcodes(render_page(page))}


def extract_text(page):
    return " ".join(page.get_textpage().get_text_bounded().split())


@pytest.mark.parametrize("paper_size", ["a4", "letter"])
@pytest.mark.parametrize("asset_no", ["00417", "ICU/2022/0017 b", "036000291452"])
def test_both_codes_resolve_to_the_asset(client, asset_no, paper_size):
    asset = AssetFactory(asset_no=asset_no)
    AssetFactory()

    [page] = download_labels(client, assetId=asset.id, paperSize=paper_size)

    codes = decode_page(page)
    assert {code_format for code_format, _ in codes} == {QR_CODE, CODE_128}
    for _, text in codes:
        match = client.get(f"/assets/by-code/{quote(text, safe='')}").json
        assert (match["id"], match["matchType"]) == (str(asset.id), "exact")


@pytest.mark.parametrize("paper_size", ["a4", "letter"])
def test_qr_code_keeps_its_quiet_zone(client, paper_size):
    AssetFactory(asset_no="EQ-1", name="W" * 200)
    image = render_page(download_labels(client, paperSize=paper_size)[0])
    position = zxingcpp.read_barcode(image, formats=QR_CODE).position
    start, end = position.top_left, position.bottom_right
    # Four of the symbol's 21 modules, less a pixel or two of anti-aliasing.
    margin = (end.x - start.x) * 4 // 21 - 2

    image.paste(255, (start.x - 2, start.y - 2, end.x + 2, end.y + 2))

    area = image.crop((start.x - margin, start.y - margin, end.x + margin, end.y + margin))
    assert area.getextrema() == (255, 255)


def test_longest_code_128_keeps_its_quiet_zone_on_the_label(client):
    AssetFactory(asset_no="A" * 20)
    image = render_page(download_labels(client)[0])
    position = zxingcpp.read_barcode(image, formats=CODE_128).position
    label_left, _ = LABEL_STOCKS["a4"].get_label_origin(0)

    module_width = (position.top_right.x - position.top_left.x) / (20 * 11 + 35)

    assert position.top_left.x - label_left * PIXELS_PER_POINT >= 10 * module_width


@pytest.mark.parametrize("asset_no", ["设备-001", "Año-7", "LONG-" * 40])
def test_number_that_code_128_cannot_hold_gets_only_a_qr_code(client, asset_no):
    AssetFactory(asset_no=asset_no)

    assert decode_page(download_labels(client)[0]) == {(QR_CODE, asset_no)}


@pytest.mark.parametrize(
    "name", ["Défibrillateur <b>", "Дефибриллятор", "输液泵 VP-700", "제세동기"]
)
def test_label_shows_number_and_name(client, name):
    AssetFactory(asset_no="EQ-1", name=name)

    assert extract_text(download_labels(client)[0]) == f"EQ-1 {name}"


def test_script_without_a_font_becomes_an_ellipsis(client):
    AssetFactory(asset_no="EQ-1", name="VP-700 مضخة حقن")

    assert extract_text(download_labels(client)[0]) == "EQ-1 VP-700 …"


def test_long_name_ends_in_an_ellipsis(client):
    AssetFactory(name="Volumetric infusion pump " * 8)

    assert extract_text(download_labels(client)[0]).endswith("…")


def test_department_labels_continue_on_further_pages(client, ward):
    assets = AssetFactory.create_batch(22, department=ward)
    AssetFactory()

    pages = download_labels(client, departmentId=ward.id)

    assert [decode_page(page) for page in pages] == [
        {
            (code_format, asset.asset_no)
            for asset in page_assets
            for code_format in (QR_CODE, CODE_128)
        }
        for page_assets in (assets[:21], assets[21:])
    ]


def test_department_labels_leave_out_scrapped_assets(client, ward, asset):
    AssetFactory(department=ward, status="scrapped")

    [page] = download_labels(client, departmentId=ward.id)

    assert {text for _code_format, text in decode_page(page)} == {asset.asset_no}


def test_start_position_skips_used_labels(client):
    AssetFactory.create_batch(2)

    assert len(download_labels(client, startPosition=21)) == 2


def test_start_position_past_the_sheet_is_refused(client):
    assert list(client.get("/assets/labels?startPosition=22").json["fieldErrors"]) == [
        "startPosition"
    ]


def test_asset_of_another_department_has_no_label(other_ward_nurse, asset):
    response = create_client(other_ward_nurse).get(f"/assets/labels?assetId={asset.id}")

    assert (response.status_code, response.json["code"]) == (404, "asset_not_found")


def test_search_past_the_label_limit_is_refused(client):
    import_file(client, build_column_csv("Model", *["VP-700"] * (queries.MAX_LABEL_COUNT + 1)))

    response = client.get("/assets/labels?q=pump")

    assert (response.status_code, response.json["code"]) == (413, "too_many_labels")
