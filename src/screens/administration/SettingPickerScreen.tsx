import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { buildCurrencyOption, buildTimeZoneOption, searchOptions } from './settingOptions';
import { Divider } from '../../components/Card';
import { SearchField } from '../../components/forms/SearchField';
import { StackScreen } from '../../components/layout/Screen';
import { ChoiceRow } from '../../components/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { spacing } from '../../constants/theme';
import { useSettingsOptions } from '../../hooks/queries/settings';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';

const PICKERS = {
  timeZone: {
    title: 'Time zone',
    placeholder: 'City or region',
    emptyMessage: 'Try your capital, or the nearest large city.',
    buildOptions: ({ timeZones }: Schemas['SettingsOptions']) => timeZones.map(buildTimeZoneOption),
  },
  currency: {
    title: 'Currency',
    placeholder: 'Name or code',
    emptyMessage: 'Try its three-letter code, such as EUR.',
    buildOptions: ({ currencies }: Schemas['SettingsOptions']) =>
      currencies.map(buildCurrencyOption),
  },
};

export function SettingPickerScreen({
  navigation,
  route,
}: ScreenProps<'SettingPicker'>): ReactNode {
  const { name, value: selectedValue } = route.params;
  const { title, placeholder, emptyMessage, buildOptions } = PICKERS[name];
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const query = useSettingsOptions();
  const [searchText, setSearchText] = useState('');

  return (
    <StackScreen
      title={title}
      headerControls={
        <SearchField placeholder={placeholder} value={searchText} onChange={setSearchText} />
      }
    >
      <QueryBoundary query={query} skeleton="rows">
        {(data) => (
          <View style={styles.list}>
            <FlashList
              // A new search starts at the top of its results.
              key={searchText}
              data={searchOptions(buildOptions(data), searchText, selectedValue)}
              keyExtractor={(option) => option.value}
              renderItem={({ item: { value, label, description } }) => (
                <ChoiceRow
                  title={label}
                  subtitle={description}
                  isChecked={value === selectedValue}
                  onPress={() => navigation.popTo('HospitalSettings', { name, value })}
                />
              )}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={
                <EmptyState icon="search-outline" title="No matches" message={emptyMessage} />
              }
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{
                paddingHorizontal: spacing.screen,
                paddingBottom: bottomInset,
              }}
            />
          </View>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, backgroundColor: colors.surface },
}));
