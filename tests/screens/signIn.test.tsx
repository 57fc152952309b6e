import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, STAND_IN_ACCESS_TOKEN } from '../../dev/stand-ins/apiServer';
import { renderApp } from '../support/renderApp';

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

test('a 401 on a later request clears the token and returns to Sign-in', async () => {
  const routes = { 'GET /action-summary': () => createErrorResponse(401, 'invalid_token') };

  const { adapters } = await renderApp({ routes });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});
