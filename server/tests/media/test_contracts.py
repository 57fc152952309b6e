import pytest

from tests.support.client import create_client
from tests.support.database import capture_statements
from tests.support.factories import AssetFactory
from tests.support.images import upload_document


@pytest.fixture(autouse=True)
def contract_documents(admin, ward):
    pump = AssetFactory(asset_no="EQ-1", department=ward)
    ventilator = AssetFactory(asset_no="EQ-2", name="Ventilator")
    client = create_client(admin)
    for asset, contract_no in [
        (ventilator, "SC-100"),
        (pump, "sc-100"),
        (pump, "SC-100"),
        (ventilator, "SC-200"),
        (pump, ""),
        (pump, ""),
    ]:
        upload_document(client, asset, docType="contract", contractNo=contract_no)
    upload_document(client, pump, docType="invoice", contractNo="SC-100")


def summarize_contracts(user, **query):
    """Return each listed contract as (number, asset numbers, document count)."""
    items = create_client(user).get("/contracts", query_string=query).json["items"]
    return [
        (item["contractNo"], [asset["assetNo"] for asset in item["assets"]], len(item["documents"]))
        for item in items
    ]


def test_contract_documents_are_grouped_by_number_in_any_letter_case(engineer):
    assert summarize_contracts(engineer) == [
        ("SC-100", ["EQ-1", "EQ-2"], 3),
        ("SC-200", ["EQ-2"], 1),
        (None, ["EQ-1"], 2),
    ]


def test_unnumbered_documents_of_different_assets_stay_separate(admin):
    upload_document(create_client(admin), AssetFactory(asset_no="EQ-3"), docType="contract")

    assert (None, ["EQ-3"], 1) in summarize_contracts(admin)


def test_clinical_department_sees_only_the_documents_of_its_own_assets(nurse):
    assert summarize_contracts(nurse) == [("sc-100", ["EQ-1"], 2), (None, ["EQ-1"], 2)]


def test_covered_asset_has_the_fields_that_the_upload_form_needs(admin, ward):
    asset = AssetFactory(department=ward, model="VP-700", location="Room 12")
    client = create_client(admin)
    upload_document(client, asset, docType="contract", contractNo="SC-300")

    [contract] = client.get("/contracts?q=SC-300").json["items"]

    expected = {"model": "VP-700", "location": "Room 12", "departmentId": str(ward.id)}
    assert contract["assets"][0].items() >= expected.items()


def test_search_matches_the_contract_number(engineer):
    assert summarize_contracts(engineer, q="c-2") == [("SC-200", ["EQ-2"], 1)]


def test_search_by_asset_returns_whole_contracts(engineer):
    assert summarize_contracts(engineer, q="ventil") == [
        ("SC-100", ["EQ-1", "EQ-2"], 3),
        ("SC-200", ["EQ-2"], 1),
    ]


def test_search_omits_contracts_without_a_matching_asset(engineer, search_term):
    contracts = summarize_contracts(engineer, q=search_term)

    assert [contract_no for contract_no, _, _ in contracts] == ["SC-100", None]


def test_search_does_not_match_another_departments_assets(nurse):
    assert summarize_contracts(nurse, q="ventil") == []


def test_paging_never_splits_a_contract(engineer):
    first_page = create_client(engineer).get("/contracts?limit=1").json

    remaining_contracts = summarize_contracts(engineer, cursor=first_page["nextCursor"])

    assert [len(item["documents"]) for item in first_page["items"]] == [3]
    assert remaining_contracts == [("SC-200", ["EQ-2"], 1), (None, ["EQ-1"], 2)]


def test_search_continues_after_its_cursor(admin):
    upload_document(create_client(admin), AssetFactory(), docType="contract", contractNo="SC-300")
    first_page = create_client(admin).get("/contracts?q=sc-&limit=2").json

    contracts = summarize_contracts(admin, q="sc-", limit=1, cursor=first_page["nextCursor"])

    assert [contract_no for contract_no, _, _ in contracts] == ["SC-300"]


def test_list_costs_three_statements(engineer):
    client = create_client(engineer)

    with capture_statements() as statements:
        response = client.get("/contracts")

    assert len(response.json["items"]) == 3
    assert len(statements) == 3
