import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function ScrapRequestFormScreen(): ReactNode {
  return <StackScreen title="Scrap request form" />;
}
