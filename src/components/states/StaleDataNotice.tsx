import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { QueryState } from '../../types/queries';
import { formatInstant } from '../../utils/dates';
import { Notice } from '../Notice';

/** Says how old the data on screen is, while offline or after a failed refresh. */
export function StaleDataNotice({ query }: { query: QueryState }): ReactNode {
  const isOnline = useIsOnline();
  const now = useNow();
  // A search shows the previous rows while it loads, and has no update time of its own.
  if (query.dataUpdatedAt === 0) return null;
  const lastUpdated = `Last updated ${formatInstant(query.dataUpdatedAt, now)}.`;

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={`You’re offline. ${lastUpdated} Reconnect to make changes.`}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        icon="alert-circle-outline"
        message={`Couldn’t refresh. ${lastUpdated}`}
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return null;
}
