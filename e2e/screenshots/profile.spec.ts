import { ADMINISTRATOR, NURSE } from '../support/accounts';
import { getButton, getField, getText, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';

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
  await getField(page, 'Current password').fill('an old password');
  await getField(page, 'New password').fill('a new password');
  await captureFormStates(page, {
    name: 'profile/change-password',
    path: /password/,
    submitLabel: 'Save password',
  });
});
