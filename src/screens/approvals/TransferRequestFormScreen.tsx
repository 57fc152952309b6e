import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function TransferRequestFormScreen(): ReactNode {
  return <StackScreen title="Transfer request form" />;
}
