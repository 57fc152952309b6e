from datetime import date
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.inventory.support import (
    get_counts,
    import_file,
)
from tests.support.client import create_client
from tests.support.database import count_rows
from tests.support.factories import AssetFactory
from wardfix.assets.models import Asset, AssetCategory, AssetStatus


def export_rows(client, **filters):
    response = client.get("/assets/export", query_string=filters)
    return list(load_workbook(BytesIO(response.data))["Assets"].iter_rows(min_row=2))


def test_export_holds_the_current_search(client):
    AssetFactory(asset_no="EQ-1", name="Ventilator")
    AssetFactory(asset_no="EQ-2", name="Ventilator", status=AssetStatus.IDLE)
    AssetFactory(asset_no="EQ-3", status=AssetStatus.IDLE)

    assert [row[0].value for row in export_rows(client, q="vent", status="idle")] == ["EQ-2"]


def test_export_omits_other_departments(nurse, asset):
    AssetFactory()

    assert [row[0].value for row in export_rows(create_client(nurse))] == [asset.asset_no]


@pytest.mark.parametrize("name", ["=1+1", "{=SUM(A1)}", "00417", "https://hospital.example"])
def test_exported_text_stays_text(client, name):
    AssetFactory(name=name)

    [(_, cell, *_)] = export_rows(client)

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


def test_export_imports_back_unchanged(client):
    AssetFactory(
        asset_no="00417",
        barcode="036000291452",
        name='=Pump  "B" <输液泵> & _x0041_',
        model="N/A",
        serial_no="12345678901234567890",
        manufacturer="Veltra",
        location="Bay 1\nBed 2",
        purchase_date=date(2022, 3, 4),
        warranty_end=date(2199, 12, 31),
        price=Decimal("999999999.99"),
        is_high_risk=True,
    )
    AssetFactory(price=Decimal(0), purchase_date=date(1900, 1, 1))
    for status in AssetStatus:
        AssetFactory(status=status)
    for category in AssetCategory:
        AssetFactory(asset_category=category)

    job = import_file(client, client.get("/assets/export").data, createDepartments=False)

    assert (job["rowErrors"], job["ignoredChangeCount"]) == ([], 0)
    assert get_counts(job) == (0, 0, count_rows(Asset))
    assert all(column["field"] for column in job["columns"])
