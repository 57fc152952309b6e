import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function TicketDetailScreen(): ReactNode {
  return <StackScreen title="Ticket detail" />;
}
