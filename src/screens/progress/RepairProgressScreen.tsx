import { type ReactNode, useState } from 'react';

import { ProgressCard } from './ProgressCard';
import { ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { StackScreen } from '../../components/layout/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { TICKET_STATUSES, type TicketStatus } from '../../constants/tickets';
import { useTickets } from '../../hooks/queries/tickets';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/routes';
import type { QueryFilter } from '../../types/api';
import { listOptions } from '../../utils/options';

type StatusFilter = 'all' | 'open' | TicketStatus;

const STATUS_OPTIONS = listOptions<StatusFilter>({ all: 'All', open: 'Open', ...TICKET_STATUSES });

export function RepairProgressScreen({ navigation }: ScreenProps<'RepairProgress'>): ReactNode {
  const search = useSearch();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const query = useTickets({ view: 'progress', q: search.q, ...buildStatusQuery(statusFilter) });

  function clearFilters(): void {
    search.setText('');
    setStatusFilter('all');
  }

  const noMatchesState: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matching repairs',
    message: 'Try another ticket number, asset or status.',
    action: { label: 'Show all repairs', onPress: clearFilters },
  };
  const noTicketsState: EmptyStateProps = {
    icon: 'construct-outline',
    title: 'No repairs yet',
    message: 'Report a fault, and follow its repair here.',
    action: {
      label: 'Report a repair',
      onPress: () => navigation.navigate('Scanner', { purpose: 'report' }),
    },
  };

  return (
    <StackScreen
      title="Repair progress"
      headerControls={
        <>
          <SearchField
            placeholder="Ticket number or asset"
            value={search.text}
            onChange={search.setText}
          />
          <ChipGroup options={STATUS_OPTIONS} value={statusFilter} onChange={setStatusFilter} />
        </>
      }
    >
      <PagedList
        filterKey={`${statusFilter}:${search.q}`}
        query={query}
        items={query.data}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => <ProgressCard ticket={ticket} />}
        skeleton="cards"
        emptyState={search.q || statusFilter !== 'all' ? noMatchesState : noTicketsState}
      />
    </StackScreen>
  );
}

function buildStatusQuery(statusFilter: StatusFilter): QueryFilter<'/tickets'> {
  if (statusFilter === 'all') return {};
  return statusFilter === 'open' ? { isOpen: true } : { status: statusFilter };
}
