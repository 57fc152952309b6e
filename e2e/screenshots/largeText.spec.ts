import type { Page } from '@playwright/test';

import { ADMINISTRATOR, ENGINEER, NURSE } from '../support/accounts';
import { getButton, getText, openTab, signIn } from '../support/app';
import { openAsset } from '../support/assets';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { emulateFontScale } from '../support/fontScale';
import { goOffline } from '../support/network';
import { openPumpReport, openScanner } from '../support/report';
import {
  addPart,
  describeRepair,
  openSegment,
  openTicket,
  pressCardButton,
} from '../support/tickets';

const FONT_SCALE = 2;

/** Scrolls `text` to the centre of the screen, then captures it. */
async function captureAtText(page: Page, name: string, text: string | RegExp) {
  await getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `large-text/${name}`);
}

test('an engineer’s screens at 200% text', async ({ openApp }) => {
  const page = await openApp();
  await emulateFontScale(page, FONT_SCALE);
  await captureAtText(page, 'sign-in', 'Account name');

  await signIn(page, ENGINEER);
  await captureAtText(page, 'messages', 'Ultrasound scanner');
  await openSegment(page, 'Pending');
  await captureAtText(page, 'pending', 'Ventilator');

  await openTicket(page, 'Ventilator');
  await captureAtText(page, 'ticket', 'In repair');
  await captureAtText(page, 'ticket-timeline', 'Timeline');

  await getButton(page, 'Record repair').click();
  await describeRepair(page);
  await captureAtText(page, 'record', 'Mechanical');
  await addPart(page, 'Expiratory valve', '2', '2600');
  await captureAtText(page, 'record-parts', 'Labour hours');
  await goOffline(page);
  await captureScreen(page, 'large-text/record-offline');
});

test('a nurse’s screens at 200% text', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await emulateFontScale(page, FONT_SCALE);
  await openTab(page, 'Report');
  await captureAtText(page, 'report', 'Pick from list');

  await openScanner(page);
  await captureAtText(page, 'scanner', 'Point at the QR code');
  await getButton(page, 'Close').click();

  await openPumpReport(page, 'Door latch does not close.');
  await captureAtText(page, 'report-form', 'Infusion pump');
  await captureAtText(page, 'report-form-urgency', /^Urgent$/);
});

test('an administrator’s screens at 200% text', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await emulateFontScale(page, FONT_SCALE);
  await pressCardButton(page, 'Defibrillator', 'Dispatch');
  await getButton(page, /^Dispatch to/).waitFor();
  await captureScreen(page, 'large-text/dispatch');
  await getButton(page, 'Close').click();

  await openTab(page, 'Statistics');
  await captureAtText(page, 'statistics', 'Repair cost');
  await captureAtText(page, 'statistics-charts', 'Cost by department');

  await openTab(page, 'Me');
  await captureAtText(page, 'me', 'Mei Chen');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'large-text/sign-out');
  await getButton(page, 'Close').click();

  await openTab(page, 'Assets');
  await captureAtText(page, 'assets', /^EQ-/);
  await openAsset(page);
  await captureAtText(page, 'asset', 'Infusion pump');
  await captureAtText(page, 'asset-history', 'Repair cost');
});
