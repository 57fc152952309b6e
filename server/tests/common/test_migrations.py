from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, Enum, inspect

from wardfix.common.database import Base, db


def test_migrated_tables_and_indexes_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_migrated_enum_values_match_the_models():
    expected_values = {
        column.type.name: column.type.enums
        for table in Base.metadata.tables.values()
        for column in table.columns
        if isinstance(column.type, Enum)
    }

    enums = inspect(db.session.connection()).get_enums()

    assert {enum["name"]: enum["labels"] for enum in enums} == expected_values


def test_migrated_check_constraints_match_the_models():
    expected_names = {
        constraint.name
        for table in Base.metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    checks_by_table = inspect(db.session.connection()).get_multi_check_constraints()

    assert {
        check["name"] for checks in checks_by_table.values() for check in checks
    } == expected_names
