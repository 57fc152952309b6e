import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCoveredHeight } from '../../hooks/useBottomInset';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTheme } from '../../hooks/useTheme';
import { isAccessError } from '../../services/apiError';
import { Button } from '../Button';
import { SectionHeader } from '../SectionHeader';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { QueryFallback } from '../states/QueryFallback';
import type { SkeletonShape } from '../states/Skeleton';
import { StaleDataNotice } from '../states/StaleDataNotice';

interface Props<Item> {
  query: PagedQuery<unknown>;
  /** `query.data`, or rows derived from it. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item) => ReactNode;
  /** A header appears wherever this changes from one row to the next. */
  getSectionTitle?: (item: Item) => string;
  /** Null where `header` is content enough. */
  emptyState: EmptyStateProps | null;
  skeleton?: SkeletonShape;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactNode;
  /** Identifies the filter or search. When it changes, the list scrolls to its top. */
  filterKey?: string;
}

/** A virtualized list with paging, pull to refresh and its loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  renderItem,
  getSectionTitle,
  emptyState,
  skeleton = 'rows',
  header,
  filterKey,
}: Props<Item>): ReactNode {
  const refreshControl = usePullToRefresh();
  const coveredHeight = useCoveredHeight();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const hasData = items !== undefined && !isAccessError(query.error);
  const hasNextPage = hasData && query.hasNextPage;
  // FlashList calls `onEndReached` for each new `data` array, which would retry a failure endlessly.
  const canAutoLoad = hasNextPage && !query.isFetchNextPageError;
  const rows = hasData ? items : [];
  const sectionTitles = getSectionTitle ? rows.map(getSectionTitle) : [];
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const title = sectionTitles[index];
        return (
          <View style={styles.row}>
            {title !== undefined && title !== sectionTitles[index - 1] && (
              <SectionHeader title={title} />
            )}
            {renderItem(item)}
          </View>
        );
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasData && <StaleDataNotice query={query} />}
          {header}
          {/* Adds one gap above the first row, only when the header has content. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        hasData ? (
          emptyState && <EmptyState {...emptyState} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={hasNextPage ? <NextPageStatus query={query} /> : null}
      onEndReached={() => canAutoLoad && query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      // Anchoring would hide a new urgent ticket above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: coveredHeight + spacing.tiny }]}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.secondary}
        style={styles.spinner}
      />
    );
  }
  return (
    <Button
      label="Load more"
      variant="link"
      size="small"
      needsConnection
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  // Fills the list's height, so that the empty and error states are centred.
  content: { flexGrow: 1, padding: spacing.screen },
  header: { gap: spacing.gap },
  row: { gap: spacing.small, paddingBottom: spacing.gap },
  spinner: { padding: spacing.gap },
});
