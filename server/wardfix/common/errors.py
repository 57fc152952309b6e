"""API errors and their JSON form: `{code, message, fieldErrors?}`."""

import json
import logging
from collections.abc import Mapping
from typing import Any

from flask import Flask, Request, Response, request
from flask.typing import ResponseReturnValue
from flask_smorest import Blueprint
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import BadRequest, HTTPException, RequestEntityTooLarge

from wardfix.common.schemas import ResponseSchema, create_optional_field

logger = logging.getLogger(__name__)

FieldErrors = dict[str, list[str]]


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    field_errors = create_optional_field(
        fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    )
    ticket_id = create_optional_field(fields.UUID())


class ApiError(Exception):
    """An error reply. `details` are optional fields of `ErrorSchema`."""

    status_code = 500

    def __init__(self, code: str, message: str, **details: Any) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    """The actor can see the record but may not do this."""

    status_code = 403


class NotFoundError(ApiError):
    """The record is missing, or not visible to the actor."""

    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, field_errors: FieldErrors, code: str = "validation_failed") -> None:
        message = "; ".join(f"{path}: {' '.join(texts)}" for path, texts in field_errors.items())
        super().__init__(code, message, field_errors=field_errors)


class UnavailableError(ApiError):
    status_code = 503


@Blueprint.ARGUMENTS_PARSER.location_loader("json")
def load_json_body(json_request: Request, schema: Schema) -> Any:
    """Cover the decoder errors that webargs does not: too deep a nesting, too long an integer."""
    try:
        return Blueprint.ARGUMENTS_PARSER.load_json(json_request, schema)
    except (RecursionError, ValueError) as error:
        raise InvalidInputError({"body": ["Invalid JSON body."]}) from error


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(RequestEntityTooLarge, render_body_size_error)
    app.register_error_handler(StaleDataError, render_stale_data_error)
    app.register_error_handler(OperationalError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_database_error)


def render_api_error(error: ApiError) -> ResponseReturnValue:
    body = ErrorSchema().dump({"code": error.code, "message": error.message, **error.details})
    # An error can quote an unpaired surrogate from the request, which orjson cannot encode.
    return Response(json.dumps(body), error.status_code, mimetype="application/json")


def render_http_error(error: HTTPException) -> ResponseReturnValue:
    # webargs attaches validation messages as `data`, keyed by request location.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location:
        [messages] = messages_by_location.values()
        return render_api_error(InvalidInputError(flatten_messages(messages)))
    if isinstance(error, BadRequest):
        return render_api_error(InvalidInputError({"body": [str(error.description)]}))

    body = {"code": error.name.lower().replace(" ", "_"), "message": error.description}
    headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
    return body, error.code or 500, headers


def render_body_size_error(_error: RequestEntityTooLarge) -> ResponseReturnValue:
    message = f"Request body exceeds the limit of {request.max_content_length} bytes."
    return render_api_error(TooLargeError("payload_too_large", message))


def render_stale_data_error(_error: StaleDataError) -> ResponseReturnValue:
    return render_api_error(ConflictError("version_conflict", "The record's version has changed."))


def render_database_error(error: OperationalError | PoolTimeoutError) -> ResponseReturnValue:
    logger.error("Database operation failed: %s", error)
    return render_api_error(
        UnavailableError("database_unavailable", "The database did not answer.")
    )


def flatten_messages(messages: Mapping[Any, Any] | list[str], path: str = "") -> FieldErrors:
    """Turn Marshmallow's nested messages into dotted paths such as `repair.parts.0.qty`."""
    if isinstance(messages, list):
        return {path or "body": messages}
    field_errors: FieldErrors = {}
    for key, nested_messages in messages.items():
        field_errors |= flatten_messages(nested_messages, f"{path}.{key}" if path else str(key))
    return field_errors
