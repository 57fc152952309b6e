import type { ReactNode } from 'react';

import { TabScreen } from '../../components/layout/Screen';

export function MessagesScreen(): ReactNode {
  return <TabScreen title="Messages" />;
}
