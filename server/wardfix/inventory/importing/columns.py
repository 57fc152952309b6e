"""Finds a table's header row and decides which field each column holds."""

import re
from collections.abc import Mapping, Sequence

from xlsxwriter.utility import xl_col_to_name

from wardfix.inventory.importing.cells import quote_cell
from wardfix.inventory.importing.tables import Cell, Row
from wardfix.inventory.importing.types import (
    REQUIRED_FIELDS,
    ImportColumn,
    ImportErrorCode,
    ImportField,
    ImportFileError,
)
from wardfix.inventory.importing.vocabulary import FIELDS_BY_TITLE, normalize_term

ColumnMapping = Mapping[str, ImportField | None]

SAMPLE_VALUE_COUNT = 3
# One match is not enough: a title row may read just "Equipment".
MIN_RECOGNIZED_FIELD_COUNT = 2
TITLE_REMARK_PATTERN = re.compile(r"[(\[（].*")


def find_header_row(first_rows: Sequence[Row]) -> Row:
    """Return the row with the most known titles, or else the first that spans most of the table."""
    if has_known_titles(first_rows):
        return max(first_rows, key=count_recognized_fields)
    table_width = max(map(count_non_empty_cells, first_rows))
    return next(row for row in first_rows if count_non_empty_cells(row) > table_width / 2)


def has_known_titles(rows: Sequence[Row]) -> bool:
    return any(count_recognized_fields(row) >= MIN_RECOGNIZED_FIELD_COUNT for row in rows)


def count_recognized_fields(row: Row) -> int:
    return len({FIELDS_BY_TITLE.get(normalize_title(cell)) for cell in row.cells} - {None})


def count_non_empty_cells(row: Row) -> int:
    return sum(1 for cell in row.cells if quote_cell(cell))


def normalize_title(cell: Cell) -> str:
    """Also drops a remark, as in "Price (USD)"."""
    return normalize_term(TITLE_REMARK_PATTERN.sub("", quote_cell(cell)))


def build_columns(
    titles: Sequence[Cell], sample_rows: Sequence[Row], column_mapping: ColumnMapping
) -> list[ImportColumn]:
    names = create_column_names(titles)
    fields_by_index = {
        index: column_mapping[name] for index, name in enumerate(names) if name in column_mapping
    }
    normalized_titles = [normalize_title(title) for title in titles]
    for known_title, field in FIELDS_BY_TITLE.items():
        for index, title in enumerate(normalized_titles):
            if title == known_title and field not in fields_by_index.values():
                fields_by_index.setdefault(index, field)

    columns = [
        ImportColumn(index, name, fields_by_index.get(index), list_samples(sample_rows, index))
        for index, name in enumerate(names)
    ]
    return [column for column in columns if titles[column.index] != "" or column.sample_values]


def create_column_names(titles: Sequence[Cell]) -> list[str]:
    """Return a unique name for each column. A blank or repeated title gets the column's letter."""
    names: list[str] = []
    for index, title in enumerate(titles):
        name = " ".join(quote_cell(title).split())
        while not name or name in names:
            name = f"{name} ({xl_col_to_name(index)})".strip()
        names.append(name)
    return names


def list_samples(rows: Sequence[Row], column_index: int) -> list[str]:
    values = (quote_cell(row.cells[column_index]) for row in rows)
    return list(dict.fromkeys(filter(None, values)))[:SAMPLE_VALUE_COUNT]


def list_missing_fields(columns: Sequence[ImportColumn]) -> list[ImportField]:
    mapped_fields = {column.field for column in columns}
    return [field for field in REQUIRED_FIELDS if field not in mapped_fields]


def check_columns(columns: Sequence[ImportColumn], column_mapping: ColumnMapping) -> None:
    names = {column.name for column in columns}
    for name in column_mapping:
        if name not in names:
            message = f"columnMapping names column {name!r}, which is not in the header row."
            raise ImportFileError(ImportErrorCode.COLUMN_NOT_FOUND, message, value=name)
    if missing_fields := list_missing_fields(columns):
        message = f"No column is mapped to {', '.join(missing_fields)}."
        raise ImportFileError(ImportErrorCode.MISSING_COLUMNS, message)
