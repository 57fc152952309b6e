import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/stand-ins/apiServer';
import { navigationRef } from '../../src/navigation/NavigationRoot';
import { ADMINISTRATOR, buildAsset, buildPage, NURSE } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

function renderAssets(routes = {}, user = ADMINISTRATOR) {
  const defaultRoutes = { 'GET /assets': () => buildPage([buildAsset()]) };
  return renderApp({ user, routes: { ...defaultRoutes, ...routes }, screenName: 'Assets' });
}

test('choosing a department lists its assets', async () => {
  await renderAssets({
    'GET /departments': () => buildPage([{ id: 'icu-id', name: 'ICU' }]),
    'GET /assets': ({ query }) =>
      buildPage(query.departmentId === 'icu-id' ? [buildAsset({ name: 'Ventilator' })] : []),
  });

  await pressControl('button', 'All departments');
  await pressControl('radio', 'ICU');

  expect(await screen.findByText('Ventilator')).toBeOnTheScreen();
});

test('a department beyond the first page is found by search', async () => {
  await renderAssets({
    'GET /departments': ({ query }) =>
      query.q === 'uro'
        ? buildPage([{ id: 'urology-id', name: 'Urology' }])
        : buildPage([{ id: 'icu-id', name: 'ICU' }], 'next-cursor'),
  });
  await pressControl('button', 'All departments');

  await fillField('Search: Department name', 'uro');
  await pressControl('radio', 'Urology');

  expect(await screen.findByRole('button', { name: 'Urology' })).toBeOnTheScreen();
});

test('a department user has no department filter and no inventory actions', async () => {
  await renderAssets({}, NURSE);

  await screen.findByText('Infusion pump');

  expect(
    screen.queryByRole('button', { name: /All departments|Add asset|More actions/ }),
  ).toBeNull();
});

test('a search without matches offers to show all assets', async () => {
  await renderAssets({ 'GET /assets': ({ query }) => buildPage(query.q ? [] : [buildAsset()]) });

  await fillField(/^Search/, 'Lithotripter');
  await pressControl('button', 'Show all assets');

  expect(await screen.findByText('Infusion pump')).toBeOnTheScreen();
});

test('an empty inventory leads an administrator to the import', async () => {
  await renderAssets({ 'GET /assets': () => buildPage([]) });

  await pressControl('button', 'Import assets');

  expect(navigationRef.getCurrentRoute().name).toBe('AssetImport');
});

test('labels are printed for the current filter', async () => {
  await renderAssets();
  await pressControl('radio', 'Idle');

  await pressControl('button', 'More actions');
  await pressControl('button', 'Print labels');

  const expected = { filter: { status: 'idle' }, description: 'Idle' };
  expect(navigationRef.getCurrentRoute().params).toEqual(expected);
});

test('the export shares the workbook of the current filter', async () => {
  const { adapters } = await renderAssets({
    'GET /assets/export': ({ query }) => new Response(`${query.status} workbook`),
  });
  await pressControl('radio', 'Idle');

  await pressControl('button', 'More actions');
  await pressControl('button', 'Export to Excel');

  await waitFor(() => expect(adapters.files.shareFile).toHaveBeenCalled());
  const [file] = adapters.files.shareFile.mock.lastCall;
  expect(file.name).toMatch(/^assets-.+\.xlsx$/);
  expect(await new Response(file.content).text()).toBe('idle workbook');
});

test('a failed export is reported', async () => {
  await renderAssets({ 'GET /assets/export': () => createErrorResponse(500, 'internal_error') });

  await pressControl('button', 'More actions');
  await pressControl('button', 'Export to Excel');

  expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
});
