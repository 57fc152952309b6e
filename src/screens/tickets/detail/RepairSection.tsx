import type { ReactNode } from 'react';

import { RepairCosts } from './RepairCosts';
import { TicketPhotos } from './TicketPhotos';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { FAULT_CATEGORY_LABELS, REPAIR_OUTCOME_LABELS } from '../../../constants/tickets';
import type { Schemas } from '../../../types/api';
import { listTicketPhotos } from '../../../utils/ticketPhotos';
import { isRepairRecorded } from '../../../utils/ticketStatus';

/** The repair record, or as much of it as the engineer has saved. */
export function RepairSection({ ticket }: { ticket: Schemas['Ticket'] }): ReactNode {
  const { workDone, faultCategory, laborHours, repairOutcome } = ticket;
  const isRecorded = isRepairRecorded(ticket);
  const hasParts = ticket.parts.length > 0;
  const hasPhotos = listTicketPhotos(ticket, 'repair').length > 0;
  if (!workDone && !faultCategory && !laborHours && !hasParts && !hasPhotos) return null;

  return (
    <>
      <SectionHeader title={isRecorded ? 'Repair record' : 'Repair so far'} />
      <Card>
        {workDone !== null && <Text selectable>{workDone}</Text>}
        <TicketPhotos ticket={ticket} photoType="repair" />
        {isRecorded && (
          <DetailRow
            label="Outcome"
            value={repairOutcome && REPAIR_OUTCOME_LABELS[repairOutcome]}
          />
        )}
        <DetailRow
          label="Fault category"
          value={faultCategory && FAULT_CATEGORY_LABELS[faultCategory]}
        />
        <DetailRow
          label="Labour"
          value={laborHours && `${Number(laborHours).toLocaleString()} h`}
        />
        {(isRecorded || hasParts) && <RepairCosts ticket={ticket} />}
      </Card>
    </>
  );
}
