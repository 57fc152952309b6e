import type { ReactNode } from 'react';

import { type PickerProps, SearchPicker } from './SearchPicker';
import { Avatar } from '../../components/Avatar';
import type { ItemHeadingProps } from '../../components/ItemHeading';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useEngineers } from '../../hooks/queries/engineers';
import { useSearch } from '../../hooks/useSearch';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

type Engineer = Schemas['Engineer'];

export const NO_ENGINEERS_STATE: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No engineer to choose',
  message: 'A repair administrator can add one under Me, in People and departments.',
};

const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching engineers',
  message: 'Try part of the first or last name.',
};

interface Props extends PickerProps<Engineer> {
  /** Marks the engineers who have repaired this ticket's asset. */
  ticketId?: string;
}

export function EngineerPicker({ ticketId, ...props }: Props): ReactNode {
  const search = useSearch();
  const query = useEngineers(ticketId, search.q);
  return (
    <SearchPicker
      {...props}
      title="Choose an engineer"
      placeholder="Engineer’s name"
      search={search}
      query={query}
      describeItem={describeEngineer}
      emptyState={search.q ? NO_MATCHES_STATE : NO_ENGINEERS_STATE}
    />
  );
}

export function describeEngineer(engineer: Engineer): ItemHeadingProps {
  return {
    leading: <Avatar name={engineer.name} />,
    title: engineer.name,
    subtitle: joinDetails(
      `${engineer.openTicketCount} open`,
      engineer.urgentTicketCount > 0 && `${engineer.urgentTicketCount} urgent`,
      engineer.hasRepairedAsset && 'repaired it before',
    ),
  };
}
