import { type ReactNode, useCallback, useState } from 'react';

import { ActionList } from './ActionList';
import { CompletedList } from './CompletedList';
import { PendingList } from './PendingList';
import { TicketCard } from './TicketCard';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActionSummary } from '../../hooks/queries/actionSummary';
import { usePendingTicketPrefetch } from '../../hooks/queries/ticketPrefetch';
import { useToast } from '../../hooks/useToast';
import type { TabScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { describeError } from '../../utils/errors';
import { type ActionFailure, useActionLauncher } from '../tickets/actions/useActionLauncher';

type Segment = 'messages' | 'pending' | 'completed';

export function MessagesScreen({ navigation }: TabScreenProps<'Messages'>): ReactNode {
  const toast = useToast();
  const summary = useActionSummary();
  const [segment, setSegment] = useState<Segment>('messages');
  const showFailure = useCallback(
    ({ error }: ActionFailure) => toast.showError(describeError(error)),
    [toast],
  );
  const { launchAction, isTicketBusy, sheet } = useActionLauncher(showFailure);
  usePendingTicketPrefetch();

  function renderTicket(ticket: Schemas['TicketSummary']): ReactNode {
    return <TicketCard ticket={ticket} isBusy={isTicketBusy(ticket)} onAction={launchAction} />;
  }

  return (
    <TabScreen
      title="Messages"
      headerAction={
        <IconButton
          icon="barcode-outline"
          tone="blue"
          label="Scan to report"
          onPress={() => navigation.navigate('Scanner', { purpose: 'report' })}
        />
      }
      headerControls={
        <SegmentedControl
          options={[
            { value: 'messages', label: 'Messages', count: summary?.messageCount },
            { value: 'pending', label: 'Pending', count: summary?.pendingCount },
            { value: 'completed', label: 'Completed' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'messages' && (
        <ActionList renderTicket={renderTicket} onViewPending={() => setSegment('pending')} />
      )}
      {segment === 'pending' && <PendingList renderTicket={renderTicket} />}
      {segment === 'completed' && <CompletedList renderTicket={renderTicket} />}
      {sheet}
    </TabScreen>
  );
}
