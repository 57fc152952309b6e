import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function RepairProgressScreen(): ReactNode {
  return <StackScreen title="Repair progress" />;
}
