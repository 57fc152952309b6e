from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from wardfix.assets.models import AssetCategory, AssetStatus
from wardfix.common.fields import OptionalText, Text
from wardfix.common.pagination import PageQuerySchema, PageSchema
from wardfix.common.schemas import (
    IdempotentRequestSchema,
    ResponseSchema,
    RowSchema,
    convert_to_camel_case,
)
from wardfix.common.uploads import create_file_field
from wardfix.media.models import DocType, OwnerType, PhotoType

OWNER_TYPE_BY_FIELD = {
    "photo_type": OwnerType.TICKET,
    "doc_type": OwnerType.ASSET_DOC,
    "contract_no": OwnerType.ASSET_DOC,
}


class PhotoUploadSchema(IdempotentRequestSchema):
    file = create_file_field()
    owner_type = fields.Enum(OwnerType, by_value=True, required=True)
    owner_id = fields.UUID(required=True)
    photo_type = fields.Enum(PhotoType, by_value=True)
    doc_type = fields.Enum(DocType, by_value=True)
    contract_no = OptionalText()

    @validates_schema
    def validate_owner_fields(self, payload: dict[str, Any], **_options: Any) -> None:
        for field_name, owner_type in OWNER_TYPE_BY_FIELD.items():
            if payload.get(field_name) and payload["owner_type"] != owner_type:
                message = f"Allowed only for ownerType {owner_type}."
                raise ValidationError(message, convert_to_camel_case(field_name))
        if payload["owner_type"] == OwnerType.ASSET_DOC and "doc_type" not in payload:
            raise ValidationError("Required for ownerType asset_doc.", "docType")


class PhotoSchema(ResponseSchema):
    id = fields.UUID()
    owner_type = fields.Enum(OwnerType, by_value=True)
    owner_id = fields.UUID()
    url = fields.String()
    thumbnail_url = fields.String()
    photo_type = fields.Enum(PhotoType, by_value=True, allow_none=True)
    doc_type = fields.Enum(DocType, by_value=True, allow_none=True)
    contract_no = fields.String(allow_none=True)
    uploaded_by = fields.UUID()
    at = fields.AwareDateTime()


class DocumentPageSchema(PageSchema):
    items = fields.Nested(PhotoSchema, many=True)


class ContractQuerySchema(PageQuerySchema):
    query = Text(min_length=0, data_key="q")


class ContractAssetSchema(RowSchema):
    id = fields.UUID()
    asset_no = fields.String()
    name = fields.String()
    model = fields.String(allow_none=True)
    asset_category = fields.Enum(AssetCategory, by_value=True)
    status = fields.Enum(AssetStatus, by_value=True)
    department_id = fields.UUID()
    department_name = fields.String()
    location = fields.String(allow_none=True)


class ContractSchema(ResponseSchema):
    key = fields.String(metadata={"description": "Opaque, and unique in the list."})
    contract_no = fields.String(allow_none=True)
    last_uploaded_at = fields.AwareDateTime()
    assets = fields.Nested(ContractAssetSchema, many=True)
    documents = fields.Nested(PhotoSchema, many=True)


class ContractPageSchema(PageSchema):
    items = fields.Nested(ContractSchema, many=True)
