import { type ReactNode, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { IconButton } from '../IconButton';

export function PasswordField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: TextFieldProps<Values, Name>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
