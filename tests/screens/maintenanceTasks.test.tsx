import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { setApiReachable } from '../../src/services/connectivity';
import { readDraft } from '../../src/services/drafts';
import { buildPage, ENGINEER, NURSE } from '../support/builders';
import { pressControl } from '../support/controls';
import { buildFinishedTask, buildTask } from '../support/maintenanceBuilders';
import { listRequests, renderApp } from '../support/renderApp';

const TASK_ROUTE = 'GET /pm-tasks/task-id';
const CLOSE_ROUTE = 'POST /pm-tasks/task-id/close';

function renderTaskList(listTasks) {
  const routes = { 'GET /pm-tasks': ({ query }) => buildPage(listTasks(query)) };
  return renderApp({ user: ENGINEER, routes, screenName: 'Maintenance' });
}

function renderTask(routes = {}, user = ENGINEER) {
  return renderApp({
    user,
    routes: {
      [TASK_ROUTE]: () => buildTask(),
      [CLOSE_ROUTE]: () => buildFinishedTask(),
      ...routes,
    },
    screenName: 'MaintenanceTask',
    params: { taskId: 'task-id' },
  });
}

async function markAllChecks(batteryResult = 'Pass') {
  await pressControl('radio', 'Pass: Alarms sound');
  await pressControl('radio', `${batteryResult}: Battery lasts 60 min.`);
}

test('open tasks are grouped as Overdue, Today and Upcoming', async () => {
  await renderTaskList(() =>
    [-2, -1, 0, 5].map((daysUntilDue) => buildTask({ id: `task${daysUntilDue}`, daysUntilDue })),
  );

  const texts = await screen.findAllByText(/^(Overdue|Today|Upcoming|.* late|Due today|In .*)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Overdue',
    '2 days late',
    '1 day late',
    'Today',
    'Due today',
    'Upcoming',
    'In 5 days',
  ]);
});

test('an engineer sees colleagues’ tasks only under All engineers', async () => {
  await renderTaskList(({ canClose }) =>
    canClose ? [] : [buildTask({ assigneeName: 'Priya Nair' })],
  );
  await screen.findByText('No maintenance to do');

  await pressControl('radio', 'All engineers');

  expect(await screen.findByText(/Priya Nair/)).toBeOnTheScreen();
});

test('Finished shows how many checks failed', async () => {
  await renderTaskList(({ status }) =>
    status === 'done' ? [buildFinishedTask({ results: [true, false] })] : [],
  );

  await pressControl('tab', 'Finished');

  expect(await screen.findByText('1 failed')).toBeOnTheScreen();
});

test('an engineer is not offered plans', async () => {
  await renderTaskList(() => []);
  await screen.findByText('No maintenance to do');

  expect(screen.queryByRole('tab', { name: 'Plans' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'New plan' })).toBeNull();
});

test('a listed task opens although its own request fails', async () => {
  const { server } = await renderTaskList(() => [buildTask()]);
  server.routes[TASK_ROUTE] = () => createErrorResponse(500, 'internal_server_error');

  await pressControl('button', /Patient monitor/);

  expect(await screen.findByRole('radio', { name: 'Pass: Alarms sound' })).toBeOnTheScreen();
});

test('a task cannot be closed while a check is unmarked', async () => {
  await renderTask();

  await pressControl('radio', 'Pass: Alarms sound');

  expect(screen.getByRole('button', { name: '1 check left' })).toBeDisabled();
});

test('a failed check warns that closing reports a repair', async () => {
  await renderTask();

  await pressControl('radio', 'Fail: Alarms sound');

  expect(screen.getByText('Closing this task reports a repair.')).toBeOnTheScreen();
});

test('a failed check needs a note', async () => {
  const { server } = await renderTask();
  await markAllChecks('Fail');

  await pressControl('button', 'Close task');

  expect(await screen.findByText('Say what was wrong.')).toBeOnTheScreen();
  expect(listRequests(server, CLOSE_ROUTE)).toEqual([]);
});

test('a failure corrected to a pass needs no note', async () => {
  await renderTask();
  await markAllChecks('Fail');
  await pressControl('button', 'Close task');

  await markAllChecks('Pass');
  await pressControl('button', 'Close task');

  expect(await screen.findByText('Task closed. Next due 8 Jun 2027.')).toBeOnTheScreen();
});

test('closing a task deletes its draft', async () => {
  await renderTask();
  await markAllChecks();
  expect(await readDraft(ENGINEER.id, 'pm-task:task-id')).not.toBeNull();

  await pressControl('button', 'Close task');
  await screen.findByText(/Task closed/);

  expect(await readDraft(ENGINEER.id, 'pm-task:task-id')).toBeNull();
});

test('Retry repeats the same request', async () => {
  const { server } = await renderTask({
    [CLOSE_ROUTE]: () => createErrorResponse(500, 'internal_server_error'),
  });
  await markAllChecks();
  await pressControl('button', 'Close task');

  await pressControl('button', 'Retry');
  await screen.findByRole('button', { name: 'Retry' });

  const [firstRequest, secondRequest] = listRequests(server, CLOSE_ROUTE);
  expect(firstRequest.body).toMatchObject({
    id: expect.any(String),
    checklist: buildTask().checklist,
    results: [true, true],
  });
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a changed checklist reloads, and only its new check is unmarked', async () => {
  const { server } = await renderTask({
    [CLOSE_ROUTE]: () => createErrorResponse(409, 'checklist_changed'),
  });
  await markAllChecks();
  server.routes[TASK_ROUTE] = () => buildTask({ checklist: ['Cables intact', 'Alarms sound'] });

  await pressControl('button', 'Close task');

  expect(await screen.findByRole('radio', { name: 'Pass: Cables intact' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Pass: Alarms sound' })).toBeChecked();
  expect(screen.getByText(/The checklist was just changed/)).toBeOnTheScreen();
});

test('a task that a colleague closed first says so and shows their record', async () => {
  const { server } = await renderTask({
    [CLOSE_ROUTE]: () => createErrorResponse(409, 'pm_task_closed'),
  });
  await markAllChecks();
  server.routes[TASK_ROUTE] = () => buildFinishedTask();

  await pressControl('button', 'Close task');

  expect(await screen.findByText('This task has already been closed.')).toBeOnTheScreen();
  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

test('offline, checks can be marked but the task cannot be closed', async () => {
  await renderTask({ 'GET /health': () => createErrorResponse(503, 'unavailable') });
  await screen.findByText('0 of 2');
  act(() => setApiReachable(false));

  await markAllChecks();

  expect(screen.getByRole('button', { name: 'Close task' })).toBeDisabled();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('a colleague’s open task is read-only', async () => {
  await renderTask({
    [TASK_ROUTE]: () => buildTask({ canClose: false, assigneeName: 'Priya Nair' }),
  });

  expect(await screen.findByText('Only Priya Nair can close this task.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a clinical user reads a finished task with its note and repair', async () => {
  const task = buildFinishedTask({
    results: [true, false],
    note: 'Lasted 18 minutes.',
    ticketId: 'ticket-id',
    ticketNumber: 1042,
  });

  await renderTask({ [TASK_ROUTE]: () => task }, NURSE);

  expect(await screen.findByText('Lasted 18 minutes.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View ticket #1042' })).toBeEnabled();
});
