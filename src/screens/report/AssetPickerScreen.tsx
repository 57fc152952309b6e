import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function AssetPickerScreen(): ReactNode {
  return <StackScreen title="Asset picker" />;
}
