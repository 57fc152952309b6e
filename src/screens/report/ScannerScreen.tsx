import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function ScannerScreen(): ReactNode {
  return <StackScreen title="Scanner" />;
}
