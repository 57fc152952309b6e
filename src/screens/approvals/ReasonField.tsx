import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { requireText } from '../../utils/formRules';

export function ReasonField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Omit<TextFieldProps<Values, Name>, 'label'>,
): ReactNode {
  return (
    <TextField
      label="Reason"
      rules={requireText('Give the approver a reason.')}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
