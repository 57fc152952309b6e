import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function AssetImportScreen(): ReactNode {
  return <StackScreen title="Asset import" />;
}
