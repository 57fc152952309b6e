"""Two forms of the ticket search. Both match a ticket's number or its asset."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, func, or_, select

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


def build_scan_search_filter(query: str) -> ColumnElement[bool]:
    """Test each ticket and its joined asset in sort order, which soon finds a common term."""
    return mark_unselective(or_(build_asset_search_filter(query), build_number_filter(query)))


def build_index_search_filter(actor: User, query: str) -> ColumnElement[bool]:
    """Look up each matching asset's visible tickets, which is fast for few assets."""
    is_visible = build_department_filter(actor, Ticket.department_id)
    matches_asset = build_lookup_filter(Ticket.asset_id, select_matching_assets(actor, query))
    return and_(is_visible, or_(matches_asset, build_number_filter(query)))


def select_matching_assets(actor: User, query: str) -> Select[UUID]:
    if actor.is_equipment_staff:
        return select(Asset.id).where(build_asset_search_filter(query))
    reported_ids = select(Ticket.asset_id).where(Ticket.department_id == actor.department_id)
    return select(Asset.id).where(
        build_lookup_filter(Asset.id, reported_ids.distinct()),
        mark_unselective(build_asset_search_filter(query)),
        # A match must not reveal where a transferred asset is now.
        or_(Asset.department_id == actor.department_id, build_search_filter(ASSET_IDENTITY, query)),
    )


def build_number_filter(query: str) -> ColumnElement[bool]:
    number_match = TICKET_NUMBER_PATTERN.fullmatch(query)
    return Ticket.ticket_number == int(number_match[1]) if number_match else false()
