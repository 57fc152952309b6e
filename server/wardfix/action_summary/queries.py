"""Every phone polls this summary, so a list is read only when its count is above zero."""

from typing import Any

from sqlalchemy import RowMapping, exists, func, select

from wardfix.accounts.models import Department, Role, User
from wardfix.approvals.messages import count_waiting_requests, list_request_messages
from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.maintenance.counts import count_due_tasks
from wardfix.tickets.counts import count_ticket_views, list_action_items


def build_action_summary(actor: User) -> dict[str, Any]:
    ticket_counts = count_ticket_views(actor)
    has_tickets = ticket_counts.message_count > 0 or ticket_counts.pending_count > 0
    request_counts = count_waiting_requests(actor)
    request_count = request_counts.message_count
    hospital_state = fetch_hospital_state(actor)
    return {
        "message_count": ticket_counts.message_count + request_count,
        "pending_count": ticket_counts.pending_count,
        "approval_counts": {
            "repair": ticket_counts.repair_approval_count,
            "transfer": request_counts.transfer_approval_count,
            "scrap": request_counts.scrap_approval_count,
        },
        "maintenance_counts": count_due_tasks(actor),
        "asset_request_count": request_count,
        "asset_requests": list_request_messages(actor) if request_count else [],
        "ticket_action_items": list_action_items(actor) if has_tickets else [],
        "department_asset_count": hospital_state["department_asset_count"],
        "setup_progress": hospital_state if actor.has_role(Role.ADMIN) else None,
    }


def fetch_hospital_state(actor: User) -> RowMapping:
    """Return the department's asset count and the fields of `SetupProgressSchema`."""
    # A condition on status would replace the index-only scan with a read of every asset row.
    department_asset_count = select(func.count()).where(Asset.department_id == actor.department_id)
    statement = select(
        department_asset_count.label("department_asset_count"),
        exists().select_from(Asset).label("has_assets"),
        exists().where(~Department.is_equipment_dept).label("has_clinical_departments"),
        exists().where(User.id != actor.id).label("has_other_users"),
    )
    return db.session.execute(statement).mappings().one()
