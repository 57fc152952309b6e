from marshmallow import ValidationError, fields, validate

from wardfix.common.fields import Amount, Text
from wardfix.common.schemas import CamelCaseSchema, ResponseSchema
from wardfix.settings.options import get_currency_names, list_accepted_time_zones

MAX_URGENT_ACCEPT_TIMEOUT_MINUTES = 24 * 60


def validate_time_zone(name: str) -> None:
    if name not in list_accepted_time_zones():
        raise ValidationError("Must be an IANA time zone such as Europe/London.")


def validate_currency(code: str) -> None:
    if code not in get_currency_names():
        raise ValidationError("Must be an ISO 4217 currency code such as USD.")


class SettingsSchema(ResponseSchema):
    hospital_name = fields.String()
    approval_cost_limit = Amount()
    currency = fields.String()
    time_zone = fields.String()
    urgent_accept_timeout_minutes = fields.Integer()


class SettingsUpdateSchema(CamelCaseSchema):
    hospital_name = Text()
    approval_cost_limit = Amount()
    currency = Text(validate=validate_currency)
    time_zone = Text(validate=validate_time_zone)
    urgent_accept_timeout_minutes = fields.Integer(
        strict=True, validate=validate.Range(min=1, max=MAX_URGENT_ACCEPT_TIMEOUT_MINUTES)
    )


class CurrencySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()


class SettingsOptionsSchema(ResponseSchema):
    time_zones = fields.List(fields.String())
    currencies = fields.List(fields.Nested(CurrencySchema))
