"""Two forms of the ticket search. Both match a ticket's number or its asset."""

import re

from sqlalchemy import ColumnElement, and_, false, func, or_, select

from wardfix.accounts.models import User
from wardfix.accounts.permissions import build_department_filter
from wardfix.assets.models import Asset
from wardfix.assets.search import build_asset_search_filter
from wardfix.common.planner import build_lookup_filter, mark_unselective
from wardfix.common.search import build_search_filter
from wardfix.tickets.models import Ticket

# Nine digits always fit the integer column.
TICKET_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9})")
ASSET_IDENTITY = func.lower(
    func.concat_ws(" ", Asset.name, Asset.asset_no, Asset.model, Asset.serial_no)
)


def build_scan_search_filter(actor: User, query: str) -> ColumnElement[bool]:
    """Test each ticket and its joined asset in sort order, which soon finds a common term."""
    return mark_unselective(or_(build_asset_filter(actor, query), build_number_filter(query)))


def build_index_search_filter(actor: User, query: str) -> ColumnElement[bool]:
    """Look up each matching asset's visible tickets, which is fast for a rare term."""
    is_visible = build_department_filter(actor, Ticket.department_id)
    asset_filter = build_asset_filter(actor, query)
    if not actor.is_equipment_staff:
        reported_ids = select(Ticket.asset_id).where(is_visible).distinct()
        asset_filter = build_lookup_filter(Asset.id, reported_ids) & mark_unselective(asset_filter)
    matches_asset = build_lookup_filter(Ticket.asset_id, select(Asset.id).where(asset_filter))
    return and_(is_visible, or_(matches_asset, build_number_filter(query)))


def build_asset_filter(actor: User, query: str) -> ColumnElement[bool]:
    """A transferred asset does not match by location, which its previous owner may not see."""
    is_visible = build_department_filter(actor, Asset.department_id)
    matches_identity = build_search_filter(ASSET_IDENTITY, query)
    return and_(build_asset_search_filter(query), or_(is_visible, matches_identity))


def build_number_filter(query: str) -> ColumnElement[bool]:
    number_match = TICKET_NUMBER_PATTERN.fullmatch(query)
    return Ticket.ticket_number == int(number_match[1]) if number_match else false()
