import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { ADMINISTRATOR } from '../support/builders';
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

const DISPATCHED_TICKET = buildTicket({ status: 'dispatched', availableActions: ['accept'] });
const ACCEPTED_TICKET = buildTicket({
  version: 5,
  status: 'accepted',
  availableActions: ['start'],
});

test('a stale version reloads the ticket and says so', async () => {
  const routes = { [ACTIONS_ROUTE]: () => createErrorResponse(409, 'version_conflict') };
  const { server } = await renderTicketDetail(DISPATCHED_TICKET, { routes });
  server.routes[DETAIL_ROUTE] = () =>
    buildTicket({ version: 5, status: 'cancelled', availableActions: [] });

  await pressControl('button', 'Accept');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Cancelled' })).toBeOnTheScreen();
});

test('a 403 shows a notice', async () => {
  const routes = { [ACTIONS_ROUTE]: () => createErrorResponse(403, 'forbidden') };
  await renderTicketDetail(DISPATCHED_TICKET, { routes });

  await pressControl('button', 'Accept');

  expect(await screen.findByText('You don’t have permission to do this.')).toBeOnTheScreen();
});

test('a retry repeats its request although the status has advanced meanwhile', async () => {
  const routes = { [ACTIONS_ROUTE]: () => createErrorResponse(504, 'http_error') };
  const { server } = await renderTicketDetail(DISPATCHED_TICKET, { routes });
  server.routes[DETAIL_ROUTE] = () => ACCEPTED_TICKET;
  await pressControl('button', 'Accept');
  await screen.findByText('Start work');
  server.routes[ACTIONS_ROUTE] = () => ACCEPTED_TICKET;

  await pressControl('button', 'Retry');

  await screen.findByText(/^Job accepted/);
  expect(listActions(server)[1]).toEqual(listActions(server)[0]);
});

test('a record that changes during its approval is approved only after a notice', async () => {
  const ticket = buildTicket({
    ...RECORD,
    status: 'awaiting_approval',
    availableActions: ['approve'],
  });
  const changedTicket = { ...ticket, version: 6, totalCost: '9000.00' };
  const routes = {
    [ACTIONS_ROUTE]: ({ body }) =>
      body.version === changedTicket.version
        ? changedTicket
        : createErrorResponse(409, 'version_conflict'),
  };
  const { server } = await renderTicketDetail(ticket, { user: ADMINISTRATOR, routes });
  await pressControl('button', 'Approve');
  server.routes[DETAIL_ROUTE] = () => changedTicket;
  await emitTicketChange();
  await screen.findByText('$9,000.00');

  await pressControl('button', 'Approve');
  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  await pressControl('button', 'Approve');

  expect(await screen.findByText('Repair approved')).toBeOnTheScreen();
});

test('a quick reason puts the repair on hold', async () => {
  const { server } = await renderTicketDetail(buildTicket());
  await pressControl('button', 'More actions');
  await pressControl('button', 'Put on hold');

  await pressControl('button', 'Waiting for parts');
  await pressControl('button', 'Put on hold');

  await screen.findByText('Repair put on hold');
  expect(listActions(server)).toMatchObject([{ type: 'hold', note: 'Waiting for parts' }]);
});

test.each([
  ['reject', ['Reject', 'Reject'], 'Say why you are rejecting the repair.'],
  ['signoff', ['Sign off', 'Sign off'], 'Say why you are signing off for the department.'],
  [
    'cancel',
    ['More actions', 'Cancel ticket', 'Cancel ticket'],
    'Say why the repair is not needed.',
  ],
  ['transfer', ['Transfer', 'Transfer'], 'Choose an engineer.'],
])(
  'an administrator’s %s is blocked without its input',
  async (type, buttonNames, expectedMessage) => {
    const ticket = buildTicket({ availableActions: [type], isSignoffNoteRequired: true });
    const { server } = await renderTicketDetail(ticket, { user: ADMINISTRATOR });

    for (const name of buttonNames) await pressControl('button', name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(listActions(server)).toEqual([]);
  },
);

test('a comment appears in the timeline', async () => {
  const ticket = buildTicket();
  const routes = {
    'POST /tickets/ticket-id/comments': ({ body }) => {
      ticket.events.push(buildTicketEvent({ type: 'commented', note: body.note }));
      return ticket;
    },
  };
  await renderTicketDetail(ticket, { routes });

  await pressControl('button', 'Add comment');
  await fillField('Comment', 'The part arrives on Monday.');
  await pressControl('button', 'Post comment');

  expect(await screen.findByText('The part arrives on Monday.')).toBeOnTheScreen();
});
