import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AssetRequestCard } from './AssetRequestCard';
import { DueMaintenanceCard } from './DueMaintenanceCard';
import { NotificationPrompt } from './NotificationPrompt';
import { SetupChecklist } from './SetupChecklist';
import type { TicketListProps } from './TicketCard';
import { PagedList } from '../../components/layout/PagedList';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useActionSummary } from '../../hooks/queries/actionSummary';
import { useRequiredActionCounts, useTickets } from '../../hooks/queries/tickets';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

const GROUP_LABELS = {
  dispatch: 'To dispatch',
  accept: 'To accept',
  approve: 'To approve',
  signoff: 'To sign off',
};

interface ActionRow {
  key: string;
  sectionTitle: string;
  card: ReactNode;
}

interface Props extends TicketListProps {
  onViewPending: () => void;
}

/** Everything that waits for the user: tickets by required action, then requests and maintenance. */
export function ActionList({ renderTicket, onViewPending }: Props): ReactNode {
  const navigation = useNavigation();
  const summary = useActionSummary();
  const query = useTickets({ view: 'messages' });
  const groupCounts = useRequiredActionCounts();
  const setupProgress = summary?.setupProgress;
  const isSettingUp = setupProgress && Object.values(setupProgress).includes(false);

  const ticketRows = query.data?.map((ticket): ActionRow => {
    const action = ticket.requiredAction;
    return {
      key: ticket.id,
      sectionTitle: action
        ? joinDetails(GROUP_LABELS[action], groupCounts?.[action].toLocaleString())
        : '',
      card: renderTicket(ticket),
    };
  });

  const emptyState: EmptyStateProps = {
    icon: 'checkmark-done',
    tone: 'green',
    title: 'Nothing needs your action.',
    message: 'New tasks appear here as they arrive.',
    action: summary?.pendingCount
      ? { label: 'View pending repairs', onPress: onViewPending }
      : { label: 'View repair progress', onPress: () => navigation.navigate('RepairProgress') },
  };

  return (
    <PagedList
      query={query}
      items={ticketRows?.concat(summary ? buildSummaryRows(summary) : [])}
      getKey={(row) => row.key}
      getSectionTitle={(row) => row.sectionTitle}
      renderItem={(row) => row.card}
      skeleton="cards"
      header={
        <>
          {isSettingUp && <SetupChecklist progress={setupProgress} />}
          <NotificationPrompt />
        </>
      }
      emptyState={isSettingUp ? null : emptyState}
    />
  );
}

function buildSummaryRows({
  assetRequests,
  assetRequestCount,
  maintenanceCounts,
}: Schemas['ActionSummary']): ActionRow[] {
  const rows = assetRequests.map((request) => ({
    key: request.id,
    sectionTitle: joinDetails('Transfers and scrapping', assetRequestCount.toLocaleString()),
    card: <AssetRequestCard request={request} />,
  }));
  const dueTaskCount = maintenanceCounts.overdue + maintenanceCounts.today;
  if (dueTaskCount > 0) {
    rows.push({
      key: 'maintenance',
      sectionTitle: joinDetails('Maintenance', dueTaskCount.toLocaleString()),
      card: <DueMaintenanceCard counts={maintenanceCounts} />,
    });
  }
  return rows;
}
