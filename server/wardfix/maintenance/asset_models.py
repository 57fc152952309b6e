"""Lists the models that a batch of plans can be created for."""

from typing import Any

from sqlalchemy import Integer, cast, func, select, true

from wardfix.accounts.models import Role, User
from wardfix.accounts.permissions import require_role
from wardfix.assets.models import IS_ASSET_MAINTAINABLE, Asset
from wardfix.common.pagination import Page, fetch_page, select_page
from wardfix.common.planner import select_distinct_by_index
from wardfix.common.search import build_search_filter

MODEL_NAMES = select_distinct_by_index(
    select(Asset.model, Asset.name).where(Asset.model.is_not(None), IS_ASSET_MAINTAINABLE)
)


def list_asset_models(actor: User, query: str, **paging: Any) -> Page:
    """Match `query` against a model and any name of its assets, and show its most common name."""
    require_role(actor, Role.ADMIN)
    search_text = func.lower(MODEL_NAMES.c.name + " " + MODEL_NAMES.c.model)
    models = select(MODEL_NAMES.c.model).where(build_search_filter(search_text, query)).distinct()
    page = select_page(models, [MODEL_NAMES.c.model], **paging).subquery()
    summary = (
        select(
            Asset.name.label("asset_name"),
            Asset.asset_category,
            cast(func.sum(func.count()).over(), Integer).label("asset_count"),
        )
        .where(Asset.model == page.c.model, IS_ASSET_MAINTAINABLE)
        .group_by(Asset.name, Asset.asset_category)
        .order_by(func.count().desc(), Asset.name, Asset.asset_category)
        .limit(1)
        .lateral()
    )
    statement = select(page, summary).join_from(page, summary, true())
    return fetch_page(statement, [page.c.model], **paging)
