import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { SelectField } from './SelectField';
import { sizes } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useToday } from '../../hooks/useHospital';
import type { DateInputProps } from '../../types/adapters';
import { formatDate } from '../../utils/dates';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Text } from '../Text';

interface Props extends FieldProps, Pick<DateInputProps, 'minDate' | 'maxDate' | 'onChange'> {
  value: string | null;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  onClear,
  ...field
}: Props): ReactNode {
  const { DateInput } = useAdapters();
  const today = useToday();

  // The platforms' pickers cannot be empty, so an empty field starts from today.
  if (value === null) {
    return (
      <SelectField
        {...field}
        text={null}
        placeholder="Add a date"
        onPress={() => onChange(today)}
      />
    );
  }
  return (
    <Field {...field}>
      <InputFrame isInvalid={field.error !== undefined}>
        <View style={styles.input}>
          <DateInput
            label={field.label}
            value={value}
            minDate={minDate}
            maxDate={maxDate}
            onChange={onChange}
          >
            <Row style={styles.value}>
              <Icon name="calendar-outline" color="blue" />
              <Text>{formatDate(value)}</Text>
            </Row>
          </DateInput>
        </View>
        {onClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${field.label}`}
            color="secondary"
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 }, value: { minHeight: sizes.touchTarget } });
