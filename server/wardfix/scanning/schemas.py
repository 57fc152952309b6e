from marshmallow import fields

from wardfix.assets.schemas import AssetWithOpenTicketSchema
from wardfix.common.fields import Text
from wardfix.common.schemas import CamelCaseSchema
from wardfix.scanning.queries import MatchType

MAX_CODE_LENGTH = 2000


class ScanPathSchema(CamelCaseSchema):
    code = Text(max_length=MAX_CODE_LENGTH, required=True)


class ScannedAssetSchema(AssetWithOpenTicketSchema):
    match_type = fields.Enum(MatchType, by_value=True)
