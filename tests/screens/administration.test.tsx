import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { ADMINISTRATOR, buildPage, ENGINEER, NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { listRequests, renderApp } from '../support/renderApp';

const RELEASE_MESSAGE = /Their open repairs go back to be dispatched/;

function renderScreen(screenName, routes = {}, params = undefined) {
  return renderApp({ user: ADMINISTRATOR, screenName, params, routes });
}

function renderPerson(user, routes = {}) {
  let account = { ...user, hasPassword: true };
  const personRoutes = {
    [`GET /users/${user.id}`]: () => account,
    [`PATCH /users/${user.id}`]: ({ body }) => (account = { ...account, ...body }),
  };
  return renderScreen('PersonDetail', { ...personRoutes, ...routes }, { userId: user.id });
}

/** Submits the open form and leaves it. The server answers `route` with `body` only afterwards. */
async function leaveDuringSubmit(server, submitLabel, route, body) {
  let resolveResponse;
  server.routes[route] = () => new Promise((resolve) => (resolveResponse = resolve));
  fireEvent.press(screen.getByText(submitLabel));
  await waitFor(() => expect(listRequests(server, route)).toHaveLength(1));
  await act(async () => navigationRef.goBack());
  await act(async () => resolveResponse(body));
}

function listOpenScreens() {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

test('the list marks people who cannot sign in', async () => {
  const accounts = [
    { ...NURSE, hasPassword: false },
    { ...ENGINEER, hasPassword: true, active: false },
  ];

  await renderScreen('People', { 'GET /users': () => buildPage(accounts) });

  expect(await screen.findByRole('button', { name: /Grace Okafor/ })).toHaveTextContent(/Invited/);
  expect(screen.getByRole('button', { name: /Daniel Reyes/ })).toHaveTextContent(/Deactivated/);
});

test('a search without matches offers to add the person', async () => {
  await renderScreen('People', { 'GET /users': ({ query }) => buildPage(query.q ? [] : [NURSE]) });
  await screen.findByText('Grace Okafor');

  await fillField(/^Search/, 'nobody');

  expect(await screen.findByText('No matching people')).toBeOnTheScreen();
  expect(screen.getByText('Add person')).toBeOnTheScreen();
});

test('a new person needs a department and a role', async () => {
  await renderScreen('PersonForm');

  await pressControl('button', 'Create account');

  expect(await screen.findByText('Choose a department.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one role.')).toBeOnTheScreen();
});

test('a clinical department is offered no equipment roles', async () => {
  await renderScreen('PersonForm', {}, { account: NURSE });

  expect(await screen.findByText('Approver')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Engineer|Repair administrator)$/)).toBeNull();
});

test('editing a person sends only the changed fields', async () => {
  const { server } = await renderPerson(NURSE);
  await pressControl('button', 'Edit details and roles');

  await pressControl('checkbox', /Approver/);
  await pressControl('button', 'Save');

  await screen.findByText('Changes saved');
  expect(listRequests(server, 'PATCH /users/nurse-id')[0].body).toEqual({
    roles: ['dept_user', 'approver'],
  });
});

test('a save that ends after its form was left closes no other screen', async () => {
  const { server } = await renderPerson(NURSE);
  await pressControl('button', 'Edit details and roles');

  await leaveDuringSubmit(server, 'Save', 'PATCH /users/nurse-id', NURSE);

  await screen.findByText('Changes saved');
  expect(listOpenScreens()).toEqual(['Tabs', 'PersonDetail']);
});

test('the code of an account created after its form was left replaces no other screen', async () => {
  const routes = { 'GET /departments': () => buildPage([{ id: 'icu-id', name: 'ICU' }]) };
  const { server } = await renderScreen('PersonForm', routes);
  await fillField('Full name', NURSE.name);
  await fillField('Account name', NURSE.accountName);
  await pressControl('button', 'Department: Choose');
  await pressControl('radio', 'ICU');
  await pressControl('checkbox', /Department user/);

  await leaveDuringSubmit(server, 'Create account', 'POST /users', {
    ...NURSE,
    setupCode: '7KQM-X3TD',
  });

  await screen.findByText('7KQM-X3TD');
  expect(listOpenScreens()).toEqual(['Tabs', 'SetupCode']);
});

test('removing the engineer role says what happens to their work', async () => {
  await renderScreen('PersonForm', {}, { account: ENGINEER });

  await pressControl('checkbox', /Engineer/);

  expect(screen.getByText(RELEASE_MESSAGE)).toBeOnTheScreen();
});

test('an administrator is warned before removing their own role', async () => {
  await renderScreen('PersonForm', {}, { account: ADMINISTRATOR });

  await pressControl('checkbox', /Repair administrator/);

  expect(screen.getByText(/This is your own account/)).toBeOnTheScreen();
});

test('an administrator is warned before deactivating their own account', async () => {
  await renderPerson(ADMINISTRATOR);

  await pressControl('button', 'Deactivate account');

  expect(screen.getByText(/This is your own account/)).toBeOnTheScreen();
});

test('the last administrator is told why their role cannot be removed', async () => {
  const routes = {
    'PATCH /users/administrator-id': () => createErrorResponse(409, 'last_administrator'),
  };
  await renderScreen('PersonForm', routes, { account: ADMINISTRATOR });

  await pressControl('checkbox', /Repair administrator/);
  await pressControl('button', 'Save');

  expect(await screen.findByText(/Give someone else that role first/)).toBeOnTheScreen();
});

test('deactivating an engineer first says what happens to their work', async () => {
  const { server } = await renderPerson(ENGINEER);

  await pressControl('button', 'Deactivate account');

  expect(screen.getByText(RELEASE_MESSAGE)).toBeOnTheScreen();
  expect(listRequests(server, 'PATCH /users/engineer-id')).toEqual([]);
});

test('a deactivated person can be reactivated', async () => {
  await renderPerson({ ...NURSE, active: false });

  await pressControl('button', 'Reactivate account');
  await pressControl('button', 'Reactivate');

  expect(await screen.findByText('Deactivate account')).toBeOnTheScreen();
});

test('a new code is shown as selectable text', async () => {
  await renderPerson(NURSE, {
    'POST /users/nurse-id/setup-code': () => ({ ...NURSE, setupCode: '7KQM-X3TD' }),
  });

  await pressControl('button', 'Issue a new password code');
  await pressControl('button', 'Issue code');

  expect(await screen.findByText('7KQM-X3TD')).toHaveProp('selectable', true);
});

test('a new department appears in the list', async () => {
  const departments = [];
  const routes = {
    'GET /departments': () =>
      buildPage([{ id: 'icu-id', name: 'ICU', memberCount: 2 }, ...departments]),
    'POST /departments': ({ body }) => (departments[0] = { ...body, memberCount: 0 }),
  };
  await renderScreen('People', routes, { segment: 'departments' });
  await pressControl('button', 'Add department');

  await fillField('Name', 'Renal unit');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Renal unit')).toBeOnTheScreen();
});

test('an approval limit with a decimal comma is saved alone', async () => {
  const routes = { 'PATCH /settings': ({ body }) => ({ ...ADMINISTRATOR.settings, ...body }) };
  const { server } = await renderScreen('HospitalSettings', routes);

  await fillField('Approval limit · USD', '7500,5');
  await pressControl('button', 'Save');

  await screen.findByText('Settings saved');
  expect(listRequests(server, 'PATCH /settings')[0].body).toEqual({ approvalCostLimit: '7500.50' });
});

test.each(['', '1.5', '1441'])('an urgent timeout of "%s" minutes is refused', async (text) => {
  await renderScreen('HospitalSettings');

  await fillField(/Time to accept/, text);
  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter a whole number from 1 to 1440.')).toBeOnTheScreen();
});
