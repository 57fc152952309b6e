from collections import Counter
from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from tests.support.factories import AssetFactory, TicketFactory

END_TIME = datetime(2026, 11, 1, 12, tzinfo=UTC)


@pytest.mark.parametrize("day_count", [90, 366, 367, 1500])
def test_ranking_equals_the_sum_of_every_ticket(get_statistics, nurse, engineer, ward, day_count):
    random = Random(day_count)
    assets = AssetFactory.create_batch(16, department=ward)
    costs_by_asset_no = Counter()
    for _ in range(100):
        age_days = random.randrange(day_count * 3 // 2)
        ticket = TicketFactory(
            is_closed=True,
            asset=random.choice(assets),
            reporter=nurse,
            assignee=engineer,
            total_cost=random.randint(1, 99_999),
            closed_at=END_TIME - timedelta(days=age_days),
        )
        if age_days < day_count:
            costs_by_asset_no[ticket.asset.asset_no] += ticket.total_cost
    start_time = END_TIME - timedelta(days=day_count - 1)

    rows = get_statistics(startDate=start_time.date(), endDate=END_TIME.date())["costliestAssets"]

    assert [(row["assetNo"], row["totalCost"]) for row in rows] == [
        (asset_no, f"{cost:.2f}") for asset_no, cost in costs_by_asset_no.most_common(10)
    ]


def test_signed_off_repairs_are_ranked(get_statistics, ticket_driver, asset):
    for _ in range(2):
        ticket_driver.create_ticket("closed", asset)

    [row] = get_statistics()["costliestAssets"]

    assert (row["assetId"], row["ticketCount"]) == (str(asset.id), 2)
