"""The asset search that every list shares."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from wardfix.assets.models import Asset
from wardfix.common.database import db
from wardfix.common.pagination import SortKey
from wardfix.common.planner import mark_unselective
from wardfix.common.search import build_search_filter

BIGRAM_LENGTH = 2
COMMON_SEARCH_ASSET_COUNT = 800
SAMPLE_DIVISOR = 100
UUID_COUNT = 2**128


def build_asset_search_filter(query: str) -> ColumnElement[bool]:
    """Match the assets that have every word of `query` in their `search_text`."""
    search_filter = build_search_filter(Asset.search_text, query)
    longest_word = max(query.split(), key=len, default="")
    if len(longest_word) != BIGRAM_LENGTH:
        return search_filter
    # No word has a trigram. This condition is implied, but selects the bigram index.
    word_bigrams = func.extract_bigrams(func.lower(longest_word))
    return and_(search_filter, func.extract_bigrams(Asset.search_text).bool_op("@>")(word_bigrams))


def is_common_search(query: str) -> bool:
    return db.session.scalars(select(build_common_search_test(query))).one()


def build_common_search_test(query: str) -> ColumnElement[bool]:
    """Estimate whether `query` matches so many assets that a scan in sort order beats its index.

    The planner misjudges how often words occur together. Ids are random, so a range is a sample.
    """
    sample_matches = select(Asset.id).where(
        Asset.id < UUID(int=UUID_COUNT // SAMPLE_DIVISOR),
        mark_unselective(build_search_filter(Asset.search_text, query)),
    )
    min_match_count = COMMON_SEARCH_ASSET_COUNT // SAMPLE_DIVISOR
    return sample_matches.correlate(None).offset(min_match_count - 1).exists()


def get_asset_sort_key(query: str | None) -> SortKey:
    # In name order, a search for "ventilator" would scan every alphabetically earlier asset first.
    return [Asset.asset_no] if query else [Asset.name, Asset.asset_no]
