import { useEffect, useRef } from 'react';

import { useActionSummary } from './queries/actionSummary';
import { useAdapters } from './useAdapters';
import { useCurrentUser } from './useSession';
import type { LocalNotification, Notifications } from '../types/adapters';
import { listNewNotifications } from '../utils/actionItems';

/** Shows a local notification for each new item in the user's Messages, and each returned repair. */
export function useActionItemAlerts(): void {
  const { notifications } = useAdapters();
  const userId = useCurrentUser().id;
  const summary = useActionSummary();
  const previousSummary = useRef(summary);

  useEffect(() => {
    if (summary && previousSummary.current) {
      void showNotifications(
        notifications,
        listNewNotifications(previousSummary.current, summary, userId),
      );
    }
    previousSummary.current = summary;
  }, [notifications, summary, userId]);

  // The next user of a shared phone must not see this user's notifications.
  useEffect(() => () => void notifications.dismissAllNotifications(), [notifications]);
}

async function showNotifications(
  adapter: Notifications,
  notifications: LocalNotification[],
): Promise<void> {
  if (notifications.length === 0 || (await adapter.getPermission()) !== 'granted') return;
  await Promise.all(notifications.map((notification) => adapter.showNotification(notification)));
}
