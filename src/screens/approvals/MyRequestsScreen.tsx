import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function MyRequestsScreen(): ReactNode {
  return <StackScreen title="My requests" />;
}
