import moment from 'moment';

import { formatApiDate, formatDate, getToday } from '../../src/utils/dates';
import { ADMINISTRATOR, ENGINEER } from '../support/accounts';
import type { ApiClient } from '../support/api';
import { getButton, getField, getText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { markChecks, openMaintenance, selectSegment } from '../support/maintenance';
import { dropResponses } from '../support/network';
import { expectToast } from '../support/toasts';

const CHECKLIST = ['Seals intact', 'Alarm sounds'];
const NOTE_LABEL = 'Note · needed when a check fails';

function createIncubator(admin: ApiClient, assetNo: string) {
  const { departmentId } = admin.user;
  return admin.post('/assets', {
    assetNo,
    name: 'Transport incubator',
    model: 'TI-500',
    departmentId,
  });
}

async function createPlanDueToday(admin: ApiClient) {
  const asset = await createIncubator(admin, 'INC-1');
  return admin.post('/pm-plans', {
    assetId: asset.id,
    intervalDays: 30,
    checklist: CHECKLIST,
    nextDue: getToday(admin.user.settings.timeZone),
  });
}

async function openIncubator(page, segment = 'To do') {
  await openMaintenance(page);
  await selectSegment(page, segment);
  if (segment === 'Plans') await page.getByRole('searchbox').fill('TI-500');
  await getButton(page, /Transport incubator/).click();
}

test('closing a task of a 30-day plan schedules a new task 30 days later', async ({
  openApp,
  connectApi,
}) => {
  const admin = await connectApi(ADMINISTRATOR);
  const plan = await createPlanDueToday(admin);
  const expectedDate = formatApiDate(moment(plan.nextDue).add(30, 'days'));
  const page = await openApp(ENGINEER);
  await openIncubator(page);

  await markChecks(page, 'Pass', ...CHECKLIST);
  await getButton(page, 'Close task').click();

  await expectToast(page, `Task closed. Next due ${formatDate(expectedDate)}.`);
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await expect(getButton(page, /Transport incubator.*Due today/)).toBeHidden();
  const { items } = await admin.get(`/pm-tasks?status=due&planId=${plan.id}`);
  expect(items.map((task) => task.dueDate)).toEqual([expectedDate]);
});

test('a failed check reports a repair, which the task opens', async ({ openApp, connectApi }) => {
  await createPlanDueToday(await connectApi(ADMINISTRATOR));
  const page = await openApp(ENGINEER);
  await openIncubator(page);

  await markChecks(page, 'Pass', 'Seals intact');
  await markChecks(page, 'Fail', 'Alarm sounds');
  await getField(page, NOTE_LABEL).fill('The buzzer is silent.');
  await getButton(page, 'Close task').click();
  await getButton(page, /View ticket #\d+/).click();

  await expect(
    getText(page, /Failed in maintenance: Alarm sounds\s+The buzzer is silent/),
  ).toBeVisible();
});

test('a half-finished checklist survives restarting the app', async ({ openApp, connectApi }) => {
  await createPlanDueToday(await connectApi(ADMINISTRATOR));
  const page = await openApp(ENGINEER);
  await openIncubator(page);
  await markChecks(page, 'Fail', 'Alarm sounds');
  await getField(page, NOTE_LABEL).fill('The buzzer is silent.');

  await getButton(page, 'Back').click();
  await page.reload();
  await openIncubator(page);

  await expect(page.getByRole('radio', { name: 'Fail: Alarm sounds' })).toBeChecked();
  await expect(getField(page, NOTE_LABEL)).toHaveValue('The buzzer is silent.');
  await expect(getButton(page, '1 check left')).toBeDisabled();
});

test('a task whose close response is lost shows as finished', async ({ openApp, connectApi }) => {
  await createPlanDueToday(await connectApi(ADMINISTRATOR));
  const page = await openApp(ENGINEER);
  await openIncubator(page);
  await markChecks(page, 'Pass', ...CHECKLIST);
  await dropResponses(page, /\/close$/);

  await getButton(page, 'Close task').click();

  await expect(getText(page, 'Done by')).toBeVisible();
});

test('one form creates a plan for every asset of a model', async ({ openApp, connectApi }) => {
  const admin = await connectApi(ADMINISTRATOR);
  for (const assetNo of ['INC-1', 'INC-2', 'INC-3']) await createIncubator(admin, assetNo);
  const page = await openApp(ADMINISTRATOR);
  await openMaintenance(page);

  await getButton(page, 'New plan').click();
  await selectSegment(page, 'Whole model');
  await page.getByRole('searchbox').fill('TI-500');
  await expect(getButton(page, /\d+ assets?/)).toHaveCount(1);
  await getButton(page, /TI-500/).click();
  await page.getByRole('radio', { name: 'Quarterly' }).click();
  await getButton(page, 'Engineer: Any engineer').click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await getField(page, 'Check 1').fill('Seals intact');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Check 2')).toBeFocused();
  await page.keyboard.type('Alarm sounds');
  await getButton(page, 'Create 3 plans').click();

  await expectToast(page, '3 plans created');
  await expect(page.getByRole('heading', { name: 'Maintenance', exact: true })).toBeVisible();
  const expectedPlan = { intervalDays: 90, checklist: CHECKLIST, assigneeName: 'Priya Nair' };
  expect((await admin.get('/pm-plans?q=TI-500')).items).toMatchObject(Array(3).fill(expectedPlan));
});

test('reordering a plan’s checklist reorders its open task', async ({ openApp, connectApi }) => {
  const admin = await connectApi(ADMINISTRATOR);
  const plan = await createPlanDueToday(admin);
  const page = await openApp(ADMINISTRATOR);
  await openIncubator(page, 'Plans');

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move check 2 up').click();
  await getButton(page, 'Save plan').click();

  await expectToast(page, 'Plan saved');
  const task = await admin.get(`/pm-tasks/${plan.openTaskId}`);
  expect(task.checklist).toEqual(['Alarm sounds', 'Seals intact']);
});

test('a paused plan has no open task until it is resumed', async ({ openApp, connectApi }) => {
  const admin = await connectApi(ADMINISTRATOR);
  const plan = await createPlanDueToday(admin);
  const page = await openApp(ADMINISTRATOR);
  await openIncubator(page, 'Plans');

  await getButton(page, 'Pause').click();
  await getButton(page, 'Pause plan').click();
  await expectToast(page, 'Plan paused');
  expect((await admin.get(`/pm-tasks?planId=${plan.id}`)).items).toHaveLength(0);

  await getButton(page, 'Resume').click();
  await getButton(page, 'Resume plan').click();
  await expectToast(page, 'Plan resumed');
  expect((await admin.get(`/pm-tasks?planId=${plan.id}`)).items).toHaveLength(1);
});
