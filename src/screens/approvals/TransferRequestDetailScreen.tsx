import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function TransferRequestDetailScreen(): ReactNode {
  return <StackScreen title="Transfer request detail" />;
}
