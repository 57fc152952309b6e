import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function AccountScreen(): ReactNode {
  return <StackScreen title="Account" />;
}
