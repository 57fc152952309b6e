import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function RecordRepairScreen(): ReactNode {
  return <StackScreen title="Record repair" />;
}
