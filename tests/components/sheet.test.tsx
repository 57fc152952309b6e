import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildTicket, renderTicketDetail } from '../support/tickets';

async function openMenuAboveHeading() {
  await renderTicketDetail(buildTicket());
  const heading = screen.getByText('Timeline');
  await pressControl('button', 'More actions');
  return heading;
}

test('a screen reader cannot reach the screen behind a sheet', async () => {
  const heading = await openMenuAboveHeading();

  expect(isHiddenFromAccessibility(heading)).toBe(true);
});

test('a screen reader reaches the screen again once the sheet is closed', async () => {
  const heading = await openMenuAboveHeading();

  await pressControl('button', 'Close');

  expect(isHiddenFromAccessibility(heading)).toBe(false);
});
