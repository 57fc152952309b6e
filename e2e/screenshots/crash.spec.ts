import { NURSE } from '../support/accounts';
import { getButton, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { replaceResponses } from '../support/network';

test('a rendering error', async ({ openApp }) => {
  const page = await openApp(NURSE);
  await replaceResponses(page, '/assets', { items: [{ id: 'malformed' }], nextCursor: null });

  await openTab(page, 'Assets');

  await expect(getButton(page, 'Restart Wardfix')).toBeVisible();
  await captureScreen(page, 'app/crash');
});
