"""Drives tickets through the HTTP API. A `ticket` is the JSON body of a ticket response."""

from dataclasses import dataclass

from tests.support.client import create_client
from tests.support.factories import AssetFactory
from wardfix.accounts.models import User

COST_OVER_LIMIT = "5200.00"


def build_repair(unit_cost="120.00", **overrides):
    return {
        "faultCategory": "mechanical",
        "workDone": "Replaced the door latch.",
        "laborHours": "1.50",
        "parts": [{"name": "Door latch", "qty": 1, "unitCost": unit_cost}],
        **overrides,
    }


def build_report(asset, **overrides):
    return {
        "assetId": str(asset.id),
        "description": "Door latch does not close.",
        "urgency": "normal",
        **overrides,
    }


def post_report(user, asset, **overrides):
    return create_client(user).post("/tickets", json=build_report(asset, **overrides))


def report_ticket(user, asset, **overrides):
    response = post_report(user, asset, **overrides)
    assert response.status_code == 201, response.json
    return response.json


def post_action(user, ticket, action, **fields):
    body = {"type": action, "version": ticket["version"], **fields}
    return create_client(user).post(f"/tickets/{ticket['id']}/actions", json=body)


def apply_action(user, ticket, action, **fields):
    response = post_action(user, ticket, action, **fields)
    assert response.status_code == 200, response.json
    return response.json


def post_comment(user, ticket, note="Any news?", **fields):
    body = {"note": note, **fields}
    return create_client(user).post(f"/tickets/{ticket['id']}/comments", json=body)


def fetch_ticket(user, ticket):
    response = create_client(user).get(f"/tickets/{ticket['id']}")
    assert response.status_code == 200, response.json
    return response.json


def list_tickets(user, view, **filters):
    response = create_client(user).get("/tickets", query_string={"view": view, **filters})
    assert response.status_code == 200, response.json
    return response.json["items"]


def list_ticket_ids(user, view, **filters):
    return [item["id"] for item in list_tickets(user, view, **filters)]


@dataclass
class TicketDriver:
    """The users who take a ticket from its report to any status."""

    reporter: User
    admin: User
    engineer: User

    def create_ticket(self, status="submitted", asset=None, repair=None, **report_fields):
        """Report `asset`, by default a new one of the reporter's department."""
        asset = asset or AssetFactory(department=self.reporter.department)
        ticket = report_ticket(self.reporter, asset, **report_fields)
        return self.advance_ticket(ticket, status, repair)

    def advance_ticket(self, ticket, status, repair=None):
        if status == "cancelled":
            return apply_action(self.admin, ticket, "cancel", note="Reported by mistake.")
        if status == "awaiting_approval":
            repair = repair or build_repair(COST_OVER_LIMIT)
        steps = {
            "submitted": (self.admin, "dispatch", {"assigneeId": str(self.engineer.id)}),
            "dispatched": (self.engineer, "accept", {}),
            "accepted": (self.engineer, "start", {}),
            "in_repair": (self.engineer, "record", {"repair": repair or build_repair()}),
            "repaired": (self.reporter, "signoff", {}),
        }
        while ticket["status"] != status:
            user, action, fields = steps[ticket["status"]]
            ticket = apply_action(user, ticket, action, **fields)
        return ticket
