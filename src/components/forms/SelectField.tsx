import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import { spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends FieldProps {
  /** The label of the chosen value. */
  text: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A field that opens a sheet or a screen to choose its value. */
export function SelectField({ text, placeholder = 'Choose', onPress, ...field }: Props): ReactNode {
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${text ?? placeholder}`} onPress={onPress}>
        <InputFrame isInvalid={field.error !== undefined}>
          <Text color={text ? 'text' : 'secondary'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={18} />
          </View>
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.gap },
  chevron: { paddingHorizontal: spacing.card },
});
