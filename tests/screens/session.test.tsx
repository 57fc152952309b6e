import { act, screen } from '@testing-library/react-native';

import { NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { getLastSocket } from '../support/fakeSocket';
import { listRequests, renderApp } from '../support/renderApp';

const PROMOTED_NURSE = { ...NURSE, roles: ['dept_user', 'approver'] };

test('the profile from a sign-in is not requested again', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await fillField('Account name', NURSE.accountName);
  await fillField('Password', 'any-password');

  await pressControl('button', 'Sign in');

  await screen.findByText(/Nothing needs your action/);
  expect(listRequests(server, 'GET /me')).toEqual([]);
});

test('a cold start refreshes the stored profile', async () => {
  await renderApp({ routes: { 'GET /me': () => PROMOTED_NURSE } });

  expect(await screen.findByText('Statistics')).toBeOnTheScreen();
});

test('a socket reconnection refreshes the profile', async () => {
  const { server } = await renderApp();
  await screen.findByText(/Nothing needs your action/);
  server.routes['GET /me'] = () => PROMOTED_NURSE;

  await act(async () => getLastSocket().emit('disconnect'));
  await act(async () => getLastSocket().emit('connect'));

  expect(await screen.findByText('Statistics')).toBeOnTheScreen();
});
