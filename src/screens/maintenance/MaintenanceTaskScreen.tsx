import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function MaintenanceTaskScreen(): ReactNode {
  return <StackScreen title="Maintenance task" />;
}
