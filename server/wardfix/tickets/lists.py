"""The four ticket lists."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from wardfix.accounts.models import User
from wardfix.accounts.placeholder import get_actor_parameters, get_actor_placeholder
from wardfix.assets.search import is_common_search
from wardfix.common.pagination import (
    Page,
    PreparedPage,
    SortKey,
    build_page_filter,
    fetch_prepared_page,
    prepare_page,
)
from wardfix.settings.queries import get_day_start, get_next_day_start
from wardfix.tickets.counts import count_required_actions
from wardfix.tickets.models import IS_TICKET_OPEN, Ticket, TicketParticipant, TicketStatus, Urgency
from wardfix.tickets.search import build_index_search_filter, build_scan_search_filter
from wardfix.tickets.summaries import build_summary, select_summaries
from wardfix.tickets.waiting import build_messages_filter, build_pending_filter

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

    @property
    def paging(self) -> dict[str, Any]:
        return {
            "cursor": self.cursor,
            "limit": self.limit,
            "is_descending": self.view in HISTORY_VIEWS,
        }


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
    statement = filter_by_view(select_summaries(actor), actor, query)
    if query.search_query:
        statement = statement.where(build_ticket_search_filter(actor, query))
    return prepare_page(statement, SORT_KEYS[query.view], **query.paging)


prepare_cached_view_page = lru_cache(prepare_view_page)


def build_ticket_search_filter(actor: User, query: TicketQuery) -> ColumnElement[bool]:
    if query.view not in HISTORY_VIEWS or is_common_search(query.search_query):
        return build_scan_search_filter(actor, query.search_query)
    ticket_numbers = filter_by_view(select(Ticket.ticket_number), actor, query)
    matches = ticket_numbers.where(build_index_search_filter(actor, query.search_query))
    return build_page_filter(matches, SORT_KEYS[query.view], **query.paging)


def filter_by_view(
    statement: Select[*tuple[Any, ...]], actor: User, query: TicketQuery
) -> Select[*tuple[Any, ...]]:
    """Apply every field of `query` except its search and paging."""
    filters = build_query_filters(query)
    match query.view:
        case TicketView.MESSAGES:
            filters.append(build_messages_filter(actor))
        case TicketView.PENDING:
            filters.append(build_pending_filter(actor))
        case TicketView.COMPLETED:
            statement = statement.join_from(Ticket, TicketParticipant)
            filters.append(TicketParticipant.user_id == actor.id)
    return statement.where(*filters)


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
    return filters
