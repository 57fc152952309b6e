import { camera } from './camera';
import { DateInput } from './DateInput';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { notifications } from './notifications';
import { tokenStorage } from './tokenStorage';
import type { Adapters } from '../../types/adapters';

export const nativeAdapters: Adapters = {
  tokenStorage,
  haptics,
  camera,
  images,
  files,
  notifications,
  DateInput,
};
