import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function MaintenancePlanFormScreen(): ReactNode {
  return <StackScreen title="Maintenance plan form" />;
}
