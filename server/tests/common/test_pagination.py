import pytest
from sqlalchemy import select

from tests.support.factories import AssetFactory, TicketFactory
from wardfix.assets.models import Asset
from wardfix.common.errors import InvalidInputError
from wardfix.common.pagination import fetch_page
from wardfix.tickets.models import Ticket, Urgency


@pytest.mark.parametrize("is_descending", [False, True])
def test_pages_cover_every_row_once(is_descending):
    expected_ids = [ticket.id for ticket in TicketFactory.create_batch(3)]
    sort_key = [Ticket.urgency != Urgency.URGENT, Ticket.status, Ticket.created_at, Ticket.id]
    options = {"limit": 2, "is_descending": is_descending}

    first_page = fetch_page(select(Ticket.id), sort_key, **options)
    last_page = fetch_page(select(Ticket.id), sort_key, cursor=first_page.next_cursor, **options)

    ids = [row["id"] for row in first_page.items + last_page.items]
    assert ids == (expected_ids[::-1] if is_descending else expected_ids)
    assert last_page.next_cursor is None


def test_cursor_of_another_list_is_invalid_input():
    AssetFactory.create_batch(2)
    cursor = fetch_page(select(Asset.id), [Asset.name, Asset.id], limit=1).next_cursor

    with pytest.raises(InvalidInputError, match="cursor"):
        fetch_page(select(Ticket.id), [Ticket.created_at, Ticket.id], cursor=cursor)
