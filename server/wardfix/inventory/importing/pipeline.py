"""The steps of an asset import, shared by the Celery job and the command line."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack
from dataclasses import dataclass, field
from functools import partial
from itertools import chain, islice
from typing import NamedTuple
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from wardfix.common.database import db
from wardfix.inventory.importing import columns, limits, staging, writes
from wardfix.inventory.importing.checks import check_staged_rows
from wardfix.inventory.importing.csv_files import open_csv
from wardfix.inventory.importing.departments import DepartmentResolver
from wardfix.inventory.importing.row_selection import (
    read_asset_rows,
    read_data_rows,
    read_first_rows,
)
from wardfix.inventory.importing.rows import ParsedRow, RowParser
from wardfix.inventory.importing.summary import summarize_staged_rows
from wardfix.inventory.importing.tables import Row, Table, create_file_error
from wardfix.inventory.importing.types import (
    ImportErrorCode,
    ImportFileError,
    ImportOptions,
    ImportResult,
)
from wardfix.inventory.importing.workbook_files import is_workbook, open_workbook

BATCH_ROW_COUNT = 2000
IMPORT_LOCK_NAME = "asset_import"


class Batch(NamedTuple):
    first_row_number: int
    last_row_number: int
    row_count: int


@dataclass
class AssetImporter:
    options: ImportOptions
    # None on the command line.
    actor_id: UUID | None
    report_progress: Callable[[ImportResult], None]
    result: ImportResult = field(default_factory=ImportResult)

    def import_file(self, content: bytes) -> ImportResult:
        """Import `content` in the caller's transaction. A failed import writes nothing."""
        try:
            with db.session.begin_nested():
                batches = self.stage_file(content)
                self.check_rows()
                if not self.options.dry_run:
                    self.save_rows(batches)
        except ImportFileError as error:
            self.result.set_error(error)
            if not self.options.dry_run:
                self.result.created_count = self.result.updated_count = 0
                self.result.saved_row_count = 0
        return self.result

    def stage_file(self, content: bytes) -> list[Batch]:
        if len(content) > limits.MAX_FILE_BYTES:
            raise create_file_error(ImportErrorCode.FILE_TOO_LARGE)
        with ExitStack() as stack:
            table = (
                self.choose_sheet(lambda name: stack.enter_context(open_workbook(content, name)))
                if is_workbook(content)
                else open_csv(content, self.options.code_page)
            )
            self.result.sheet_name = table.sheet_name
            header_row = self.read_header(table)
            columns.check_columns(self.result.columns, self.options.column_mapping)
            read_rows = partial(read_asset_rows, table, header_row, self.result.columns)

            parser = RowParser(
                self.result.columns, len(header_row.cells), table.zero_padding_width, self.options
            )
            parser.detect_notations(self.count_rows(read_rows()))
            return self.stage_rows(map(parser.parse_row, read_rows()))

    def choose_sheet(self, open_sheet: Callable[[str | None], Table]) -> Table:
        """Without `sheet_name`, prefer the first sheet with known titles to a cover sheet."""
        first_table = open_sheet(self.options.sheet_name)
        self.result.sheet_names = first_table.sheet_names
        if self.options.sheet_name:
            return first_table
        other_names = first_table.sheet_names[1 : limits.HEADER_SEARCH_SHEET_COUNT]
        for table in chain([first_table], map(open_sheet, other_names)):
            if columns.has_known_titles(read_first_rows(table)):
                return table
        return first_table

    def read_header(self, table: Table) -> Row:
        first_rows = read_first_rows(table)
        if not first_rows:
            raise create_file_error(ImportErrorCode.NO_ROWS)
        header_row = columns.find_header_row(first_rows)
        self.result.header_row_number, titles, _ = header_row
        samples = list(islice(read_data_rows(table, header_row), limits.HEADER_SEARCH_ROW_COUNT))
        self.result.columns = columns.build_columns(titles, samples, self.options.column_mapping)
        self.result.missing_fields = columns.list_missing_fields(self.result.columns)
        if not samples:
            raise create_file_error(ImportErrorCode.NO_ROWS)
        return header_row

    def count_rows(self, rows: Iterator[Row]) -> Iterator[Row]:
        """Yield `rows` and then report their count, which saves a pass over the file."""
        row_count = 0
        for row_count, row in enumerate(rows, start=1):
            if row_count > limits.MAX_ROW_COUNT:
                raise create_file_error(ImportErrorCode.TOO_MANY_ROWS)
            yield row
        if row_count == 0:
            raise create_file_error(ImportErrorCode.NO_ROWS)
        self.result.total_row_count = row_count
        self.report_progress(self.result)

    def stage_rows(self, parsed_rows: Iterator[ParsedRow]) -> list[Batch]:
        if not self.options.dry_run:
            # Imports run one at a time, so that each sees what the previous one created.
            lock_key = func.hashtextextended(IMPORT_LOCK_NAME, 0)
            db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
        staging.create_staging_tables()
        departments = DepartmentResolver()
        batches = []
        while rows := list(islice(parsed_rows, BATCH_ROW_COUNT)):
            staging.stage_rows(rows, departments)
            batches.append(Batch(rows[0].row_number, rows[-1].row_number, len(rows)))
            self.result.processed_row_count += len(rows)
            self.report_progress(self.result)
        return batches

    def check_rows(self) -> None:
        staging.match_existing_assets()
        staging.analyze_staging_tables()
        check_staged_rows(self.options.create_departments)
        summarize_staged_rows(self.result)

        department_count = len(self.result.unknown_departments)
        if self.options.create_departments and department_count > limits.MAX_NEW_DEPARTMENT_COUNT:
            message = f"File names more than {limits.MAX_NEW_DEPARTMENT_COUNT} new departments."
            raise ImportFileError(ImportErrorCode.TOO_MANY_DEPARTMENTS, message)
        if self.result.invalid_row_count and not self.options.skip_invalid_rows:
            message = f"Invalid rows: {self.result.invalid_row_count}; skipInvalidRows is not set."
            raise ImportFileError(ImportErrorCode.INVALID_ROWS, message)

    def save_rows(self, batches: list[Batch]) -> None:
        try:
            writes.create_unknown_departments()
            for batch in batches:
                writes.save_batch(self.actor_id, batch.first_row_number, batch.last_row_number)
                self.result.saved_row_count += batch.row_count
                self.report_progress(self.result)
        except IntegrityError as error:
            if not isinstance(error.orig, UniqueViolation):
                raise
            message = "Another request took an asset code or department name during the import."
            raise ImportFileError(ImportErrorCode.CONCURRENT_CHANGE, message) from error
