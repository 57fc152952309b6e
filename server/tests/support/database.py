from contextlib import contextmanager

from sqlalchemy import event, func, select

from wardfix.common.database import db
from wardfix.notifications.models import OutboxMail


def reload_record(record):
    db.session.refresh(record)
    return record


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def list_queued_mails(user):
    statement = select(OutboxMail).where(OutboxMail.recipient == user.email)
    return db.session.scalars(statement.order_by(OutboxMail.created_at)).all()


@contextmanager
def capture_statements():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
