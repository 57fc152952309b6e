import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { ADMINISTRATOR } from '../support/builders';
import { pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';
import { buildLargeStatistics, buildStatistics } from '../support/statisticsBuilders';

const TWO_MONTH_STATISTICS = buildStatistics({
  costByMonth: [
    { month: '2026-11', ticketCount: 0, totalCost: '0.00' },
    { month: '2026-12', ticketCount: 1, totalCost: '1250.00' },
  ],
});

function renderStatistics(statistics = buildStatistics(), routes = {}) {
  return renderApp({
    user: ADMINISTRATOR,
    routes: { 'GET /stats': () => statistics, ...routes },
    screenName: 'Tabs',
    params: { screen: 'Statistics' },
  });
}

test('every chart has a screen-reader label, from one request', async () => {
  const { server } = await renderStatistics(TWO_MONTH_STATISTICS);

  const charts = await screen.findAllByRole('img');

  expect(charts.map((chart) => chart.props['aria-label'])).toEqual([
    'Bar chart. December 2026, $1,250. November 2026, $0',
    'ICU, $1,250',
    'Daniel Reyes, 1 ticket, 1.5 h',
    'User error, 1, 100%',
  ]);
  expect(listRequests(server, 'GET /stats')).toHaveLength(1);
});

test('a single month has no monthly chart', async () => {
  await renderStatistics();

  await screen.findByText('Cost by department');
  expect(screen.queryByText('Cost by month')).toBeNull();
});

test('the medians show as durations', async () => {
  await renderStatistics();

  expect(await screen.findByText('6.4 h')).toBeOnTheScreen();
  expect(screen.getByText('38 min')).toBeOnTheScreen();
});

test('a custom range is requested with its dates', async () => {
  const { server } = await renderStatistics();
  await pressControl('radio', 'Custom');
  fireEvent.changeText(screen.getByLabelText('From'), '2025-02-01');
  fireEvent.changeText(screen.getByLabelText('To'), '2025-02-28');

  await pressControl('button', 'Apply');

  await screen.findByText('1 – 28 Feb 2025');
  expect(listRequests(server, 'GET /stats').at(-1).query).toEqual({
    startDate: '2025-02-01',
    endDate: '2025-02-28',
  });
});

test('the last of 200 departments shows only in the full list', async () => {
  await renderStatistics(buildLargeStatistics());
  await screen.findByText(/Unit 1$/);
  expect(screen.queryByText(/Unit 200$/)).toBeNull();

  await pressControl('button', 'Cost by department: All 200');

  expect(screen.getByText(/Unit 200$/)).toBeOnTheScreen();
});

test('a range without closed tickets still shows its maintenance', async () => {
  const maintenance = { taskCount: 4, onTimeCount: 3 };

  await renderStatistics(buildStatistics({ ticketCount: 0, costliestAssets: [], maintenance }));

  expect(await screen.findByText('No closed tickets')).toBeOnTheScreen();
  expect(screen.getByLabelText('All assets, 75%, 3 of 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('High-risk assets, None due')).toBeOnTheScreen();
});

test('one late task in a thousand does not round to 100%', async () => {
  await renderStatistics(buildStatistics({ maintenance: { taskCount: 1000, onTimeCount: 999 } }));

  expect(await screen.findByLabelText('All assets, 99%, 999 of 1,000')).toBeOnTheScreen();
});

test('a costliest asset that left the department is not a link', async () => {
  const [asset] = buildStatistics().costliestAssets;

  await renderStatistics(buildStatistics({ costliestAssets: [{ ...asset, isVisible: false }] }));

  expect(await screen.findByText('EQ-00214 · 1 repair · Transferred')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Ventilator/ })).toBeNull();
});

test('a range that is too long offers other dates', async () => {
  await renderStatistics(undefined, {
    'GET /stats': () => createErrorResponse(422, 'range_too_long'),
  });

  expect(await screen.findByText('Choose a range of up to 10 years.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change dates' })).toBeEnabled();
});

test('the export shares the downloaded workbook', async () => {
  const { adapters } = await renderStatistics(undefined, {
    'GET /stats/export': () => new Response('workbook bytes'),
  });

  await pressControl('button', 'Export');
  await pressControl('button', 'Share workbook');

  await waitFor(() => expect(screen.queryByText('Export statistics')).not.toBeOnTheScreen());
  const [file] = adapters.files.shareFile.mock.lastCall;
  expect(Buffer.from(file.content).toString()).toBe('workbook bytes');
});

test('an export of too many tickets names the limit', async () => {
  await renderStatistics(undefined, {
    'GET /stats/export': () => createErrorResponse(422, 'too_many_tickets'),
  });

  await pressControl('button', 'Export');
  await pressControl('button', 'Share workbook');

  expect(await screen.findByText(/up to 100,000 tickets/)).toBeOnTheScreen();
});

test('the bar chart labels a month without cost', async () => {
  await renderStatistics(TWO_MONTH_STATISTICS);
  const chart = await screen.findByLabelText(/^Bar chart/);

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });

  expect(chart).toHaveTextContent('0Nov1.3kDec');
});
