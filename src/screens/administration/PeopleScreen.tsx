import type { ReactNode } from 'react';

import { DepartmentList } from './DepartmentList';
import { PersonList } from './PersonList';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/routes';
import { listOptions } from '../../utils/options';

const SEGMENTS = {
  people: {
    label: 'People',
    placeholder: 'Name, account name or email',
    addLabel: 'Add person',
    formRoute: 'PersonForm',
    List: PersonList,
  },
  departments: {
    label: 'Departments',
    placeholder: 'Department name',
    addLabel: 'Add department',
    formRoute: 'DepartmentForm',
    List: DepartmentList,
  },
} as const;

export function PeopleScreen({ navigation, route }: ScreenProps<'People'>): ReactNode {
  const search = useSearch();
  const segment = route.params?.segment ?? 'people';
  const { placeholder, addLabel, formRoute, List } = SEGMENTS[segment];

  function selectSegment(newSegment: keyof typeof SEGMENTS): void {
    search.setText('');
    navigation.setParams({ segment: newSegment });
  }

  return (
    <StackScreen
      title="People and departments"
      headerAction={
        <IconButton icon="add" label={addLabel} onPress={() => navigation.navigate(formRoute)} />
      }
      headerControls={
        <>
          <SegmentedControl
            options={listOptions(SEGMENTS)}
            value={segment}
            onChange={selectSegment}
          />
          <SearchField placeholder={placeholder} value={search.text} onChange={search.setText} />
        </>
      }
    >
      {/* The debounced `q` outlasts a change of segment, which clears the text. */}
      <List q={search.text ? search.q : undefined} />
    </StackScreen>
  );
}
