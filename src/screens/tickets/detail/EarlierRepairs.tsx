import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { REPAIR_OUTCOME_LABELS } from '../../../constants/tickets';
import { useMoneyFormat } from '../../../hooks/useHospital';
import type { Schemas } from '../../../types/api';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function EarlierRepairs({ repairs }: { repairs: Schemas['EarlierRepair'][] }): ReactNode {
  const navigation = useNavigation();
  const { formatAmount } = useMoneyFormat();
  if (repairs.length === 0) return null;

  // `navigate` would replace the ticket of this screen instead of opening another screen.
  function openTicket(ticketId: string): void {
    navigation.dispatch(StackActions.push('TicketDetail', { ticketId }));
  }

  return (
    <>
      <SectionHeader title="Earlier repairs" />
      <RowGroup>
        {repairs.map(({ ticketId, closedAt, workDone, totalCost, repairOutcome }) => (
          <ListRow
            key={closedAt}
            title={workDone}
            titleVariant="body"
            subtitle={joinDetails(
              formatDate(closedAt),
              formatAmount(totalCost),
              repairOutcome !== 'fixed' && REPAIR_OUTCOME_LABELS[repairOutcome],
            )}
            onPress={ticketId ? () => openTicket(ticketId) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
