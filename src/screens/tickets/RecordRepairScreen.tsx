import type { ReactNode } from 'react';

import { RepairForm } from './repair/RepairForm';
import { StackScreen } from '../../components/layout/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useTicket } from '../../hooks/queries/tickets';
import type { ScreenProps } from '../../navigation/routes';

export function RecordRepairScreen({ route }: ScreenProps<'RecordRepair'>): ReactNode {
  const query = useTicket(route.params.ticketId, route.params.version);
  return (
    <StackScreen title="Record repair">
      <QueryBoundary query={query}>{(ticket) => <RepairForm ticket={ticket} />}</QueryBoundary>
    </StackScreen>
  );
}
