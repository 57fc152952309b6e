from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from tests.support.processes import wait_until
from wardfix.assets.models import Asset
from wardfix.common.database import db

BLOCKED_SESSION_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def count_blocked_sessions():
    # A new connection each time: pg_stat_activity is constant within a transaction.
    with db.engine.connect() as connection:
        return connection.scalar(BLOCKED_SESSION_COUNT_STATEMENT)


def run_in_lock_order(asset, *functions):
    """Run `functions` concurrently, queued for the row lock of `asset` in the given order."""
    futures = []
    with ThreadPoolExecutor(len(functions)) as executor, db.engine.begin() as connection:
        connection.execute(select(Asset.id).where(Asset.id == asset.id).with_for_update())
        for function in functions:
            futures.append(executor.submit(function))
            wait_until(lambda: count_blocked_sessions() == len(futures))
    return [future.result() for future in futures]
