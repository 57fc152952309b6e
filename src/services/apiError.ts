import type { Schemas } from '../types/api';

/** A failed request. `status` is 0 when no reply arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['Error'],
  ) {
    super(body.message);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.body.code);
}

/** Whether the record is gone, or this user may not have it. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Whether the same request may succeed when it is sent again. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}
