"""Password hashing. It runs in a native thread because scrypt would block a gevent worker."""

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    return get_hub().threadpool.apply(generate_password_hash, (password,))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Check `password`. Takes equally long without a `password_hash`, to hide unknown accounts."""
    if password_hash is None:
        hash_password(password)
        return False
    return get_hub().threadpool.apply(check_password_hash, (password_hash, password))
