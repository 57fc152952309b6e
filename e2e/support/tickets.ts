import { expect, type Page } from '@playwright/test';

import { ADMINISTRATOR, ENGINEER, NURSE } from './accounts';
import type { ApiClient } from './api';
import { getButton, getField } from './app';
import { getPump } from './assets';

export const ACTIONS_PATH = /^\/tickets\/[^/]+\/actions$/;
export const DETAIL_PATH = /^\/tickets\/[^/]+$/;

const SCROLL_END_DELAY_MS = 100;

export const REPAIR = {
  faultCategory: 'electrical',
  workDone: 'Replaced the keypad.',
  laborHours: '1.00',
  parts: [{ name: 'Keypad', qty: 1, unitCost: '120.00' }],
};

export const BEYOND_REPAIR = {
  ...REPAIR,
  workDone: 'The main board is corroded.',
  parts: [],
  repairOutcome: 'beyond_repair',
};

/** Reports a Cardiology pump, and advances its ticket to `status` with `ENGINEER` as assignee. */
export async function createTicket(
  connectApi: (accountName: string) => Promise<ApiClient>,
  status: string,
  repair: object = REPAIR,
) {
  const [nurse, administrator, engineer] = await Promise.all([
    connectApi(NURSE),
    connectApi(ADMINISTRATOR),
    connectApi(ENGINEER),
  ]);
  const asset = await getPump(nurse);
  let ticket = await nurse.post('/tickets', {
    assetId: asset.id,
    description: 'The keypad does not respond.',
    urgency: 'normal',
    contactExtension: '4417',
  });
  const steps = [
    [administrator, { type: 'dispatch', assigneeId: engineer.user.id }],
    [engineer, { type: 'accept' }],
    [engineer, { type: 'start' }],
    [engineer, { type: 'record', repair }],
  ] as const;
  for (const [client, action] of steps) {
    if (ticket.status === status) break;
    ticket = await sendTicketAction(client, ticket.id, action);
  }
  expect(ticket.status).toBe(status);
  return ticket;
}

/** Applies `action` to the ticket's current version. */
export async function sendTicketAction(client: ApiClient, ticketId: string, action: object) {
  const { version } = await client.get(`/tickets/${ticketId}`);
  return client.post(`/tickets/${ticketId}/actions`, { ...action, version });
}

export async function openSegment(page: Page, name: 'Messages' | 'Pending' | 'Completed') {
  await page.getByRole('tablist').first().getByRole('tab', { name }).click();
}

type CardReference = string | { ticketNumber: number };

/** The first card in Messages that shows the given ticket or text. */
export function getCard(page: Page, reference: CardReference) {
  const hasText = typeof reference === 'string' ? reference : `#${reference.ticketNumber}`;
  return page.getByTestId('message-card').filter({ hasText }).first();
}

export async function pressCardButton(page: Page, reference: CardReference, name: string) {
  await getCard(page, reference).getByRole('button', { name, exact: true }).click();
  // If the click scrolled the list, react-native-web blurs the focused input when its scroll-end
  // timer fires. A timer that starts later in the same page always fires after that one.
  await page.evaluate(
    (delayMs) =>
      new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, delayMs))),
    SCROLL_END_DELAY_MS,
  );
}

export async function openTicket(page: Page, reference: CardReference) {
  await getCard(page, reference).getByRole('button').first().click();
}

export async function openRecordRepair(page: Page, reference: CardReference) {
  await openSegment(page, 'Pending');
  await pressCardButton(page, reference, 'Record repair');
}

/** Fills the required fields, other than labour hours. Takes two taps. */
export async function describeRepair(page: Page, workDone = REPAIR.workDone) {
  await page.getByRole('radio', { name: 'Mechanical' }).click();
  await getField(page, 'Work done').click();
  await page.keyboard.insertText(workDone);
}

/** Takes one tap, and moves between the part's fields with the keyboard's Next key. */
export async function addPart(page: Page, name: string, qty: string, unitCost: string) {
  await getButton(page, 'Add part').click();
  const textsByLabel = { 'Part name': name, 'Unit cost': unitCost, Quantity: qty };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await expect(getField(page, label)).toBeFocused();
    await getField(page, label).fill(text);
    await page.keyboard.press('Enter');
  }
  await expect(getField(page, 'Part name')).toBeHidden();
}

/** Waits until the ticket's detail, which alone has its events, is in the offline cache. */
export async function waitUntilStored(page: Page, ticket: { events: { id: string }[] }) {
  const readStoredCache = () => page.evaluate(() => localStorage.getItem('query-cache') ?? '');
  await expect.poll(readStoredCache).toContain(ticket.events[0].id);
}

/** Adds `count` engineers without open tickets, named "Engineer 1" and so on. */
export async function addEngineers(administrator: ApiClient, count: number) {
  const { departmentId } = administrator.user;
  for (let number = 1; number <= count; number++) {
    const names = { name: `Engineer ${number}`, accountName: `engineer${number}` };
    await administrator.post('/users', { ...names, departmentId, roles: ['engineer'] });
  }
}
