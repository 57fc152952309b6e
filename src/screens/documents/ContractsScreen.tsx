import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function ContractsScreen(): ReactNode {
  return <StackScreen title="Contracts" />;
}
