"""A year of finished tickets."""

from collections.abc import Sequence
from datetime import timedelta
from random import Random

from demo_hospital.ticket_builder import TicketBuilder
from demo_hospital.ticket_faults import FAULTS, Fault
from demo_hospital.ticket_staff import Staff
from wardfix.assets.models import Asset
from wardfix.common.clock import get_current_time
from wardfix.settings.queries import get_day_start, get_settings, get_today
from wardfix.tickets.models import TicketStatus, Urgency
from wardfix.tickets.repair_records import calculate_total_cost

HISTORY_TICKET_COUNT = 510
WEEK_COUNT = 52
DAY_MINUTES = 24 * 60

OVER_LIMIT_WEIGHT = 0.3
URGENT_PROBABILITY = 0.3
CANCEL_PROBABILITY = 0.025
HOLD_PROBABILITY = 0.1
SEND_BACK_PROBABILITY = 0.04
CANCEL_REASONS = ("Reported the wrong device.", "It was unplugged. It works now.")


def build_history(random: Random, staff: Staff, assets: Sequence[Asset]) -> list[TicketBuilder]:
    # A ticket takes under 4 days and an asset's slots are a week apart, so tickets never overlap.
    slots = [
        (asset, 1 + week_index * 7 + asset_index % 7)
        for asset_index, asset in enumerate(assets)
        for week_index in range(WEEK_COUNT)
    ]
    builders = []
    for asset, age_days in random.sample(slots, HISTORY_TICKET_COUNT):
        builder = report_past_fault(random, staff, asset, choose_fault(random, asset), age_days)
        if random.random() < CANCEL_PROBABILITY:
            builder.cancel_ticket(random.choice(CANCEL_REASONS), random.randint(3, 25))
        else:
            close_ticket(random, staff, builder)
        builders.append(builder)
    return [builder for builder in builders if builder.current_time < get_current_time()]


def choose_fault(random: Random, asset: Asset) -> Fault:
    faults = FAULTS[asset.name]
    cost_limit = get_settings().approval_cost_limit
    weights = [
        OVER_LIMIT_WEIGHT if calculate_total_cost(fault.parts) > cost_limit else 1
        for fault in faults
    ]
    return random.choices(faults, weights)[0]


def report_past_fault(
    random: Random, staff: Staff, asset: Asset, fault: Fault, age_days: int
) -> TicketBuilder:
    day_start = get_day_start(get_today() - timedelta(days=age_days))
    created_at = day_start + timedelta(minutes=random.randint(7 * 60, 14 * 60))
    is_urgent = asset.is_high_risk and random.random() < URGENT_PROBABILITY
    urgency = Urgency.URGENT if is_urgent else Urgency.NORMAL
    reporter = random.choice(staff.reporters_by_department[asset.department_id])
    return TicketBuilder(asset, reporter, fault, urgency, created_at)


def close_ticket(random: Random, staff: Staff, builder: TicketBuilder) -> None:
    max_delay_minutes = 10 if builder.ticket.urgency == Urgency.URGENT else 70
    # Earlier engineers get more tickets, so that workloads differ.
    [engineer] = random.choices(staff.engineers, range(len(staff.engineers) + 1, 1, -1))
    builder.dispatch_ticket(staff.admin, engineer, random.randint(2, max_delay_minutes))
    builder.accept_ticket(random.randint(1, max_delay_minutes))
    builder.start_work(random.randint(4, max_delay_minutes))
    if builder.fault.parts and random.random() < HOLD_PROBABILITY:
        builder.hold_work("Waiting for parts", random.randint(15, 40))
        builder.resume_work(random.randint(1, 2) * DAY_MINUTES)
    builder.record_repair()
    if builder.ticket.status == TicketStatus.AWAITING_APPROVAL:
        builder.approve_repair(staff.approver, random.randint(20, 120))
    elif random.random() < SEND_BACK_PROBABILITY:
        builder.send_back_repair("The fault came back at first use.", random.randint(30, 90))
        builder.record_repair()
    builder.sign_off_repair(random.randint(10, 180))
