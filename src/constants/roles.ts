import type { Tone } from './theme';
import type { Role } from '../utils/roles';

export const ROLES: Record<Role, { label: string; tone: Tone }> = {
  dept_user: { label: 'Department user', tone: 'grey' },
  admin: { label: 'Repair administrator', tone: 'blue' },
  engineer: { label: 'Engineer', tone: 'teal' },
  approver: { label: 'Approver', tone: 'violet' },
};
