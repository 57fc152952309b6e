from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from flask.testing import FlaskClient

from wardfix.accounts.authentication import issue_access_token
from wardfix.common.database import db


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_client(user=None):
    """Return a client that is signed in as `user`, or anonymous without one."""
    client = current_app.test_client()
    if user is not None:
        client.access_token = issue_access_token(user)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.access_token}"
        db.session.commit()
    return client


def run_concurrently(functions):
    """Start every function at the same moment, each in its own thread, and return the results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))
