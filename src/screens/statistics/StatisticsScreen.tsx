import type { ReactNode } from 'react';

import { TabScreen } from '../../components/layout/Screen';

export function StatisticsScreen(): ReactNode {
  return <TabScreen title="Statistics" />;
}
