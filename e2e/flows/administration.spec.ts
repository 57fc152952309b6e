import { ADMINISTRATOR, ENGINEER } from '../support/accounts';
import {
  fillNurseForm,
  getSheetButton,
  openFromMe,
  openPerson,
  signOut,
} from '../support/administration';
import { getButton, getField, getText, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a person without email sets a password with the shown code and signs in', async ({
  openApp,
}) => {
  const administratorPage = await openApp(ADMINISTRATOR);
  await openFromMe(administratorPage, 'People and departments');
  await getButton(administratorPage, 'Add person').click();
  await fillNurseForm(administratorPage, 'Nora Quinn', 'n.quinn');
  await getButton(administratorPage, 'Create account').click();
  const setupCode = await getText(administratorPage, /^\w{4}-\w{4}$/).innerText();

  const page = await openApp();
  await getButton(page, 'New here? Enter your code').click();
  await getField(page, 'Account name').fill('n.quinn');
  await getField(page, 'Code').fill(setupCode);
  await getField(page, 'New password').fill('her first password');
  await getButton(page, 'Save and sign in').click();

  await signOut(page);
  await signIn(page, 'n.quinn', 'her first password');
  await openTab(page, 'Me');
  await expect(getButton(page, /Nora Quinn.*Cardiology.*Department user/)).toBeVisible();
});

test('a deactivated user is signed out', async ({ openApp }) => {
  const [page, engineerPage] = await Promise.all([openApp(ADMINISTRATOR), openApp(ENGINEER)]);
  await openPerson(page, 'Daniel Reyes');

  await getButton(page, 'Deactivate account').click();
  await getSheetButton(page, 'Deactivate').click();

  await expect(getButton(page, 'Reactivate account')).toBeVisible();
  await expect(getText(engineerPage, /Your session has ended/)).toBeVisible();
});

test('a time zone and a currency are found by search and saved', async ({
  openApp,
  connectApi,
}) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Hospital settings');

  await getButton(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('zur');
  await page.getByRole('radio', { name: 'Zurich' }).click();
  await getButton(page, 'Currency: USD').click();
  await page.getByRole('searchbox').fill('swiss');
  await page.getByRole('radio', { name: 'Swiss Franc' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Sign out')).toBeVisible();
  const api = await connectApi(ADMINISTRATOR);
  expect(await api.get('/settings')).toMatchObject({ timeZone: 'Europe/Zurich', currency: 'CHF' });
});
