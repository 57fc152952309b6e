import { buildLargeStatistics } from '../../tests/support/statisticsBuilders';
import { ADMINISTRATOR } from '../support/accounts';
import { getButton, getText, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { failRequests, goOffline, holdRequests, replaceResponses } from '../support/network';
import { selectCustomRange, selectPeriod } from '../support/statistics';

/** Scrolls `text` to the centre of the screen, then captures it. */
async function captureFromText(page, name: string, text: string) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `statistics/${name}`);
}

test('the demo hospital’s statistics', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  const releaseRequests = await holdRequests(page, '/stats');
  await openTab(page, 'Statistics');
  await captureScreen(page, 'statistics/loading');
  await releaseRequests();
  await captureFromText(page, 'six-months', 'Repair cost');
  await captureFromText(page, 'workload', 'Faults by category');
  await captureFromText(page, 'costliest-assets', 'Costliest assets');
  await selectPeriod(page, 'This month');
  await captureFromText(page, 'this-month', 'Repair cost');
  await selectPeriod(page, '12 months');
  await captureFromText(page, 'twelve-months', 'Repair cost');

  await getButton(page, 'Cost by month: Details').click();
  await captureScreen(page, 'statistics/month-details');
  await getButton(page, 'Close').click();
  await getButton(page, 'Export').click();
  await captureScreen(page, 'statistics/export');
  await getButton(page, 'Cancel').click();
  await goOffline(page);
  await captureScreen(page, 'statistics/offline');
});

test('failures and extremes', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  const restoreRequests = await failRequests(page, '/stats');
  await openTab(page, 'Statistics');
  await captureFromText(page, 'error', 'Couldn’t load this');
  await restoreRequests();
  await selectCustomRange(page, '2020-01-01', '2020-03-31');
  await captureFromText(page, 'empty', 'No closed tickets');
  await selectCustomRange(page, '2005-01-01', '2020-03-31');
  await captureFromText(page, 'range-too-long', 'That range is too long');

  await replaceResponses(page, '/stats', buildLargeStatistics());
  await selectCustomRange(page, '2017-01-01', '2026-12-31');
  await captureFromText(page, 'extremes', 'Repair cost');
  await getButton(page, 'Cost by department: All 200').click();
  await captureScreen(page, 'statistics/all-departments');
});
