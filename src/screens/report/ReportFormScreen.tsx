import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function ReportFormScreen(): ReactNode {
  return <StackScreen title="Report form" />;
}
