import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '../../src/navigation/NavigationRoot';
import { ADMINISTRATOR, buildAsset, NURSE } from '../support/builders';
import { pressControl } from '../support/controls';
import { buildTicket, buildTicketEvent, RECORD, renderTicketDetail } from '../support/tickets';

test.each([
  ['Sent back: It still opens.', { returnType: 'sent_back', returnReason: 'It still opens.' }],
  ['Rejected: Get a quote.', { returnType: 'rejected', returnReason: 'Get a quote.' }],
  ['On hold: Waiting for parts', { holdReason: 'Waiting for parts' }],
  ['Cannot be repaired. Do not use.', { status: 'closed', repairOutcome: 'beyond_repair' }],
  [
    'Transferred by Tom Becker: End of shift',
    {
      status: 'dispatched',
      events: [
        buildTicketEvent({ type: 'transferred', actorName: 'Tom Becker', note: 'End of shift' }),
      ],
    },
  ],
  ['3rd repair in 90 days.', { recentRepairCount: 3 }],
  [
    'Under warranty until 1 May 2030.',
    { isUnderWarranty: true, asset: buildAsset({ warrantyEnd: '2030-05-01' }) },
  ],
])('the ticket says "%s"', async (expectedText, overrides) => {
  await renderTicketDetail(buildTicket(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('only the actions that the server allows have a button', async () => {
  await renderTicketDetail(buildTicket({ availableActions: ['transfer'] }));

  await pressControl('button', 'More actions');

  // The footer is behind the open menu.
  const options = { includeHiddenElements: true };
  expect(screen.getAllByText('Transfer', options)).toHaveLength(1);
  expect(screen.queryByText(/Record repair|Put on hold|Cancel ticket/, options)).toBeNull();
});

test('an approver sees the cost against the purchase price', async () => {
  const ticket = buildTicket({ ...RECORD, status: 'awaiting_approval', totalCost: '1950.00' });

  await renderTicketDetail(ticket, { user: ADMINISTRATOR });

  expect(screen.getByText('50% of the $3,900.00 purchase price')).toBeOnTheScreen();
});

test('the call button dials the contact extension', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderTicketDetail(buildTicket({ contactExtension: '#4417' }));

  await pressControl('button', 'Call Grace Okafor');

  expect(openURL).toHaveBeenCalledWith('tel:%234417');
});

test('a device that cannot call shows the number to dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for tel:'));
  await renderTicketDetail(buildTicket());

  await pressControl('button', 'Call Grace Okafor');

  expect(await screen.findByText(/Dial 4417/)).toBeOnTheScreen();
});

test.each([
  ['AssetDetail', /EQ-00872/, { assetId: 'asset-id' }],
  ['MaintenanceTask', 'View maintenance task', { taskId: 'task-id' }],
])('the ticket links to %s', async (name, buttonName, params) => {
  await renderTicketDetail(buildTicket({ events: [buildTicketEvent({ pmTaskId: 'task-id' })] }));

  await pressControl('button', buttonName);

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));
});

test('the reporter is not offered a call to their own extension', async () => {
  await renderTicketDetail(buildTicket(), { user: NURSE });

  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});
