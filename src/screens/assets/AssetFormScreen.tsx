import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function AssetFormScreen(): ReactNode {
  return <StackScreen title="Asset form" />;
}
