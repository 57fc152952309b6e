export interface Check {
  key: string;
  label: string;
  /** Undefined until the check is marked. */
  isPassed: boolean | undefined;
}

export type ResultsByKey = Record<string, boolean>;

/**
 * Joins `checklist` with a draft's results. A key is the label and its occurrence, not its index,
 * so a result stays with its check when the plan's checklist is edited or reordered.
 */
export function listChecks(checklist: string[], resultsByKey: ResultsByKey): Check[] {
  return checklist.map((label, index) => {
    const occurrence = checklist.slice(0, index).filter((other) => other === label).length;
    const key = `${occurrence}:${label}`;
    return { key, label, isPassed: resultsByKey[key] };
  });
}
