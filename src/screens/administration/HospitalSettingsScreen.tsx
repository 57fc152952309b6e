import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function HospitalSettingsScreen(): ReactNode {
  return <StackScreen title="Hospital settings" />;
}
