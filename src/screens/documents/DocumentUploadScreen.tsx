import type { ReactNode } from 'react';

import { StackScreen } from '../../components/layout/Screen';

export function DocumentUploadScreen(): ReactNode {
  return <StackScreen title="Document upload" />;
}
