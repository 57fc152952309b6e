from urllib.parse import quote

import pytest
import requests
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from tests.support.client import create_client
from tests.support.factories import AssetFactory, TicketFactory
from tests.support.processes import run_gunicorn
from tests.support.remote_clients import REQUEST_TIMEOUT_SECONDS
from wardfix.assets.models import AssetStatus
from wardfix.tickets.models import TicketStatus

GROUP_SEPARATOR = "\x1d"
INVENTORY = [
    {"asset_no": "EQ-00872", "barcode": "690123"},
    {"asset_no": "EQ-00100", "barcode": "036000291452"},
    {"asset_no": "EQ-00101", "barcode": "042100005264"},
    {"asset_no": "EQ-00102", "barcode": "https://tags.example.org//t/9?v=2"},
    {"asset_no": "EQ-00214", "serial_no": "VX77120"},
    {"asset_no": "4417"},
    {"asset_no": "0052"},
    {"asset_no": "052"},
    {"asset_no": "ICU/2021/07"},
    {"asset_no": "/B//7/"},
]


def scan_code(client, code):
    return client.get(f"/assets/by-code/{quote(code, safe='')}")


@pytest.fixture
def client(nurse, ward):
    for values in INVENTORY:
        AssetFactory(department=ward, **values)
    return create_client(nurse)


@pytest.mark.parametrize(
    ("code", "expected_asset_no"),
    [
        ("690123", "EQ-00872"),
        (" eq-00872\r\n", "EQ-00872"),
        ("]Q1EQ-00872", "EQ-00872"),
        ("036000291452", "EQ-00100"),
        ("0036000291452", "EQ-00100"),
        ("00036000291452", "EQ-00100"),
        ("]E00036000291452", "EQ-00100"),
        ("https://tags.example.org//t/9?v=2", "EQ-00102"),
        ("ICU/2021/07", "ICU/2021/07"),
        ("/B//7/", "/B//7/"),
        ("052", "052"),
    ],
)
def test_exact_match(client, code, expected_asset_no):
    body = scan_code(client, code).json

    assert (body["assetNo"], body["matchType"]) == (expected_asset_no, "exact")


@pytest.mark.parametrize(
    ("code", "expected_asset_no"),
    [
        ("vx77120", "EQ-00214"),
        ("]C1010950600013435221VX77120", "EQ-00214"),
        ("(01)09506000134352(21)VX77120", "EQ-00214"),
        ("(01) 09506000134352 (17) 280131 (10) LOT7 (21) VX77120", "EQ-00214"),
        ("(21)VX77120", "EQ-00214"),
        (f"]d201095060001343521728013110LOT7{GROUP_SEPARATOR}21VX77120", "EQ-00214"),
        (f"]Q3010950600013435221VX77120{GROUP_SEPARATOR}10LOT7", "EQ-00214"),
        (f"{GROUP_SEPARATOR}01095060001343521100000021VX77120", "EQ-00214"),
        ("https://id.example.org/01/09506000134352/10/LOT7/21/VX77120?17=280131", "EQ-00214"),
        ("]Q1https://id.example.org/01/09506000134352/21/VX77120/", "EQ-00214"),
        ("https://assets.example.org/tag/EQ-00214", "EQ-00214"),
        ("HTTPS://ASSETS.EXAMPLE.ORG//tag//eq-00214/?source=label#top", "EQ-00214"),
        ("https://assets.example.org/tag/ICU%2F2021%2F07", "ICU/2021/07"),
        ("https://assets.example.org/floor/01/4417", "4417"),
        ("00004417", "4417"),
        ("0000000004417", "4417"),
        ("36000291452", "EQ-00100"),
        ("04252614", "EQ-00101"),
    ],
)
def test_inferred_match(client, code, expected_asset_no):
    body = scan_code(client, code).json

    assert (body["assetNo"], body["matchType"]) == (expected_asset_no, "inferred")


@pytest.mark.parametrize(
    "code",
    [
        "010003600029145221UNKNOWN1",
        "]C10100036000291452",
        "(01)00036000291452",
        "(01)09506000134352(10)VX77120",
        "https://id.example.org/01/00036000291452",
        "https://id.example.org/01/036000291452/",
        "https://id.example.org/01/09506000134352/10/4417",
    ],
)
def test_product_code_or_lot_of_a_udi_selects_no_asset(client, code):
    assert scan_code(client, code).json["code"] == "asset_not_found"


@pytest.mark.parametrize(
    "code",
    ["EQ-%", "EQ-0087_", "21VX77120", "]C1", "(", "https://[", "https://a.example/%00", "²"],
)
def test_unknown_code_is_not_found(client, code):
    response = scan_code(client, code)

    assert (response.status_code, response.json["code"]) == (404, "asset_not_found")


def test_production_server_preserves_encoded_slashes(client, environment):
    path = f"/assets/by-code/{quote('https://tags.example.org//t/9?v=2', safe='')}"
    headers = {"Authorization": f"Bearer {client.access_token}"}

    with run_gunicorn(environment) as server:
        response = requests.get(server.url + path, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)

    assert response.json()["assetNo"] == "EQ-00102"


def test_digits_that_match_two_assets_are_ambiguous(client):
    response = scan_code(client, "52")

    assert (response.status_code, response.json["code"]) == (409, "ambiguous_code")


def test_serial_number_shared_with_another_department_is_ambiguous(client):
    AssetFactory(serial_no="VX77120")

    assert scan_code(client, "VX77120").json["code"] == "ambiguous_code"


def test_exact_match_precedes_a_serial_number(client, ward):
    AssetFactory(department=ward, serial_no="690123")

    assert scan_code(client, "690123").json["assetNo"] == "EQ-00872"


def test_another_departments_asset_is_refused_without_its_details(other_ward_nurse, asset):
    response = scan_code(create_client(other_ward_nurse), asset.asset_no)

    assert (response.status_code, response.json["code"]) == (403, "asset_in_other_department")
    assert response.json.keys() == {"code", "message"}


def test_equipment_staff_resolve_any_departments_asset(engineer, asset):
    assert scan_code(create_client(engineer), asset.asset_no).json["id"] == str(asset.id)


def test_scrapped_asset_resolves_with_its_status(client, ward):
    asset = AssetFactory(department=ward, status=AssetStatus.SCRAPPED)

    assert scan_code(client, asset.asset_no).json["status"] == "scrapped"


def test_reply_carries_the_open_ticket(client, nurse, engineer, asset):
    ticket = TicketFactory(
        asset=asset, reporter=nurse, assignee=engineer, status=TicketStatus.ACCEPTED
    )

    body = scan_code(client, asset.asset_no).json

    expected_fields = {
        "ticketNumber": ticket.ticket_number,
        "status": "accepted",
        "description": ticket.description,
        "reporterName": nurse.name,
        "assigneeId": str(engineer.id),
        "assigneeName": engineer.name,
        "createdAt": ticket.created_at.isoformat(),
    }
    assert body["openTicketId"] == str(ticket.id)
    assert expected_fields.items() <= body["openTicket"].items()


@pytest.mark.parametrize("code", [" ", "A\x00", "9" * 2001], ids=["blank", "nul", "too_long"])
def test_invalid_code_is_refused(client, code):
    assert scan_code(client, code).status_code == 422


@hypothesis_settings(
    max_examples=100, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(
    prefix=strategies.sampled_from(["]C1", "(", "01", "3", "7", "https://a.example/01/", "/"]),
    suffix=strategies.text() | strategies.text(f"0123456789()/%{GROUP_SEPARATOR}"),
)
def test_arbitrary_code_never_causes_a_server_error(client, prefix, suffix):
    assert scan_code(client, prefix + suffix).status_code in {200, 404, 409, 422}
