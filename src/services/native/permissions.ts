import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../../types/adapters';

export function getPermissionStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
