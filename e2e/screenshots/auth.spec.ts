import { NURSE } from '../support/accounts';
import { getButton, getField, getText } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { goOffline, holdRequests } from '../support/network';

test('sign-in and password screens', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'auth/sign-in');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth/sign-in-invalid');

  await getField(page, 'Account name').fill(NURSE);
  await getField(page, 'Password').fill('wrong password');
  const releaseRequests = await holdRequests(page, '/auth/login');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth/sign-in-submitting');
  await releaseRequests();
  await getText(page, /Wrong account name/).waitFor();
  await captureScreen(page, 'auth/sign-in-error');

  const goOnline = await goOffline(page);
  await captureScreen(page, 'auth/sign-in-offline');
  await goOnline();

  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'auth/forgot-password');
  await captureFormStates(page, {
    name: 'auth/forgot-password',
    path: /^\/auth\//,
    submitLabel: 'Email me a code',
  });
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').waitFor();
  await captureScreen(page, 'auth/set-password');

  await getField(page, 'Code').fill('0000-0000');
  await getField(page, 'New password').fill('a long password');
  await getButton(page, 'Save and sign in').click();
  await getText(page, /This code is wrong/).waitFor();
  await captureScreen(page, 'auth/set-password-invalid');
  await captureFormStates(page, {
    name: 'auth/set-password',
    path: /^\/auth\//,
    submitLabel: 'Save and sign in',
  });
});
