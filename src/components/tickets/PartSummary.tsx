import type { ReactNode } from 'react';

import { useMoneyFormat } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { calculateTotalCost } from '../../utils/ticketRepair';
import { ItemHeading } from '../ItemHeading';
import { Text } from '../Text';

export function PartSummary({ part }: { part: Schemas['PartInput'] }): ReactNode {
  const { formatAmount } = useMoneyFormat();
  return (
    <ItemHeading
      title={part.name}
      titleVariant="bodyStrong"
      subtitle={`${part.qty} × ${formatAmount(part.unitCost)}`}
      trailing={<Text variant="bodyStrong">{formatAmount(calculateTotalCost([part]))}</Text>}
    />
  );
}
