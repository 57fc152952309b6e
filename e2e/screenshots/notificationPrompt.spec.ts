import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openNotificationPrompt } from '../support/notifications';

test('the notification prompt', async ({ openApp }) => {
  const page = await openApp();
  await openNotificationPrompt(page);
  await captureScreen(page, 'messages/notification-prompt');
});
