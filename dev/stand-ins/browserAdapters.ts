import { browserCamera } from './browserCamera';
import { BrowserDateInput } from './BrowserDateInput';
import { browserFiles } from './browserFiles';
import { browserImages } from './browserImages';
import { browserNotifications } from './browserNotifications';
import type { Adapters } from '../../src/types/adapters';

const TOKEN_KEY = 'stand-in:access-token';

export const browserAdapters: Adapters = {
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  haptics: {
    signalSuccess: () => console.debug('Haptic: success'),
    signalWarning: () => console.debug('Haptic: warning'),
  },
  camera: browserCamera,
  images: browserImages,
  files: browserFiles,
  notifications: browserNotifications,
  DateInput: BrowserDateInput,
};
