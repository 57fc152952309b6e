import { getButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openNotificationPrompt } from '../support/notifications';
import { createTicket } from '../support/tickets';

test('accepting the prompt turns notifications on', async ({ openApp, connectApi }) => {
  const page = await openApp();
  await openNotificationPrompt(page);

  await getButton(page, 'Turn on alerts').click();
  await createTicket(connectApi, 'dispatched');

  await expect(page.getByTitle('Repair to accept')).toBeVisible();
});

test('declining the prompt hides it', async ({ openApp }) => {
  const page = await openApp();
  await openNotificationPrompt(page);

  await getButton(page, 'No thanks').click();

  await expect(getButton(page, 'Turn on alerts')).toBeHidden();
});
