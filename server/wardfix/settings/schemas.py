from marshmallow import fields

from wardfix.common.fields import Amount
from wardfix.common.schemas import ResponseSchema


class SettingsSchema(ResponseSchema):
    hospital_name = fields.String()
    approval_cost_limit = Amount()
    currency = fields.String()
    time_zone = fields.String()
    urgent_accept_timeout_minutes = fields.Integer()
