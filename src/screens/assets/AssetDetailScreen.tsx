import type { ReactNode } from 'react';

import { AssetActionRow } from './AssetActionRow';
import { AssetMenu } from './AssetMenu';
import { ChangeHistorySection, MaintenanceSection, RecordSegments } from './AssetSections';
import { AssetSummaryCard } from './AssetSummaryCard';
import { DueTaskCard, OpenTicketCard, PendingRequestCard } from './OpenItemCards';
import { ReportBar } from './ReportBar';
import { DetailBody } from '../../components/layout/DetailBody';
import { StackScreen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { BeyondRepairNotice } from '../../components/tickets/BeyondRepairNotice';
import { useAsset } from '../../hooks/queries/assets';
import type { ScreenProps } from '../../navigation/routes';
import { isAccessError } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { RepairTotals } from '../shared/RepairTotals';

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>): ReactNode {
  const query = useAsset(route.params.assetId);
  return (
    <StackScreen
      title={query.data?.assetNo ?? 'Asset'}
      headerAction={query.data && !isAccessError(query.error) && <AssetMenu asset={query.data} />}
    >
      <QueryBoundary query={query}>
        {(asset) => (
          <DetailBody query={query} footer={<ReportBar asset={asset} />}>
            {asset.status === 'out_of_service' && <OutOfServiceNotice asset={asset} />}
            {asset.openTicket && <BeyondRepairNotice ticket={asset.openTicket} />}
            <AssetSummaryCard asset={asset} />
            {asset.openTicket && <OpenTicketCard ticket={asset.openTicket} />}
            {asset.pendingRequest && <PendingRequestCard request={asset.pendingRequest} />}
            <DueTaskCard tasks={asset.openMaintenanceTasks} />
            <RepairTotals asset={asset} lastRepairAt={asset.lastRepairAt} />
            <AssetActionRow asset={asset} />
            <RecordSegments asset={asset} />
            <MaintenanceSection asset={asset} />
            <ChangeHistorySection asset={asset} />
          </DetailBody>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

/** An import also sets `out_of_service`, for a faulty asset that no engineer has examined. */
function OutOfServiceNotice({ asset }: { asset: Schemas['AssetDetail'] }): ReactNode {
  const [lastRepair] = asset.repairs.items;
  const message =
    lastRepair?.repairOutcome === 'beyond_repair'
      ? 'Cannot be repaired. Do not use.'
      : 'Do not use. Report a repair to put it back in service.';
  return <Notice tone="red" icon="ban" message={message} />;
}
