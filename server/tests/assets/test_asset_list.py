import pytest

from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory, TicketFactory
from wardfix.assets.models import AssetStatus


def list_asset_numbers(user, **query):
    response = create_client(user).get("/assets", query_string=query)
    return [item["assetNo"] for item in response.json["items"]]


def test_clinical_department_lists_only_its_own_assets(nurse, asset):
    AssetFactory()

    assert list_asset_numbers(nurse) == [asset.asset_no]


def test_department_filter_does_not_widen_visibility(other_ward_nurse, asset):
    assert list_asset_numbers(other_ward_nurse, departmentId=asset.department_id) == []


def test_equipment_staff_list_all_assets_by_name_then_number(engineer):
    for name, asset_no in [("Ventilator", "1"), ("Centrifuge", "3"), ("Centrifuge", "2")]:
        AssetFactory(name=name, asset_no=asset_no)

    assert list_asset_numbers(engineer) == ["2", "3", "1"]


def test_filters_by_department(engineer, asset):
    AssetFactory()

    assert list_asset_numbers(engineer, departmentId=asset.department_id) == [asset.asset_no]


def test_filters_by_status(engineer):
    AssetFactory()
    idle_asset = AssetFactory(status=AssetStatus.IDLE)

    assert list_asset_numbers(engineer, status="idle") == [idle_asset.asset_no]


@pytest.mark.parametrize(
    ("values", "query"),
    [
        ({"name": "Ventilator"}, "TILAT"),
        ({"asset_no": "EQ-00872"}, "eq-008"),
        ({"model": "VP-700"}, "vp-7"),
        ({"serial_no": "VX77120"}, "x771"),
        ({"location": "Theatre 2"}, "theatre 2"),
        ({"name": "Ventilator", "model": "Aero V8"}, " aero  vent "),
        ({"name": "Дефибриллятор"}, "ДЕФИБ"),
        ({"name": "输液泵"}, "液泵"),
        ({"name": "Mixer 50% oxygen"}, "%"),
        ({"model": "A_1"}, "_"),
        ({"model": "A\\1"}, "\\"),
    ],
)
def test_search_matches_text_literally_in_any_letter_case(engineer, values, query):
    AssetFactory()
    expected_asset = AssetFactory(**values)

    assert list_asset_numbers(engineer, q=query) == [expected_asset.asset_no]


def test_search_results_are_sorted_by_number(engineer):
    AssetFactory(name="Infusion pump", asset_no="2")
    AssetFactory(name="Syringe pump", asset_no="1")

    assert list_asset_numbers(engineer, q="pump") == ["1", "2"]


def test_row_carries_the_open_ticket_and_ignores_closed_ones(nurse, asset):
    TicketFactory(asset=asset, is_closed=True)
    ticket = TicketFactory(asset=asset)

    [row] = create_client(nurse).get("/assets").json["items"]

    assert row["openTicketId"] == str(ticket.id)


def test_pages_cover_assets_of_one_name_exactly_once(engineer):
    expected_numbers = [asset.asset_no for asset in AssetFactory.create_batch(5)]

    first_page = create_client(engineer).get("/assets?limit=3").json

    assert [item["assetNo"] for item in first_page["items"]] == expected_numbers[:3]
    assert list_asset_numbers(engineer, cursor=first_page["nextCursor"]) == expected_numbers[3:]


def test_list_costs_two_statements(engineer):
    TicketFactory.create_batch(5)
    client = create_client(engineer)

    with capture_statements() as statements:
        response = client.get("/assets?q=pump")

    assert len(response.json["items"]) == 5
    assert len(statements) == 2
