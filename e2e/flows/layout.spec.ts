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
  await expect(getButton(page, 'Transfer')).toBeVisible();
  // This runs in the page on every frame, so it cannot miss the toast's three seconds.
  const toastAboveFooter = page.waitForFunction(() => {
    const getBounds = (selector: string) =>
      document.querySelector(selector)?.getBoundingClientRect();
    const toast = getBounds('[role="status"]');
    const upperButton = getBounds('[aria-label="Transfer"]');
    return toast && upperButton && toast.bottom < upperButton.top;
  });

  await getButton(page, 'Accept').click();

  expect(await (await toastAboveFooter).jsonValue()).toBe(true);
});
