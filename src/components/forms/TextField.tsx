import { type ReactNode, useRef, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { Field } from './Field';
import { InputFrame } from './InputFrame';
import { TextInput, type TextInputProps } from './TextInput';
import { spacing } from '../../constants/theme';
import { typography } from '../../constants/typography';
import { Text } from '../Text';

export interface TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>
  extends
    Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
    Omit<TextInputProps, 'ref' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  hint?: string;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
}

/** A text input bound to a react-hook-form field. A multiline one counts towards `maxLength`. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Name>): ReactNode {
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength } = inputProps;

  return (
    <Field
      ref={ref}
      label={label}
      hint={hint}
      error={error?.message}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      <InputFrame isFocused={isFocused} isInvalid={error !== undefined}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={multiline && styles.multiline}
          {...inputProps}
        />
        {trailing}
        {multiline && maxLength !== undefined && (
          <Text variant="caption" allowFontScaling={false} style={styles.counter}>
            {value.length} / {maxLength}
          </Text>
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 58,
    marginBottom: 30,
    paddingBottom: 0,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { position: 'absolute', right: spacing.card, bottom: spacing.small },
});
