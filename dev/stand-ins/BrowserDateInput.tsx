import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DateInputProps } from '../../src/types/adapters';

export function BrowserDateInput({
  label,
  value,
  minDate,
  maxDate,
  onChange,
  children,
}: DateInputProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        min={minDate}
        max={maxDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}
