import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function LabelsScreen(): ReactNode {
  return <StackScreen title="Labels" />;
}
