import type { Schemas } from '../../types/api';
import type { Option } from '../../utils/options';

interface SettingOption extends Option<string> {
  description: string;
}

/** `America/New_York` has the label "New York" and the description "America". */
export function buildTimeZoneOption(timeZone: string): SettingOption {
  const segments = timeZone.replaceAll('_', ' ').split('/');
  return {
    value: timeZone,
    label: segments.at(-1) ?? timeZone,
    description: segments.slice(0, -1).join(' · '),
  };
}

export function buildCurrencyOption({ code, name }: Schemas['Currency']): SettingOption {
  return { value: code, label: name, description: code };
}

/** The options that contain `searchText`: the one with `selectedValue`, then the rest by label. */
export function searchOptions(
  options: SettingOption[],
  searchText: string,
  selectedValue: string,
): SettingOption[] {
  const term = searchText.trim().toLowerCase();
  const collator = new Intl.Collator();
  return options
    .filter(({ value, label }) => `${label} ${value}`.toLowerCase().includes(term))
    .sort(
      (first, second) =>
        Number(second.value === selectedValue) - Number(first.value === selectedValue) ||
        collator.compare(first.label, second.label),
    );
}
