import type { Tone } from './theme';
import type { Role } from '../utils/roles';

export const ROLES: Record<Role, { label: string; tone: Tone; description: string }> = {
  dept_user: {
    label: 'Department user',
    tone: 'grey',
    description: 'Reports faults and signs off repairs',
  },
  approver: {
    label: 'Approver',
    tone: 'violet',
    description: 'Approves costly repairs, transfers and scrapping',
  },
  engineer: { label: 'Engineer', tone: 'teal', description: 'Does repairs and maintenance' },
  admin: {
    label: 'Repair administrator',
    tone: 'blue',
    description: 'Dispatches repairs, manages assets and people',
  },
};

/** The roles that only members of an equipment department can hold. */
export const EQUIPMENT_STAFF_ROLES: Role[] = ['engineer', 'admin'];
