"""Validates the environment variables at start.

gunicorn's master process runs this file before gevent patches the workers, so it imports only
the standard library.
"""

from collections.abc import Mapping

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "MEDIA_DIRECTORY")
INTEGER_VARIABLES = ("MAIL_PORT", "TRUSTED_PROXY_COUNT")
URL_PREFIXES_BY_VARIABLE = {
    "DATABASE_URL": ("postgresql://", "postgres://", "postgresql+psycopg://"),
    "REDIS_URL": ("redis://", "rediss://"),
}
MIN_SECRET_KEY_LENGTH = 32


class ConfigurationError(SystemExit):
    """Ends the process with a one-line message and no traceback."""


def validate_environment(environment: Mapping[str, str]) -> None:
    missing_variables = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_variables:
        raise ConfigurationError(f"Environment variable not set: {', '.join(missing_variables)}")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters. "
            "Generate one with: openssl rand -hex 32"
        )
    for name, prefixes in URL_PREFIXES_BY_VARIABLE.items():
        if not environment[name].startswith(prefixes):
            raise ConfigurationError(f"{name} must start with {' or '.join(prefixes)}")
    for name in INTEGER_VARIABLES:
        value = environment.get(name)
        if value and not value.isdecimal():
            raise ConfigurationError(f"{name} must be a non-negative integer, not {value!r}.")
