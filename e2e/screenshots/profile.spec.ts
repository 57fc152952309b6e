import { ADMINISTRATOR, NURSE } from '../support/accounts';
import { getButton, getText, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline } from '../support/network';

test('an administrator’s Me tab', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openTab(page, 'Me');
  await getText(page, /^\d+ overdue$/).waitFor();
  await captureScreen(page, 'profile/me-administrator');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile/sign-out');
});

test('a nurse’s Me tab and account', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await openTab(page, 'Me');
  await captureScreen(page, 'profile/me-nurse');
  await getButton(page, /Grace Okafor/).click();
  await captureScreen(page, 'profile/account');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'profile/change-password');
  await getButton(page, 'Save password').click();
  await captureScreen(page, 'profile/change-password-invalid');
  await goOffline(page);
  await captureScreen(page, 'profile/change-password-offline');
});
