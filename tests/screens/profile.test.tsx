import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, STAND_IN_ACCESS_TOKEN } from '../../dev/stand-ins/apiServer';
import { readDraft, writeDraft } from '../../src/services/drafts';
import { ADMINISTRATOR, buildActionSummary, ENGINEER, NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { getLastSocket } from '../support/fakeSocket';
import { listRequests, renderApp } from '../support/renderApp';

const RESTRICTED_LINKS = ['My approvals', 'Maintenance', 'People and departments'];

function renderMeTab(options = {}) {
  return renderApp({ screenName: 'Tabs', params: { screen: 'Me' }, ...options });
}

async function confirmSignOut() {
  await pressControl('button', 'Sign out');
  await act(async () => fireEvent.press(screen.getAllByText('Sign out').at(-1)));
}

async function submitPasswordChange() {
  await fillField('Current password', 'the old password');
  await fillField('New password', 'the new password');
  fireEvent.press(screen.getByText('Save password'));
}

test.each([
  ['a nurse', NURSE, []],
  ['an engineer', ENGINEER, ['Maintenance']],
  ['an administrator who approves', ADMINISTRATOR, RESTRICTED_LINKS],
])('Me shows %s only the links of their roles', async (_description, user, expectedLinks) => {
  await renderMeTab({ user });

  expect(await screen.findByText('Repair progress')).toBeOnTheScreen();
  expect(RESTRICTED_LINKS.filter((label) => screen.queryByText(label))).toEqual(expectedLinks);
});

test('tiles show their counts', async () => {
  const summary = buildActionSummary({
    approvalCounts: { repair: 1, transfer: 2, scrap: 4 },
    maintenanceCounts: { overdue: 3, today: 1 },
  });

  await renderMeTab({ user: ADMINISTRATOR, routes: { 'GET /action-summary': () => summary } });

  await waitFor(() =>
    expect(screen.getByLabelText('My approvals')).toHaveAccessibilityValue({ text: '7' }),
  );
  expect(screen.getByLabelText('Maintenance')).toHaveAccessibilityValue({ text: '3 overdue' });
});

test('signing out does not wait for the server', async () => {
  const { adapters } = await renderMeTab({
    routes: { 'POST /auth/logout': () => new Promise(() => {}) },
  });

  await confirmSignOut();

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

test('signing out revokes the token on the server', async () => {
  const { server } = await renderMeTab();

  await confirmSignOut();

  expect(listRequests(server, 'POST /auth/logout')).toMatchObject([
    { authorization: `Bearer ${STAND_IN_ACCESS_TOKEN}` },
  ]);
});

test('signing out deletes the drafts', async () => {
  await writeDraft(NURSE.id, 'note', { text: 'Unsent' });
  await renderMeTab();

  await confirmSignOut();

  expect(await readDraft(NURSE.id, 'note')).toBeNull();
});

test('a 401 on the old token during a password change keeps the user signed in', async () => {
  let sendSession;
  const routes = { 'PUT /me/password': () => new Promise((resolve) => (sendSession = resolve)) };
  const { server, adapters } = await renderApp({ screenName: 'ChangePassword', routes });
  await submitPasswordChange();
  await waitFor(() => expect(sendSession).toBeDefined());
  const rejectToken = jest.fn(() => createErrorResponse(401, 'invalid_token'));
  server.routes['GET /action-summary'] = ({ authorization }) =>
    authorization === 'Bearer new-token' ? buildActionSummary() : rejectToken();

  await act(async () => getLastSocket().emit('ticket_changed', {}));
  await waitFor(() => expect(rejectToken).toHaveBeenCalled());
  expect(await adapters.tokenStorage.readToken()).toBe(STAND_IN_ACCESS_TOKEN);
  await act(async () => sendSession({ accessToken: 'new-token', user: NURSE }));

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readToken()).toBe('new-token');
});

test('a wrong current password is shown under its field', async () => {
  const fieldErrors = { currentPassword: ['Incorrect.'] };
  const routes = {
    'PUT /me/password': () => createErrorResponse(422, 'incorrect_password', { fieldErrors }),
  };
  await renderApp({ screenName: 'ChangePassword', routes });

  await submitPasswordChange();

  expect(await screen.findByText('This isn’t your current password.')).toBeOnTheScreen();
});
