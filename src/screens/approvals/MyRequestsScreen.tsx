import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';

import { TransferDirection } from './TransferDirection';
import { AssetIcon } from '../../components/AssetIcon';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { ItemHeading } from '../../components/ItemHeading';
import { PagedList } from '../../components/layout/PagedList';
import { StackScreen } from '../../components/layout/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import {
  APPROVAL_TYPES,
  ASSET_REQUEST_STATUSES,
  ASSET_REQUEST_TYPES,
  type AssetRequestStatus,
} from '../../constants/assetRequests';
import { useOwnRequests } from '../../hooks/queries/assetRequests';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { formatTimeAgo } from '../../utils/dates';
import { listOptions } from '../../utils/options';
import { joinDetails } from '../../utils/text';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...listOptions(ASSET_REQUEST_STATUSES)];

export function MyRequestsScreen({ navigation }: ScreenProps<'MyRequests'>): ReactNode {
  const [status, setStatus] = useState<AssetRequestStatus>();
  const query = useOwnRequests({ status });

  const emptyState: EmptyStateProps = status
    ? {
        icon: 'filter-outline',
        title: `No ${ASSET_REQUEST_STATUSES[status].label.toLowerCase()} requests`,
        message: 'None of your requests has this status.',
        action: { label: 'Show all', onPress: () => setStatus(undefined) },
      }
    : {
        icon: 'swap-horizontal-outline',
        title: 'No requests yet',
        message: 'Open an asset to ask for it to be transferred or scrapped.',
        action: {
          label: 'Find an asset',
          onPress: () => navigation.popTo('Tabs', { screen: 'Assets' }),
        },
      };

  return (
    <StackScreen
      title="My requests"
      headerControls={<ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
    >
      <PagedList
        filterKey={status}
        query={query}
        items={query.data}
        getKey={(request) => request.id}
        renderItem={(request) => <RequestCard request={request} />}
        skeleton="cards"
        emptyState={emptyState}
      />
    </StackScreen>
  );
}

const RequestCard = memo(function RequestCard({
  request,
}: {
  request: Schemas['AssetRequestSummary'];
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { detailRoute } = ASSET_REQUEST_TYPES[request.type];
  return (
    <Card onPress={() => navigation.navigate(detailRoute, { requestId: request.id })}>
      <ItemHeading
        leading={<AssetIcon category={request.assetCategory} />}
        title={request.assetName}
        subtitle={joinDetails(APPROVAL_TYPES[request.type].label, request.assetNo)}
        trailing={<Badge {...ASSET_REQUEST_STATUSES[request.status]} />}
      />
      <TransferDirection request={request} />
      <Text numberOfLines={2}>{request.reason}</Text>
      <Text variant="caption">
        {joinDetails(
          `Sent ${formatTimeAgo(request.at, now)}`,
          request.approverName && `Decided by ${request.approverName}`,
        )}
      </Text>
    </Card>
  );
});
