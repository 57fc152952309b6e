import type { ReactNode } from 'react';

import { Notice } from '../Notice';

/** Why a repair is paused. Renders nothing if `reason` is null. */
export function HoldNotice({ reason }: { reason: string | null }): ReactNode {
  return reason !== null && <Notice icon="pause-circle-outline" message={`On hold: ${reason}`} />;
}
