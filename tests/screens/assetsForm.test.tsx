import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { buildAssetDetail } from '../support/assetBuilders';
import { ADMINISTRATOR, buildPage } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { getLastSocket } from '../support/fakeSocket';
import { listRequests, renderApp } from '../support/renderApp';

const GET_ROUTE = 'GET /assets/asset-id';
const PATCH_ROUTE = 'PATCH /assets/asset-id';

const CONCURRENT_EDIT = {
  version: 2,
  location: 'Cath lab',
  events: buildPage([
    {
      id: 'event-id',
      type: 'edited',
      changes: [{ field: 'location', oldValue: 'Room 12', newValue: 'Cath lab' }],
      actorName: 'Yusuf Demir',
      at: '2026-11-03T12:00:00Z',
    },
  ]),
};

/** `storedAsset` is the server's copy, which a test changes to simulate a concurrent edit. */
async function renderEditForm() {
  const storedAsset = buildAssetDetail();
  const { server } = await renderApp({
    user: ADMINISTRATOR,
    routes: {
      [GET_ROUTE]: () => storedAsset,
      [PATCH_ROUTE]: ({ body }) =>
        body.version === storedAsset.version
          ? storedAsset
          : createErrorResponse(409, 'version_conflict'),
    },
    screenName: 'AssetForm',
    params: { assetId: 'asset-id' },
  });
  await screen.findByDisplayValue('Infusion pump');
  return { server, storedAsset };
}

async function submitConflictingEdit(label, text) {
  const { server, storedAsset } = await renderEditForm();
  await fillField(label, text);
  Object.assign(storedAsset, CONCURRENT_EDIT);
  await pressControl('button', 'Save changes');
  return server;
}

async function findSavedBody(server) {
  await screen.findByText('Changes saved');
  return listRequests(server, PATCH_ROUTE).at(-1).body;
}

test('a new asset needs a name, a number and a department', async () => {
  await renderApp({ user: ADMINISTRATOR, screenName: 'AssetForm' });

  await pressControl('button', 'Add asset');

  expect(await screen.findByText('Enter the asset’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the asset number.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a department.')).toBeOnTheScreen();
});

test('a malformed price is refused instead of clearing the price', async () => {
  const { server } = await renderEditForm();

  await fillField('Purchase price', '3,900.00');
  await pressControl('button', 'Save changes');

  expect(await screen.findByText(/Enter a number such as/)).toBeOnTheScreen();
  expect(listRequests(server, PATCH_ROUTE)).toEqual([]);
});

test('a scanned barcode over the length limit is refused', async () => {
  await renderEditForm();
  await pressControl('button', 'Scan barcode');

  fireEvent(await screen.findByTestId('camera-preview'), 'codeScanned', '7'.repeat(201));

  expect(await screen.findByText(/This code is too long/)).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const { server } = await renderEditForm();

  await fillField('Model', 'VP-710');
  await pressControl('button', 'Save changes');

  expect(await findSavedBody(server)).toEqual({
    id: expect.any(String),
    version: 1,
    model: 'VP-710',
  });
});

test('saving after a conflict leaves the other person’s field unchanged', async () => {
  const server = await submitConflictingEdit('Model', 'VP-710');

  await pressControl('button', 'Save my changes');

  expect(await findSavedBody(server)).toEqual({
    id: expect.any(String),
    version: 2,
    model: 'VP-710',
  });
});

test('after a conflict the form holds both edits', async () => {
  await submitConflictingEdit('Model', 'VP-710');

  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('VP-710');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Cath lab');
});

test('leaving after a conflict asks before discarding the edit', async () => {
  await submitConflictingEdit('Model', 'VP-710');
  await pressControl('button', 'Keep editing');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a conflict warns about a field that both people changed', async () => {
  await submitConflictingEdit('Location', 'Room 3');

  expect(await screen.findByText(/You both changed: Location/)).toBeOnTheScreen();
});

test('a refetch during an edit does not hide the concurrent edit', async () => {
  const { server, storedAsset } = await renderEditForm();
  await fillField('Location', 'Room 3');
  Object.assign(storedAsset, CONCURRENT_EDIT);
  await act(async () => getLastSocket().emit('ticket_changed', {}));
  await waitFor(() => expect(listRequests(server, GET_ROUTE)).toHaveLength(2));

  await pressControl('button', 'Save changes');

  expect(await screen.findByText('Location: Room 12 → Cath lab')).toBeOnTheScreen();
});
