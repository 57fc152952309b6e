import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, STAND_IN_ACCESS_TOKEN } from '../../dev/stand-ins/apiServer';
import { listRequests, renderApp } from '../support/renderApp';

function submitCredentials(accountName) {
  fireEvent.changeText(screen.getByLabelText('Account name'), accountName);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any-password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in stores the token and opens Messages', async () => {
  const { adapters } = await renderApp({ isSignedIn: false });

  submitCredentials('g.okafor');

  expect(await screen.findByRole('heading', { name: 'Messages' })).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readToken()).toBe(STAND_IN_ACCESS_TOKEN);
});

test('wrong credentials show an error', async () => {
  await renderApp({ isSignedIn: false });

  submitCredentials('nobody');

  expect(await screen.findByText('Wrong account name or password.')).toBeOnTheScreen();
});

test('the return key sends nothing while a sign-in is running', async () => {
  const routes = { 'POST /auth/login': () => new Promise(() => {}) };
  const { server } = await renderApp({ isSignedIn: false, routes });
  submitCredentials('g.okafor');
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await act(async () => void fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(listRequests(server, 'POST /auth/login')).toHaveLength(1);
});

test('a 401 on a later request clears the token and returns to Sign-in', async () => {
  const routes = { 'GET /action-summary': () => createErrorResponse(401, 'invalid_token') };

  const { adapters } = await renderApp({ routes });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});
