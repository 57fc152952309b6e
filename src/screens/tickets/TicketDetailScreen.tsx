import { type ReactNode, useState } from 'react';

import { type ActionFailure, useActionLauncher } from './actions/useActionLauncher';
import { AssetNotices } from './detail/AssetNotices';
import { EarlierRepairs } from './detail/EarlierRepairs';
import { FaultCard } from './detail/FaultCard';
import { RepairSection } from './detail/RepairSection';
import { StatusSection } from './detail/StatusSection';
import { TicketActionBar } from './detail/TicketActionBar';
import { TicketMenu } from './detail/TicketMenu';
import { Timeline } from './detail/Timeline';
import { DetailBody } from '../../components/layout/DetailBody';
import { StackScreen } from '../../components/layout/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import type { TicketActionType } from '../../constants/tickets';
import { useTicket } from '../../hooks/queries/tickets';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { listPinnedActions } from '../../utils/ticketActions';

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>): ReactNode {
  const query = useTicket(route.params.ticketId);
  const [failure, setFailure] = useState<ActionFailure>();
  const { launchAction, isTicketBusy, sheet } = useActionLauncher(setFailure);

  function handleAction(ticket: Schemas['TicketSummary'], type: TicketActionType): void {
    setFailure(undefined);
    launchAction(ticket, type);
  }

  return (
    <StackScreen
      title={query.data ? `Ticket #${query.data.ticketNumber}` : 'Ticket'}
      headerAction={query.data && <TicketMenu ticket={query.data} onAction={handleAction} />}
    >
      <QueryBoundary query={query}>
        {(ticket) => (
          <DetailBody
            query={query}
            footer={
              (failure || listPinnedActions(ticket).length > 0) && (
                <TicketActionBar
                  ticket={ticket}
                  failure={failure}
                  isBusy={isTicketBusy(ticket)}
                  onAction={handleAction}
                />
              )
            }
          >
            <StatusSection ticket={ticket} />
            <FaultCard ticket={ticket} />
            <AssetNotices ticket={ticket} />
            <RepairSection ticket={ticket} />
            <Timeline ticket={ticket} />
            <EarlierRepairs repairs={ticket.earlierRepairs} />
          </DetailBody>
        )}
      </QueryBoundary>
      {sheet}
    </StackScreen>
  );
}
