import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

const SET_PASSWORD_ROUTE = 'POST /auth/password';

async function submitPassword(password, handler = () => ({ accessToken: 'token', user: NURSE })) {
  const app = await renderApp({
    isSignedIn: false,
    screenName: 'SetPassword',
    params: { accountName: NURSE.accountName },
    routes: { [SET_PASSWORD_ROUTE]: handler },
  });
  await fillField('Code', '7KQM-X3TD');
  await fillField('New password', password);
  await pressControl('button', 'Save and sign in');
  return app;
}

test('setting a password signs the user in', async () => {
  await submitPassword('0123456789');

  expect(await screen.findByRole('heading', { name: 'Messages' })).toBeOnTheScreen();
});

test('a password of nine characters is refused before it is sent', async () => {
  const { server } = await submitPassword('012345678');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(listRequests(server, SET_PASSWORD_ROUTE)).toEqual([]);
});

test('a wrong code is explained and the password is kept', async () => {
  const fieldErrors = { setupCode: ['Incorrect.'] };

  await submitPassword('0123456789', () =>
    createErrorResponse(422, 'invalid_setup_code', { fieldErrors }),
  );

  expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('0123456789');
});
