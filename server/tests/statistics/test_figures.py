from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.client import create_client
from tests.support.factories import TicketFactory
from tests.support.maintenance_factories import PmTaskFactory
from wardfix.tickets.models import FaultCategory, TicketStatus


def test_open_and_cancelled_tickets_do_not_count(get_statistics):
    TicketFactory(total_cost=100)
    TicketFactory(total_cost=100, status=TicketStatus.CANCELLED)

    statistics = get_statistics()

    assert (statistics["ticketCount"], statistics["totalCost"]) == (0, "0.00")
    assert statistics["costByDepartment"] == statistics["costliestAssets"] == []
    assert statistics["medianAcceptSeconds"] is statistics["medianRepairSeconds"] is None


def test_workload_sums_tickets_and_hours_per_engineer(get_statistics, engineer):
    TicketFactory(is_closed=True)
    TicketFactory.create_batch(2, is_closed=True, assignee=engineer, labor_hours="1.25")

    assert get_statistics()["workloadByEngineer"][0] == {
        "engineerId": str(engineer.id),
        "engineerName": engineer.name,
        "ticketCount": 2,
        "laborHours": "2.50",
    }


def test_most_frequent_fault_category_is_first(get_statistics):
    TicketFactory(is_closed=True, fault_category=FaultCategory.ELECTRICAL)
    TicketFactory.create_batch(2, is_closed=True, fault_category=FaultCategory.USER_ERROR)

    assert get_statistics()["faultsByCategory"] == [
        {"faultCategory": "user_error", "ticketCount": 2},
        {"faultCategory": "electrical", "ticketCount": 1},
    ]


@pytest.mark.parametrize(
    ("durations", "expected_median"), [([5], 5), ([90, 1, 2], 2), ([90, 1, 4, 2], 3)]
)
def test_medians_count_from_the_report(get_statistics, durations, expected_median):
    created_at = datetime(2026, 11, 2, tzinfo=UTC)
    for duration in durations:
        TicketFactory(
            is_closed=True,
            created_at=created_at,
            accepted_at=created_at + timedelta(minutes=duration),
            repaired_at=created_at + timedelta(hours=duration),
        )

    statistics = get_statistics()

    assert statistics["medianAcceptSeconds"] == expected_median * 60
    assert statistics["medianRepairSeconds"] == expected_median * 3600


def test_ten_costliest_assets_are_ranked_by_summed_cost(get_statistics, asset):
    for cost in range(1, 12):
        TicketFactory(is_closed=True, total_cost=cost)
    TicketFactory.create_batch(2, is_closed=True, asset=asset, total_cost=6)

    assets = get_statistics()["costliestAssets"]

    assert [row["totalCost"] for row in assets] == [f"{cost}.00" for cost in range(12, 2, -1)]
    assert (assets[0]["assetId"], assets[0]["isVisible"]) == (str(asset.id), True)


def test_asset_without_cost_is_not_ranked(get_statistics):
    TicketFactory(is_closed=True, total_cost=0)

    assert get_statistics()["costliestAssets"] == []


@pytest.mark.parametrize(
    ("done_at", "expected_count"), [("2026-11-10T23:30-05:00", 1), ("2026-11-11T00:30-05:00", 0)]
)
def test_task_is_on_time_until_local_midnight(get_statistics, settings, done_at, expected_count):
    settings.time_zone = "America/New_York"
    PmTaskFactory(
        is_done=True, due_date=date(2026, 11, 10), done_at=datetime.fromisoformat(done_at)
    )

    assert get_statistics()["maintenance"] == {"taskCount": 1, "onTimeCount": expected_count}


@pytest.mark.parametrize(("day", "expected_count"), [(9, 0), (19, 1), (20, 0), (21, 0)])
def test_open_task_in_the_range_is_late_once_past_its_date(get_statistics, day, expected_count):
    PmTaskFactory(due_date=date(2026, 11, day))

    statistics = get_statistics(startDate="2026-11-10", endDate="2026-11-30")

    assert statistics["maintenance"] == {"taskCount": expected_count, "onTimeCount": 0}


def test_high_risk_maintenance_is_also_counted_separately(get_statistics):
    PmTaskFactory(is_done=True)
    PmTaskFactory(is_done=True, plan__asset__is_high_risk=True)
    PmTaskFactory(due_date=date(2026, 11, 1), plan__asset__is_high_risk=True)

    statistics = get_statistics()

    assert statistics["maintenance"] == {"taskCount": 3, "onTimeCount": 2}
    assert statistics["highRiskMaintenance"] == {"taskCount": 2, "onTimeCount": 1}


def test_only_equipment_approvers_see_other_departments(
    get_statistics, ward_approver, equipment_approver, asset
):
    TicketFactory(is_closed=True, asset=asset, total_cost=300)
    TicketFactory(is_closed=True, total_cost=700)
    PmTaskFactory(is_done=True)

    statistics = get_statistics(ward_approver)

    assert (statistics["departmentName"], statistics["totalCost"]) == ("Cardiology", "300.00")
    for key in ("costByDepartment", "workloadByEngineer", "faultsByCategory", "costliestAssets"):
        assert [row["ticketCount"] for row in statistics[key]] == [1]
    assert statistics["maintenance"]["taskCount"] == 0
    assert get_statistics(equipment_approver)["totalCost"] == "1000.00"


def test_cost_of_a_transferred_asset_stays_with_its_old_department(get_statistics, ward_approver):
    TicketFactory(is_closed=True, department_id=ward_approver.department_id, total_cost=300)

    [asset] = get_statistics(ward_approver)["costliestAssets"]

    assert (asset["totalCost"], asset["isVisible"]) == ("300.00", False)


@pytest.mark.parametrize("path", ["/stats", "/stats/export"])
def test_other_roles_are_refused(nurse, engineer, path):
    assert create_client(nurse).get(path).status_code == 403
    assert create_client(engineer).get(path).status_code == 403
