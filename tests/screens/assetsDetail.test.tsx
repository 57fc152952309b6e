import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/NavigationRoot';
import { buildAssetActions, buildAssetDetail } from '../support/assetBuilders';
import { buildPage, ENGINEER, NURSE } from '../support/builders';
import { pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

const UNDER_REPAIR_FIELDS = {
  status: 'under_repair',
  openTicketId: 'ticket-id',
  actions: buildAssetActions({
    report: 'open_ticket_exists',
    transfer: 'asset_under_repair',
    scrap: 'asset_under_repair',
    mark_idle: 'asset_under_repair',
  }),
};

function renderDetail(overrides = {}, routes = {}, user = NURSE) {
  return renderApp({
    user,
    routes: { 'GET /assets/asset-id': () => buildAssetDetail(overrides), ...routes },
    screenName: 'AssetDetail',
    params: { assetId: 'asset-id' },
  });
}

function buildRepair(index, overrides = {}) {
  return {
    ticketId: `ticket-${index}`,
    faultCategory: 'electrical',
    repairOutcome: 'fixed',
    workDone: `Replaced part ${index}`,
    totalCost: '250.00',
    closedAt: `2026-0${index}-01T12:00:00Z`,
    ...overrides,
  };
}

test.each([
  ['3900.00', '26% of price'],
  [null, 'Price not recorded'],
])('the lifetime repair cost is compared with price %s', async (price, expected) => {
  await renderDetail({ lifetimeRepairCost: '1000.00', price });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  [
    'a beyond-repair outcome',
    [buildRepair(1, { repairOutcome: 'beyond_repair' })],
    'Cannot be repaired. Do not use.',
  ],
  ['an import', [], 'Do not use. Report a repair to put it back in service.'],
])('an asset out of service after %s has its own warning', async (_cause, repairs, expected) => {
  await renderDetail({ status: 'out_of_service', repairs: buildPage(repairs) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a scrapped asset gives its block reason once', async () => {
  const actions = buildAssetActions({ report: 'asset_scrapped', scrap: 'asset_scrapped' });
  await renderDetail({ status: 'scrapped', actions });

  expect(await screen.findAllByText('This asset has been scrapped.')).toHaveLength(1);
});

test('blocked requests are disabled and share one reason', async () => {
  await renderDetail(UNDER_REPAIR_FIELDS);

  expect(await screen.findByText(/Its repair must be signed off first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Scrap' })).toBeDisabled();
});

test('a blocked status change is listed but cannot be pressed', async () => {
  await renderDetail(UNDER_REPAIR_FIELDS);

  await pressControl('button', 'More actions');

  expect(screen.getByText('Mark as idle')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Mark as idle/ })).toBeNull();
});

test('the main action of an asset under repair opens its ticket', async () => {
  await renderDetail(UNDER_REPAIR_FIELDS);

  await pressControl('button', 'View open repair');

  expect(navigationRef.getCurrentRoute().params).toEqual({ ticketId: 'ticket-id' });
});

test('actions that the server omits are not shown', async () => {
  await renderDetail({ actions: buildAssetActions({ report: null }) });

  await screen.findByRole('button', { name: 'Report a repair' });

  expect(screen.queryByRole('button', { name: /Transfer|Scrap|Upload|More actions/ })).toBeNull();
});

test('marking an asset idle sends only its status and version', async () => {
  const routes = { 'PATCH /assets/asset-id': () => buildAssetDetail({ status: 'idle' }) };
  const { server } = await renderDetail({ version: 4 }, routes);

  await pressControl('button', 'More actions');
  await pressControl('button', 'Mark as idle');

  await screen.findByText('Marked as idle');
  const [{ body }] = listRequests(server, 'PATCH /assets/asset-id');
  expect(body).toEqual({ id: expect.any(String), status: 'idle', version: 4 });
});

test('a previous owner’s repair is listed without a link', async () => {
  const repairs = buildPage([buildRepair(1, { ticketId: null })]);
  await renderDetail({ repairCount: 1, repairs });

  await screen.findByText('Replaced part 1');

  expect(screen.queryByRole('button', { name: /Replaced part 1/ })).toBeNull();
});

test('repairs beyond the preview are in the full history', async () => {
  const repairs = buildPage([4, 3, 2, 1].map((index) => buildRepair(index)));
  await renderDetail(
    { repairCount: 4, repairs },
    { 'GET /assets/asset-id/repairs': () => repairs },
  );

  await pressControl('button', 'Show all repairs');

  expect(await screen.findByText('Replaced part 1')).toBeOnTheScreen();
});

test('a finished checklist opens its maintenance task', async () => {
  const record = { id: 'task-id', doneAt: '2026-11-03T12:00:00Z', results: [true, false] };
  await renderDetail({ maintenanceRecords: buildPage([record]) });

  await pressControl('button', /1 failed/);

  expect(navigationRef.getCurrentRoute().params).toEqual({ taskId: 'task-id' });
});

describe('an open maintenance task', () => {
  const task = { id: 'task-id', dueDate: '2020-03-02', intervalDays: 30, isOverdue: true };

  test('is listed for a clinical department, which cannot open it', async () => {
    await renderDetail({ openMaintenanceTasks: [task] });

    expect(await screen.findByText('Due 2 Mar 2020')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /2 Mar 2020/ })).toBeNull();
  });

  test('leads an engineer to its checklist when it is due', async () => {
    await renderDetail({ openMaintenanceTasks: [task] }, {}, ENGINEER);

    await pressControl('button', /Maintenance is due/);

    expect(navigationRef.getCurrentRoute().params).toEqual({ taskId: task.id });
  });

  test('has no card before its due date', async () => {
    const futureTask = { ...task, dueDate: '2099-03-02', isOverdue: false };
    await renderDetail({ openMaintenanceTasks: [futureTask] }, {}, ENGINEER);

    await screen.findByText('Due 2 Mar 2099');
    expect(screen.queryByText('Maintenance is due')).toBeNull();
  });
});
