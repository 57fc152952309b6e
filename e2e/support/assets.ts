import { expect, type Page } from '@playwright/test';

import type { ApiClient } from './api';
import { getButton, openTab } from './app';

/** Cardiology's infusion pump: in use, with documents, and with no open ticket or request. */
export const PUMP_ASSET_NO = 'EQ-00872';
export const PUMP_BARCODE = '690123';

export function getPump(api: ApiClient) {
  return api.get(`/assets/by-code/${PUMP_ASSET_NO}`);
}

export async function searchAssets(page: Page, text: string) {
  await openTab(page, 'Assets');
  await page.getByRole('searchbox').fill(text);
}

/** Searches any asset list, and taps the row once the result has replaced the other rows. */
export async function selectAsset(page: Page, assetNo = PUMP_ASSET_NO) {
  const rows = getButton(page, /EQ-\d+/);
  await page.getByRole('searchbox').fill(assetNo);
  await expect(rows).toHaveText([new RegExp(assetNo)]);
  await rows.click();
}

export async function openAsset(page: Page, assetNo = PUMP_ASSET_NO) {
  await openTab(page, 'Assets');
  await selectAsset(page, assetNo);
  await expect(page.getByRole('heading', { name: assetNo })).toBeVisible();
}

export async function selectMenuItem(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getButton(page, label).click();
}
