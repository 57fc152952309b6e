import type { Page } from '@playwright/test';

import { getButton } from './app';

export function selectPeriod(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function selectCustomRange(page: Page, startDate: string, endDate: string) {
  await selectPeriod(page, 'Custom');
  await page.getByLabel('From', { exact: true }).fill(startDate);
  await page.getByLabel('To', { exact: true }).fill(endDate);
  await getButton(page, 'Apply').click();
}
