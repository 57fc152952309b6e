"""The columns and derived fields that ticket lists and the ticket detail share."""

from typing import Any

from sqlalchemy import Select, case, select

from wardfix.accounts.models import User
from wardfix.accounts.names import select_department_name, select_user_name
from wardfix.accounts.permissions import build_department_filter
from wardfix.assets.models import Asset
from wardfix.tickets.access import build_state_columns, build_ticket_state
from wardfix.tickets.escalation import IS_TICKET_OVERDUE
from wardfix.tickets.models import Ticket
from wardfix.tickets.transitions import Action, find_available_transitions, get_required_action
from wardfix.tickets.waiting import MISSING_ROLE

SUMMARY_STATEMENT = select(
    Ticket.id,
    Ticket.ticket_number,
    Ticket.version,
    Ticket.urgency,
    Ticket.description,
    Ticket.asset_id,
    Asset.name.label("asset_name"),
    Asset.asset_no,
    Asset.asset_category,
    # After a transfer, the asset's location is inside another department.
    case((Asset.department_id == Ticket.department_id, Asset.location)).label("asset_location"),
    Ticket.department_id,
    select_department_name(Ticket.department_id).label("department_name"),
    Ticket.reporter_id,
    select_user_name(Ticket.reporter_id).label("reporter_name"),
    Ticket.assignee_id,
    select_user_name(Ticket.assignee_id).label("assignee_name"),
    Ticket.return_type,
    Ticket.return_reason,
    Ticket.work_done,
    Ticket.total_cost,
    Ticket.repair_outcome,
    Ticket.created_at,
    Ticket.status_changed_at,
    Ticket.closed_at,
    MISSING_ROLE.label("missing_role"),
    IS_TICKET_OVERDUE.label("is_overdue"),
).join(Ticket.asset)


def select_summaries(actor: User) -> Select[*tuple[Any, ...]]:
    """Select the tickets that `actor` can see. Pass each row to `build_summary`."""
    return SUMMARY_STATEMENT.add_columns(*build_state_columns(actor)).where(
        build_department_filter(actor, Ticket.department_id)
    )


def build_summary(row: dict[str, Any]) -> dict[str, Any]:
    transitions = find_available_transitions(build_ticket_state(row))
    signoff = transitions.get(Action.SIGNOFF)
    return {
        **row,
        "available_actions": list(transitions),
        "required_action": get_required_action(row["status"]),
        "is_signoff_note_required": signoff is not None and signoff.is_note_required,
    }
