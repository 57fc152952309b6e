// Steps and records that the report flow's tests and screenshots share.
import { expect, type Page } from '@playwright/test';

import type { ApiClient } from './api';
import { getButton, getField, openTab, scanCode } from './app';
import { getPump, PUMP_BARCODE } from './assets';

export async function openScanner(page: Page) {
  await openTab(page, 'Report');
  await getButton(page, 'Scan the asset label').click();
}

export async function openPumpReport(page: Page, description: string) {
  await openScanner(page);
  await scanCode(page, PUMP_BARCODE);
  await getField(page, 'What is wrong?').fill(description);
}

export async function expectRepairProgress(page: Page) {
  await expect(page.getByRole('searchbox', { name: /Ticket number/ })).toBeVisible();
}

export async function findAsset(api: ApiClient, status: string) {
  const { items } = await api.get(`/assets?status=${status}`);
  return items[0];
}

export async function reportPump(api: ApiClient, description: string) {
  const { id: assetId } = await getPump(api);
  return api.post('/tickets', { assetId, description, urgency: 'normal' });
}

export async function scrapPump(requester: ApiClient, approver: ApiClient) {
  const { id: assetId } = await getPump(requester);
  const request = await requester.post('/scrap-requests', { assetId, reason: 'Casing cracked.' });
  await approver.post(`/scrap-requests/${request.id}/actions`, { type: 'approve' });
}
