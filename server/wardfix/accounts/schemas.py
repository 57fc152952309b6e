from marshmallow import fields, validate

from wardfix.accounts.models import Role
from wardfix.common.fields import Text
from wardfix.common.schemas import CamelCaseSchema, ResponseSchema
from wardfix.settings.schemas import SettingsSchema


class UserSchema(ResponseSchema):
    id = fields.UUID()
    account_name = fields.String()
    name = fields.String()
    department_id = fields.UUID()
    department_name = fields.String(attribute="department.name")
    is_equipment_staff = fields.Boolean(attribute="department.is_equipment_dept")
    roles = fields.List(fields.String(validate=validate.OneOf([role.value for role in Role])))
    active = fields.Boolean()
    email = fields.String(allow_none=True)
    extension = fields.String(allow_none=True)


class ProfileSchema(UserSchema):
    """The signed-in user, with the settings that every screen needs."""

    settings = fields.Nested(SettingsSchema)


class CredentialsSchema(CamelCaseSchema):
    account_name = Text(required=True)
    password = fields.String(required=True)


class SessionSchema(ResponseSchema):
    access_token = fields.String()
    user = fields.Nested(ProfileSchema)
