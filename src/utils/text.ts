/** "ICU · Bed 4 · #1042", leaving out the missing parts. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1 repair" or "1,200 repairs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatPercent(fraction: number): string {
  const percentage = Math.round(fraction * 100);
  return percentage === 0 && fraction > 0 ? '<1%' : `${percentage.toLocaleString()}%`;
}

export function formatExtension(extension: string | null): string | null {
  return extension && `Ext.\u00a0${extension}`;
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}
