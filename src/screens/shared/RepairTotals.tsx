import type { ReactNode } from 'react';

import { StatTiles } from '../../components/StatTiles';
import { useMoneyFormat } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { getPriceFraction } from '../../utils/money';
import { formatPercent } from '../../utils/text';

interface Props {
  asset: Pick<Schemas['AssetDetail'], 'repairCount' | 'lifetimeRepairCost' | 'price'>;
  lastRepairAt?: string | null;
}

/** An asset's number of repairs, and their lifetime cost against its price. */
export function RepairTotals({ asset, lastRepairAt }: Props): ReactNode {
  const { formatRoundedAmount } = useMoneyFormat();
  const priceFraction = getPriceFraction(asset.lifetimeRepairCost, asset.price);
  return (
    <StatTiles
      tiles={[
        {
          label: 'Repairs',
          value: asset.repairCount.toLocaleString(),
          caption: lastRepairAt ? `Last on ${formatDate(lastRepairAt)}` : 'So far',
        },
        {
          label: 'Repair cost',
          value: formatRoundedAmount(asset.lifetimeRepairCost),
          caption:
            priceFraction === null
              ? 'Price not recorded'
              : `${formatPercent(priceFraction)} of price`,
        },
      ]}
    />
  );
}
