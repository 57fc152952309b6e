from marshmallow import fields

from wardfix.common.schemas import ResponseSchema
from wardfix.media.models import DocType, OwnerType, PhotoType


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
