import { ADMINISTRATOR, ENGINEER, NURSE, OTHER_WARD_NURSE } from '../support/accounts';
import { getButton, getText } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, holdRequests } from '../support/network';
import {
  BEYOND_REPAIR,
  createTicket,
  getCard,
  openSegment,
  pressCardButton,
} from '../support/tickets';

test('an engineer’s lists', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  await expect(getCard(page, 'Ultrasound scanner')).toBeVisible();
  await captureScreen(page, 'messages/engineer');

  const releaseRequests = await holdRequests(page, '/tickets');
  await openSegment(page, 'Completed');
  await captureScreen(page, 'messages/loading');
  await releaseRequests();
  await expect(getCard(page, 'Closed')).toBeVisible();
  await captureScreen(page, 'messages/completed');

  await openSegment(page, 'Pending');
  await expect(getCard(page, 'Ventilator')).toBeVisible();
  await captureScreen(page, 'messages/pending');
  await goOffline(page);
  await captureScreen(page, 'messages/pending-offline');
});

test('an administrator’s messages', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await expect(getCard(page, 'Defibrillator')).toBeVisible();
  await captureScreen(page, 'messages/several-roles');

  await pressCardButton(page, 'Defibrillator', 'Dispatch');
  await expect(getButton(page, /^Dispatch to/)).toBeVisible();
  await captureScreen(page, 'messages/dispatch');
  await getButton(page, 'Close').click();

  await getText(page, /Transfers and scrapping/).evaluate((title) => title.scrollIntoView());
  await captureScreen(page, 'messages/requests');
});

test('a department’s sign-off items', async ({ openApp, connectApi }) => {
  await createTicket(connectApi, 'repaired', BEYOND_REPAIR);
  const page = await openApp(NURSE);
  await expect(getCard(page, 'ECG machine')).toBeVisible();
  await captureScreen(page, 'messages/department');

  await pressCardButton(page, 'ECG machine', 'Sign off');
  await captureScreen(page, 'messages/sign-off');
});

test('empty and failed lists', async ({ openApp }) => {
  const page = await openApp(OTHER_WARD_NURSE);
  await expect(getText(page, 'Nothing needs your action.')).toBeVisible();
  await captureScreen(page, 'messages/empty');

  await failRequests(page, '/tickets');
  await openSegment(page, 'Completed');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'messages/error');
});
