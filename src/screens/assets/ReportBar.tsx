import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Schemas } from '../../types/api';
import { describeBlockReason, findAssetAction } from '../../utils/assetActions';

/** The main action. While a ticket is open, a second report shows that ticket. */
export function ReportBar({ asset }: { asset: Schemas['AssetDetail'] }): ReactNode {
  const navigation = useNavigation();
  const ticketId = asset.openTicketId;
  const blockReason = findAssetAction(asset, 'report')?.blockReason;

  if (ticketId) {
    return (
      <Button
        label="View open repair"
        onPress={() => navigation.navigate('TicketDetail', { ticketId })}
      />
    );
  }
  return (
    <>
      {blockReason && <Notice tone="grey" message={describeBlockReason(blockReason)} />}
      <Button
        label="Report a repair"
        isDisabled={Boolean(blockReason)}
        onPress={() => navigation.navigate('ReportForm', { asset })}
      />
    </>
  );
}
