import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/NavigationRoot';
import { buildAsset, buildPage } from '../support/builders';
import { fillField, pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { buildReportedTicket } from '../support/reportBuilders';

function renderProgress(listTickets) {
  const routes = {
    'GET /tickets': ({ query }) => buildPage(query.view === 'progress' ? listTickets(query) : []),
  };
  return renderApp({ screenName: 'RepairProgress', routes });
}

async function pickAsset(asset) {
  const routes = {
    'GET /assets': () => buildPage([asset]),
    'GET /tickets': ({ query }) => buildPage(query.assetId ? [buildReportedTicket()] : []),
  };
  await renderApp({ screenName: 'AssetPicker', routes });
  await pressControl('button', new RegExp(asset.name));
}

test('the Report tab loads with one request', async () => {
  const { server } = await renderApp();
  await screen.findByText(/Nothing needs your action/);
  const earlierRequestCount = server.requests.length;

  await act(async () => navigationRef.navigate('Tabs', { screen: 'Report' }));

  await screen.findByText('No open repairs');
  expect(screen.getByText('42 assets in Cardiology')).toBeOnTheScreen();
  expect(server.requests.slice(earlierRequestCount)).toMatchObject([{ route: 'GET /tickets' }]);
});

test('a picked asset that is already reported shows its ticket', async () => {
  await pickAsset(buildAsset({ status: 'under_repair', openTicketId: 'ticket-id' }));

  expect(await screen.findByRole('button', { name: 'View ticket #1031' })).toBeOnTheScreen();
});

test('a picked asset that is scrapped cannot be reported', async () => {
  await pickAsset(buildAsset({ name: 'Ventilator', status: 'scrapped' }));

  expect(await screen.findByText('This asset is scrapped')).toBeOnTheScreen();
});

test.each([
  [{ status: 'in_repair', holdReason: 'Waiting for parts' }, 'On hold: Waiting for parts'],
  [{ status: 'accepted', assigneeName: 'Priya Nair' }, 'With Priya Nair'],
  [{ status: 'repaired', availableActions: ['signoff'] }, 'Waiting for your sign-off'],
  [{ status: 'repaired', repairOutcome: 'beyond_repair' }, 'Cannot be repaired. Do not use.'],
])('Repair progress words %j as "%s"', async (ticketFields, expectedText) => {
  await renderProgress(() => [buildReportedTicket(ticketFields)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a status chip filters Repair progress', async () => {
  await renderProgress(({ status }) =>
    status === 'closed' ? [buildReportedTicket({ status })] : [],
  );
  await screen.findByText('No repairs yet');

  await pressControl('radio', 'Closed');

  expect(await screen.findByText('Infusion pump')).toBeOnTheScreen();
});

test('a search without matches differs from an empty list', async () => {
  await renderProgress(({ q }) => (q === '#9999' ? [] : [buildReportedTicket()]));

  await fillField('Search: Ticket number or asset', '#9999');

  expect(await screen.findByText('No matching repairs')).toBeOnTheScreen();
});
