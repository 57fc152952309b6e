import { ADMINISTRATOR } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getText, takePhoto } from '../support/app';
import { openAsset, PUMP_ASSET_NO } from '../support/assets';
import { expect, test } from '../support/fixtures';
import { dropResponses, goOffline } from '../support/network';

test('an invoice upload is disabled offline and succeeds online', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openAsset(page);
  await getButton(page, 'Upload').click();
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await takePhoto(page);

  const goOnline = await goOffline(page);
  await expect(getButton(page, 'Upload')).toBeDisabled();
  await expect(getText(page, 'You’re offline. Reconnect to send.')).toBeVisible();
  await goOnline();
  await getButton(page, 'Upload').click();

  await page.getByRole('tab', { name: /Documents/ }).click();
  await expect(getButton(page, 'Invoice 2 of 2')).toBeVisible();
});

test('an attachment added from Contracts joins its contract', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Contracts');
  await getButton(page, 'Add attachment: SC-0412').click();
  await takePhoto(page);
  await getButton(page, 'Asset: Choose').click();
  await getButton(page, new RegExp(PUMP_ASSET_NO)).click();

  await getButton(page, 'Upload').click();

  await expect(getButton(page, 'SC-0412 4 of 4')).toBeVisible();
});

test('a removal whose response was lost succeeds on retry', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  await openFromMe(page, 'Contracts');
  await getButton(page, 'SC-0412 1 of 3').click();
  await getButton(page, 'Remove').click();
  const restoreResponses = await dropResponses(page, /^\/media\/[^/]+$/);
  await getButton(page, 'Remove image').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await restoreResponses();

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^SC-0412 \d of 2$/)).toHaveCount(2);
});
