import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { memo, type ReactNode } from 'react';

import { TransferDirection } from './TransferDirection';
import { AssetIcon } from '../../components/AssetIcon';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ItemHeading } from '../../components/ItemHeading';
import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { APPROVAL_TYPES, ASSET_REQUEST_TYPES } from '../../constants/assetRequests';
import { ASSET_STATUSES } from '../../constants/assets';
import { useMoneyFormat } from '../../hooks/useHospital';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import { formatTimeAgo } from '../../utils/dates';
import { getPriceFraction } from '../../utils/money';
import { formatCount, formatPercent, joinDetails } from '../../utils/text';

interface Props {
  approval: Schemas['Approval'];
}

export const ApprovalCard = memo(function ApprovalCard({ approval }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, type } = approval;
  const isUrgent = approval.urgency === 'urgent';

  function openDetail(): void {
    if (type === 'repair') navigation.navigate('TicketDetail', { ticketId: id });
    else navigation.navigate(ASSET_REQUEST_TYPES[type].detailRoute, { requestId: id });
  }

  return (
    <Card onPress={openDetail} isUrgent={isUrgent}>
      <ItemHeading
        leading={<AssetIcon category={approval.assetCategory} isUrgent={isUrgent} />}
        title={approval.assetName}
        subtitle={formatSubtitle(approval)}
        trailing={<Badge {...APPROVAL_TYPES[type]} />}
      />
      {type === 'repair' ? (
        <RepairCost approval={approval} />
      ) : (
        <>
          <TransferDirection request={approval} />
          <Text numberOfLines={3}>{approval.reason}</Text>
        </>
      )}
      <Row justify="space-between">
        <DecisionContext approval={approval} />
        {isUrgent && <Badge label="Urgent" tone="red" icon="flash" />}
      </Row>
    </Card>
  );
});

function formatSubtitle(approval: Schemas['Approval']): string {
  switch (approval.type) {
    case 'repair':
      return joinDetails(approval.fromDeptName, `#${approval.ticketNumber}`);
    case 'transfer':
      return joinDetails(approval.assetNo, ASSET_STATUSES[approval.assetStatus].label);
    case 'scrap':
      return joinDetails(approval.assetNo, approval.fromDeptName);
  }
}

function RepairCost({ approval: { totalCost, price } }: Props): ReactNode {
  const { formatAmount } = useMoneyFormat();
  if (totalCost === null) return null;
  const priceFraction = getPriceFraction(totalCost, price);
  return (
    <>
      <DetailRow label="Repair cost" value={formatAmount(totalCost)} />
      {priceFraction !== null && <ProgressBar fraction={priceFraction} />}
    </>
  );
}

/** The requester and the request's age. A repair or scrapping adds the asset's age and repairs. */
function DecisionContext({ approval }: Props): ReactNode {
  const { formatAmount } = useMoneyFormat();
  const now = useNow();
  const { totalCost, purchaseDate, repairCount } = approval;
  const priceFraction = totalCost === null ? null : getPriceFraction(totalCost, approval.price);

  const requestLine = joinDetails(
    priceFraction !== null && `${formatPercent(priceFraction)} of price`,
    approval.requesterName,
    formatTimeAgo(approval.at, now),
  );
  const assetLine = joinDetails(
    approval.repairOutcome === 'beyond_repair' && 'Cannot be repaired',
    purchaseDate && `Bought ${moment(purchaseDate).year()}`,
    repairCount === 0
      ? 'No past repairs'
      : `${formatCount(repairCount, 'past repair')}, ${formatAmount(approval.lifetimeRepairCost)} in all`,
  );
  return (
    <Text variant="caption">
      {approval.type === 'transfer' ? requestLine : `${requestLine}\n${assetLine}`}
    </Text>
  );
}
