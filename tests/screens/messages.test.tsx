import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { TicketHeading } from '../../src/components/tickets/TicketHeading';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { ADMINISTRATOR, buildActionSummary, buildPage, ENGINEER } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';
import {
  ACTIONS_ROUTE,
  buildTicket,
  CONFLICT_MESSAGE,
  DETAIL_ROUTE,
  emitTicketChange,
  listActions,
  RECORD,
} from '../support/tickets';

// Counts the renders of each card.
jest.mock('../../src/components/tickets/TicketHeading', () => ({
  TicketHeading: jest.fn(
    jest.requireActual('../../src/components/tickets/TicketHeading').TicketHeading,
  ),
}));

const SUBMITTED_TICKET = buildTicket({
  status: 'submitted',
  requiredAction: 'dispatch',
  availableActions: ['dispatch'],
});
const ENGINEERS = [
  { id: 'priya-id', name: 'Priya Nair', openTicketCount: 1, urgentTicketCount: 0 },
  { id: 'tom-id', name: 'Tom Becker', openTicketCount: 1, urgentTicketCount: 1 },
];

function renderMessages(tickets, { summary = {}, routes = {} } = {}) {
  const requiredActionCounts = { dispatch: 45, accept: 0, approve: 1, signoff: 1 };
  return renderApp({
    user: ADMINISTRATOR,
    routes: {
      'GET /tickets': () => ({ ...buildPage(tickets), requiredActionCounts }),
      'GET /action-summary': () => buildActionSummary(summary),
      'GET /engineers': () => buildPage(ENGINEERS),
      ...routes,
    },
  });
}

/** The server answers from `tickets`, so a test changes a ticket by replacing its element. */
async function renderPending(tickets) {
  const app = await renderApp({
    user: ENGINEER,
    routes: {
      'GET /tickets': ({ query }) => buildPage(query.view === 'pending' ? tickets : []),
      'GET /action-summary': () => buildActionSummary({ pendingCount: tickets.length }),
      ...Object.fromEntries(
        tickets.map(({ id }, index) => [`GET /tickets/${id}`, () => tickets[index]]),
      ),
    },
  });
  await pressControl('tab', `Pending ${tickets.length}`);
  await screen.findByText(tickets[0].assetName);
  return app;
}

test('a group title counts the tickets of every page', async () => {
  await renderMessages([SUBMITTED_TICKET]);

  expect(await screen.findByText('To dispatch · 45')).toBeOnTheScreen();
});

test.each([
  ['Urgent', { urgency: 'urgent' }],
  ['Overdue', { isOverdue: true }],
  ['Sent back', { returnType: 'sent_back' }],
  ['Rejected', { returnType: 'rejected' }],
  ['On hold', { holdReason: 'Waiting for parts' }],
])('a card is marked %s', async (label, overrides) => {
  await renderPending([buildTicket(overrides)]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('an item that nobody can act on names the missing role', async () => {
  await renderMessages([
    buildTicket({
      status: 'awaiting_approval',
      requiredAction: 'approve',
      missingRole: 'approver',
    }),
  ]);

  expect(await screen.findByText(/needs the “Approver” role/)).toBeOnTheScreen();
});

test('a sign-off item beyond repair warns against use and never reads Repaired', async () => {
  await renderMessages([
    buildTicket({
      ...RECORD,
      status: 'repaired',
      requiredAction: 'signoff',
      repairOutcome: 'beyond_repair',
    }),
  ]);

  expect(await screen.findByText('Cannot be repaired. Do not use.')).toBeOnTheScreen();
  expect(screen.queryByText('Repaired')).toBeNull();
});

test('a repair can be sent back from its sign-off sheet', async () => {
  const ticket = buildTicket({
    ...RECORD,
    status: 'repaired',
    requiredAction: 'signoff',
    availableActions: ['signoff', 'sendback'],
  });
  const routes = { [DETAIL_ROUTE]: () => ticket, [ACTIONS_ROUTE]: () => ticket };
  const { server } = await renderMessages([ticket], { routes });
  await pressControl('button', 'Sign off');

  await pressControl('button', 'Send back to the engineer');
  await pressControl('button', 'A part is missing');
  await pressControl('button', 'Send back');

  await screen.findByText('Repair sent back');
  expect(listActions(server)).toMatchObject([{ type: 'sendback', note: 'A part is missing' }]);
});

test.each([
  ['transfer', 'TransferRequestDetail'],
  ['scrap', 'ScrapRequestDetail'],
])('a %s request opens %s', async (type, name) => {
  const request = {
    id: 'request-id',
    type,
    assetName: 'Bed',
    assetCategory: 'furniture',
    missingRole: null,
  };
  await renderMessages([], { summary: { assetRequests: [request], assetRequestCount: 1 } });

  await pressControl('button', 'Review');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      params: { requestId: request.id },
    }),
  );
});

describe('a new hospital', () => {
  const setupProgress = { hasAssets: false, hasClinicalDepartments: true, hasOtherUsers: true };

  test('its setup checklist opens the import', async () => {
    await renderMessages([], { summary: { setupProgress } });

    await pressControl('button', /Import your assets/);

    expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
  });

  test('the empty state replaces its checklist only after the last step', async () => {
    const summary = { setupProgress };
    await renderMessages([], { summary });
    await screen.findByText('Set up your hospital');
    await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
    expect(screen.queryByText('Nothing needs your action.')).toBeNull();

    summary.setupProgress = { ...setupProgress, hasAssets: true };
    await emitTicketChange();

    expect(await screen.findByText('Nothing needs your action.')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your hospital')).toBeNull();
  });
});

test('due maintenance opens Maintenance', async () => {
  await renderMessages([], { summary: { maintenanceCounts: { overdue: 2, today: 1 } } });

  await pressControl('button', /2 overdue · 1 due today/);

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Maintenance'));
});

test('Completed lists the tickets of the chosen dates', async () => {
  const closedTicket = buildTicket({ ...RECORD, status: 'closed', availableActions: [] });
  const routes = {
    'GET /tickets': ({ query: { startDate, endDate } }) =>
      buildPage(startDate === '2026-03-01' && endDate === '2026-03-05' ? [closedTicket] : []),
  };
  await renderMessages([], { routes });
  await pressControl('tab', 'Completed');

  await pressControl('radio', 'Dates…');
  await fillField('From', '2026-03-01');
  await fillField('To', '2026-03-05');
  await pressControl('button', 'Apply');

  expect(await screen.findByText(RECORD.workDone)).toBeOnTheScreen();
});

test('a retried dispatch keeps its engineer although the loads have changed', async () => {
  const routes = { [ACTIONS_ROUTE]: () => createErrorResponse(504, 'http_error') };
  const { server } = await renderMessages([SUBMITTED_TICKET], { routes });
  await pressControl('button', 'Dispatch');
  await screen.findByText('1 open · 1 urgent');
  server.routes['GET /engineers'] = () =>
    buildPage([ENGINEERS[1], { ...ENGINEERS[0], openTicketCount: 2 }]);
  await pressControl('button', 'Dispatch to Priya Nair');
  await screen.findByText('2 open');

  await pressControl('button', 'Retry');

  await waitFor(() => expect(listActions(server)).toHaveLength(2));
  expect(listActions(server)[1]).toEqual(listActions(server)[0]);
});

test('a conflict closes the dispatch sheet with its message', async () => {
  const routes = {
    [ACTIONS_ROUTE]: () => createErrorResponse(409, 'version_conflict'),
    [DETAIL_ROUTE]: () => buildTicket({ version: 5 }),
  };
  await renderMessages([SUBMITTED_TICKET], { routes });

  await pressControl('button', 'Dispatch');
  await pressControl('button', 'Dispatch to Priya Nair');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Dispatch #1042')).toBeNull();
});

test('a started job offers its next action although the list fails to reload', async () => {
  const { server } = await renderPending([
    buildTicket({ status: 'accepted', availableActions: ['start'] }),
  ]);
  server.routes[ACTIONS_ROUTE] = () => buildTicket({ version: 5 });
  server.routes['GET /tickets'] = () => createErrorResponse(500, 'internal_server_error');

  await pressControl('button', 'Start work');

  expect(await screen.findByRole('button', { name: 'Record repair' })).toBeEnabled();
});

test('a dispatched ticket leaves Messages although the list fails to reload', async () => {
  const routes = { [ACTIONS_ROUTE]: () => buildTicket({ version: 5, status: 'dispatched' }) };
  const { server } = await renderMessages([SUBMITTED_TICKET], { routes });
  await pressControl('button', 'Dispatch');
  server.routes['GET /tickets'] = () => createErrorResponse(500, 'internal_server_error');

  await pressControl('button', 'Dispatch to Priya Nair');

  expect(await screen.findByText('Nothing needs your action.')).toBeOnTheScreen();
});

test('an update of one ticket renders only its card', async () => {
  const tickets = [buildTicket(), buildTicket({ id: 'other-id', assetName: 'Ventilator' })];
  await renderPending(tickets);
  TicketHeading.mockClear();

  tickets[1] = { ...tickets[1], version: 5, holdReason: 'Waiting for parts' };
  await emitTicketChange();

  await screen.findByText('On hold');
  expect(TicketHeading.mock.calls.map(([{ ticket }]) => ticket.id)).toEqual(['other-id']);
});

test('a prefetched ticket is fetched again only when its version changes', async () => {
  const tickets = [buildTicket(), buildTicket({ id: 'other-id', assetName: 'Ventilator' })];
  const { server } = await renderPending(tickets);
  await waitFor(() => expect(listRequests(server, 'GET /tickets/other-id')).toHaveLength(1));

  tickets[1] = { ...tickets[1], version: 5 };
  await emitTicketChange();

  await waitFor(() => expect(listRequests(server, 'GET /tickets/other-id')).toHaveLength(2));
  expect(listRequests(server, DETAIL_ROUTE)).toHaveLength(1);
});
