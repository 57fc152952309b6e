from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from wardfix.assets.schemas import AssetFilterSchema
from wardfix.inventory.labels.stock import LABEL_STOCKS, PaperSize


class LabelQuerySchema(AssetFilterSchema):
    asset_id = fields.UUID()
    paper_size = fields.Enum(PaperSize, by_value=True, load_default=PaperSize.A4)
    start_position = fields.Integer(
        load_default=1,
        metadata={"description": "The first unused label of a partly used sheet, row by row."},
    )

    @validates_schema
    def validate_start_position(self, data: dict[str, Any], **kwargs: Any) -> None:
        label_count = LABEL_STOCKS[data["paper_size"]].labels_per_page
        if not 1 <= data["start_position"] <= label_count:
            raise ValidationError(f"Must be between 1 and {label_count}.", "start_position")
