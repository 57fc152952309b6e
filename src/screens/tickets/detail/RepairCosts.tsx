import type { ReactNode } from 'react';

import { Divider } from '../../../components/Card';
import { ItemHeading } from '../../../components/ItemHeading';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { PartSummary } from '../../../components/tickets/PartSummary';
import { useMoneyFormat } from '../../../hooks/useHospital';
import { useCurrentUser } from '../../../hooks/useSession';
import type { Schemas } from '../../../types/api';
import { getPriceFraction } from '../../../utils/money';
import { hasRole } from '../../../utils/roles';
import { formatPercent } from '../../../utils/text';

/** The parts and their total. An approver also sees the total against the asset's price. */
export function RepairCosts({ ticket }: { ticket: Schemas['Ticket'] }): ReactNode {
  const { formatAmount } = useMoneyFormat();
  const isApprover = hasRole(useCurrentUser(), 'approver');
  const { price } = ticket.asset;
  const priceFraction = getPriceFraction(ticket.totalCost, price);
  return (
    <>
      <Divider />
      {ticket.parts.map((part) => (
        <PartSummary key={part.id} part={part} />
      ))}
      {ticket.parts.length > 0 && <Divider />}
      <ItemHeading
        title="Total"
        subtitle={
          ticket.status === 'awaiting_approval'
            ? `The limit is ${formatAmount(ticket.approvalCostLimit)}`
            : null
        }
        trailing={<Text variant="title">{formatAmount(ticket.totalCost)}</Text>}
      />
      {isApprover && price !== null && priceFraction !== null && (
        <>
          <ProgressBar fraction={priceFraction} />
          <Text variant="caption">
            {formatPercent(priceFraction)} of the {formatAmount(price)} purchase price
          </Text>
        </>
      )}
    </>
  );
}
