import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Reuses the object of each unchanged row, also where it moved, so a memoized row skips rendering.
 * TanStack Query's default compares by index, where one inserted row changes all rows after it.
 */
export function shareRowsById(oldData: unknown, newData: unknown): unknown {
  if (!Array.isArray(oldData) || !Array.isArray(newData)) return replaceEqualDeep(oldData, newData);
  const oldRowsById = new Map(oldData.map((row) => [row.id, row]));
  return newData.map((row) => replaceEqualDeep(oldRowsById.get(row.id), row));
}
