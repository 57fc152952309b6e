import json
from typing import Any

from marshmallow import ValidationError, fields

from wardfix.assets.models import AssetCategory, AssetStatus
from wardfix.common.fields import Amount, Text
from wardfix.common.schemas import CamelCaseSchema, IdempotentRequestSchema, ResponseSchema
from wardfix.common.uploads import create_file_field
from wardfix.inventory.importing import limits
from wardfix.inventory.importing.types import (
    CodePage,
    DateOrder,
    DecimalSeparator,
    ImportErrorCode,
    ImportField,
    RowAction,
    RowErrorCode,
)
from wardfix.inventory.models import AssetImportStatus


class ColumnMappingField(fields.Field[dict[str, ImportField | None]]):
    """A JSON object inside a form field."""

    mapping_field = fields.Dict(Text(), fields.Enum(ImportField, by_value=True, allow_none=True))

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str:
        return json.dumps(value)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        try:
            mapping = self.mapping_field.deserialize(json.loads(value))
        except (TypeError, ValueError, RecursionError) as error:
            raise ValidationError("Must be a JSON object.") from error
        mapped_fields = [field for field in mapping.values() if field]
        if len(set(mapped_fields)) < len(mapped_fields):
            raise ValidationError("Must not map two columns to the same field.")
        return mapping


def describe_field(description: str) -> dict[str, str]:
    return {"description": description}


class ImportOptionsSchema(CamelCaseSchema):
    dry_run = fields.Boolean(load_default=False)
    code_page = fields.Enum(CodePage, by_value=True)
    date_order = fields.Enum(DateOrder, by_value=True)
    decimal_separator = fields.Enum(DecimalSeparator, by_value=True)
    column_mapping = ColumnMappingField(
        metadata={
            "type": "string",
            "description": "A JSON object from `columns[].name` to a field, or to null to ignore"
            " that column. Columns that it omits are recognised by their title.",
            "examples": ['{"Inv.": "assetNo", "Cost": null}'],
        }
    )
    sheet_name = Text()
    create_departments = fields.Boolean()
    skip_invalid_rows = fields.Boolean()


class AssetImportRerunSchema(IdempotentRequestSchema, ImportOptionsSchema):
    pass


class AssetImportCreateSchema(IdempotentRequestSchema, ImportOptionsSchema):
    file = create_file_field()


class ImportColumnSchema(ResponseSchema):
    index = fields.Integer()
    name = fields.String(metadata=describe_field("Unique in the file; a key of columnMapping."))
    field = fields.Enum(ImportField, by_value=True, allow_none=True)
    sample_values = fields.List(fields.String())


class ImportRowErrorSchema(ResponseSchema):
    row_number = fields.Integer()
    code = fields.Enum(RowErrorCode, by_value=True)
    field = fields.Enum(ImportField, by_value=True, allow_none=True)
    column = fields.String(allow_none=True)
    value = fields.String(allow_none=True)


class ImportPreviewRowSchema(ResponseSchema):
    row_number = fields.Integer()
    action = fields.Enum(RowAction, by_value=True)
    asset_no = fields.String()
    name = fields.String()
    department_name = fields.String()
    status = fields.Enum(AssetStatus, by_value=True)
    asset_category = fields.Enum(AssetCategory, by_value=True)
    manufacturer = fields.String(allow_none=True)
    model = fields.String(allow_none=True)
    serial_no = fields.String(allow_none=True)
    barcode = fields.String(allow_none=True)
    location = fields.String(allow_none=True)
    purchase_date = fields.Date(allow_none=True)
    price = Amount(allow_none=True)
    warranty_end = fields.Date(allow_none=True)
    is_high_risk = fields.Boolean()


class ImportResultSchema(ResponseSchema):
    error_code = fields.Enum(ImportErrorCode, by_value=True, allow_none=True)
    error_message = fields.String(allow_none=True)
    error_row_number = fields.Integer(allow_none=True)
    error_value = fields.String(
        allow_none=True, metadata=describe_field("The ambiguous value or the unknown column.")
    )
    sheet_names = fields.List(fields.String(), metadata=describe_field("Empty for CSV."))
    sheet_name = fields.String(allow_none=True)
    header_row_number = fields.Integer(allow_none=True)
    columns = fields.Nested(ImportColumnSchema, many=True)
    missing_fields = fields.List(
        fields.Enum(ImportField, by_value=True),
        metadata=describe_field("Required fields that have no column."),
    )
    total_row_count = fields.Integer(allow_none=True)
    processed_row_count = fields.Integer(
        metadata=describe_field("Progress of the first pass, which reads the rows.")
    )
    saved_row_count = fields.Integer(
        metadata=describe_field("Progress of the second pass, which a dry run omits.")
    )
    created_count = fields.Integer(
        metadata=describe_field("In a dry run, the counts predict the import of the valid rows.")
    )
    updated_count = fields.Integer()
    unchanged_count = fields.Integer()
    ignored_change_count = fields.Integer(
        metadata=describe_field("Existing assets whose status or department differs in the file.")
    )
    invalid_row_count = fields.Integer()
    unknown_departments = fields.List(
        fields.String(),
        metadata=describe_field(
            "Created with createDepartments; otherwise their rows are invalid."
        ),
    )
    preview_rows = fields.Nested(ImportPreviewRowSchema, many=True)
    row_errors = fields.Nested(ImportRowErrorSchema, many=True)
    row_error_count = fields.Integer(
        metadata=describe_field(f"rowErrors lists the first {limits.MAX_LISTED_ROW_ERROR_COUNT}.")
    )


class AssetImportSchema(ImportResultSchema):
    id = fields.UUID()
    status = fields.Enum(AssetImportStatus, by_value=True)
    dry_run = fields.Boolean()
