// What a user does on the Me tab and the screens that it opens.
import { expect, type Page } from '@playwright/test';

import { getButton, getField, openTab } from './app';

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function openFromMe(page: Page, name: string | RegExp) {
  await openTab(page, 'Me');
  await getButton(page, name).click();
}

export async function signOut(page: Page) {
  await openFromMe(page, 'Sign out');
  await getSheetButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export async function openPerson(page: Page, name: string) {
  await openFromMe(page, 'People and departments');
  await getButton(page, new RegExp(name)).click();
}

export async function fillNurseForm(page: Page, name: string, accountName: string) {
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Account name').fill(accountName);
  await getButton(page, 'Department: Choose').click();
  await page.getByRole('radio', { name: 'Cardiology' }).click();
  await page.getByRole('checkbox', { name: 'Department user' }).click();
}
