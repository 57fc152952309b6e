from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.client import create_client
from tests.support.factories import TicketFactory
from wardfix.statistics import export
from wardfix.tickets.models import FaultCategory


def download_workbook(user):
    with create_client(user).get("/stats/export") as response:
        return load_workbook(BytesIO(response.data))


def read_rows(sheet):
    titles, *rows = sheet.values
    return [dict(zip(titles, row, strict=True)) for row in rows]


def test_figures_are_numeric_cells(admin, asset):
    TicketFactory.create_batch(2, is_closed=True, asset=asset, total_cost="150.25")

    workbook = download_workbook(admin)

    assert dict(workbook["Summary"].values)["Repair cost"] == 300.5
    assert read_rows(workbook["Cost by department"]) == [
        {"Department": "Cardiology", "Closed tickets": 2, "Repair cost": 300.5}
    ]


def test_instants_are_date_cells_in_the_hospital_time_zone(admin, settings):
    settings.time_zone = "Asia/Tokyo"
    TicketFactory(is_closed=True)

    [row] = read_rows(download_workbook(admin)["Closed tickets"])

    assert row["Closed"].isoformat() == "2026-11-20T21:00:00"


def test_enum_values_are_written_as_labels(admin):
    TicketFactory(is_closed=True, fault_category=FaultCategory.USER_ERROR)

    [row] = read_rows(download_workbook(admin)["Closed tickets"])

    assert row["Fault category"] == "User error"


@pytest.mark.parametrize("text", ["=1+1", "{=1+1}", "https://hospital.example", "007", "输液泵"])
def test_user_text_stays_text(admin, text):
    TicketFactory(is_closed=True, description=text, asset__name=text, total_cost=1)

    workbook = download_workbook(admin)

    cells = [cell for sheet in workbook for row in sheet for cell in row if cell.value == text]
    assert [(cell.data_type, cell.hyperlink) for cell in cells] == [("s", None)] * 3


def test_department_exports_only_its_closed_tickets(ward_approver, asset):
    ticket = TicketFactory(is_closed=True, asset=asset)
    TicketFactory(asset=asset)
    TicketFactory(is_closed=True)

    rows = read_rows(download_workbook(ward_approver)["Closed tickets"])

    assert [row["Ticket"] for row in rows] == [ticket.ticket_number]


def test_empty_range_exports_zero_figures(admin):
    workbook = download_workbook(admin)

    assert dict(workbook["Summary"].values)["Closed tickets"] == 0
    assert read_rows(workbook["Closed tickets"]) == []


def test_too_many_tickets_are_refused_with_the_limit(admin, monkeypatch):
    monkeypatch.setattr(export, "MAX_EXPORTED_TICKET_COUNT", 2)
    TicketFactory.create_batch(3, is_closed=True)

    response = create_client(admin).get("/stats/export")

    assert (response.status_code, response.json["code"]) == (422, "too_many_tickets")
    assert "at most 2 closed tickets" in response.json["message"]
