from datetime import UTC, datetime

from tests.support.client import create_client
from tests.support.factories import TicketFactory


def test_department_shows_the_cost_of_its_tickets_closed_this_month(admin, ward, time_machine):
    time_machine.move_to(datetime(2026, 6, 15, 9, tzinfo=UTC))
    TicketFactory(is_closed=True, asset__department=ward, total_cost=300)
    TicketFactory(is_closed=True, asset__department=ward, total_cost=700)

    statistics = create_client(admin).get("/stats?startDate=2026-06-01&endDate=2026-06-30").json

    [department] = statistics["costByDepartment"]
    [month] = statistics["costByMonth"]
    assert (department["departmentId"], department["totalCost"]) == (str(ward.id), "1000.00")
    assert (month["month"], month["totalCost"]) == ("2026-06", "1000.00")
