import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function ScrapRequestDetailScreen(): ReactNode {
  return <StackScreen title="Scrap request detail" />;
}
