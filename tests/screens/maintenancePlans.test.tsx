import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { ADMINISTRATOR, buildAsset, buildPage } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { buildPlan } from '../support/maintenanceBuilders';
import { listRequests, renderApp } from '../support/renderApp';

const PLAN_ROUTE = 'GET /pm-plans/plan-id';
const UPDATE_ROUTE = 'PATCH /pm-plans/plan-id';
const ASSET_MODEL = {
  model: 'VP-700',
  assetName: 'Infusion pump',
  assetCategory: 'infusion',
  assetCount: 12,
};

function renderPlanForm(params, routes = {}) {
  return renderApp({
    user: ADMINISTRATOR,
    routes: {
      [PLAN_ROUTE]: () => buildPlan(),
      [UPDATE_ROUTE]: ({ body }) => buildPlan(body),
      'POST /pm-plans': ({ body }) => buildPlan(body),
      ...routes,
    },
    screenName: 'MaintenancePlanForm',
    params,
  });
}

async function fillRequiredFields() {
  await fillField('Days between tasks', '30');
  await fillField('Check 1', 'Alarms sound');
}

test('a new plan needs an interval and a check', async () => {
  const { server } = await renderPlanForm({ asset: buildAsset() });

  await pressControl('button', 'Create plan');

  expect(await screen.findByText('Enter a number of days from 1 to 3650.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one check.')).toBeOnTheScreen();
  expect(listRequests(server, 'POST /pm-plans')).toEqual([]);
});

test('a plan for one asset is created without its blank checks', async () => {
  const { server } = await renderPlanForm({ asset: buildAsset() });
  await fillRequiredFields();
  await fillField('First due', '2027-03-01');
  await pressControl('button', 'Add a check');

  await pressControl('button', 'Create plan');

  await screen.findByText('Plan created');
  expect(listRequests(server, 'POST /pm-plans')[0].body).toEqual({
    id: expect.any(String),
    assetId: 'asset-id',
    intervalDays: 30,
    nextDue: '2027-03-01',
    assigneeId: null,
    checklist: ['Alarms sound'],
  });
});

test('changing the asset to a whole model keeps the input', async () => {
  const routes = {
    'GET /assets': () => buildPage([]),
    'GET /asset-models': () => buildPage([ASSET_MODEL]),
  };
  await renderPlanForm({ asset: buildAsset() }, routes);
  await fillRequiredFields();

  await pressControl('button', 'Change');
  await pressControl('tab', 'Whole model');
  await pressControl('button', /VP-700/);

  expect(await screen.findByRole('button', { name: 'Create 12 plans' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Check 1')).toHaveDisplayValue('Alarms sound');
});

test('a plan for a model reports the assets that already had it', async () => {
  const routes = {
    'POST /pm-plan-batches': () => ({ id: 'batch-id', createdCount: 10, skippedCount: 2 }),
  };
  await renderPlanForm({ assetModel: ASSET_MODEL }, routes);
  await fillRequiredFields();

  await pressControl('button', 'Create 12 plans');

  expect(
    await screen.findByText('10 plans created. 2 assets already had this plan.'),
  ).toBeOnTheScreen();
});

test('an engineer can be found by name', async () => {
  const routes = {
    'GET /engineers': ({ query }) =>
      query.q === 'beck'
        ? buildPage([{ id: 'tom-id', name: 'Tom Becker', openTicketCount: 2 }])
        : buildPage([{ id: 'priya-id', name: 'Priya Nair', openTicketCount: 1 }]),
  };
  await renderPlanForm({ asset: buildAsset() }, routes);
  await pressControl('button', 'Engineer: Any engineer');

  await fillField('Search: Engineer’s name', 'beck');
  await pressControl('radio', /Tom Becker/);

  expect(screen.getByRole('button', { name: 'Engineer: Tom Becker' })).toBeOnTheScreen();
});

test('a refused engineer is reported under the field', async () => {
  const fieldErrors = { assigneeId: ['Must be the id of an active engineer.'] };
  await renderPlanForm(
    { asset: buildAsset() },
    { 'POST /pm-plans': () => createErrorResponse(422, 'invalid_input', { fieldErrors }) },
  );
  await fillRequiredFields();

  await pressControl('button', 'Create plan');

  expect(await screen.findByText(/no longer an engineer/)).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const { server } = await renderPlanForm({ planId: 'plan-id' });

  await pressControl('button', 'Remove check 2');
  await pressControl('button', 'Save plan');

  await screen.findByText('Plan saved');
  expect(listRequests(server, UPDATE_ROUTE)[0].body).toEqual({
    checklist: ['Alarms sound'],
    version: 1,
  });
});

test('after a version conflict, saving again applies the edit to the reloaded plan', async () => {
  const { server } = await renderPlanForm(
    { planId: 'plan-id' },
    {
      [UPDATE_ROUTE]: ({ body }) =>
        body.version === 2 ? buildPlan(body) : createErrorResponse(409, 'version_conflict'),
    },
  );
  await fillField('Days between tasks', '90');
  server.routes[PLAN_ROUTE] = () => buildPlan({ version: 2, active: false, nextDue: '2027-06-08' });
  await pressControl('button', 'Save plan');
  await screen.findByText('Paused');

  await pressControl('button', 'Save plan');

  await screen.findByText('Plan saved');
  expect(listRequests(server, UPDATE_ROUTE)[1].body).toEqual({ intervalDays: 90, version: 2 });
});

test('an unedited form follows the reloaded plan', async () => {
  const { server } = await renderPlanForm({ planId: 'plan-id' });
  await pressControl('button', 'Pause');
  server.routes[PLAN_ROUTE] = () => buildPlan({ version: 3, active: false, intervalDays: 45 });

  await pressControl('button', 'Pause plan');

  expect(await screen.findByDisplayValue('45')).toBeOnTheScreen();
});

test('leaving an edited plan asks first', async () => {
  await renderPlanForm({ planId: 'plan-id' });
  await fillField('Check 1', 'Alarms are loud');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a checklist takes no more than 100 checks', async () => {
  const checklist = Array.from({ length: 100 }, (_, index) => `Step ${index}`);

  await renderPlanForm({ planId: 'plan-id' }, { [PLAN_ROUTE]: () => buildPlan({ checklist }) });

  expect(await screen.findByLabelText('Limit of 100 checks')).toBeDisabled();
});

test('a search without matches differs from having no plans', async () => {
  const routes = { 'GET /pm-tasks': () => buildPage([]), 'GET /pm-plans': () => buildPage([]) };
  await renderApp({ user: ADMINISTRATOR, routes, screenName: 'Maintenance' });
  await pressControl('tab', 'Plans');
  await screen.findByText('No plans yet');

  await fillField(/^Search/, 'pump');

  expect(await screen.findByText('No matching plans')).toBeOnTheScreen();
});
