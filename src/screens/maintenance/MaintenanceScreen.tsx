import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function MaintenanceScreen(): ReactNode {
  return <StackScreen title="Maintenance" />;
}
