import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroup } from '../../components/Card';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { ItemHeading, type ItemHeadingProps } from '../../components/ItemHeading';
import { PagedList } from '../../components/layout/PagedList';
import { ChoiceRow } from '../../components/ListRow';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { spacing } from '../../constants/theme';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { useSearch } from '../../hooks/useSearch';
import { createThemedStyles } from '../../hooks/useTheme';

export interface PickerProps<Item> {
  selectedId: string | undefined;
  excludedId?: string | null;
  /** Adds a first option, which selects null. */
  nullOption?: ItemHeadingProps;
  onSelect: (item: Item | null) => void;
  onClose: () => void;
}

interface Props<Item> extends PickerProps<Item> {
  title: string;
  placeholder: string;
  search: ReturnType<typeof useSearch>;
  /** The items that match `search.q`. */
  query: PagedQuery<Item>;
  emptyState: EmptyStateProps;
  describeItem: (item: Item) => ItemHeadingProps;
}

/**
 * Picks one of hundreds of items and closes. That needs a search field and a virtualized list,
 * which a `Sheet` cannot hold.
 */
export function SearchPicker<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { title, placeholder, search, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      // A modal would also cover a screen that a notification opens.
      visible={isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.screen} onAccessibilityEscape={onClose}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.small }]}>
          <ItemHeading
            title={title}
            titleVariant="title"
            trailing={<IconButton icon="close" label="Close" color="secondary" onPress={onClose} />}
          />
          <SearchField placeholder={placeholder} value={search.text} onChange={search.setText} />
        </View>
        {/* The modal covers the tab bar, so the list must apply the bottom inset itself. */}
        <BottomTabBarHeightContext value={undefined}>
          <OptionList {...props} />
        </BottomTabBarHeightContext>
      </View>
    </Modal>
  );
}

function OptionList<Item extends { id: string }>({
  search: { q },
  query,
  selectedId,
  excludedId,
  nullOption,
  emptyState,
  describeItem,
  onSelect,
  onClose,
}: Props<Item>): ReactNode {
  function renderOption(item: Item | null, heading: ItemHeadingProps): ReactNode {
    return (
      <RowGroup>
        <ChoiceRow
          {...heading}
          isChecked={item?.id === selectedId}
          onPress={() => {
            onClose();
            onSelect(item);
          }}
        />
      </RowGroup>
    );
  }

  return (
    <PagedList
      filterKey={q}
      query={query}
      items={query.data?.filter(({ id }) => id !== excludedId)}
      getKey={(item) => item.id}
      header={nullOption && !q && renderOption(null, nullOption)}
      renderItem={(item) => renderOption(item, describeItem(item))}
      emptyState={emptyState}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
