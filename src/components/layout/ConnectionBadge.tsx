import type { ReactNode } from 'react';

import { type ConnectionStatus, useConnectionStatus } from '../../hooks/useLiveUpdates';
import { Badge, type BadgeProps } from '../Badge';

const BADGES: Record<ConnectionStatus, BadgeProps> = {
  live: { label: 'Live', tone: 'green', icon: 'wifi' },
  connecting: { label: 'Connecting', tone: 'grey', icon: 'sync' },
  offline: { label: 'Offline', tone: 'amber', icon: 'cloud-offline' },
};

export function ConnectionBadge(): ReactNode {
  return <Badge {...BADGES[useConnectionStatus()]} />;
}
