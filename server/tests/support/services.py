"""Addresses of the PostgreSQL and Redis servers that the tests use, and temporary databases."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from redis import Redis
from sqlalchemy import make_url

POSTGRESQL_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432"))
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def get_database_url(database_name):
    url = POSTGRESQL_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new empty database, then drop it and its Redis keys."""
    database_name = f"wardfix_test_{uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            yield get_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
            with Redis.from_url(REDIS_URL) as redis:
                for key in redis.scan_iter(f"*{database_name}*"):
                    redis.delete(key)
