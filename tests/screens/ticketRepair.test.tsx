import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { readDraft } from '../../src/services/drafts';
import { ENGINEER } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import {
  ACTIONS_ROUTE,
  buildTicket,
  buildTicketEvent,
  CONFLICT_MESSAGE,
  DETAIL_ROUTE,
  emitTicketChange,
  listActions,
  RECORD,
  renderTicketDetail,
} from '../support/tickets';

const COLLEAGUE_EVENT = buildTicketEvent({
  type: 'draft_saved',
  actorId: 'priya-id',
  actorName: 'Priya Nair',
});

async function renderRepairForm(overrides = {}, routes = {}) {
  const app = await renderTicketDetail(buildTicket(overrides), { routes });
  await pressControl('button', 'Record repair');
  await screen.findByLabelText('Work done');
  return app;
}

async function finishWithFailedPhoto() {
  const { server } = await renderRepairForm(RECORD);
  const storeUpload = server.routes['POST /media'];
  server.routes['POST /media'] = () => createErrorResponse(500, 'internal_server_error');
  await pressControl('button', 'Add from gallery');
  await screen.findByLabelText('Remove photo 1');
  await pressControl('button', 'Finish repair');
  await screen.findByText(/1 photo didn’t upload/);
  server.routes['POST /media'] = storeUpload;
  return server;
}

/** Leaves a local draft, and reopens the form once the ticket has `overrides`. */
async function reopenWithLocalDraft(overrides) {
  const { server } = await renderRepairForm();
  await fillField('Work done', 'Opened the case.');
  await pressControl('button', 'Back');
  server.routes[DETAIL_ROUTE] = () => buildTicket({ ...RECORD, version: 9, ...overrides });
  await emitTicketChange();
  await screen.findByText(RECORD.workDone);
  await pressControl('button', 'Record repair');
  await screen.findByDisplayValue('Opened the case.');
}

function readLocalDraft() {
  return readDraft(ENGINEER.id, 'repair:ticket-id');
}

test('an empty record names each missing field', async () => {
  await renderRepairForm();

  await pressControl('button', 'Finish repair');

  expect(await screen.findByText('Choose a fault category.')).toBeOnTheScreen();
  expect(screen.getByText('Describe the work you did.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the hours you worked.')).toBeOnTheScreen();
});

test('a draft may be incomplete', async () => {
  const { server } = await renderRepairForm();

  await fillField('Labour hours', '1,5');
  await pressControl('button', 'Save draft');

  await screen.findByText('Your draft is saved');
  expect(listActions(server)).toMatchObject([
    { type: 'save_draft', repair: { faultCategory: null, workDone: null, laborHours: '1.50' } },
  ]);
});

test('the form starts from the previous record', async () => {
  const { server } = await renderRepairForm(RECORD);

  await pressControl('radio', 'Cannot be repaired');
  await pressControl('button', 'Finish repair');

  await screen.findByText('Sent for sign-off');
  expect(listActions(server)[0].repair).toEqual({
    faultCategory: 'mechanical',
    workDone: RECORD.workDone,
    laborHours: '1.50',
    repairOutcome: 'beyond_repair',
    parts: [{ name: 'Door latch', qty: 2, unitCost: '86.00' }],
  });
});

test('a suggested part is added at its last price', async () => {
  await renderRepairForm({ partSuggestions: [{ name: 'Main board', unitCost: '5000.01' }] });

  await pressControl('button', 'Main board · $5,000.01');

  expect(await screen.findByText('1 × $5,000.01')).toBeOnTheScreen();
  expect(screen.getByText('Over the $5,000.00 limit')).toBeOnTheScreen();
});

test('a suggested part fills a blank row', async () => {
  await renderRepairForm({ partSuggestions: [{ name: 'Hinge', unitCost: '9.00' }] });
  await pressControl('button', 'Add part');

  await pressControl('button', 'Hinge · $9.00');
  await screen.findByText('1 × $9.00');
  await pressControl('button', 'Save draft');

  expect(await screen.findByText('Your draft is saved')).toBeOnTheScreen();
});

test('a suggestion completes a partly typed name', async () => {
  await renderRepairForm({ partSuggestions: [{ name: 'Main board', unitCost: '900.00' }] });
  await pressControl('button', 'Add part');

  await fillField('Part name', 'boa');
  fireEvent.press((await screen.findAllByText('Main board · $900.00'))[0]);

  expect(await screen.findByDisplayValue('Main board')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit cost')).toHaveDisplayValue('900.00');
});

test.each([
  ['Quantity', '0', 'Enter a whole number, 1 or more.'],
  ['Unit cost', '1,500', 'Enter a number such as 1500 or 12.50.'],
  ['Part name', ' ', 'Enter the part’s name.'],
  ['Unit cost', '999999999', 'The total is too large. Check the quantities and costs.'],
  ['Labour hours', '10000', 'Enter fewer than 10,000 hours.'],
])('%s refuses "%s"', async (label, text, expectedMessage) => {
  const { server } = await renderRepairForm(RECORD);
  await pressControl('button', /Door latch/);

  await fillField(label, text);
  await pressControl('button', 'Save draft');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listActions(server)).toEqual([]);
});

test('a removed part stays removed after leaving the screen', async () => {
  await renderRepairForm(RECORD);
  await pressControl('button', /Door latch/);
  await pressControl('button', 'Remove part');

  await pressControl('button', 'Back');
  await pressControl('button', 'Record repair');

  expect(await screen.findByTestId('repair-total')).toHaveTextContent('$0.00');
});

test('an incomplete part is still refused after the part above it is removed', async () => {
  await renderRepairForm(RECORD);
  await pressControl('button', 'Add part');
  await pressControl('button', /Door latch/);
  fireEvent.press(screen.getAllByText('Remove part')[0]);

  await pressControl('button', 'Finish repair');

  expect(await screen.findByText('Enter the part’s name.')).toBeOnTheScreen();
});

test('an untouched form leaves no local draft', async () => {
  await renderRepairForm(RECORD);

  await pressControl('button', 'Back');

  await screen.findByText('Timeline');
  expect(await readLocalDraft()).toBeNull();
});

test('a finished repair leaves no local draft', async () => {
  await renderRepairForm({ ...RECORD, partSuggestions: [{ name: 'Hinge', unitCost: '9.00' }] });
  await pressControl('button', 'Hinge · $9.00');

  await pressControl('button', 'Finish repair');

  await screen.findByText('Timeline');
  expect(await readLocalDraft()).toBeNull();
});

test('a local draft warns that it replaces a colleague’s later record', async () => {
  await reopenWithLocalDraft({ events: [COLLEAGUE_EVENT] });

  expect(screen.getByText(/^Priya Nair has saved a record/)).toBeOnTheScreen();
});

test('a colleague’s later record can replace the local draft', async () => {
  await reopenWithLocalDraft({ events: [COLLEAGUE_EVENT] });

  await pressControl('button', 'Use theirs');

  expect(await screen.findByText('2 × $86.00')).toBeOnTheScreen();
  expect(await readLocalDraft()).toMatchObject({ workDone: RECORD.workDone });
});

test('a local draft without edited hours keeps the recorded hours', async () => {
  await reopenWithLocalDraft({ laborHours: '3.00' });

  expect(screen.getByLabelText('Labour hours')).toHaveDisplayValue('3');
});

test('a transfer by someone else ends the form and keeps its text', async () => {
  const { server } = await renderRepairForm();
  await fillField('Work done', 'Opened the case.');

  server.routes[DETAIL_ROUTE] = () =>
    buildTicket({ version: 5, status: 'dispatched', availableActions: [] });
  await emitTicketChange();

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work done')).toHaveDisplayValue('Opened the case.');
});

test('a retry after a server error repeats Save draft with the same id', async () => {
  const routes = { [ACTIONS_ROUTE]: () => createErrorResponse(500, 'internal_server_error') };
  const { server } = await renderRepairForm(RECORD, routes);
  await pressControl('button', 'Save draft');
  await screen.findByText('Retry');
  server.routes[ACTIONS_ROUTE] = () => buildTicket(RECORD);

  await pressControl('button', 'Retry');

  await screen.findByText('Your draft is saved');
  expect(listActions(server)[1]).toEqual(listActions(server)[0]);
});

test('retrying a failed photo does not send the record again', async () => {
  const server = await finishWithFailedPhoto();

  await pressControl('button', 'Retry');

  await screen.findByText('Sent for sign-off');
  expect(server.uploadedFiles.size).toBe(1);
  expect(listActions(server)).toHaveLength(1);
});

test('a failed photo can be left out', async () => {
  const server = await finishWithFailedPhoto();

  await pressControl('button', 'Continue without it');

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  expect(server.uploadedFiles.size).toBe(0);
});
