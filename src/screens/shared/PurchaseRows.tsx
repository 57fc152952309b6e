import type { ReactNode } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { useMoneyFormat, useToday } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

interface Props {
  asset: Pick<Schemas['AssetSummary'], 'purchaseDate' | 'price' | 'warrantyEnd'>;
}

export function PurchaseRows({ asset: { purchaseDate, price, warrantyEnd } }: Props): ReactNode {
  const { formatAmount } = useMoneyFormat();
  const today = useToday();
  return (
    <>
      <DetailRow
        label="Purchased"
        value={joinDetails(purchaseDate && formatDate(purchaseDate), price && formatAmount(price))}
      />
      <DetailRow
        label="Warranty"
        value={
          warrantyEnd && `${warrantyEnd < today ? 'Ended' : 'Until'} ${formatDate(warrantyEnd)}`
        }
      />
    </>
  );
}
