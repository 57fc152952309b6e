from datetime import UTC, date, datetime, timedelta
from random import Random
from statistics import median

import pytest
from sqlalchemy import update

from tests.support.factories import TicketFactory, UserFactory
from wardfix.common.database import db
from wardfix.statistics.date_range import DateRange
from wardfix.statistics.monthly_totals import list_stored_months
from wardfix.statistics.tasks import store_monthly_totals
from wardfix.tickets.models import Ticket


def create_closed_ticket(closed_at, **fields):
    return TicketFactory(is_closed=True, closed_at=datetime.fromisoformat(closed_at), **fields)


def get_costs_by_month(statistics):
    return {row["month"]: row["totalCost"] for row in statistics["costByMonth"]}


@pytest.mark.parametrize("start_date", ["2026-07-01", "2026-07-15"])
def test_storing_months_changes_no_figure(get_statistics, start_date):
    for index, day in enumerate(["07-02", "07-20", "08-05", "10-01", "10-31", "11-03"]):
        create_closed_ticket(f"2026-{day}T12:00Z", total_cost=100 * index)
    expected_statistics = get_statistics(startDate=start_date)

    store_monthly_totals.run()

    assert get_statistics(startDate=start_date) == expected_statistics


def test_stored_month_is_not_summed_again(get_statistics):
    create_closed_ticket("2026-10-10T12:00Z", total_cost=100)
    store_monthly_totals.run()

    db.session.execute(update(Ticket).values(total_cost=1))

    assert get_statistics()["totalCost"] == "100.00"


def test_second_run_counts_nothing_twice(get_statistics):
    create_closed_ticket("2026-10-10T12:00Z")

    store_monthly_totals.run()
    store_monthly_totals.run()

    assert get_statistics()["ticketCount"] == 1


@pytest.mark.parametrize(
    ("day", "expected_months"),
    [(1, set()), (2, {DateRange(date(2026, 11, 1), date(2026, 11, 30))})],
)
def test_month_is_stored_a_day_after_its_end(time_machine, day, expected_months):
    create_closed_ticket("2026-11-10T12:00Z")
    time_machine.move_to(datetime(2026, 12, day, 12, tzinfo=UTC))

    store_monthly_totals.run()

    assert list_stored_months() == expected_months


@pytest.mark.parametrize("is_stored_again", [False, True])
def test_new_time_zone_moves_a_ticket_between_months(get_statistics, settings, is_stored_again):
    settings.time_zone = "UTC"
    create_closed_ticket("2026-09-30T23:30Z", total_cost=100)
    store_monthly_totals.run()

    settings.time_zone = "Asia/Tokyo"
    if is_stored_again:
        store_monthly_totals.run()

    statistics = get_statistics(startDate="2026-09-01", endDate="2026-10-31")
    assert get_costs_by_month(statistics) == {"2026-09": "0.00", "2026-10": "100.00"}


def test_ward_approver_does_not_get_the_hospital_totals(get_statistics, asset, ward):
    create_closed_ticket("2026-10-10T12:00Z", asset=asset)
    create_closed_ticket("2026-10-10T12:00Z")

    store_monthly_totals.run()

    assert get_statistics(UserFactory(department=ward, roles=["approver"]))["ticketCount"] == 1


@pytest.mark.parametrize("ticket_count", [1, 2, 15, 16])
def test_median_is_exact_across_stored_and_current_months(get_statistics, asset, ticket_count):
    random = Random(ticket_count)
    durations = [2 * round(10 ** random.uniform(0, 6)) for _ in range(ticket_count)]
    for seconds in durations:
        closed_at = datetime(2026, random.randint(8, 11), 10, tzinfo=UTC)
        created_at = closed_at - timedelta(seconds=seconds)
        TicketFactory(is_closed=True, asset=asset, created_at=created_at, closed_at=closed_at)

    store_monthly_totals.run()

    assert get_statistics()["medianAcceptSeconds"] == median(durations)
