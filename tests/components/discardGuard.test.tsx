import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { fillField, pressControl } from '../support/controls';
import { buildTicket, renderTicketDetail } from '../support/tickets';

async function renderEditedForm(postComment = () => buildTicket()) {
  const routes = { 'POST /tickets/ticket-id/comments': postComment };
  await renderTicketDetail(buildTicket(), { routes });
  await pressControl('button', 'Add comment');
  await fillField('Comment', 'The part arrives on Monday.');
}

test('an edited form closes once the user agrees to discard it', async () => {
  await renderEditedForm();
  await pressControl('button', 'Back');

  await pressControl('button', 'Discard');

  expect(navigationRef.getCurrentRoute().name).toBe('TicketDetail');
});

test('a form closes although its response arrives before the next render', async () => {
  await renderEditedForm();

  await pressControl('button', 'Post comment');

  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('a form is guarded again after its request failed', async () => {
  await renderEditedForm(() => createErrorResponse(500, 'internal_error'));
  await pressControl('button', 'Post comment');
  await screen.findByText(/The server had a problem/);

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
