from datetime import UTC, date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import hypothesis
import pytest
from hypothesis import strategies
from sqlalchemy import delete, event, update

from tests.support.factories import AssetFactory, EngineerFactory, TicketFactory
from wardfix.common.database import db
from wardfix.statistics.models import MonthlyTotal
from wardfix.statistics.monthly_totals import store_ended_months
from wardfix.tickets.models import FaultCategory, Ticket

TIME_ZONES = strategies.sampled_from(
    ["UTC", "America/New_York", "Asia/Kolkata", "Pacific/Auckland"]
)
AMOUNTS = strategies.decimals(0, 99999, places=2)


def build_ticket_strategy(assets, engineers):
    return strategies.fixed_dictionaries(
        {
            "asset": strategies.sampled_from(assets),
            "assignee": strategies.sampled_from(engineers),
            "fault_category": strategies.sampled_from(FaultCategory),
            "total_cost": AMOUNTS,
            "labor_hours": AMOUNTS,
            "closed_at": strategies.builds(
                datetime.combine,
                strategies.dates(date(2026, 1, 1), date(2026, 4, 30)),
                strategies.times(timezones=strategies.just(UTC)),
            ),
        }
    )


def sum_field(rows, field):
    return sum(Decimal(row[field]) for row in rows)


def assert_totals(statistics, tickets):
    for key in ("costByMonth", "costByDepartment", "workloadByEngineer", "faultsByCategory"):
        assert (
            sum_field(statistics[key], "ticketCount") == statistics["ticketCount"] == len(tickets)
        )
    for rows in ([statistics], statistics["costByMonth"], statistics["costByDepartment"]):
        assert sum_field(rows, "totalCost") == sum_field(tickets, "total_cost")
    for rows in ([statistics], statistics["workloadByEngineer"]):
        assert sum_field(rows, "laborHours") == sum_field(tickets, "labor_hours")


@pytest.mark.parametrize("are_months_stored", [False, True])
def test_each_breakdown_sums_to_the_same_total(get_statistics, settings, nurse, are_months_stored):
    ticket_strategy = build_ticket_strategy(
        AssetFactory.create_batch(3), EngineerFactory.create_batch(3)
    )

    @hypothesis.seed(690123)
    @hypothesis.settings(max_examples=30, deadline=None, database=None)
    @hypothesis.given(
        tickets=strategies.lists(ticket_strategy, max_size=12),
        time_zone=TIME_ZONES,
        start_date=strategies.dates(date(2026, 1, 1), date(2026, 2, 28)),
        end_date=strategies.dates(date(2026, 2, 28), date(2026, 4, 30)),
    )
    def check_totals(tickets, time_zone, start_date, end_date):
        db.session.execute(delete(Ticket))
        db.session.execute(delete(MonthlyTotal))
        settings.time_zone = time_zone
        for ticket in tickets:
            TicketFactory(is_closed=True, reporter=nurse, **ticket)
        if are_months_stored:
            store_ended_months()
        expected_tickets = [
            ticket
            for ticket in tickets
            if start_date <= ticket["closed_at"].astimezone(ZoneInfo(time_zone)).date() <= end_date
        ]

        assert_totals(get_statistics(startDate=start_date, endDate=end_date), expected_tickets)

    check_totals()


def test_breakdowns_agree_despite_a_concurrent_write(get_statistics):
    TicketFactory(is_closed=True, total_cost=100)

    def increase_cost(_connection, _cursor, statement, *_arguments):
        if "FROM tickets" in statement:
            with db.engine.begin() as connection:
                connection.execute(update(Ticket).values(total_cost=Ticket.total_cost + 1))

    event.listen(db.engine, "after_cursor_execute", increase_cost)
    try:
        statistics = get_statistics()
    finally:
        event.remove(db.engine, "after_cursor_execute", increase_cost)

    assert statistics["totalCost"] == statistics["costByDepartment"][0]["totalCost"] == "100.00"
    assert statistics["costliestAssets"][0]["totalCost"] == "100.00"
