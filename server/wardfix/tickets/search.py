"""Two forms of the ticket search. Both match a ticket's number or its asset."""

import re

from sqlalchemy import ColumnElement, false, or_, select

from wardfix.assets.models import Asset
from wardfix.assets.search import build_asset_search_filter
from wardfix.common.planner import build_lookup_filter, mark_unselective
from wardfix.tickets.models import Ticket

# Nine digits always fit the integer column.
TICKET_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9})")


def build_scan_search_filter(query: str) -> ColumnElement[bool]:
    """Test each ticket and its joined asset in sort order, which soon finds a common term."""
    return mark_unselective(or_(build_asset_search_filter(query), build_number_filter(query)))


def build_index_search_filter(query: str) -> ColumnElement[bool]:
    """Look up the tickets of each matching asset, which is fast for a rare term."""
    asset_ids = select(Asset.id).where(build_asset_search_filter(query))
    return or_(build_lookup_filter(Ticket.asset_id, asset_ids), build_number_filter(query))


def build_number_filter(query: str) -> ColumnElement[bool]:
    number_match = TICKET_NUMBER_PATTERN.fullmatch(query)
    return Ticket.ticket_number == int(number_match[1]) if number_match else false()
