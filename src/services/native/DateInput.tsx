import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';

import type { DateInputProps } from '../../types/adapters';
import { formatApiDate } from '../../utils/dates';

/** iOS draws its own compact control. Android opens its calendar dialog from `children`. */
export function DateInput({
  label,
  value,
  minDate,
  maxDate,
  onChange,
  children,
}: DateInputProps): ReactNode {
  const pickerProps = {
    mode: 'date',
    value: moment(value).toDate(),
    // The range always includes `value`: iOS would show another day, and a reversed range throws.
    minimumDate: minDate ? moment(value < minDate ? value : minDate).toDate() : undefined,
    maximumDate: maxDate
      ? moment(value > maxDate ? value : maxDate)
          .endOf('day')
          .toDate()
      : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(formatApiDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      {children}
    </Pressable>
  );
}
