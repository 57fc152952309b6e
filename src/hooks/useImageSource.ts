import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useSession } from './useSession';
import { API_URL } from '../config/environment';
import { formatAuthorization } from '../services/credentials';

/** `path` is a photo's `url` or `thumbnailUrl`, which the server serves only with a token. */
export function useImageSource(path: string): ImageSource {
  const accessToken = useSession().session?.accessToken ?? '';
  return useMemo(
    () => ({
      uri: `${API_URL}${path}`,
      headers: { Authorization: formatAuthorization(accessToken) },
    }),
    [path, accessToken],
  );
}
