"""A ticket's repair record. A draft and a complete record share the same columns and parts."""

from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import delete, select

from wardfix.common.database import db
from wardfix.common.errors import InvalidInputError
from wardfix.common.fields import MAX_AMOUNT
from wardfix.common.schemas import convert_to_camel_case
from wardfix.settings.queries import get_settings
from wardfix.tickets.models import Part, Ticket
from wardfix.tickets.schemas import RecordedRepairSchema

REQUIRED_FIELD_NAMES = ("fault_category", "work_done", "labor_hours")
SCALAR_FIELD_NAMES = (*REQUIRED_FIELD_NAMES, "repair_outcome")
EMPTY_REPAIR: Mapping[str, Any] = {**dict.fromkeys(SCALAR_FIELD_NAMES), "parts": []}


def update_repair(ticket: Ticket, repair: Mapping[str, Any]) -> None:
    """Overwrite the fields that `repair` holds and keep the others."""
    if "parts" in repair:
        replace_parts(ticket, repair["parts"])
    for field_name in SCALAR_FIELD_NAMES:
        if field_name in repair:
            setattr(ticket, field_name, repair[field_name])


def replace_parts(ticket: Ticket, parts: Sequence[Mapping[str, Any]]) -> None:
    total_cost = calculate_total_cost(parts)
    if total_cost > MAX_AMOUNT:
        raise InvalidInputError({"repair.parts": [f"Total cost must be at most {MAX_AMOUNT}."]})
    db.session.execute(delete(Part).where(Part.ticket_id == ticket.id))
    db.session.add_all(
        Part(ticket_id=ticket.id, position=position, **part) for position, part in enumerate(parts)
    )
    ticket.total_cost = total_cost


def calculate_total_cost(parts: Iterable[Mapping[str, Any]]) -> Decimal:
    return sum((part["qty"] * part["unit_cost"] for part in parts), Decimal(0))


def require_complete_repair(ticket: Ticket) -> None:
    field_errors = {
        f"repair.{convert_to_camel_case(field_name)}": ["Required for a complete repair record."]
        for field_name in REQUIRED_FIELD_NAMES
        if getattr(ticket, field_name) is None
    }
    if field_errors:
        raise InvalidInputError(field_errors)


def list_parts(ticket: Ticket) -> Sequence[Part]:
    statement = select(Part).where(Part.ticket_id == ticket.id).order_by(Part.position)
    return db.session.scalars(statement).all()


def serialize_repair(ticket: Ticket, parts: Iterable[Part]) -> dict[str, Any]:
    """Return the copy of the record that a `repaired` event keeps, with the limit that applies."""
    repair: dict[str, Any] = RecordedRepairSchema().dump(
        {
            **{field_name: getattr(ticket, field_name) for field_name in SCALAR_FIELD_NAMES},
            "parts": parts,
            "total_cost": ticket.total_cost,
            "approval_cost_limit": get_settings().approval_cost_limit,
        }
    )
    return repair
