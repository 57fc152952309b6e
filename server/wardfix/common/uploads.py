"""Multipart requests. One schema with `location="files"` holds their file and text fields."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Request, request
from flask_smorest import Blueprint
from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

View = Callable[..., Any]

# The allowance for boundaries, part headers and text fields.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


# flask-smorest documents separate `form` and `files` arguments wrongly, so one location loads both.
@Blueprint.ARGUMENTS_PARSER.location_loader("files")
def load_multipart_fields(multipart_request: Request, _schema: object) -> dict[str, Any]:
    return {**multipart_request.form.to_dict(), **multipart_request.files.to_dict()}


def create_file_field() -> fields.Field[FileStorage]:
    field: fields.Field[FileStorage] = Upload(required=True, validate=validate_file_part)
    return field


def validate_file_part(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise ValidationError("Must be a file part with a filename.")


def allow_upload(max_file_bytes: int) -> Callable[[View], View]:
    """Decorator that raises a view's body size limit. Place it above `blueprint.arguments`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            return view(*args, **kwargs)

        return call_view

    return decorate_view
