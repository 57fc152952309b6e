import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from './useTheme';

/** A `refreshControl` that refetches all that is on screen. Only a pull shows its spinner. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.secondary}
      colors={[colors.blue]}
      progressBackgroundColor={colors.surface}
    />
  );
}
