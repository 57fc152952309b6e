import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import type { Schemas } from '../../types/api';

interface Props {
  request: Pick<Schemas['AssetRequestSummary'], 'fromDeptName' | 'toDeptName'>;
}

/** The source and target departments. Renders nothing for a request without a target. */
export function TransferDirection({ request: { fromDeptName, toDeptName } }: Props): ReactNode {
  if (toDeptName === null) return null;
  return (
    <Row isWrapping accessible aria-label={`From ${fromDeptName} to ${toDeptName}`}>
      <Text variant="bodyStrong">{fromDeptName}</Text>
      <Icon name="arrow-forward" size={16} color="text" />
      <Text variant="bodyStrong">{toDeptName}</Text>
    </Row>
  );
}
