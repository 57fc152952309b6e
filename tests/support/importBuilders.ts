import type { Schemas } from '../../src/types/api';

/** A finished dry run of two new, valid rows. */
export function buildImportJob(overrides = {}): Schemas['AssetImport'] {
  return {
    id: 'job-id',
    status: 'succeeded',
    dryRun: true,
    errorCode: null,
    errorMessage: null,
    errorRowNumber: null,
    errorValue: null,
    sheetNames: [],
    sheetName: null,
    headerRowNumber: 1,
    columns: [
      { index: 0, name: 'Tag', field: 'assetNo', sampleValues: ['EQ-1'] },
      { index: 1, name: 'Device', field: 'name', sampleValues: ['Infusion pump'] },
      { index: 2, name: 'Ward', field: 'department', sampleValues: ['Cardiology'] },
      { index: 3, name: 'Inv.', field: null, sampleValues: ['00417'] },
    ],
    missingFields: [],
    totalRowCount: 2,
    processedRowCount: 2,
    savedRowCount: 0,
    createdCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
    ignoredChangeCount: 0,
    invalidRowCount: 0,
    unknownDepartments: [],
    previewRows: [],
    rowErrors: [],
    rowErrorCount: 0,
    ...overrides,
  };
}
