import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { buildAsset, buildPage } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';
import { buildReportedTicket } from '../support/reportBuilders';

const DESCRIPTION_LABEL = 'What is wrong?';
const TICKET = buildReportedTicket();
const PUMP = buildAsset();
const MONITOR = buildAsset({ id: 'monitor-id', name: 'Patient monitor', assetNo: 'EQ-00100' });

async function renderFilledForm(routes = {}) {
  const app = await renderApp({
    screenName: 'ReportForm',
    params: { asset: PUMP },
    routes: { 'POST /tickets': () => TICKET, 'GET /assets': () => buildPage([MONITOR]), ...routes },
  });
  await fillField(DESCRIPTION_LABEL, TICKET.description);
  return app;
}

function buildConflictRoutes(openTicket) {
  return {
    'POST /tickets': () =>
      createErrorResponse(409, 'open_ticket_exists', { ticketId: openTicket.id }),
    'GET /tickets': ({ query }) => buildPage(query.assetId ? [openTicket] : []),
  };
}

async function reopenForm(asset) {
  await act(async () => navigationRef.goBack());
  await act(async () => navigationRef.navigate('ReportForm', { asset }));
  return screen.findByLabelText(DESCRIPTION_LABEL);
}

async function finishReport(buttonName = 'Submit report') {
  await pressControl('button', buttonName);
  await screen.findByRole('heading', { name: 'Repair progress' });
}

async function changeToMonitor() {
  await pressControl('button', 'Change');
  await pressControl('button', /Patient monitor/);
  await screen.findByLabelText('Cardiology · Room 12 · EQ-00100');
}

test('the form sends its fields with the extension of the profile', async () => {
  const { server } = await renderFilledForm();
  await pressControl('radio', /Urgent/);

  await finishReport();

  expect(listRequests(server, 'POST /tickets')).toMatchObject([
    {
      body: {
        assetId: PUMP.id,
        description: TICKET.description,
        urgency: 'urgent',
        contactExtension: '4417',
      },
    },
  ]);
});

test('a short description is refused under its field', async () => {
  const { server } = await renderFilledForm();
  await fillField(DESCRIPTION_LABEL, 'Bad');

  await pressControl('button', 'Submit report');

  expect(await screen.findByText('Use at least 5 characters.')).toBeOnTheScreen();
  expect(listRequests(server, 'POST /tickets')).toEqual([]);
});

test('the next report starts empty, with the last extension', async () => {
  await renderFilledForm();
  await fillField('Contact extension', '2210');
  await finishReport();

  expect(await reopenForm(PUMP)).toHaveDisplayValue('');
  expect(screen.getByLabelText('Contact extension')).toHaveDisplayValue('2210');
});

test('a draft with a fault phrase returns for the same asset', async () => {
  await renderFilledForm();
  await pressControl('button', 'Leaking');

  expect(await reopenForm(PUMP)).toHaveDisplayValue(`${TICKET.description} Leaking.`);
});

test('a draft does not return for another asset', async () => {
  await renderFilledForm();

  expect(await reopenForm(MONITOR)).toHaveDisplayValue('');
});

test('"Clear form" deletes a restored draft', async () => {
  await renderFilledForm();
  await reopenForm(PUMP);

  await pressControl('button', 'Clear form');

  expect(await reopenForm(PUMP)).toHaveDisplayValue('');
});

test('changing the asset keeps the description', async () => {
  const { server } = await renderFilledForm();

  await changeToMonitor();
  await finishReport();

  expect(listRequests(server, 'POST /tickets')).toMatchObject([
    { body: { assetId: MONITOR.id, description: TICKET.description } },
  ]);
});

test('changing the asset leaves no draft on the first asset', async () => {
  await renderFilledForm();

  await changeToMonitor();

  expect(await reopenForm(PUMP)).toHaveDisplayValue('');
});

test('changing the asset does not overwrite a draft of the new asset', async () => {
  await renderFilledForm();
  await reopenForm(MONITOR);
  await fillField(DESCRIPTION_LABEL, 'The screen flickers.');
  await reopenForm(PUMP);

  await changeToMonitor();

  expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue('The screen flickers.');
});

test('a retry after a server error repeats the request id', async () => {
  const handleCreate = jest.fn(() => TICKET).mockReturnValueOnce(createErrorResponse(500, 'error'));
  const { server } = await renderFilledForm({ 'POST /tickets': handleCreate });
  await pressControl('button', 'Submit report');

  await finishReport('Retry');

  const [firstRequest, secondRequest] = listRequests(server, 'POST /tickets');
  expect(secondRequest.body).toEqual({
    ...firstRequest.body,
    id: expect.stringMatching(firstRequest.body.id),
  });
});

test('"Continue without it" finishes a report whose photo failed', async () => {
  const { server } = await renderFilledForm({
    'POST /media': () => createErrorResponse(500, 'error'),
  });
  await pressControl('button', 'Add from gallery');
  await pressControl('button', 'Submit report');

  await finishReport('Continue without it');

  expect(listRequests(server, 'POST /tickets')).toHaveLength(1);
});

test('the photos after a timed-out upload are not attempted', async () => {
  const { server } = await renderFilledForm({
    'POST /media': () => createErrorResponse(504, 'timeout'),
  });
  await pressControl('button', 'Add from gallery');
  await pressControl('button', 'Add from gallery');

  await pressControl('button', 'Submit report');

  expect(await screen.findByText(/2 photos didn’t upload/)).toBeOnTheScreen();
  expect(listRequests(server, 'POST /media')).toHaveLength(1);
});

test('the form cannot be submitted while a photo is being compressed', async () => {
  const { adapters } = await renderFilledForm();
  let finishCompression;
  adapters.images.compressImage.mockReturnValue(
    new Promise((resolve) => (finishCompression = resolve)),
  );

  fireEvent.press(screen.getByLabelText('Add from gallery'));
  await screen.findByLabelText('Preparing photos');
  expect(screen.getByRole('button', { name: 'Submit report' })).toBeDisabled();

  await act(async () => finishCompression({ uri: 'file:///small.jpg', byteCount: 1000 }));
  expect(screen.getByRole('button', { name: 'Submit report' })).toBeEnabled();
});

test("a conflict shows the colleague's ticket and keeps the form", async () => {
  const openTicket = buildReportedTicket({ reporterId: 'colleague-id', reporterName: 'Ana Silva' });
  await renderFilledForm(buildConflictRoutes(openTicket));

  await pressControl('button', 'Submit report');
  await screen.findByText(/Ana Silva reported this asset/);
  await pressControl('button', 'Close');

  expect(await screen.findByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue(TICKET.description);
});

test('a conflict with my own identical report uploads the photos to that ticket', async () => {
  const { server } = await renderFilledForm(buildConflictRoutes(TICKET));
  await pressControl('button', 'Add from gallery');

  await finishReport();

  expect(listRequests(server, 'POST /media')).toMatchObject([{ body: { ownerId: TICKET.id } }]);
});
