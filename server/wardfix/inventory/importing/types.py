"""The options, result and errors of an asset import."""

import dataclasses
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any


class ImportField(StrEnum):
    """What a column can hold."""

    ASSET_NO = "assetNo"
    NAME = "name"
    DEPARTMENT = "department"
    STATUS = "status"
    ASSET_CATEGORY = "assetCategory"
    MANUFACTURER = "manufacturer"
    MODEL = "model"
    SERIAL_NO = "serialNo"
    BARCODE = "barcode"
    LOCATION = "location"
    PURCHASE_DATE = "purchaseDate"
    PRICE = "price"
    WARRANTY_END = "warrantyEnd"
    IS_HIGH_RISK = "isHighRisk"

    @property
    def attribute_name(self) -> str:
        return self.name.lower()


REQUIRED_FIELDS = (ImportField.ASSET_NO, ImportField.NAME, ImportField.DEPARTMENT)


class DateOrder(StrEnum):
    DMY = auto()
    MDY = auto()


class DecimalSeparator(StrEnum):
    POINT = auto()
    COMMA = auto()


class CodePage(StrEnum):
    """The single-byte Windows encodings, which a file's bytes do not tell apart."""

    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    WESTERN_EUROPEAN = "cp1252"
    GREEK = "cp1253"
    TURKISH = "cp1254"
    HEBREW = "cp1255"
    ARABIC = "cp1256"
    BALTIC = "cp1257"


class ImportErrorCode(StrEnum):
    FILE_TOO_LARGE = auto()
    WORKBOOK_TOO_LARGE = auto()
    TOO_MANY_ROWS = auto()
    TOO_MANY_COLUMNS = auto()
    TOO_MANY_DEPARTMENTS = auto()
    UNREADABLE_FILE = auto()
    PASSWORD_PROTECTED = auto()
    AMBIGUOUS_CODE_PAGE = auto()
    WRONG_CODE_PAGE = auto()
    MALFORMED_CSV = auto()
    SHEET_NOT_FOUND = auto()
    NO_ROWS = auto()
    COLUMN_NOT_FOUND = auto()
    MISSING_COLUMNS = auto()
    AMBIGUOUS_DATE_ORDER = auto()
    AMBIGUOUS_DECIMAL_SEPARATOR = auto()
    INVALID_ROWS = auto()
    CONCURRENT_CHANGE = auto()
    INTERRUPTED = auto()
    INTERNAL_ERROR = auto()


class RowErrorCode(StrEnum):
    MISSING_VALUE = auto()
    TOO_LONG = auto()
    INVALID_TEXT = auto()
    SPREADSHEET_ERROR = auto()
    SCIENTIFIC_NOTATION = auto()
    CONVERTED_TO_DATE = auto()
    INVALID_DATE = auto()
    INVALID_AMOUNT = auto()
    AMBIGUOUS_MERGED_PRICE = auto()
    INVALID_BOOLEAN = auto()
    UNKNOWN_STATUS = auto()
    UNKNOWN_DEPARTMENT = auto()
    DUPLICATE_CODE = auto()
    CODE_IN_USE = auto()
    LEADING_ZEROS_DIFFER = auto()
    LEADING_ZEROS_NOT_STORED = auto()
    EXTRA_CELLS = auto()


class RowAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    UNCHANGED = auto()


class ImportFileError(Exception):
    """Stops the whole import. `row_number` and `value` identify the cause, if it is one cell."""

    def __init__(
        self,
        code: ImportErrorCode,
        message: str,
        row_number: int | None = None,
        value: str | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.row_number = row_number
        self.value = value


@dataclass(frozen=True)
class ImportOptions:
    dry_run: bool = False
    code_page: CodePage | None = None
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    # By `ImportColumn.name`. None ignores a column that would be recognised.
    column_mapping: Mapping[str, ImportField | None] = dataclasses.field(default_factory=dict)
    sheet_name: str | None = None
    create_departments: bool = False
    skip_invalid_rows: bool = False


@dataclass(frozen=True)
class ImportColumn:
    index: int
    name: str
    field: ImportField | None
    sample_values: list[str]


@dataclass
class ImportResult:
    """Filled in step by step, so a failed import still describes the file as far as it was read."""

    sheet_names: list[str] = dataclasses.field(default_factory=list)
    sheet_name: str | None = None
    header_row_number: int | None = None
    columns: list[ImportColumn] = dataclasses.field(default_factory=list)
    missing_fields: list[ImportField] = dataclasses.field(default_factory=list)
    total_row_count: int | None = None
    processed_row_count: int = 0
    saved_row_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    ignored_change_count: int = 0
    invalid_row_count: int = 0
    unknown_departments: list[str] = dataclasses.field(default_factory=list)
    preview_rows: list[dict[str, Any]] = dataclasses.field(default_factory=list)
    row_errors: list[dict[str, Any]] = dataclasses.field(default_factory=list)
    row_error_count: int = 0
    error_code: ImportErrorCode | None = None
    error_message: str | None = None
    error_row_number: int | None = None
    error_value: str | None = None

    def set_error(self, error: ImportFileError) -> None:
        self.error_code = error.code
        self.error_message = str(error)
        self.error_row_number = error.row_number
        self.error_value = error.value
