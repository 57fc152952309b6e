import type { Schemas } from '../types/api';

export type Role = Schemas['Profile']['roles'][number];

/** Whether `user` holds at least one of `roles`. */
export function hasRole(user: { roles: Role[] }, ...roles: Role[]): boolean {
  return roles.some((role) => user.roles.includes(role));
}
