import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function PeopleScreen(): ReactNode {
  return <StackScreen title="People" />;
}
