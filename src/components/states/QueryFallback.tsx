import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isAccessError } from '../../services/apiError';
import type { QueryState } from '../../types/queries';
import { describeError } from '../../utils/errors';

interface Props {
  query: QueryState;
  skeleton: SkeletonShape;
}

/** What shows while a query has nothing to show: not allowed, offline, failed or loading. */
export function QueryFallback({ query, skeleton }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const retryAction = { label: 'Retry', onPress: query.refetch, isBusy: query.isFetching };

  if (isAccessError(query.error)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="grey"
        title="Not available"
        message={describeError(query.error)}
        action={
          navigation.canGoBack() ? { label: 'Go back', onPress: navigation.goBack } : undefined
        }
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="You’re offline"
        message="This isn’t saved on the phone yet. It will load when you reconnect."
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Couldn’t load this"
        message={describeError(query.error)}
        action={retryAction}
      />
    );
  }
  return <Skeleton shape={skeleton} />;
}
