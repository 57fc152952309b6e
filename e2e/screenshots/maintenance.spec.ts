import { ADMINISTRATOR, ENGINEER } from '../support/accounts';
import { getButton, getField } from '../support/app';
import { openAsset } from '../support/assets';
import { captureScreen } from '../support/capture';
import { captureDetailStates } from '../support/detailStates';
import { test } from '../support/fixtures';
import { captureFormStates } from '../support/formStates';
import { markChecks, openMaintenance, selectSegment } from '../support/maintenance';
import { failRequests, goOffline, holdRequests, replaceResponses } from '../support/network';

const EMPTY_PAGE = { items: [], nextCursor: null };

test('an engineer’s tasks', async ({ openApp }) => {
  const page = await openApp(ENGINEER);
  const releaseTasks = await holdRequests(page, '/pm-tasks');
  await openMaintenance(page);
  await captureScreen(page, 'maintenance/tasks-loading', 'To do');
  await releaseTasks();
  await captureScreen(page, 'maintenance/tasks', '2 days late');

  await getButton(page, /Patient monitor.*2 days late/).click();
  await markChecks(page, 'Pass', 'Casing and cables intact', 'Alarms sound');
  await markChecks(page, 'Fail', 'Battery lasts 60 minutes');
  await captureScreen(page, 'maintenance/task', '1 check left');
  await markChecks(page, 'Pass', 'Leakage current in range');
  await getButton(page, 'Close task').click();
  await captureScreen(page, 'maintenance/task-invalid', 'Say what was wrong.');

  await getField(page, 'Note · needed when a check fails').fill('Battery lasted 18 minutes.');
  await captureFormStates(page, {
    name: 'maintenance/task',
    path: /\/close$/,
    submitLabel: 'Close task',
  });
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'maintenance/task-finished', 'Done by');

  await getButton(page, 'Back').click();
  await selectSegment(page, 'Finished');
  await captureScreen(page, 'maintenance/tasks-finished', '1 failed');
  await goOffline(page);
  await captureScreen(page, 'maintenance/tasks-offline');
});

test('a task and its plan', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openAsset(page);
  const task = {
    name: 'maintenance/task-read-only',
    path: /^\/pm-tasks\/./,
    notFoundCode: 'pm_task_not_found',
  };
  await captureDetailStates(page, task, () => getButton(page, /^Due /).click());
  const plan = {
    name: 'maintenance/plan-edit',
    path: /^\/pm-plans\/./,
    notFoundCode: 'pm_plan_not_found',
  };
  await captureDetailStates(page, plan, () => getButton(page, 'Edit plan').click());
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'maintenance/plan-reorder');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'maintenance/plan-pause', 'Pause this plan?');
});

test('plans and a new plan', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openMaintenance(page);
  await selectSegment(page, 'Plans');
  await captureScreen(page, 'maintenance/plans', 'Anaesthesia machine');
  await page.getByRole('searchbox').fill('no such asset');
  await captureScreen(page, 'maintenance/plans-no-matches', 'No matching plans');

  await getButton(page, 'New plan').click();
  await captureScreen(page, 'maintenance/picker-assets', 'In use');
  await selectSegment(page, 'Whole model');
  await captureScreen(page, 'maintenance/picker-models', /\d+\sassets/);
  await getButton(page, /\d+\sassets/)
    .first()
    .click();
  await captureScreen(page, 'maintenance/plan-new', 'First due');
  await getButton(page, /Create \d+ plans/).click();
  await captureScreen(page, 'maintenance/plan-invalid', 'Add at least one check.');
  await page.getByRole('radio', { name: 'Quarterly' }).click();
  await getField(page, 'Check 1').fill('Leak test passes');
  await getButton(page, /^Engineer/).click();
  await captureScreen(page, 'maintenance/plan-engineer', 'Priya Nair');
  await getButton(page, 'Close').click();
  await captureFormStates(page, {
    name: 'maintenance/plan-new',
    path: /^\/pm-plan/,
    submitLabel: 'Create 10 plans',
  });
});

test('lists without data', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await failRequests(page, '/pm-tasks');
  await openMaintenance(page);
  await captureScreen(page, 'maintenance/tasks-error', 'Couldn’t load this');
  await replaceResponses(page, /^\/pm-(tasks|plans)$/, EMPTY_PAGE);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'maintenance/tasks-empty', 'No maintenance to do');
  await selectSegment(page, 'Plans');
  await captureScreen(page, 'maintenance/plans-empty', 'No plans yet');
  await goOffline(page);
  await captureScreen(page, 'maintenance/plans-offline');
});
