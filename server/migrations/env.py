"""Alembic environment. Flask-Migrate runs it inside the application context."""

from importlib import import_module
from pathlib import Path

from alembic import context
from flask import current_app

from wardfix.common.database import Base, db

for models_path in Path(current_app.root_path).glob("*/models.py"):
    import_module(f"wardfix.{models_path.parent.name}.models")

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
