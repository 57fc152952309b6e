import type { Schemas } from '../../types/api';
import type { Role } from '../../utils/roles';

export const ENGINEER_RELEASE_MESSAGE =
  'Their open repairs go back to be dispatched again, and their maintenance tasks become unassigned.';

export const OWN_ACCOUNT_MESSAGE =
  'This is your own account. Only another repair administrator can undo this.';

export interface PersonValues {
  name: string;
  accountName: string;
  email: string;
  extension: string;
  department: Pick<Schemas['Department'], 'id' | 'name' | 'isEquipmentDept'> | null;
  roles: Role[];
}

export const EMPTY_PERSON_VALUES: PersonValues = {
  name: '',
  accountName: '',
  email: '',
  extension: '',
  department: null,
  roles: [],
};

export function getPersonValues(account: Omit<Schemas['Account'], 'hasPassword'>): PersonValues {
  return {
    name: account.name,
    accountName: account.accountName,
    email: account.email ?? '',
    extension: account.extension ?? '',
    department: {
      id: account.departmentId,
      name: account.departmentName,
      isEquipmentDept: account.isEquipmentStaff,
    },
    roles: account.roles,
  };
}

/** The server stores a blank `email` or `extension` as null. */
export function buildUserBody({ department, ...values }: PersonValues): Schemas['UserCreate'] {
  return { ...values, departmentId: department?.id ?? '' };
}
