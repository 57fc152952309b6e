import type { ReactNode } from 'react';

import { DividedRows } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ChoiceRow, ListRow } from '../../../components/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryFallback } from '../../../components/states/QueryFallback';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import type { Schemas } from '../../../types/api';
import { buildShortlist } from '../../../utils/engineers';
import { describeEngineer, NO_ENGINEERS_STATE } from '../../shared/EngineerPicker';

type Engineer = Schemas['Engineer'];

interface Props {
  query: PagedQuery<Engineer>;
  selectedEngineer: Engineer | null | undefined;
  excludedId?: string | null;
  onSelect: (engineer: Engineer) => void;
  onSearch: () => void;
}

/** The best few engineers for a ticket, and a row that opens the search if there are more. */
export function EngineerShortlist({
  query,
  selectedEngineer,
  excludedId,
  onSelect,
  onSearch,
}: Props): ReactNode {
  const engineers = query.data?.filter(({ id }) => id !== excludedId);
  if (!engineers) return <QueryFallback query={query} skeleton="sheet" />;
  if (engineers.length === 0) return <EmptyState {...NO_ENGINEERS_STATE} />;

  const shortlist = buildShortlist(engineers, selectedEngineer);
  return (
    <DividedRows>
      {shortlist.map((engineer) => (
        <ChoiceRow
          key={engineer.id}
          {...describeEngineer(engineer)}
          isChecked={engineer.id === selectedEngineer?.id}
          onPress={() => onSelect(engineer)}
        />
      ))}
      {shortlist.length < engineers.length && (
        <ListRow
          leading={<IconTile icon="search-outline" tone="grey" isRound />}
          title="Find another engineer"
          onPress={onSearch}
        />
      )}
    </DividedRows>
  );
}
