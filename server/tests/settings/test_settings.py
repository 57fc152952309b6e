import pytest

from tests.support.client import create_client


def test_every_user_reads_the_updated_settings(admin, nurse):
    body = {
        "hospitalName": "St Anne's",
        "approvalCostLimit": "1200.50",
        "currency": "EUR",
        "timeZone": "Europe/Dublin",
        "urgentAcceptTimeoutMinutes": 15,
    }

    create_client(admin).patch("/settings", json=body)

    assert create_client(nurse).get("/settings").json == body


def test_only_administrators_change_settings(equipment_approver):
    response = create_client(equipment_approver).patch("/settings", json={"currency": "EUR"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timeZone", "Europe/Unknown"),
        ("timeZone", "localtime"),
        ("currency", "ABC"),
        ("currency", "DEM"),
        ("approvalCostLimit", "1.005"),
        ("urgentAcceptTimeoutMinutes", 0),
        ("urgentAcceptTimeoutMinutes", 2**31),
        ("hospitalName", None),
    ],
)
def test_invalid_value_is_a_field_error(admin, field, value):
    response = create_client(admin).patch("/settings", json={field: value})

    assert list(response.json["fieldErrors"]) == [field]


def test_options_list_time_zones_and_named_currencies(admin):
    options = create_client(admin).get("/settings/options").json

    assert {"UTC", "Asia/Shanghai"} <= set(options["timeZones"])
    assert {"code": "EUR", "name": "Euro"} in options["currencies"]


def test_options_omit_time_zone_aliases(admin):
    assert "US/Alaska" not in create_client(admin).get("/settings/options").json["timeZones"]
