import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import type { Schemas } from '../../types/api';

interface Props extends PropsWithChildren {
  user: Pick<Schemas['Profile'], 'accountName' | 'email' | 'extension'>;
}

/** `children` are further `DetailRow`s. */
export function AccountDetails({ user, children }: Props): ReactNode {
  return (
    <Card>
      <DetailRow label="Account name" value={user.accountName} />
      <DetailRow label="Email" value={user.email ?? 'None'} />
      <DetailRow label="Extension" value={user.extension} />
      {children}
    </Card>
  );
}
