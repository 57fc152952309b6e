import { ADMINISTRATOR, ENGINEER } from '../support/accounts';
import { getButton, getField, getText } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { markChecks, openMaintenance, selectSegment } from '../support/maintenance';
import { failRequests, goOffline, holdRequests, replaceResponses } from '../support/network';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function captureWithText(page, name: string, text: string | RegExp) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, `maintenance/${name}`);
}

test('an engineer’s tasks', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  const releaseTasks = await holdRequests(page, '/pm-tasks');
  await openMaintenance(page);
  await captureWithText(page, 'tasks-loading', 'To do');
  await releaseTasks();
  await captureWithText(page, 'tasks', '2 days late');

  await getButton(page, /Patient monitor.*2 days late/).click();
  await markChecks(page, 'Pass', 'Casing and cables intact', 'Alarms sound');
  await markChecks(page, 'Fail', 'Battery lasts 60 minutes');
  await captureWithText(page, 'task', '1 check left');
  await markChecks(page, 'Pass', 'Leakage current in range');
  await getButton(page, 'Close task').click();
  await captureWithText(page, 'task-invalid', 'Say what was wrong.');

  await getField(page, 'Note · needed when a check fails').fill('Battery lasted 18 minutes.');
  const goOnline = await goOffline(page);
  await captureScreen(page, 'maintenance/task-offline');
  await goOnline();
  const releaseClosure = await holdRequests(page, /\/close$/);
  await getButton(page, 'Close task').click();
  await captureScreen(page, 'maintenance/task-submitting');
  await releaseClosure();
  await captureWithText(page, 'task-finished', 'Done by');

  await getButton(page, 'Back').click();
  await selectSegment(page, 'Finished');
  await captureWithText(page, 'tasks-finished', '1 failed');
  await failRequests(page, /\/pm-tasks\/./, 404, 'pm_task_not_found');
  await getButton(page, /Syringe pump.*1 failed/).click();
  await captureWithText(page, 'task-gone', 'Not available');
});

test('an administrator’s plans', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openMaintenance(page);
  await getButton(page, /9 days late/).click();
  await captureWithText(page, 'task-read-only', 'can close this task');
  await getButton(page, 'Edit plan').click();
  await captureWithText(page, 'plan-edit', 'Save plan');
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'maintenance/plan-reorder');
  await getButton(page, 'Pause').click();
  await captureWithText(page, 'plan-pause', 'Pause this plan?');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await selectSegment(page, 'Plans');
  await captureWithText(page, 'plans', 'Anaesthesia machine');
  await page.getByRole('searchbox').fill('no such asset');
  await captureWithText(page, 'plans-no-matches', 'No matching plans');

  await getButton(page, 'New plan').click();
  await captureWithText(page, 'picker-assets', 'In use');
  await selectSegment(page, 'Whole model');
  await captureWithText(page, 'picker-models', /\d+ assets/);
  await getButton(page, /\d+ assets/)
    .first()
    .click();
  await captureWithText(page, 'plan-new', 'First due');
  await getButton(page, /Create \d+ plans/).click();
  await captureWithText(page, 'plan-invalid', 'Add at least one check.');
});

test('lists without data', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await failRequests(page, '/pm-tasks');
  await openMaintenance(page);
  await captureWithText(page, 'tasks-error', 'Couldn’t load this');
  await replaceResponses(page, /^\/pm-(tasks|plans)$/, EMPTY_PAGE);
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'tasks-empty', 'No maintenance to do');
  await selectSegment(page, 'Plans');
  await captureWithText(page, 'plans-empty', 'No plans yet');
  await goOffline(page);
  await captureScreen(page, 'maintenance/plans-offline');
});
