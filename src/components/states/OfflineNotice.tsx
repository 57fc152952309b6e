import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../Notice';

/** Says why the actions beside it are disabled. Renders nothing while online. */
export function OfflineNotice({
  advice = 'Reconnect to make changes.',
}: {
  advice?: string;
}): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Notice icon="cloud-offline-outline" message={`You’re offline. ${advice}`} />;
}
