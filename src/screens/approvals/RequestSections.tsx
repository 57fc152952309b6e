import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { ReactNode } from 'react';

import { TransferDirection } from './TransferDirection';
import { Avatar } from '../../components/Avatar';
import { Card, Divider, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { ListRow } from '../../components/ListRow';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { MissingRoleNotice } from '../../components/tickets/MissingRoleNotice';
import { ASSET_REQUEST_STATUSES } from '../../constants/assetRequests';
import { ASSET_STATUSES } from '../../constants/assets';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import { formatCount, formatExtension, joinDetails } from '../../utils/text';
import { AssetHeading } from '../shared/AssetHeading';
import { PurchaseRows } from '../shared/PurchaseRows';
import { RepairTotals } from '../shared/RepairTotals';

const DECISION_ICONS = {
  approved: 'checkmark',
  rejected: 'close',
  withdrawn: 'arrow-undo-outline',
} as const;

interface Props {
  request: Schemas['AssetRequest'];
}

export function RequestSummaryCard({ request }: Props): ReactNode {
  const now = useNow();
  return (
    <Card>
      <AssetHeading
        name={request.assetName}
        category={request.assetCategory}
        subtitle={joinDetails(request.assetNo, request.type === 'scrap' && request.fromDeptName)}
        badge={ASSET_REQUEST_STATUSES[request.status]}
      />
      <Divider />
      <TransferDirection request={request} />
      <Text>{request.reason}</Text>
      {request.photos.length > 0 && <PhotoGrid label="Photo" photos={request.photos} />}
      <Text variant="caption">
        {joinDetails(`Requested by ${request.requesterName}`, formatInstant(request.at, now))}
      </Text>
    </Card>
  );
}

/** How the request ended, when and why. Renders nothing while it is pending. */
export function DecisionCard({ request }: Props): ReactNode {
  const now = useNow();
  const { status, approverName, decidedAt, decisionNote } = request;
  if (status === 'pending') return null;
  const { label, tone } = ASSET_REQUEST_STATUSES[status];
  return (
    <Card>
      <ItemHeading
        leading={<IconTile icon={DECISION_ICONS[status]} tone={tone} isRound />}
        title={approverName ? `${label} by ${approverName}` : label}
        subtitle={decidedAt && formatInstant(decidedAt, now)}
      />
      {decisionNote !== null && <Text>{decisionNote}</Text>}
    </Card>
  );
}

export function ApproverSection({ request: { approvers } }: Props): ReactNode {
  if (approvers.length === 0) return <MissingRoleNotice missingRole="approver" />;
  return (
    <>
      <SectionHeader title="Who can decide" />
      <RowGroup>
        {approvers.map(({ id, name, departmentName, extension }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(departmentName, formatExtension(extension))}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** What an approver weighs. Renders nothing for a department that does not own the asset. */
export function AssetFiguresSection({ request: { asset, assetId } }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  if (!asset) return null;
  return (
    <>
      <SectionHeader
        title="About the asset"
        action={{
          label: 'View asset',
          onPress: () => navigation.navigate('AssetDetail', { assetId }),
        }}
      />
      <RepairTotals asset={asset} />
      <Card>
        <DetailRow
          label="Status"
          value={joinDetails(ASSET_STATUSES[asset.status].label, asset.isHighRisk && 'High risk')}
        />
        <DetailRow label="Model" value={joinDetails(asset.manufacturer, asset.model)} />
        <DetailRow label="Age" value={asset.purchaseDate && formatAge(asset.purchaseDate, now)} />
        <PurchaseRows asset={asset} />
      </Card>
    </>
  );
}

function formatAge(purchaseDate: string, now: number): string {
  const yearCount = moment(now).diff(purchaseDate, 'years');
  return yearCount < 1 ? 'Under a year' : formatCount(yearCount, 'year');
}
