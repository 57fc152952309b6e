"""Base schemas. Python names are snake_case and JSON names are camelCase."""

from types import NoneType
from typing import Any, TypeVar

from marshmallow import Schema, fields

FieldT = TypeVar("FieldT", bound=fields.Field[Any])

JSON_SCALAR_TYPES = (str, int, NoneType)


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

    Marshmallow spends five calls on each value, and most of a row's values are already JSON.
    """

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        if many:
            return [self.dump(row) for row in obj]
        return {
            field.data_key: value
            if isinstance(value := obj[name], JSON_SCALAR_TYPES)
            else field.serialize(name, obj, accessor=dict.get)
            for name, field in self.dump_fields.items()
        }


def create_optional_field(field: FieldT) -> FieldT:
    """Mark a `ResponseSchema` field that a response may omit."""
    field.metadata = {**field.metadata, "is_optional": True}
    return field
