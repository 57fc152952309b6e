"""Rate limits of the routes that check a password or a setup code.

No limit is keyed by address alone, because a whole hospital may share one. The decorators read
the JSON body, so they go below `blueprint.arguments`, which validates it.
"""

from flask import Flask, Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from wardfix.accounts.authentication import get_actor
from wardfix.common.publishing import REDIS_TIMEOUT_OPTIONS

MAX_FAILURE_COUNT = 10
MAX_RESET_REQUEST_COUNT = 5
FAILURE_LIMIT = f"{MAX_FAILURE_COUNT} per 15 minutes"
RESET_REQUEST_LIMIT = f"{MAX_RESET_REQUEST_COUNT} per hour"


def get_account_key() -> str:
    account_name: str = request.get_json()["accountName"]
    return account_name.strip().casefold()


def get_address_and_account_key() -> str:
    return f"{get_remote_address()}/{get_account_key()}"


def is_credential_refused(response: Response) -> bool:
    return response.status_code in {401, 422}


limiter = Limiter(get_address_and_account_key)

limit_sign_in_failures = limiter.shared_limit(
    FAILURE_LIMIT, scope="sign_in", deduct_when=is_credential_refused
)
limit_setup_code_failures = limiter.limit(FAILURE_LIMIT, deduct_when=is_credential_refused)
limit_password_change_failures = limiter.limit(
    FAILURE_LIMIT, key_func=lambda: str(get_actor().id), deduct_when=is_credential_refused
)
limit_reset_requests = limiter.limit(RESET_REQUEST_LIMIT, key_func=get_account_key)


@limiter.shared_limit(FAILURE_LIMIT, scope="sign_in", deduct_when=lambda _response: False)
def recheck_sign_in_limit() -> None:
    """Raise 429 if concurrent attempts reached the limit while this password was being hashed."""


@limiter.request_filter
def is_read_request() -> bool:
    """Exempt reads, so that none waits while the limiter probes an unresponsive Redis."""
    return request.method == "GET"


def configure_rate_limits(app: Flask) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=app.config["REDIS_URL"],
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUT_OPTIONS,
        RATELIMIT_KEY_PREFIX=app.config["REDIS_KEY_PREFIX"],
        RATELIMIT_HEADERS_ENABLED=True,
        # While Redis is unreachable, each worker counts in its own memory.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
