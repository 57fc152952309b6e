import type { ReactNode } from 'react';

import { TabScreen } from '../../components/layout/Screen';

export function ReportScreen(): ReactNode {
  return <TabScreen title="Report" />;
}
