import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useDepartments } from '../../hooks/queries/departments';
import type { Schemas } from '../../types/api';

type Department = Schemas['Department'];

interface Props {
  selectedId: string | null;
  /** Adds a first option with this label, which selects null. */
  allLabel?: string;
  excludedId?: string;
  onSelect: (department: Department | null) => void;
  onClose: () => void;
}

export function DepartmentSheet({
  selectedId,
  allLabel,
  excludedId,
  onSelect,
  onClose,
}: Props): ReactNode {
  const query = useDepartments();
  const departments = query.data?.filter(({ id }) => id !== excludedId) ?? [];
  const options = departments.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <OptionSheet<string | null>
      title="Department"
      options={allLabel ? [{ value: null, label: allLabel }, ...options] : options}
      value={selectedId}
      onSelect={({ value }) => onSelect(departments.find(({ id }) => id === value) ?? null)}
      onClose={onClose}
    >
      {!query.data && <QueryFallback query={query} skeleton="sheet" />}
      {query.hasNextPage && (
        <Button
          label="Load more"
          variant="link"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </OptionSheet>
  );
}
