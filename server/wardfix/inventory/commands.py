"""The `flask import-assets` command."""

from typing import Any, BinaryIO

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from wardfix.common.database import db
from wardfix.common.schemas import convert_to_camel_case
from wardfix.inventory.importing.limits import MAX_FILE_BYTES
from wardfix.inventory.importing.pipeline import AssetImporter
from wardfix.inventory.importing.types import (
    CodePage,
    DateOrder,
    DecimalSeparator,
    ImportErrorCode,
    ImportField,
    ImportOptions,
    ImportResult,
)
from wardfix.inventory.schemas import ImportOptionsSchema

PREVIEW_KEYS = ("asset_no", "name", "department_name", "status", "purchase_date", "price")
RESOLVING_FLAGS = {
    ImportErrorCode.AMBIGUOUS_CODE_PAGE: "--code-page",
    ImportErrorCode.AMBIGUOUS_DATE_ORDER: "--date-order",
    ImportErrorCode.AMBIGUOUS_DECIMAL_SEPARATOR: "--decimal-separator",
    ImportErrorCode.MISSING_COLUMNS: "--column-mapping and --sheet-name",
    ImportErrorCode.INVALID_ROWS: "--skip-invalid-rows",
}


@click.command("import-assets")
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="Show the result and save nothing.")
@click.option(
    "--code-page",
    type=click.Choice(list(map(str, CodePage))),
    help="The Windows encoding of a CSV file that is not UTF-8 or UTF-16.",
)
@click.option(
    "--date-order",
    type=click.Choice(list(map(str, DateOrder))),
    help="Whether the day or the month comes first in 03/04/2022.",
)
@click.option(
    "--decimal-separator",
    type=click.Choice(list(map(str, DecimalSeparator))),
    help="Which character starts the decimals of a price.",
)
@click.option(
    "--column-mapping",
    metavar="JSON",
    help=f'For example {{"Inv.": "assetNo", "Cost": null}}. Fields: {", ".join(ImportField)}.',
)
@click.option("--sheet-name", help="The worksheet to read. Default: the first with a header.")
@click.option("--create-departments", is_flag=True, help="Create the unknown departments.")
@click.option("--skip-invalid-rows", is_flag=True, help="Import the valid rows despite the others.")
@with_appcontext
def import_assets(file: BinaryIO, **flags: Any) -> None:
    """Create or update assets from a CSV file or an Excel workbook."""
    options = load_options(flags)
    result = AssetImporter(options, None, print_progress).import_file(file.read(MAX_FILE_BYTES + 1))
    db.session.commit()

    print_structure(result)
    print_rows(result, options)
    if result.error_code:
        message = f"Nothing was imported ({result.error_code}). {result.error_message}"
        flag = RESOLVING_FLAGS.get(result.error_code)
        raise click.ClickException(f"{message} See {flag}." if flag else message)
    click.echo(
        f"{'Dry run, nothing saved' if options.dry_run else 'Imported'}:"
        f" {result.created_count} created, {result.updated_count} updated,"
        f" {result.unchanged_count} unchanged, {result.invalid_row_count} skipped."
    )


def load_options(flags: dict[str, Any]) -> ImportOptions:
    form = {
        convert_to_camel_case(name): value for name, value in flags.items() if value is not None
    }
    try:
        return ImportOptions(**ImportOptionsSchema().load(form))
    except ValidationError as error:
        raise click.UsageError(str(error.messages)) from error


def print_progress(result: ImportResult) -> None:
    if result.saved_row_count:
        click.echo(f"Saving: {result.saved_row_count} of {result.total_row_count} rows", err=True)
    else:
        click.echo(
            f"Reading: {result.processed_row_count} of {result.total_row_count} rows", err=True
        )


def print_structure(result: ImportResult) -> None:
    for sheet_name in result.sheet_names:
        click.echo(
            f"Sheet {sheet_name!r}: {'read' if sheet_name == result.sheet_name else 'ignored'}"
        )
    for column in result.columns:
        click.echo(f"Column {column.name!r}: {column.field or 'ignored'}")


def print_rows(result: ImportResult, options: ImportOptions) -> None:
    for row in result.preview_rows:
        values = " | ".join(str(row[key]) for key in PREVIEW_KEYS if row[key] is not None)
        click.echo(f"Row {row['row_number']}: {row['action']}: {values}")
    for error in result.row_errors:
        column = f", column {error['column']!r}" if error["column"] else ""
        value = f" {error['value']!r}" if error["value"] else ""
        click.echo(f"Row {error['row_number']}{column}: {error['code']}{value}", err=True)
    if unlisted_count := result.row_error_count - len(result.row_errors):
        click.echo(f"Row errors not listed: {unlisted_count}", err=True)
    if result.unknown_departments:
        title = "New departments" if options.create_departments else "Need --create-departments"
        click.echo(f"{title}: {', '.join(result.unknown_departments)}")
    if result.ignored_change_count:
        click.echo(f"Status or department changes not applied: {result.ignored_change_count}")
