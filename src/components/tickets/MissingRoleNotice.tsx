import type { ReactNode } from 'react';

import { ROLES } from '../../constants/roles';
import type { Role } from '../../utils/roles';
import { Notice } from '../Notice';

export function MissingRoleNotice({ missingRole }: { missingRole: Role | null }): ReactNode {
  if (missingRole === null) return null;
  const message = `Nobody can take this step. Someone needs the “${ROLES[missingRole].label}” role.`;
  return <Notice icon="person-add-outline" message={message} />;
}
