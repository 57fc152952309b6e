import moment from 'moment';
import { readFile } from 'node:fs/promises';

import { formatApiDate } from '../../src/utils/dates';
import { ADMINISTRATOR, ENGINEER, WARD_APPROVER } from '../support/accounts';
import type { ApiClient } from '../support/api';
import { getButton, getText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { selectCustomRange, selectPeriod } from '../support/statistics';
import { sendTicketAction } from '../support/tickets';

async function createClosedTicket(
  admin: ApiClient,
  engineer: ApiClient,
  departmentId: string,
  unitCost: string,
) {
  const asset = await admin.post('/assets', {
    assetNo: `DIA-${unitCost}`,
    name: 'Dialysis machine',
    departmentId,
  });
  const ticket = await admin.post('/tickets', {
    assetId: asset.id,
    description: 'The pump stalls.',
    urgency: 'normal',
  });
  const repair = {
    faultCategory: 'mechanical',
    workDone: 'Replaced the pump.',
    laborHours: '1.00',
    parts: [{ name: 'Pump', qty: 1, unitCost }],
  };
  const steps: [ApiClient, object][] = [
    [admin, { type: 'dispatch', assigneeId: engineer.user.id }],
    [engineer, { type: 'accept' }],
    [engineer, { type: 'start' }],
    [engineer, { type: 'record', repair }],
    [admin, { type: 'signoff', note: 'The department has no staff yet.' }],
  ];
  for (const [actor, action] of steps) await sendTicketAction(actor, ticket.id, action);
}

test('a department with tickets of 300 and 700 closed this month shows 1,000', async ({
  openApp,
  connectApi,
}) => {
  const [admin, engineer] = await Promise.all([connectApi(ADMINISTRATOR), connectApi(ENGINEER)]);
  const department = await admin.post('/departments', { name: 'Dialysis' });
  await createClosedTicket(admin, engineer, department.id, '300');
  await createClosedTicket(admin, engineer, department.id, '700');
  const page = await openApp(ADMINISTRATOR);

  await openTab(page, 'Statistics');
  await selectPeriod(page, 'This month');

  // The number of demo departments with costs this month depends on the day.
  await expect(page.getByRole('heading', { name: 'Cost by department' })).toBeVisible();
  const showAllButton = getButton(page, /Cost by department: All/);
  if (await showAllButton.isVisible()) await showAllButton.click();
  await expect(page.getByRole('img', { name: 'Dialysis, $1,000' }).last()).toHaveText(
    'Dialysis$1,000',
  );
});

test('a ward approver sees only their own department', async ({ openApp }) => {
  const page = await openApp(WARD_APPROVER);

  await openTab(page, 'Statistics');

  await expect(page.getByRole('img', { name: /^[\w ]+, \$[\d,]+$/ })).toHaveText([/^Cardiology/]);
});

test('a costliest asset opens its detail', async ({ openApp, connectApi }) => {
  const [asset] = (await (await connectApi(ADMINISTRATOR)).get('/stats')).costliestAssets;
  const page = await openApp(ADMINISTRATOR);
  await openTab(page, 'Statistics');
  await selectPeriod(page, '12 months');

  await getButton(page, new RegExp(asset.assetNo)).click();

  await expect(page.getByRole('heading', { name: asset.assetNo })).toBeVisible();
});

test('the export downloads the workbook of a custom range', async ({ openApp }) => {
  const startDate = formatApiDate(moment().subtract(4, 'months'));
  const endDate = formatApiDate(moment().subtract(1, 'month'));
  const page = await openApp(ADMINISTRATOR);
  await openTab(page, 'Statistics');
  await selectCustomRange(page, startDate, endDate);

  await getButton(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share workbook').click(),
  ]);

  expect(download.suggestedFilename()).toBe(`wardfix-statistics-${startDate}-to-${endDate}.xlsx`);
  expect((await readFile(await download.path())).includes('xl/workbook.xml')).toBe(true);
  await expect(getText(page, 'Export statistics')).toBeHidden();
});
