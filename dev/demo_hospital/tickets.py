"""The demo hospital's tickets: open ones in every status, and their history."""

from datetime import timedelta
from random import Random
from typing import NamedTuple

from sqlalchemy import select

from demo_hospital.assets import WALKTHROUGH_BARCODE
from demo_hospital.people import get_department, get_user
from demo_hospital.ticket_builder import TicketBuilder, save_tickets
from demo_hospital.ticket_faults import FAULTS
from demo_hospital.ticket_history import build_history, close_ticket, report_past_fault
from demo_hospital.ticket_staff import Staff, load_staff
from wardfix.assets.models import Asset, AssetStatus
from wardfix.common.clock import get_current_time
from wardfix.common.database import db
from wardfix.settings.queries import get_settings
from wardfix.tickets.models import TicketStatus as Status
from wardfix.tickets.models import Urgency


class PastRepair(NamedTuple):
    fault_index: int
    age_days: int


class OpenTicket(NamedTuple):
    department_name: str
    device_name: str
    status: Status
    age_minutes: int
    engineer_account_name: str = "d.reyes"
    urgency: Urgency = Urgency.NORMAL
    hold_reason: str | None = None
    send_back_reason: str | None = None
    comment: str | None = None
    past_repairs: tuple[PastRepair, ...] = ()


WALKTHROUGH_REPAIRS = (
    PastRepair(fault_index=2, age_days=290),
    PastRepair(fault_index=1, age_days=124),
)

OPEN_TICKETS = (
    OpenTicket(
        "ICU",
        "Ventilator",
        Status.IN_REPAIR,
        48,
        urgency=Urgency.URGENT,
        past_repairs=(
            PastRepair(fault_index=2, age_days=71),
            PastRepair(fault_index=1, age_days=23),
        ),
    ),
    OpenTicket(
        "Cardiology",
        "Infusion pump",
        Status.IN_REPAIR,
        1500,
        send_back_reason="The door still springs open once a set is loaded.",
    ),
    OpenTicket("Emergency", "Patient monitor", Status.ACCEPTED, 200),
    OpenTicket(
        "Laboratory",
        "Centrifuge",
        Status.IN_REPAIR,
        170,
        hold_reason="Waiting for parts",
        comment="We can manage with the other centrifuge for a few days.",
    ),
    OpenTicket("Maternity", "Ultrasound scanner", Status.DISPATCHED, 16),
    OpenTicket(
        "Emergency",
        "Defibrillator",
        Status.SUBMITTED,
        4,
        urgency=Urgency.URGENT,
        past_repairs=(PastRepair(fault_index=1, age_days=160),),
    ),
    OpenTicket(
        "Theatres",
        "Surgical light",
        Status.AWAITING_APPROVAL,
        330,
        "t.becker",
        past_repairs=(PastRepair(fault_index=1, age_days=205),),
    ),
    OpenTicket(
        "Theatres", "Anaesthesia machine", Status.DISPATCHED, 55, "t.becker", Urgency.URGENT
    ),
    OpenTicket("Oncology", "Suction unit", Status.IN_REPAIR, 75, "t.becker"),
    OpenTicket("Paediatrics", "Syringe pump", Status.REPAIRED, 260, "y.demir"),
    OpenTicket("Cardiology", "ECG machine", Status.REPAIRED, 95, "p.nair"),
    OpenTicket("Cardiology", "Electric bed", Status.ACCEPTED, 130, "p.nair"),
    OpenTicket("Cardiology", "Syringe pump", Status.SUBMITTED, 21),
)


def seed_tickets(random: Random) -> None:
    # This reference keeps the row in the session's identity map for `get_settings`.
    _settings = get_settings()
    staff = load_staff()
    unused_assets = list(db.session.scalars(select(Asset).order_by(Asset.asset_no)))

    pump = next(asset for asset in unused_assets if asset.barcode == WALKTHROUGH_BARCODE)
    unused_assets.remove(pump)
    builders = [build_past_repair(random, staff, pump, repair) for repair in WALKTHROUGH_REPAIRS]

    for open_ticket in OPEN_TICKETS:
        asset = find_asset(unused_assets, open_ticket)
        unused_assets.remove(asset)
        asset.status = AssetStatus.UNDER_REPAIR
        builders.append(build_open_ticket(staff, asset, open_ticket))
        builders += [
            build_past_repair(random, staff, asset, repair) for repair in open_ticket.past_repairs
        ]

    save_tickets([*builders, *build_history(random, staff, unused_assets)])


def find_asset(assets: list[Asset], open_ticket: OpenTicket) -> Asset:
    department = get_department(open_ticket.department_name)
    return next(
        asset
        for asset in assets
        if asset.department_id == department.id
        and asset.name == open_ticket.device_name
        and asset.status == AssetStatus.IN_USE
    )


def build_past_repair(
    random: Random, staff: Staff, asset: Asset, repair: PastRepair
) -> TicketBuilder:
    fault = FAULTS[asset.name][repair.fault_index]
    builder = report_past_fault(random, staff, asset, fault, repair.age_days)
    close_ticket(random, staff, builder)
    return builder


def build_open_ticket(staff: Staff, asset: Asset, open_ticket: OpenTicket) -> TicketBuilder:
    builder = TicketBuilder(
        asset,
        staff.reporters_by_department[asset.department_id][0],
        FAULTS[asset.name][0],
        open_ticket.urgency,
        get_current_time() - timedelta(minutes=open_ticket.age_minutes),
    )
    engineer = get_user(open_ticket.engineer_account_name)
    steps = {
        Status.SUBMITTED: lambda: builder.dispatch_ticket(staff.admin, engineer, delay_minutes=4),
        Status.DISPATCHED: lambda: builder.accept_ticket(delay_minutes=5),
        Status.ACCEPTED: lambda: builder.start_work(delay_minutes=17),
        Status.IN_REPAIR: builder.record_repair,
    }
    while builder.ticket.status != open_ticket.status:
        steps[builder.ticket.status]()

    if open_ticket.hold_reason:
        builder.hold_work(open_ticket.hold_reason, delay_minutes=35)
    if open_ticket.send_back_reason:
        builder.record_repair()
        builder.send_back_repair(open_ticket.send_back_reason, delay_minutes=150)
    if open_ticket.comment:
        builder.add_comment(builder.reporter, open_ticket.comment, delay_minutes=20)
    return builder
