import type { ReactNode } from 'react';

import { type PickerProps, SearchPicker } from './SearchPicker';
import { useDepartments } from '../../hooks/queries/departments';
import { useSearch } from '../../hooks/useSearch';
import type { Schemas } from '../../types/api';

export const ALL_DEPARTMENTS_LABEL = 'All departments';

interface Props extends Omit<PickerProps<Schemas['Department']>, 'nullOption'> {
  /** Adds a first option, which selects null. */
  hasAllOption?: boolean;
}

export function DepartmentPicker({ hasAllOption, ...props }: Props): ReactNode {
  const search = useSearch();
  const query = useDepartments(search.q);
  return (
    <SearchPicker
      {...props}
      title="Choose a department"
      placeholder="Department name"
      nullOption={hasAllOption ? { title: ALL_DEPARTMENTS_LABEL } : undefined}
      search={search}
      query={query}
      describeItem={({ name }) => ({ title: name })}
      emptyState={{
        icon: 'search-outline',
        title: search.q ? 'No matching departments' : 'No other departments',
        message: 'A repair administrator can add one under Me, in People and departments.',
      }}
    />
  );
}
