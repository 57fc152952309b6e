import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function AssetDetailScreen(): ReactNode {
  return <StackScreen title="Asset detail" />;
}
