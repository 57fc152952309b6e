import {
  ADMINISTRATOR,
  ENGINEER,
  NURSE,
  OTHER_WARD_NURSE,
  SECOND_ADMINISTRATOR,
} from '../support/accounts';
import { getButton, getText } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { failRequests, goOffline, holdRequests, replaceResponses } from '../support/network';
import {
  ACTIONS_PATH,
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
  const goOnline = await goOffline(page);
  await captureScreen(page, 'messages/pending-offline');
  await failRequests(page, '/tickets');
  await goOnline();
  await captureScreen(page, 'messages/pending-refresh-failed', 'Couldn’t refresh');
});

test('an administrator’s messages', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await expect(getCard(page, 'Defibrillator')).toBeVisible();
  await captureScreen(page, 'messages/several-roles');

  await pressCardButton(page, 'Defibrillator', 'Dispatch');
  await expect(getButton(page, /^Dispatch to/)).toBeVisible();
  await captureScreen(page, 'messages/dispatch');
  await captureFormStates(page, {
    name: 'messages/dispatch',
    path: ACTIONS_PATH,
    submitLabel: 'Dispatch to Yusuf Demir',
  });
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
  await openSegment(page, 'Pending');
  await captureScreen(page, 'messages/pending-other-role', 'This list is for engineers');

  await failRequests(page, '/tickets');
  await openSegment(page, 'Completed');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'messages/error');
  await goOffline(page);
  await captureScreen(page, 'messages/offline-not-cached', 'isn’t saved on the phone');
});

test('an engineer without jobs', async ({ openApp }) => {
  const page = await openApp(SECOND_ADMINISTRATOR);
  await openSegment(page, 'Pending');
  await captureScreen(page, 'messages/pending-empty', 'No pending repairs');

  await replaceResponses(page, '/tickets', { items: [], nextCursor: null });
  await openSegment(page, 'Completed');
  await captureScreen(page, 'messages/completed-empty', 'No completed repairs yet');
  await page.getByRole('radio', { name: 'Dates…' }).click();
  await captureScreen(page, 'messages/completed-dates', 'Date range');
  await getButton(page, 'Apply').click();
  await captureScreen(page, 'messages/completed-no-matches', 'Nothing in these dates');
});
