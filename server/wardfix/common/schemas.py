"""Base schemas. Python names are snake_case and JSON names are camelCase."""

from functools import cached_property
from typing import Any, TypeVar

from marshmallow import Schema, fields

FieldT = TypeVar("FieldT", bound=fields.Field[Any])

# `OrjsonResponseProvider` encodes the values of these fields exactly as Marshmallow would.
NATIVE_FIELD_TYPES = (
    fields.Boolean,
    fields.Date,
    fields.DateTime,
    fields.Enum,
    fields.Integer,
    fields.String,
    fields.UUID,
)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSchema(Schema):
    """Base of request bodies and query strings."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class IdempotentRequestSchema(CamelCaseSchema):
    """Base of creates and actions. Loads the JSON field `id` as `request_id`."""

    request_id = fields.UUID(
        data_key="id",
        metadata={"description": "Client-generated. Repeating it never applies a request twice."},
    )


class ResponseSchema(CamelCaseSchema):
    """Base of responses. Fields are documented as required, so generated types are exact."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = not field_obj.metadata.get("is_optional", False)


class RowSchema(ResponseSchema):
    """Base of list rows, which are dicts with a key for every field.

    Marshmallow spends five calls on each value, so native values go to the encoder unconverted.
    """

    @cached_property
    def names_by_data_key(self) -> dict[str | None, str]:
        return {field.data_key: name for name, field in self.dump_fields.items()}

    @cached_property
    def converted_fields(self) -> dict[str, fields.Field[Any]]:
        return {
            name: field for name, field in self.dump_fields.items() if not is_native_field(field)
        }

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        if many:
            return [self.dump(row) for row in obj]
        result = {data_key: obj[name] for data_key, name in self.names_by_data_key.items()}
        for name, field in self.converted_fields.items():
            result[field.data_key] = field.serialize(name, obj, accessor=dict.get)
        return result


def is_native_field(field: fields.Field[Any]) -> bool:
    value_field = field.inner if isinstance(field, fields.List) else field
    return isinstance(value_field, NATIVE_FIELD_TYPES)


def create_optional_field(field: FieldT) -> FieldT:
    """Mark a `ResponseSchema` field that a response may omit."""
    field.metadata = {**field.metadata, "is_optional": True}
    return field
