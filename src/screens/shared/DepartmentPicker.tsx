import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroup } from '../../components/Card';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { ItemHeading } from '../../components/ItemHeading';
import { PagedList } from '../../components/layout/PagedList';
import { ChoiceRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useDepartments } from '../../hooks/queries/departments';
import { useSearch } from '../../hooks/useSearch';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Schemas } from '../../types/api';

type Department = Schemas['Department'];

export const ALL_DEPARTMENTS_LABEL = 'All departments';

interface Props {
  selectedId: string | undefined;
  /** Adds a first option, which selects null. */
  hasAllOption?: boolean;
  excludedId?: string;
  onSelect: (department: Department | null) => void;
  onClose: () => void;
}

/**
 * Picks one department and closes. A hospital group has hundreds, so this needs a search field and
 * a virtualized list, which a `Sheet` cannot hold.
 */
export function DepartmentPicker(props: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const search = useSearch();
  return (
    <Modal
      // A modal would also cover a screen that a notification opens.
      visible={isFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <View style={styles.screen} onAccessibilityEscape={props.onClose}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.small }]}>
          <ItemHeading
            title="Choose a department"
            titleVariant="title"
            trailing={
              <IconButton icon="close" label="Close" color="secondary" onPress={props.onClose} />
            }
          />
          <SearchField
            placeholder="Department name"
            value={search.text}
            onChange={search.setText}
          />
        </View>
        {/* The modal covers the tab bar, so the list must apply the bottom inset itself. */}
        <BottomTabBarHeightContext value={undefined}>
          <DepartmentOptions {...props} q={search.q} />
        </BottomTabBarHeightContext>
      </View>
    </Modal>
  );
}

function DepartmentOptions({
  q,
  selectedId,
  hasAllOption,
  excludedId,
  onSelect,
  onClose,
}: Props & { q: string | undefined }): ReactNode {
  const query = useDepartments(q);

  function renderOption(department: Department | null): ReactNode {
    return (
      <RowGroup>
        <ChoiceRow
          title={department?.name ?? ALL_DEPARTMENTS_LABEL}
          isChecked={department?.id === selectedId}
          onPress={() => {
            onClose();
            onSelect(department);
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
      getKey={(department) => department.id}
      header={hasAllOption && !q && renderOption(null)}
      renderItem={renderOption}
      emptyState={{
        icon: 'search-outline',
        title: q ? 'No matching departments' : 'No other departments',
        message: 'A repair administrator can add one under Me, in People and departments.',
      }}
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
