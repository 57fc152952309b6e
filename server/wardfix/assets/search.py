"""The asset search that every list shares."""

from sqlalchemy import ColumnElement, and_, func

from wardfix.assets.models import Asset
from wardfix.common.pagination import SortKey
from wardfix.common.search import build_search_filter

BIGRAM_LENGTH = 2


def build_asset_search_filter(query: str) -> ColumnElement[bool]:
    """Match the assets whose name, number, model or serial number has every word of `query`."""
    search_filter = build_search_filter(Asset.search_text, query)
    longest_word = max(query.split(), key=len, default="")
    if len(longest_word) != BIGRAM_LENGTH:
        return search_filter
    # No word has a trigram. This condition is implied, but selects the bigram index.
    word_bigrams = func.extract_bigrams(func.lower(longest_word))
    return and_(search_filter, func.extract_bigrams(Asset.search_text).bool_op("@>")(word_bigrams))


def get_asset_sort_key(query: str | None) -> SortKey:
    # In name order, a search for "ventilator" would scan every alphabetically earlier asset first.
    return [Asset.asset_no] if query else [Asset.name, Asset.asset_no]
