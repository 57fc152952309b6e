import { ADMINISTRATOR } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getText, takePhoto } from '../support/app';
import { PUMP_ASSET_NO } from '../support/assets';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { captureListStates } from '../support/listStates';
import { failRequests, goOffline, holdRequests } from '../support/network';

test('contracts and document upload', async ({ openApp }) => {
  const page = await openApp(ADMINISTRATOR);
  const list = { name: 'documents/contracts', path: '/contracts', rowName: /SC-/ };
  await captureListStates(page, list, () => openFromMe(page, 'Contracts'));
  await page.getByPlaceholder('Contract number or asset').fill('SC-9999');
  await expect(getText(page, 'No matching contracts')).toBeVisible();
  await captureScreen(page, 'documents/contracts-no-matches');
  await page.getByPlaceholder('Contract number or asset').clear();
  await getButton(page, 'SC-0412 1 of 3').click();
  await captureScreen(page, 'documents/viewer');
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'documents/removal');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Add attachment: SC-0412').click();
  await getButton(page, 'Upload').click();
  await captureScreen(page, 'documents/upload-invalid');
  await getButton(page, 'Asset: Choose').click();
  await expect(getText(page, 'In use').first()).toBeVisible();
  await captureScreen(page, 'documents/asset-picker');
  await getButton(page, new RegExp(PUMP_ASSET_NO)).click();
  await takePhoto(page);
  await takePhoto(page);
  await captureScreen(page, 'documents/upload');

  await failRequests(page, '/media');
  const releaseRequests = await holdRequests(page, '/media');
  await getButton(page, 'Upload').click();
  await captureScreen(page, 'documents/upload-submitting');
  await releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'documents/upload-failed');
  const goOnline = await goOffline(page);
  await captureScreen(page, 'documents/upload-offline');

  await goOnline();
  await page.route('**/media', (route) => route.continue(), { times: 1 });
  await getButton(page, 'Upload').click();
  await expect(getText(page, /1 of 2 uploaded/)).toBeVisible();
  await captureScreen(page, 'documents/upload-partial');
});
