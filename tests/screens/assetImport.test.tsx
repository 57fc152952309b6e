import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { MAX_IMPORT_BYTES } from '../../src/constants/limits';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { setApiReachable } from '../../src/services/connectivity';
import { ADMINISTRATOR } from '../support/builders';
import { pressControl } from '../support/controls';
import { buildImportJob } from '../support/importBuilders';
import { listRequests, renderApp } from '../support/renderApp';

const UPLOAD_ROUTE = 'POST /asset-imports';
const FIRST_RERUN_ROUTE = 'POST /asset-imports/job-0/reruns';
const VALID_DRY_RUN = {};
const RUNNING_IMPORT = { dryRun: false, status: 'running', savedRowCount: 1 };
const INVALID_DRY_RUN = {
  status: 'failed',
  errorCode: 'invalid_rows',
  invalidRowCount: 1,
  rowErrorCount: 1,
  rowErrors: [
    { rowNumber: 7, code: 'duplicate_code', field: 'assetNo', column: 'Tag', value: 'EQ-8' },
  ],
};

/** Chooses a file. The server answers each new job with the next of `jobOverrides`. */
async function chooseFile(jobOverrides, byteCount = 1000) {
  const jobs = jobOverrides.map((overrides, index) =>
    buildImportJob({ id: `job-${index}`, ...overrides }),
  );
  const remainingJobs = [...jobs];
  const startJob = () => remainingJobs.shift();
  const routes = {
    ...Object.fromEntries(jobs.map((job) => [`GET /asset-imports/${job.id}`, () => job])),
    ...Object.fromEntries(jobs.map((job) => [`POST /asset-imports/${job.id}/reruns`, startJob])),
    [UPLOAD_ROUTE]: startJob,
  };
  const app = await renderApp({ user: ADMINISTRATOR, screenName: 'AssetImport', routes });
  app.adapters.files.pickFile.mockResolvedValue({ uri: 'file:///a.csv', name: 'a.csv', byteCount });
  await pressControl('button', 'Choose a file');
  return { ...app, jobs };
}

async function reopenScreen() {
  await act(async () => navigationRef.goBack());
  await act(async () => navigationRef.navigate('AssetImport'));
}

function listUploads(server) {
  return listRequests(server, UPLOAD_ROUTE).map((request) => request.body);
}

function getRerunBody(server, jobId) {
  return listRequests(server, `POST /asset-imports/${jobId}/reruns`)[0].body;
}

function expireStoredFile(server) {
  server.routes[FIRST_RERUN_ROUTE] = () => createErrorResponse(409, 'import_file_expired');
}

test.each([
  [MAX_IMPORT_BYTES + 1, /larger than 20 MB/],
  [0, /This file is empty/],
])('a file of %d bytes is refused before it is uploaded', async (byteCount, expectedMessage) => {
  const { server } = await chooseFile([], byteCount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listUploads(server)).toEqual([]);
});

test('choosing a file starts only a dry run', async () => {
  const { server } = await chooseFile([VALID_DRY_RUN]);

  await screen.findByText('Import 2 assets');
  expect(listUploads(server)).toMatchObject([{ dryRun: 'true' }]);
});

test('the upload has a timeout of five minutes', async () => {
  const createTimeout = jest.spyOn(AbortSignal, 'timeout');

  await chooseFile([VALID_DRY_RUN], MAX_IMPORT_BYTES);

  await screen.findByText('Import 2 assets');
  expect(createTimeout).toHaveBeenCalledWith(300_000);
});

test('a row error names its row, column and value', async () => {
  await chooseFile([INVALID_DRY_RUN]);

  expect(await screen.findByText('Row 7 · Tag')).toBeOnTheScreen();
  expect(screen.getByText('“EQ-8” is also in another row of this file.')).toBeOnTheScreen();
});

test('invalid rows block the import until the user skips them', async () => {
  await chooseFile([INVALID_DRY_RUN]);
  expect(await screen.findByLabelText('Import 2 assets')).toBeDisabled();

  await pressControl('checkbox', /Skip 1 row/);

  expect(screen.getByLabelText('Import 2 assets')).toBeEnabled();
});

test('mapping a field to a column unmaps its previous column', async () => {
  const { server } = await chooseFile([VALID_DRY_RUN, VALID_DRY_RUN]);
  await pressControl('button', /^Columns/);

  await pressControl('button', /^Inv\./);
  await pressControl('radio', 'Asset number');
  await pressControl('button', 'Continue');

  await screen.findByText('Import 2 assets');
  expect(JSON.parse(getRerunBody(server, 'job-0').columnMapping)).toMatchObject({
    Tag: null,
    'Inv.': 'assetNo',
  });
});

test('the answer about ambiguous prices is sent with the import', async () => {
  const ambiguousDryRun = { status: 'failed', errorCode: 'ambiguous_decimal_separator' };
  const { server } = await chooseFile([ambiguousDryRun, VALID_DRY_RUN, { dryRun: false }]);

  await pressControl('radio', /Decimal comma/);
  await pressControl('button', 'Continue');
  await pressControl('button', 'Import 2 assets');

  await screen.findByText('2 assets imported');
  expect(getRerunBody(server, 'job-1')).toMatchObject({
    dryRun: false,
    decimalSeparator: 'comma',
  });
});

test('the answer about the language of the file is sent as its code page', async () => {
  const ambiguousDryRun = { status: 'failed', errorCode: 'ambiguous_code_page' };
  const { server } = await chooseFile([ambiguousDryRun, VALID_DRY_RUN]);

  await pressControl('radio', /Cyrillic/);
  await pressControl('button', 'Continue');

  await screen.findByText('Import 2 assets');
  expect(getRerunBody(server, 'job-0')).toMatchObject({ codePage: 'cp1251' });
});

test('an answer can be reopened from the review', async () => {
  await chooseFile([{ status: 'failed', errorCode: 'ambiguous_date_order' }, VALID_DRY_RUN]);
  await pressControl('radio', /Day first/);
  await pressControl('button', 'Continue');

  await pressControl('button', /1 answer/);
  await pressControl('button', /^Dates/);

  expect(screen.getByRole('radio', { name: /Day first/ })).toBeChecked();
});

test('an import that creates no asset does not offer labels', async () => {
  await chooseFile([VALID_DRY_RUN, { dryRun: false, createdCount: 0, updatedCount: 2 }]);

  await pressControl('button', 'Import 2 assets');

  await screen.findByText('View assets');
  expect(screen.queryByText('Print labels')).toBeNull();
});

test('Back returns from a reopened step to the review', async () => {
  await chooseFile([VALID_DRY_RUN]);
  await pressControl('button', /^Columns/);

  await pressControl('button', 'Back');

  expect(screen.getByText('Import 2 assets')).toBeOnTheScreen();
});

test('a malformed file is explained with its row number', async () => {
  await chooseFile([{ status: 'failed', errorCode: 'malformed_csv', errorRowNumber: 12 }]);

  expect(await screen.findByText(/^Row 12: A quotation mark is never closed/)).toBeOnTheScreen();
});

test('the import does not upload the file again', async () => {
  const { server } = await chooseFile([VALID_DRY_RUN, { dryRun: false }]);

  await pressControl('button', 'Import 2 assets');

  await screen.findByText('2 assets imported');
  expect(listUploads(server)).toHaveLength(1);
});

test('a file that the server has deleted is uploaded again', async () => {
  const { server } = await chooseFile([VALID_DRY_RUN, { dryRun: false }]);
  expireStoredFile(server);

  await pressControl('button', 'Import 2 assets');

  await screen.findByText('2 assets imported');
  expect(listUploads(server)).toMatchObject([{ dryRun: 'true' }, { dryRun: 'false' }]);
});

test('retrying a failed import request repeats its request id', async () => {
  const { server } = await chooseFile([VALID_DRY_RUN, { dryRun: false }]);
  await screen.findByText('Import 2 assets');
  server.routes[FIRST_RERUN_ROUTE] = jest
    .fn(server.routes[FIRST_RERUN_ROUTE])
    .mockReturnValueOnce(createErrorResponse(502, 'bad_gateway'));

  await pressControl('button', 'Import 2 assets');
  await pressControl('button', 'Retry');

  await screen.findByText('2 assets imported');
  const [failedRequest, repeatedRequest] = listRequests(server, FIRST_RERUN_ROUTE);
  expect(repeatedRequest.body.id).toBe(failedRequest.body.id);
});

test('a file that the server and the phone have deleted must be chosen again', async () => {
  const { server, adapters } = await chooseFile([VALID_DRY_RUN]);
  await screen.findByText('Import 2 assets');
  expireStoredFile(server);
  adapters.files.openFile.mockRejectedValue(new Error('File is missing.'));

  await pressControl('button', 'Import 2 assets');

  expect(await screen.findByText(/Couldn’t read the file/)).toBeOnTheScreen();
});

test('a running import is followed again after the screen is left', async () => {
  const { jobs } = await chooseFile([VALID_DRY_RUN, RUNNING_IMPORT]);
  await pressControl('button', 'Import 2 assets');
  await screen.findByText('75% done');

  await reopenScreen();
  jobs[1].status = 'succeeded';

  expect(await screen.findByText('2 assets imported')).toBeOnTheScreen();
});

test('the result appears after the connection was lost during the import', async () => {
  const { server, jobs } = await chooseFile([VALID_DRY_RUN, RUNNING_IMPORT]);
  await pressControl('button', 'Import 2 assets');
  await screen.findByText('75% done');
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await screen.findByText(/The server carries on/);

  jobs[1].status = 'succeeded';
  globalThis.fetch = server.fetch;
  await act(async () => setApiReachable(true));

  expect(await screen.findByText('2 assets imported')).toBeOnTheScreen();
});

test('the wizard resets once its result has been shown', async () => {
  await chooseFile([VALID_DRY_RUN, { dryRun: false }]);
  await pressControl('button', 'Import 2 assets');
  await screen.findByText('2 assets imported');

  await reopenScreen();

  expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
});
