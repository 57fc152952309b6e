export interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns a table of labels by value into options, in the table's order. */
export function listOptions<Value extends string>(
  labels: Record<Value, string | { label: string }>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => {
    const entry = labels[value];
    return { value, label: typeof entry === 'string' ? entry : entry.label };
  });
}
