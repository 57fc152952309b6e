import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { MessageCard } from './MessageCard';
import { AssetIcon } from '../../components/AssetIcon';
import { Badge } from '../../components/Badge';
import { ItemHeading } from '../../components/ItemHeading';
import { Text } from '../../components/Text';
import { MissingRoleNotice } from '../../components/tickets/MissingRoleNotice';
import { APPROVAL_TYPES, ASSET_REQUEST_TYPES } from '../../constants/assetRequests';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export const AssetRequestCard = memo(function AssetRequestCard({
  request,
}: {
  request: Schemas['AssetRequestMessage'];
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { fromDeptName, toDeptName, missingRole } = request;

  function openRequest(): void {
    navigation.navigate(ASSET_REQUEST_TYPES[request.type].detailRoute, { requestId: request.id });
  }

  return (
    <MessageCard
      status={
        <Text variant="caption">
          {joinDetails(request.requesterName, formatTimeAgo(request.at, now))}
        </Text>
      }
      action={missingRole ? undefined : { label: 'Review', onPress: openRequest }}
      onOpen={openRequest}
    >
      <ItemHeading
        leading={<AssetIcon category={request.assetCategory} />}
        title={request.assetName}
        subtitle={
          toDeptName
            ? `${fromDeptName} to ${toDeptName}`
            : joinDetails(fromDeptName, request.assetNo)
        }
        trailing={<Badge {...APPROVAL_TYPES[request.type]} />}
      />
      <Text numberOfLines={2}>{request.reason}</Text>
      <MissingRoleNotice missingRole={missingRole} />
    </MessageCard>
  );
});
