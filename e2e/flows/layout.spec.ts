import { ENGINEER, NURSE } from '../support/accounts';
import { getButton, getText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openPumpReport } from '../support/report';
import { createTicket, openTicket } from '../support/tickets';

const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 400 };
// Two buttons need a row each at this width, as they do with large text.
const NARROW_VIEWPORT = { width: 240, height: 640 };

test('the message of an invalid field scrolls into view', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await openPumpReport(page, 'Bad');
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await getButton(page, 'Submit report').click();

  await expect(getText(page, 'Use at least 5 characters.')).toBeInViewport({ ratio: 1 });
});

test('a toast shows above a footer of two rows', async ({ openApp, connectApi }) => {
  const ticket = await createTicket(connectApi, 'dispatched');
  const page = await openApp(ENGINEER);
  await openTicket(page, ticket);
  await page.setViewportSize(NARROW_VIEWPORT);

  await getButton(page, /^Accept/).click();

  await expect(getButton(page, /^Start work/)).toBeVisible();
  await expect(async () => {
    const toast = (await page.getByRole('status').boundingBox())!;
    const upperButton = (await getButton(page, 'Transfer').boundingBox())!;
    expect(toast.y + toast.height).toBeLessThan(upperButton.y);
  }).toPass();
});
