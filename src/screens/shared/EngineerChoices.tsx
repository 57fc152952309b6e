import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DividedRows } from '../../components/Card';
import { ChoiceRow } from '../../components/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

type Engineer = Schemas['Engineer'];

interface Props {
  query: PagedQuery<Engineer>;
  selectedId: string | undefined;
  excludedId?: string | null;
  onSelect: (engineer: Engineer) => void;
}

export function EngineerChoices({ query, selectedId, excludedId, onSelect }: Props): ReactNode {
  const engineers = query.data?.filter(({ id }) => id !== excludedId);
  if (!engineers) return <QueryFallback query={query} skeleton="sheet" />;
  if (engineers.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No engineer to choose"
        message="An administrator can add one under People, in the Me tab."
      />
    );
  }
  return (
    <DividedRows>
      {engineers.map((engineer) => (
        <ChoiceRow
          key={engineer.id}
          leading={<Avatar name={engineer.name} />}
          title={engineer.name}
          subtitle={joinDetails(
            `${engineer.openTicketCount} open`,
            engineer.urgentTicketCount > 0 && `${engineer.urgentTicketCount} urgent`,
            engineer.hasRepairedAsset && 'repaired this asset before',
          )}
          isChecked={engineer.id === selectedId}
          onPress={() => onSelect(engineer)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          label="More engineers"
          variant="link"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </DividedRows>
  );
}
