import { NOTIFICATION_PERMISSION_KEY } from './controls';
import type { Notifications } from '../../src/types/adapters';

const BANNER_DURATION_MS = 8000;
const BANNER_TEST_ID = 'notification';
// Short enough to stay within the status bar of a phone-sized page.
const BANNER_STYLE =
  'position: fixed; top: 4px; left: 20%; width: 60%; padding: 4px 10px; box-sizing: border-box; border-radius: 10px; background: #1F2937; color: white; font: 12px Inter_500Medium; white-space: pre; overflow: hidden; cursor: pointer';

const tapListeners = new Set<(url: string) => void>();

/** Draws each notification as a banner at the top of the page. */
export const browserNotifications: Notifications = {
  getPermission: async () =>
    localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ? 'denied' : 'granted',

  async requestPermission() {
    localStorage.removeItem(NOTIFICATION_PERMISSION_KEY);
    return 'granted';
  },

  async showNotification({ title, body, url }) {
    const banner = document.createElement('div');
    banner.dataset.testid = BANNER_TEST_ID;
    banner.title = title;
    banner.style.cssText = BANNER_STYLE;
    // A closed shadow root keeps the text out of queries for the app's own text.
    banner.attachShadow({ mode: 'closed' }).textContent = `${title}\n${body}`;
    banner.addEventListener('click', () => {
      banner.remove();
      tapListeners.forEach((listener) => listener(url));
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },

  async dismissAllNotifications() {
    document
      .querySelectorAll(`[data-testid="${BANNER_TEST_ID}"]`)
      .forEach((banner) => banner.remove());
  },

  addTapListener(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
