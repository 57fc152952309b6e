"""Reads photos, an asset's documents and contracts."""

from collections.abc import Sequence
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, and_, func, select, union

from wardfix.accounts.models import Department, User
from wardfix.accounts.permissions import build_department_filter
from wardfix.approvals.models import AssetRequest
from wardfix.assets.models import Asset
from wardfix.assets.search import build_asset_search_filter, build_common_search_test
from wardfix.common.database import db
from wardfix.common.errors import NotFoundError
from wardfix.common.pagination import Page, fetch_page, select_page
from wardfix.common.planner import mark_unselective
from wardfix.common.search import build_search_filter
from wardfix.media.models import Photo
from wardfix.tickets.models import Ticket


def get_visible_photo(actor: User, photo_id: UUID) -> Photo:
    owner_department_id = func.coalesce(
        Ticket.department_id, Asset.department_id, AssetRequest.from_dept_id
    )
    photo = db.session.scalar(
        select(Photo)
        .outerjoin(Ticket, Ticket.id == Photo.ticket_id)
        .outerjoin(Asset, Asset.id == Photo.asset_id)
        .outerjoin(AssetRequest, AssetRequest.id == Photo.scrap_request_id)
        .where(Photo.id == photo_id, build_department_filter(actor, owner_department_id))
    )
    if photo is None:
        raise NotFoundError("photo_not_found", f"No visible photo has id {photo_id}.")
    return photo


def list_photos(owner_filter: ColumnElement[bool]) -> Sequence[Photo]:
    return db.session.scalars(select(Photo).where(owner_filter).order_by(Photo.at, Photo.id)).all()


def count_photos(*conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).select_from(Photo).where(*conditions)).one()


def count_documents(asset: Asset) -> int:
    return count_photos(Photo.asset_id == asset.id)


def list_documents(asset: Asset, **page_query: Any) -> dict[str, Any]:
    """Sort by type and then upload time, which keeps the pages of one document in order."""
    statement = select(Photo).where(Photo.asset_id == asset.id)
    page = fetch_page(statement, [Photo.doc_type, Photo.at, Photo.id], **page_query)
    return {"items": [row["Photo"] for row in page.items], "next_cursor": page.next_cursor}


def list_contracts(actor: User, query: str = "", **page_query: Any) -> Page:
    """A contract whose number or any visible asset matches `query` comes with all its assets."""
    is_visible = build_department_filter(actor, Asset.department_id)
    key_page = fetch_contract_keys(is_visible, query, **page_query)
    rows = db.session.execute(
        select(
            Photo,
            Asset.id,
            Asset.asset_no,
            Asset.name,
            Asset.model,
            Asset.asset_category,
            Asset.status,
            Asset.location,
            Asset.department_id,
            Department.name.label("department_name"),
        )
        .join_from(Photo, Asset)
        .join(Asset.department)
        .where(Photo.contract_key.in_([row["contract_key"] for row in key_page.items]), is_visible)
        .order_by(Photo.contract_key, Photo.at, Photo.id)
    ).mappings()
    groups = groupby(rows, key=lambda row: row["Photo"].contract_key)
    return Page([build_contract(list(group)) for _, group in groups], key_page.next_cursor)


def fetch_contract_keys(is_visible: ColumnElement[bool], query: str, **page_query: Any) -> Page:
    visible_keys = (
        select(Photo.contract_key)
        .join_from(Photo, Asset)
        .where(Photo.contract_key.is_not(None), is_visible)
        .distinct()
    )
    if not query:
        return fetch_page(visible_keys, [Photo.contract_key], **page_query)
    matches_asset, is_common = build_asset_search_filter(query), build_common_search_test(query)
    # Unlike the conditions of an OR, each branch of a UNION gets a plan of its own.
    filters = [
        build_search_filter(func.lower(Photo.contract_no), query),
        and_(is_common, mark_unselective(matches_asset)),
        and_(~is_common, matches_asset),
    ]
    pages = [
        select_page(visible_keys.where(search_filter), [Photo.contract_key], **page_query)
        for search_filter in filters
    ]
    matching_keys = union(*pages).subquery()
    return fetch_page(select(matching_keys), [matching_keys.c.contract_key], **page_query)


def build_contract(rows: Sequence[RowMapping]) -> dict[str, Any]:
    documents = [row["Photo"] for row in rows]
    assets_by_number = {row["asset_no"]: row for row in rows}
    return {
        "key": documents[0].contract_key,
        "contract_no": documents[0].contract_no,
        "last_uploaded_at": documents[-1].at,
        "assets": [assets_by_number[asset_no] for asset_no in sorted(assets_by_number)],
        "documents": documents,
    }
