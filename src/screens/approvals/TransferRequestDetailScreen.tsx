import type { ReactNode } from 'react';

import { RequestDetail } from './RequestDetail';
import type { ScreenProps } from '../../navigation/routes';

export function TransferRequestDetailScreen({
  route,
}: ScreenProps<'TransferRequestDetail'>): ReactNode {
  return <RequestDetail type="transfer" id={route.params.requestId} />;
}
