from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.factories import TicketFactory


def get_monthly_costs(statistics):
    return [(month["month"], month["totalCost"]) for month in statistics["costByMonth"]]


def test_default_range_is_twelve_calendar_months(get_statistics):
    statistics = get_statistics()

    assert (statistics["startDate"], statistics["endDate"]) == ("2025-12-01", "2026-11-20")
    assert len(statistics["costByMonth"]) == 12


@pytest.mark.parametrize("time_zone", ["Asia/Shanghai", "Asia/Kathmandu", "America/Los_Angeles"])
def test_months_end_at_local_midnight(get_statistics, settings, time_zone):
    settings.time_zone = time_zone
    zone = ZoneInfo(time_zone)
    TicketFactory(
        is_closed=True, total_cost=3, closed_at=datetime(2026, 1, 31, 23, 30, tzinfo=zone)
    )
    TicketFactory(is_closed=True, total_cost=7, closed_at=datetime(2026, 3, 1, 0, 30, tzinfo=zone))

    statistics = get_statistics(startDate="2026-01-31", endDate="2026-03-01")

    assert get_monthly_costs(statistics) == [
        ("2026-01", "3.00"),
        ("2026-02", "0.00"),
        ("2026-03", "7.00"),
    ]


@pytest.mark.parametrize(
    ("day", "closed_at", "expected_count"),
    [
        ("2026-03-08", "2026-03-07T23:59:59-05:00", 0),
        ("2026-03-08", "2026-03-08T00:00:00-05:00", 1),
        ("2026-03-08", "2026-03-08T23:59:59-04:00", 1),
        ("2026-03-08", "2026-03-09T00:00:00-04:00", 0),
        ("2026-11-01", "2026-11-01T00:00:00-04:00", 1),
        ("2026-11-01", "2026-11-01T23:59:59-05:00", 1),
        ("2026-11-01", "2026-11-02T00:00:00-05:00", 0),
    ],
)
def test_day_follows_a_daylight_saving_change(
    get_statistics, settings, day, closed_at, expected_count
):
    settings.time_zone = "America/New_York"
    TicketFactory(is_closed=True, closed_at=datetime.fromisoformat(closed_at))

    assert get_statistics(startDate=day, endDate=day)["ticketCount"] == expected_count


def test_longest_range_has_120_months(get_statistics):
    assert len(get_statistics(startDate="2016-12-01")["costByMonth"]) == 120
    assert get_statistics(startDate="2016-11-30")["code"] == "range_too_long"


@pytest.mark.parametrize("start_date", ["2026-11-21", "0001-01-01", "yesterday"])
def test_invalid_start_date_is_named(get_statistics, start_date):
    assert list(get_statistics(startDate=start_date)["fieldErrors"]) == ["startDate"]
