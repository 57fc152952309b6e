/** The entries of `values` that differ from `original`, so that a save overwrites nothing else. */
export function getChangedValues<Values extends object>(
  values: Values,
  original: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
