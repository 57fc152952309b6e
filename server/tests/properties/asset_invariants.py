"""What holds between an asset and its tickets, requests and plan. Each is its API response."""

from decimal import Decimal

from tests.support.ticket_invariants import ASSIGNED_STATUSES, FINAL_STATUSES


def assert_asset_status(asset, tickets, requests):
    """`tickets` and `requests` are in order of creation."""
    open_tickets = [ticket for ticket in tickets if ticket["status"] not in FINAL_STATUSES]
    outcomes = [ticket["repairOutcome"] for ticket in tickets if ticket["status"] == "closed"]
    if list_requests(requests, "scrap", "approved"):
        assert (asset["status"], open_tickets) == ("scrapped", [])
    elif open_tickets:
        assert asset["status"] == "under_repair"
        assert [ticket["departmentId"] for ticket in open_tickets] == [asset["departmentId"]]
    elif outcomes[-1:] == ["beyond_repair"]:
        assert asset["status"] == "out_of_service"
    else:
        assert asset["status"] in ("in_use", "idle")


def assert_asset_department(asset, requests, first_department_id):
    transfers = list_requests(requests, "transfer", "approved")
    assert asset["departmentId"] == (
        transfers[-1]["toDeptId"] if transfers else first_department_id
    )


def assert_pending_requests(asset, requests):
    pending_types = [request["type"] for request in requests if request["status"] == "pending"]
    assert len(pending_types) <= (0 if asset["status"] == "scrapped" else 1)
    if asset["status"] == "out_of_service":
        assert "transfer" not in pending_types


def assert_history_ends_at_status(asset):
    statuses = [
        change["newValue"]
        for event in asset["events"]["items"]
        for change in event["changes"]
        if change["field"] == "status"
    ]
    assert asset["status"] == (statuses[0] if statuses else "in_use")


def assert_open_tasks(asset, open_tasks, active_engineer_ids):
    """The asset has one plan, which only scrapping ends."""
    assert len(open_tasks) == (0 if asset["status"] == "scrapped" else 1)
    assert {task["assigneeId"] for task in open_tasks} <= {None, *active_engineer_ids}


def assert_assignee_is_active(ticket, active_engineer_ids):
    if ticket["status"] in ASSIGNED_STATUSES:
        assert ticket["assigneeId"] in active_engineer_ids


def assert_cost_matches_parts(ticket):
    expected_cost = sum(part["qty"] * Decimal(part["unitCost"]) for part in ticket["parts"])
    assert Decimal(ticket["totalCost"]) == expected_cost


def assert_no_self_review(ticket):
    repairer_id = None
    for event in ticket["events"]:
        if event["type"] == "repaired":
            repairer_id = event["actorId"]
        elif event["type"] in ("approved", "signed_off"):
            assert event["actorId"] != repairer_id


def list_requests(requests, request_type, status):
    return [item for item in requests if (item["type"], item["status"]) == (request_type, status)]
