import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { fillField, pressControl } from '../support/controls';
import { ACTIONS_ROUTE, buildTicket, renderTicketDetail } from '../support/tickets';

/** Sends a request, leaves while it is pending, and then lets it fail. */
async function failAfterLeaving(server, route, submitLabel, exitLabel) {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.routes[route] = () => response;
  // `pressControl` would wait for the response.
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: submitLabel })));
  await pressControl('button', exitLabel);
  await act(async () => sendResponse(createErrorResponse(500, 'internal_error')));
}

test('a request that fails after its form was left is reported', async () => {
  const { server } = await renderTicketDetail(buildTicket());
  await pressControl('button', 'Add comment');
  await fillField('Comment', 'Still beeps.');

  await failAfterLeaving(server, 'POST /tickets/ticket-id/comments', 'Post comment', 'Back');

  expect(await screen.findByText(/^Couldn’t send. The server had a problem/)).toBeOnTheScreen();
});

test('a request that fails after its sheet was closed is reported', async () => {
  const ticket = buildTicket({ status: 'repaired', availableActions: ['signoff'] });
  const { server } = await renderTicketDetail(ticket);
  await pressControl('button', 'Sign off');

  await failAfterLeaving(server, ACTIONS_ROUTE, 'Sign off and close', 'Close');

  expect(await screen.findByText(/^Couldn’t send. The server had a problem/)).toBeOnTheScreen();
});

test('a photo that fails after its form was left is reported', async () => {
  const { server } = await renderTicketDetail(buildTicket());
  await pressControl('button', 'More actions');
  await pressControl('button', /photos/);
  await pressControl('button', 'Add from gallery');

  await failAfterLeaving(server, 'POST /media', /^Upload/, 'Back');

  expect(await screen.findByText(/^A photo wasn’t uploaded/)).toBeOnTheScreen();
});
