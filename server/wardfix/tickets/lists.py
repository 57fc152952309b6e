"""The four ticket lists."""

import re
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, or_, select

from wardfix.accounts.models import User
from wardfix.accounts.placeholder import get_actor_parameters, get_actor_placeholder
from wardfix.assets.models import Asset
from wardfix.assets.search import build_asset_search_filter
from wardfix.common.database import db
from wardfix.common.pagination import Page, PreparedPage, SortKey, fetch_prepared_page, prepare_page
from wardfix.common.planner import mark_unselective
from wardfix.settings.queries import get_day_start, get_next_day_start
from wardfix.tickets.counts import count_required_actions
from wardfix.tickets.models import IS_TICKET_OPEN, Ticket, TicketParticipant, TicketStatus, Urgency
from wardfix.tickets.summaries import build_summary, select_summaries
from wardfix.tickets.waiting import build_messages_filter, build_pending_filter

# Nine digits always fit the integer column.
TICKET_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9})")
MAX_SEARCH_ASSET_ID_COUNT = 500

CREATION_SORT_KEY: SortKey = (Ticket.created_at, Ticket.ticket_number)
PRIORITY_SORT_KEY: SortKey = (Ticket.urgency != Urgency.URGENT, *CREATION_SORT_KEY)


class TicketView(StrEnum):
    MESSAGES = "messages"
    PENDING = "pending"
    COMPLETED = "completed"
    PROGRESS = "progress"


# These views include closed tickets, so they grow without bound and show the newest first.
HISTORY_VIEWS = (TicketView.COMPLETED, TicketView.PROGRESS)

SORT_KEYS: dict[TicketView, SortKey] = {
    # Each status has one required action, so its group stays contiguous across pages.
    TicketView.MESSAGES: (Ticket.status, *PRIORITY_SORT_KEY),
    TicketView.PENDING: PRIORITY_SORT_KEY,
    TicketView.COMPLETED: (TicketParticipant.closed_at, TicketParticipant.ticket_id),
    TicketView.PROGRESS: CREATION_SORT_KEY,
}


@dataclass(frozen=True)
class TicketQuery:
    view: TicketView
    limit: int
    cursor: str | None = None
    status: TicketStatus | None = None
    is_open: bool | None = None
    asset_id: UUID | None = None
    start_date: date | None = None
    end_date: date | None = None
    search_query: str = ""

    @property
    def is_cacheable(self) -> bool:
        """The other fields rarely repeat, or make the statement depend on stored data."""
        return self == TicketQuery(self.view, self.limit, status=self.status, is_open=self.is_open)


def list_tickets(actor: User, query: TicketQuery) -> dict[str, Any]:
    page = fetch_view_page(actor, query)
    result: dict[str, Any] = {
        "items": [build_summary(row) for row in page.items],
        "next_cursor": page.next_cursor,
    }
    if query.view == TicketView.MESSAGES:
        result["required_action_counts"] = count_required_actions(actor)
    return result


def fetch_view_page(actor: User, query: TicketQuery) -> Page:
    prepare = prepare_cached_view_page if query.is_cacheable else prepare_view_page
    page = prepare(get_actor_placeholder(actor), query)
    return fetch_prepared_page(page, get_actor_parameters(actor))


def prepare_view_page(actor: User, query: TicketQuery) -> PreparedPage:
    statement = select_summaries(actor).where(*build_query_filters(query))
    match query.view:
        case TicketView.MESSAGES:
            statement = statement.where(build_messages_filter(actor))
        case TicketView.PENDING:
            statement = statement.where(build_pending_filter(actor))
        case TicketView.COMPLETED:
            statement = statement.join_from(Ticket, TicketParticipant).where(
                TicketParticipant.user_id == actor.id
            )
    return prepare_page(
        statement,
        SORT_KEYS[query.view],
        cursor=query.cursor,
        limit=query.limit,
        is_descending=query.view in HISTORY_VIEWS,
    )


prepare_cached_view_page = lru_cache(prepare_view_page)


def build_query_filters(query: TicketQuery) -> list[ColumnElement[bool]]:
    is_completed_view = query.view == TicketView.COMPLETED
    date_column = TicketParticipant.closed_at if is_completed_view else Ticket.created_at
    filters = []
    if query.status:
        filters.append(Ticket.status == query.status)
    if query.is_open is not None:
        filters.append(IS_TICKET_OPEN if query.is_open else ~IS_TICKET_OPEN)
    if query.asset_id:
        filters.append(Ticket.asset_id == query.asset_id)
    if query.start_date:
        filters.append(date_column >= get_day_start(query.start_date))
    if query.end_date:
        filters.append(date_column < get_next_day_start(query.end_date))
    if query.search_query:
        filters.append(build_ticket_search_filter(query))
    return filters


def build_ticket_search_filter(query: TicketQuery) -> ColumnElement[bool]:
    matches_asset = build_asset_search_filter(query.search_query)
    if query.view in HISTORY_VIEWS:
        # The planner misjudges how often words occur together, so the matches are counted first.
        statement = select(Asset.id).where(matches_asset).limit(MAX_SEARCH_ASSET_ID_COUNT + 1)
        asset_ids = db.session.scalars(statement).all()
        if len(asset_ids) <= MAX_SEARCH_ASSET_ID_COUNT:
            matches_asset = Ticket.asset_id == any_(literal(asset_ids, ARRAY(Uuid)))
        else:
            matches_asset = mark_unselective(matches_asset)
    if number_match := TICKET_NUMBER_PATTERN.fullmatch(query.search_query):
        return or_(matches_asset, Ticket.ticket_number == int(number_match[1]))
    return matches_asset
