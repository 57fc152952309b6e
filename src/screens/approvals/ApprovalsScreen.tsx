import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function ApprovalsScreen(): ReactNode {
  return <StackScreen title="Approvals" />;
}
