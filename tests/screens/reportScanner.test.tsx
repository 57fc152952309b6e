import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { setApiReachable } from '../../src/services/connectivity';
import { createTestAdapters } from '../support/adapters';
import { buildPage, ENGINEER } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';
import { buildReportedTicket, buildScannedAsset } from '../support/reportBuilders';

const CODE = '690123';
const LOOKUP_ROUTE = `GET /assets/by-code/${CODE}`;

function renderScanner(handleLookup, { purpose = 'report', ...options } = {}) {
  const routes = { [LOOKUP_ROUTE]: handleLookup, 'GET /assets': () => buildPage([]) };
  return renderApp({ screenName: 'Scanner', params: { purpose }, routes, ...options });
}

async function scanCodes(...codes) {
  const { onCodeScanned } = (
    await screen.findByTestId('camera-preview', { includeHiddenElements: true })
  ).props;
  await act(async () => codes.forEach((code) => onCodeScanned(code)));
}

function waitForRoute(name, params) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));
}

test('a matched code opens the form with a haptic', async () => {
  const { adapters } = await renderScanner(() => buildScannedAsset());

  await scanCodes(CODE);

  expect(await screen.findByLabelText('Cardiology · Room 12 · EQ-00872')).toBeOnTheScreen();
  expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('a burst of camera callbacks sends one lookup', async () => {
  const { server } = await renderScanner(() => buildScannedAsset());

  await scanCodes(CODE, CODE, 'neighbouring-label', CODE);

  await screen.findByText('Submit report');
  expect(server.requests.filter(({ route }) => route.includes('by-code'))).toHaveLength(1);
});

test('a label that stays in view does not reopen its dismissed result', async () => {
  const { server } = await renderScanner(() => createErrorResponse(404, 'asset_not_found'));
  await scanCodes(CODE);
  await pressControl('button', 'Scan another');

  await scanCodes(CODE, 'another-label');

  expect(await screen.findByText('Code another-label')).toBeOnTheScreen();
  expect(listRequests(server, LOOKUP_ROUTE)).toHaveLength(1);
});

test.each([
  [404, 'asset_not_found', 'No asset found'],
  [422, 'invalid_input', 'No asset found'],
  [403, 'asset_in_other_department', "Not your department's asset"],
  [500, 'internal_server_error', 'Couldn’t check this code'],
])('%i %s shows "%s"', async (status, errorCode, expectedTitle) => {
  await renderScanner(() => createErrorResponse(status, errorCode));

  await scanCodes(CODE);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('an ambiguous code leads to the picker, which searches for it', async () => {
  await renderScanner(() => createErrorResponse(409, 'ambiguous_code'));
  await scanCodes(CODE);
  await screen.findByText('Several assets match');

  await pressControl('button', 'Pick from list');

  expect(await screen.findByDisplayValue(CODE)).toBeOnTheScreen();
});

test('an inferred match opens the form only after confirmation', async () => {
  await renderScanner(() => buildScannedAsset({ matchType: 'inferred' }));
  await scanCodes(CODE);
  await screen.findByText('Is this the asset?');

  await pressControl('button', 'Yes, this is it');

  expect(await screen.findByText('Submit report')).toBeOnTheScreen();
});

test('an asset that is already reported leads to its ticket', async () => {
  await renderScanner(() => buildScannedAsset({ openTicket: buildReportedTicket() }));
  await scanCodes(CODE);

  await pressControl('button', 'View ticket #1031');

  await waitForRoute('TicketDetail', { ticketId: 'ticket-id' });
});

test('an asset whose ticket is assigned to me opens that ticket', async () => {
  const openTicket = buildReportedTicket({ assigneeId: ENGINEER.id });
  await renderScanner(() => buildScannedAsset({ openTicket }), { user: ENGINEER });

  await scanCodes(CODE);

  await waitForRoute('TicketDetail', { ticketId: openTicket.id });
});

test('the purpose open_asset opens even a scrapped asset', async () => {
  await renderScanner(() => buildScannedAsset({ status: 'scrapped' }), { purpose: 'open_asset' });

  await scanCodes(CODE);

  await waitForRoute('AssetDetail', { assetId: 'asset-id' });
});

test('a code scanned offline is retried without a new scan', async () => {
  const { server } = await renderScanner(() => buildScannedAsset());
  await screen.findByTestId('camera-preview');
  server.routes['GET /health'] = () => createErrorResponse(503, 'unavailable');
  await act(async () => setApiReachable(false));
  await scanCodes(CODE);
  await screen.findByText('You’re offline');
  await act(async () => setApiReachable(true));

  await pressControl('button', 'Retry');

  expect(await screen.findByText('Submit report')).toBeOnTheScreen();
});

test('a typed code works without camera permission', async () => {
  const adapters = createTestAdapters();
  adapters.camera.requestPermission.mockResolvedValue('blocked');
  await renderScanner(() => buildScannedAsset(), { adapters });
  await screen.findByText('Camera access is off');

  await pressControl('button', 'Type code');
  await fillField('Asset number, barcode or serial number', ` ${CODE} `);
  await pressControl('button', 'Find asset');

  expect(await screen.findByText('Submit report')).toBeOnTheScreen();
});

test('a camera that fails to start can be restarted', async () => {
  await renderScanner();
  fireEvent(await screen.findByTestId('camera-preview'), 'error');

  await pressControl('button', 'Try again');

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('the torch button switches the torch on', async () => {
  await renderScanner();

  await pressControl('button', 'Turn torch on');

  expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
});

test('the camera is released under another screen', async () => {
  await renderScanner();
  await screen.findByTestId('camera-preview');

  await act(async () => navigationRef.navigate('RepairProgress'));

  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});
