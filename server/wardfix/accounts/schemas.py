import unicodedata
from typing import Any

from marshmallow import ValidationError, fields, validate

from wardfix.accounts.models import Role
from wardfix.common.fields import MAX_EXTENSION_LENGTH, OptionalText, Text, validate_storable_text
from wardfix.common.pagination import PageQuerySchema, PageSchema
from wardfix.common.schemas import (
    CamelCaseSchema,
    IdempotentRequestSchema,
    ResponseSchema,
    create_optional_field,
)
from wardfix.settings.schemas import SettingsSchema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256
MAX_EMAIL_LENGTH = 254


class Password(fields.String):
    """Keeps white space. Loads as NFC, because keyboards encode accented letters differently."""

    def __init__(self, min_length: int = MIN_PASSWORD_LENGTH) -> None:
        super().__init__(
            required=True,
            validate=[validate.Length(min_length, MAX_PASSWORD_LENGTH), validate_storable_text],
            metadata={"format": "password"},
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        password = super()._deserialize(value, attr, data, **kwargs)
        # Normalization is quadratic in the worst case, so the length is bounded first.
        validate.Length(max=MAX_PASSWORD_LENGTH)(password)
        return unicodedata.normalize("NFC", password)


def create_roles_field(**kwargs: Any) -> fields.List[str]:
    role_field = fields.String(validate=validate.OneOf([role.value for role in Role]))
    return fields.List(role_field, **kwargs)


def validate_email(address: str) -> None:
    # Blank text loads as None after validation.
    if address:
        validate.Email()(address)
    if not address.isascii():
        raise ValidationError("Must contain only ASCII characters.")


class UserSchema(ResponseSchema):
    id = fields.UUID()
    account_name = fields.String()
    name = fields.String()
    department_id = fields.UUID()
    department_name = fields.String()
    is_equipment_staff = fields.Boolean()
    roles = create_roles_field()
    active = fields.Boolean()
    email = fields.String(allow_none=True)
    extension = fields.String(allow_none=True)


class ProfileSchema(UserSchema):
    """The signed-in user, with the settings that every screen needs."""

    settings = fields.Nested(SettingsSchema)


class SessionSchema(ResponseSchema):
    access_token = fields.String()
    user = fields.Nested(ProfileSchema)


class CredentialsSchema(CamelCaseSchema):
    account_name = Text(required=True)
    password = Password(min_length=1)


class PasswordSetupSchema(CamelCaseSchema):
    account_name = Text(required=True)
    setup_code = Text(required=True)
    password = Password()


class PasswordResetSchema(CamelCaseSchema):
    account_name = Text(required=True)


class PasswordChangeSchema(CamelCaseSchema):
    current_password = Password(min_length=1)
    password = Password()


class AccountSchema(UserSchema):
    """A user as administrators see it."""

    has_password = fields.Boolean()


class AccountPageSchema(PageSchema):
    items = fields.List(fields.Nested(AccountSchema))


class AccountWithSetupCodeSchema(AccountSchema):
    setup_code = create_optional_field(
        fields.String(metadata={"description": "Absent when the code is sent by mail."})
    )
    setup_code_expires_at = create_optional_field(fields.DateTime())


class UserQuerySchema(PageQuerySchema):
    query = Text(min_length=0, data_key="q")
    department_id = fields.UUID()
    active = fields.Boolean()


class UserUpdateSchema(CamelCaseSchema):
    account_name = Text()
    name = Text()
    department_id = fields.UUID()
    roles = create_roles_field(validate=validate.Length(min=1))
    email = OptionalText(MAX_EMAIL_LENGTH, validate=validate_email)
    extension = OptionalText(MAX_EXTENSION_LENGTH)
    active = fields.Boolean()


class UserCreateSchema(IdempotentRequestSchema, UserUpdateSchema):
    account_name = Text(required=True)
    name = Text(required=True)
    department_id = fields.UUID(required=True)
    roles = create_roles_field(required=True, validate=validate.Length(min=1))


class DepartmentSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    is_equipment_dept = fields.Boolean()
    member_count = fields.Integer(metadata={"description": "Counts active users."})


class DepartmentPageSchema(PageSchema):
    items = fields.List(fields.Nested(DepartmentSchema))


class DepartmentQuerySchema(PageQuerySchema):
    query = Text(min_length=0, data_key="q")


class DepartmentUpdateSchema(CamelCaseSchema):
    name = Text()
    is_equipment_dept = fields.Boolean()


class DepartmentCreateSchema(IdempotentRequestSchema, DepartmentUpdateSchema):
    name = Text(required=True)
