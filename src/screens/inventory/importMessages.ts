// Users' words for an import's error codes. The types require an entry for every code.
import { MAX_IMPORT_BYTES, MAX_NAME_LENGTH } from '../../constants/limits';
import type { ImportJob } from '../../hooks/queries/assetImports';
import type { PickedFile } from '../../types/adapters';
import type { Schemas } from '../../types/api';

type RowError = Schemas['ImportRowError'];

const JOB_ERROR_MESSAGES: Record<NonNullable<ImportJob['errorCode']>, string> = {
  file_too_large: 'This file is larger than 20 MB. Split it and import each part.',
  workbook_too_large: 'This workbook is too large to open. Save the sheet as CSV and import that.',
  too_many_rows: 'This file has more than 200,000 rows. Split it and import each part.',
  too_many_columns: 'This file has more than 256 columns. Delete the ones you don’t need.',
  too_many_departments:
    'This file names more than 500 new departments. Check which column is the department.',
  unreadable_file:
    'This file is damaged or of another type. If Excel opens it, save it there as a workbook (.xlsx).',
  password_protected: 'This workbook has a password. Save a copy without one and import that.',
  ambiguous_code_page: 'The letters in this file depend on its language.',
  wrong_code_page: 'This file isn’t in the language that you chose. Choose another above.',
  malformed_csv: 'A quotation mark is never closed, or a cell is far too long.',
  sheet_not_found: 'The workbook has no such sheet.',
  no_rows: 'There are no assets in this file or sheet.',
  column_not_found: 'A column that you matched is not in the file.',
  missing_columns: 'Columns for the asset number, name and department are needed.',
  ambiguous_date_order: 'The dates could be day first or month first.',
  ambiguous_decimal_separator: 'The prices could use a decimal point or a decimal comma.',
  invalid_rows: 'Some rows have problems that they didn’t have when the file was checked.',
  concurrent_change: 'Someone added one of these assets or departments during the import.',
  interrupted: 'The server stopped while it was working on this file.',
  internal_error: 'The server had a problem with this file.',
};

const ROW_ERROR_MESSAGES: Record<RowError['code'], (quotedValue: string) => string> = {
  missing_value: () => 'This is empty, and a new asset needs it.',
  too_long: () => `This is longer than ${MAX_NAME_LENGTH} characters.`,
  invalid_text: () => 'This has hidden characters that can’t be saved. Type it again.',
  spreadsheet_error: (value) => `The formula in this cell failed with ${value}.`,
  scientific_notation: (value) =>
    `The spreadsheet shortened this to ${value}. Format the column as text and enter it again.`,
  converted_to_date: (value) =>
    `The spreadsheet turned this into the date ${value}. Format the column as text and enter it again.`,
  invalid_date: (value) => `${value} isn’t a date, or its day and month are the other way round.`,
  invalid_amount: (value) => `${value} isn’t a price such as 1500 or 12.50.`,
  ambiguous_merged_price: (value) =>
    `${value} is merged over several rows, so it could be their total or the price of each. Unmerge it and give each asset its own price.`,
  invalid_boolean: (value) => `${value} should be Yes or No.`,
  unknown_status: (value) =>
    `${value} should be In use, Idle, Under repair, Out of service or Scrapped.`,
  unknown_department: (value) => `There is no department called ${value}.`,
  duplicate_code: (value) => `${value} is also in another row of this file.`,
  code_in_use: (value) => `${value} already belongs to another asset.`,
  leading_zeros_differ: (value) =>
    `${value} differs from an existing asset’s number only in its leading zeros.`,
  leading_zeros_not_stored: (value) =>
    `${value} is shown with leading zeros that the file doesn’t store. Save the sheet as CSV and import that.`,
  extra_cells: (value) =>
    `${value} is past the last column. A comma or semicolon may have split a cell.`,
};

/** Why `file` cannot be imported, or null if it may be uploaded. */
export function describeFileError({ byteCount }: PickedFile): string | null {
  if (byteCount === 0) return 'This file is empty, or couldn’t be read.';
  return byteCount > MAX_IMPORT_BYTES ? JOB_ERROR_MESSAGES.file_too_large : null;
}

export function describeJobError({ errorCode, errorRowNumber }: ImportJob): string {
  const message = JOB_ERROR_MESSAGES[errorCode ?? 'internal_error'];
  return errorRowNumber === null ? message : `Row ${errorRowNumber}: ${message}`;
}

export function describeRowError({ code, value }: RowError): string {
  return ROW_ERROR_MESSAGES[code](`“${value}”`);
}
