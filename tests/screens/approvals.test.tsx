import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/NavigationRoot';
import { buildAssetRequest } from '../support/assetBuilders';
import { ADMINISTRATOR, buildPage } from '../support/builders';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

function renderApproval(overrides) {
  const approval = {
    ...buildAssetRequest(),
    assetStatus: 'in_use',
    purchaseDate: '2013-05-01',
    price: '18000.00',
    repairCount: 7,
    lifetimeRepairCost: '2140.00',
    totalCost: null,
    ...overrides,
  };
  const routes = {
    'GET /approvals': ({ query: { type = approval.type } }) =>
      buildPage(type === approval.type ? [approval] : []),
  };
  return renderApp({ user: ADMINISTRATOR, routes, screenName: 'Approvals' });
}

test('a repair shows its cost against the price, the asset’s age and past repairs', async () => {
  await renderApproval({ type: 'repair', totalCost: '6480.00' });

  const card = await screen.findByRole('button', { name: /Infusion pump/ });

  expect(card).toHaveTextContent(/\$6,480\.00.*36% of price/);
  expect(card).toHaveTextContent(/Bought 2013 · 7 past repairs, \$2,140\.00 in all/);
});

test.each([
  ['repair', 'TicketDetail'],
  ['transfer', 'TransferRequestDetail'],
  ['scrap', 'ScrapRequestDetail'],
])('a %s approval opens %s', async (type, expected) => {
  await renderApproval({ type });

  await pressControl('button', /Infusion pump/);

  expect(navigationRef.getCurrentRoute().name).toBe(expected);
});

test('a filter leaves out the other types', async () => {
  await renderApproval({ type: 'scrap' });

  await pressControl('radio', 'Transfers');

  expect(await screen.findByText('No transfers to approve')).toBeOnTheScreen();
});
