"""The asset register as a sheet whose titles and values the import recognises."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, case, select

from wardfix.accounts.models import Department, User
from wardfix.assets.models import Asset, AssetCategory, AssetStatus
from wardfix.assets.queries import build_asset_filter
from wardfix.common.database import db
from wardfix.common.workbooks import Sheet, SheetColumn

FETCH_ROW_COUNT = 500


def format_enum(column: SQLColumnExpression[Any], members: type[StrEnum]) -> ColumnElement[str]:
    """Show `out_of_service` as "Out of service"."""
    return case(*((column == member, member.replace("_", " ").capitalize()) for member in members))


EXPORT_COLUMNS: dict[SheetColumn, SQLColumnExpression[Any]] = {
    SheetColumn("Asset number"): Asset.asset_no,
    SheetColumn("Name", width=32): Asset.name,
    SheetColumn("Department", width=26): Department.name,
    SheetColumn("Status"): format_enum(Asset.status, AssetStatus),
    SheetColumn("Category"): format_enum(Asset.asset_category, AssetCategory),
    SheetColumn("Manufacturer"): Asset.manufacturer,
    SheetColumn("Model"): Asset.model,
    SheetColumn("Serial number"): Asset.serial_no,
    SheetColumn("Barcode"): Asset.barcode,
    SheetColumn("Location"): Asset.location,
    SheetColumn("Purchase date"): Asset.purchase_date,
    SheetColumn("Price"): Asset.price,
    SheetColumn("Warranty end"): Asset.warranty_end,
    SheetColumn("High risk"): case((Asset.is_high_risk, "Yes"), else_="No"),
}


def build_asset_sheet(actor: User, **filters: Any) -> Sheet:
    statement = (
        select(*EXPORT_COLUMNS.values())
        .join(Asset.department)
        .where(build_asset_filter(actor, **filters))
        .order_by(Asset.name, Asset.asset_no)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    return Sheet("Assets", list(EXPORT_COLUMNS), db.session.execute(statement))
