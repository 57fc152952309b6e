from tests.inventory.support import (
    SAMPLE_DIRECTORY,
)
from tests.support.database import count_rows
from wardfix.assets.models import Asset, AssetEvent


def run_command(app, file_name, *flags):
    arguments = ["import-assets", str(SAMPLE_DIRECTORY / file_name), "--create-departments", *flags]
    return app.test_cli_runner().invoke(args=arguments)


def test_command_imports_and_shows_progress(app):
    result = run_command(app, "clean.csv")

    assert result.exit_code == 0
    assert "Saving: 3 of 3 rows" in result.stderr
    assert count_rows(Asset) == count_rows(AssetEvent, AssetEvent.actor_id.is_(None)) == 3


def test_dry_run_prints_a_preview_and_saves_nothing(app):
    result = run_command(app, "ambiguous-dates.csv", "--dry-run", "--date-order", "dmy")

    assert "Row 2: create: EQ-7 | ECG machine | Cardiology | in_use | 2022-04-03" in result.stdout
    assert count_rows(Asset) == 0


def test_failure_names_the_flag_that_resolves_it(app):
    result = run_command(app, "ambiguous-dates.csv")

    assert result.exit_code == 1
    assert "--date-order" in result.stderr


def test_row_errors_are_printed(app):
    result = run_command(app, "invalid-rows.csv")

    assert "Row 5, column 'Serial number': scientific_notation '4.51207E+11'" in result.stderr


def test_invalid_column_mapping_is_a_usage_error(app):
    assert run_command(app, "clean.csv", "--column-mapping", "name").exit_code == 2
