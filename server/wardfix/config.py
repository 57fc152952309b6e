"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from wardfix.environment import validate_environment

MAX_JSON_BODY_BYTES = 1024 * 1024
ACCESS_TOKEN_LIFETIME = timedelta(days=7)
# The default random_page_cost of 4 assumes a rotating disk, and scans a whole table to avoid a
# few hundred index lookups. JIT compilation takes longer than any of these queries.
POSTGRESQL_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1 -c jit=off"


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    validate_environment(environment)
    database_url = make_url(environment["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_size": 10,
            # Keeps password hashes and mailed setup codes out of logged exceptions.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": POSTGRESQL_OPTIONS},
        },
        "REDIS_URL": environment["REDIS_URL"],
        # Installations that share one Redis must not receive each other's tasks or events.
        "REDIS_KEY_PREFIX": f"wardfix:{database_url.database}:",
        "MEDIA_DIRECTORY": Path(environment["MEDIA_DIRECTORY"]).resolve(),
        # With 0, X-Forwarded-For is ignored, so a client cannot choose its own address.
        "TRUSTED_PROXY_COUNT": int(environment.get("TRUSTED_PROXY_COUNT") or 0),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "JWT_ACCESS_TOKEN_EXPIRES": ACCESS_TOKEN_LIFETIME,
        **load_mail_config(environment),
        "API_TITLE": "Wardfix API",
        "API_VERSION": "1.0.0",
        "OPENAPI_VERSION": "3.1.0",
        "API_SPEC_OPTIONS": {
            "security": [{"bearerAuth": []}],
            "components": {"securitySchemes": {"bearerAuth": {"type": "http", "scheme": "bearer"}}},
        },
    }


def load_mail_config(environment: Mapping[str, str]) -> dict[str, Any]:
    return {
        "MAIL_SERVER": environment.get("MAIL_SERVER"),
        "MAIL_PORT": int(environment.get("MAIL_PORT") or 25),
        "MAIL_USE_TLS": parse_flag(environment.get("MAIL_USE_TLS", "")),
        "MAIL_USE_SSL": parse_flag(environment.get("MAIL_USE_SSL", "")),
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_DEFAULT_SENDER") or "wardfix@localhost",
    }


def parse_flag(value: str) -> bool:
    return value.lower() in {"1", "true", "yes"}
