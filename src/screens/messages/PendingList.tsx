import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TicketListProps } from './TicketCard';
import { PagedList } from '../../components/layout/PagedList';
import { useTickets } from '../../hooks/queries/tickets';
import { useCurrentUser } from '../../hooks/useSession';
import { hasRole } from '../../utils/roles';

export function PendingList({ renderTicket }: TicketListProps): ReactNode {
  const navigation = useNavigation();
  const isEngineer = hasRole(useCurrentUser(), 'engineer');
  const query = useTickets({ view: 'pending' });
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(ticket) => ticket.id}
      renderItem={renderTicket}
      skeleton="cards"
      emptyState={{
        icon: 'construct-outline',
        title: isEngineer ? 'No pending repairs' : 'This list is for engineers',
        message: isEngineer
          ? 'Jobs that you accept stay here until you finish them.'
          : 'You can follow open repairs in Repair progress.',
        action: {
          label: 'View repair progress',
          onPress: () => navigation.navigate('RepairProgress'),
        },
      }}
    />
  );
}
