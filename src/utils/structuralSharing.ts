import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Reuses the object of each unchanged row, also where it moved, so a memoized row skips rendering.
 * TanStack Query's default compares by index, where one inserted row changes all rows after it.
 */
export function shareRowsById(oldData: unknown, newData: unknown): unknown {
  if (!Array.isArray(oldData) || !Array.isArray(newData)) return replaceEqualDeep(oldData, newData);
  const oldRowsById = new Map(oldData.map((row) => [row.id, row]));
  const rows = newData.map((row, index) =>
    replaceEqualDeep(row.id === undefined ? oldData[index] : oldRowsById.get(row.id), row),
  );
  // Placeholder data passes through here on every render, where a new array would cause another.
  const isUnchanged =
    rows.length === oldData.length && rows.every((row, index) => row === oldData[index]);
  return isUnchanged ? oldData : rows;
}
