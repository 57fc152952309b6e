import type { ReactNode } from 'react';

import { TabScreen } from '../../components/layout/Screen';

export function MeScreen(): ReactNode {
  return <TabScreen title="Me" />;
}
