"""The demo hospital's transfer and scrap requests, made by the server's own operations."""

from collections.abc import Callable
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from typing import Any, NamedTuple

import time_machine
from PIL import Image
from sqlalchemy import delete, exists, func, select

from demo_hospital.assets import WALKTHROUGH_BARCODE
from demo_hospital.documents import add_photo
from demo_hospital.documents_drawing import draw_rusted_frame_photo
from demo_hospital.people import get_department, get_user
from wardfix.accounts.models import User
from wardfix.approvals.models import AssetRequestAction, AssetRequestType
from wardfix.approvals.operations import apply_request_action, create_request
from wardfix.assets.history import change_asset_status
from wardfix.assets.models import Asset, AssetEvent, AssetStatus
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.media.models import OwnerType
from wardfix.notifications.models import OutboxMail
from wardfix.tickets.actions import ActionRequest, apply_ticket_action
from wardfix.tickets.models import FaultCategory, RepairOutcome, Ticket, Urgency
from wardfix.tickets.reports import report_fault
from wardfix.tickets.transitions import Action


class Resolution(NamedTuple):
    account_name: str
    action: AssetRequestAction
    note: str


class DemoRequest(NamedTuple):
    account_name: str
    device_name: str
    age: timedelta
    reason: str
    # None for a scrap request.
    target_name: str | None = None
    resolution: Resolution | None = None
    draw_photo: Callable[[Random], Image.Image] | None = None


RESOLUTION_DELAY = timedelta(hours=3, minutes=20)

DEMO_REQUESTS = (
    DemoRequest(
        "f.rahman",
        "Electric bed",
        timedelta(hours=5),
        "Extra bay opens on Monday.",
        "Emergency",
    ),
    DemoRequest(
        "g.okafor",
        "Patient monitor",
        timedelta(hours=3),
        "Spare since we closed two beds, and ICU is one monitor short.",
        "ICU",
    ),
    DemoRequest(
        "g.okafor",
        "Syringe pump",
        timedelta(days=12),
        "Oncology needs one more pump for the new day unit.",
        "Oncology",
        Resolution("h.lindqvist", AssetRequestAction.APPROVE, "Send the pole clamp with it."),
    ),
    DemoRequest(
        "g.okafor",
        "Defibrillator",
        timedelta(days=20),
        "Radiology has asked for one to keep beside the CT suite.",
        "Radiology",
        Resolution("h.lindqvist", AssetRequestAction.REJECT, "It backs up our crash trolley."),
    ),
    DemoRequest(
        "s.ortiz",
        "Ventilator",
        timedelta(days=8),
        "To cover the resuscitation room over the winter.",
        "Emergency",
        Resolution(
            "s.ortiz",
            AssetRequestAction.WITHDRAW,
            "We are full again and need it here.",
        ),
    ),
    DemoRequest(
        "g.okafor",
        "Electric bed",
        timedelta(hours=8),
        "The frame has rusted through at the head end and can no longer be cleaned properly.",
        draw_photo=draw_rusted_frame_photo,
    ),
    DemoRequest(
        "j.weber",
        "Centrifuge",
        timedelta(days=26),
        "The rotor has reached its cycle limit and the chamber is corroded.",
        resolution=Resolution("m.chen", AssetRequestAction.APPROVE, "Decontaminate it first."),
    ),
    DemoRequest(
        "l.whitfield",
        "ECG machine",
        timedelta(days=15),
        "The battery lasts only a few minutes.",
        resolution=Resolution("m.chen", AssetRequestAction.REJECT, "A new battery will fix this."),
    ),
    DemoRequest(
        "g.okafor",
        "Suction unit",
        timedelta(days=6),
        "The casing is cracked around the handle.",
        resolution=Resolution("g.okafor", AssetRequestAction.WITHDRAW, "I picked the wrong unit."),
    ),
)

BEYOND_REPAIR_AGE = timedelta(hours=29)
TICKET_ACTION_DELAY = timedelta(minutes=35)
BEYOND_REPAIR_RECORD = {
    "fault_category": FaultCategory.ELECTRICAL,
    "work_done": "Motor burnt out. The maker no longer supplies parts.",
    "labor_hours": Decimal("0.50"),
    "repair_outcome": RepairOutcome.BEYOND_REPAIR,
}


def seed_asset_requests(random: Random) -> None:
    seed_asset_beyond_repair()
    for demo_request in DEMO_REQUESTS:
        seed_request(random, demo_request)
    db.session.execute(delete(OutboxMail))


def seed_request(random: Random, demo_request: DemoRequest) -> None:
    requester = get_user(demo_request.account_name)
    requested_at = get_current_time() - demo_request.age
    asset = find_unchanged_asset(requester, demo_request.device_name, requested_at)
    to_dept_id = get_department(demo_request.target_name).id if demo_request.target_name else None

    with time_machine.travel(requested_at) as clock:
        if to_dept_id and not demo_request.resolution and asset.status != AssetStatus.IDLE:
            change_asset_status(requester, asset, AssetStatus.IDLE)
        request = create_request(
            requester,
            AssetRequestType.TRANSFER if to_dept_id else AssetRequestType.SCRAP,
            asset_id=asset.id,
            reason=demo_request.reason,
            to_dept_id=to_dept_id,
        )
        if demo_request.draw_photo:
            add_photo(
                demo_request.draw_photo(random),
                owner_type=OwnerType.SCRAP,
                scrap_request_id=request.id,
                uploaded_by=requester.id,
                at=requested_at,
            )
        if demo_request.resolution:
            account_name, action, note = demo_request.resolution
            clock.shift(RESOLUTION_DELAY)
            actor = get_user(account_name)
            apply_request_action(actor, request.type, request.id, action=action, note=note)


def seed_asset_beyond_repair() -> None:
    reporter, engineer = get_user("s.ortiz"), get_user("p.nair")
    reported_at = get_current_time() - BEYOND_REPAIR_AGE
    asset = find_unchanged_asset(reporter, "Suction unit", reported_at)
    steps: list[tuple[User, Action, dict[str, Any]]] = [
        (get_user("m.chen"), Action.DISPATCH, {"assignee_id": engineer.id}),
        (engineer, Action.ACCEPT, {}),
        (engineer, Action.START, {}),
        (engineer, Action.RECORD, {"repair": BEYOND_REPAIR_RECORD}),
        (reporter, Action.SIGNOFF, {}),
    ]
    with time_machine.travel(reported_at) as clock:
        description = "Stopped during use and smells of burning."
        ticket = report_fault(reporter, asset.id, description, Urgency.NORMAL, reporter.extension)
        for actor, action, fields in steps:
            clock.shift(TICKET_ACTION_DELAY)
            apply_ticket_action(actor, ticket.id, ActionRequest(action, ticket.version, **fields))


def find_unchanged_asset(owner: User, device_name: str, start_time: datetime) -> Asset:
    """Return an asset with no event since `start_time`, preferably old and often repaired."""
    ticket_count = select(func.count()).where(Ticket.asset_id == Asset.id).scalar_subquery()
    statement = select(Asset).where(
        Asset.department_id == owner.department_id,
        Asset.name == device_name,
        Asset.barcode != WALKTHROUGH_BARCODE,
        Asset.status.in_([AssetStatus.IN_USE, AssetStatus.IDLE]),
        ~exists().where(AssetEvent.asset_id == Asset.id, AssetEvent.at >= start_time),
    )
    ordering = (
        Asset.warranty_end > start_time.date(),
        ticket_count.desc(),
        Asset.asset_no,
    )
    return db.session.scalars(statement.order_by(*ordering).limit(1)).one()
