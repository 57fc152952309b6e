import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

export async function openMaintenance(page: Page) {
  await openTab(page, 'Me');
  await getButton(page, 'Maintenance').click();
}

export function selectSegment(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function markChecks(page: Page, result: 'Pass' | 'Fail', ...labels: string[]) {
  for (const label of labels)
    await page.getByRole('radio', { name: `${result}: ${label}` }).click();
}
