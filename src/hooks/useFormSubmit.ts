import { useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { ApiError } from '../services/apiError';

interface FormSubmit {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, unless it is shown under a field. */
  error: Error | null;
}

/**
 * Validates `form` and passes its values to `sendValues`. If the server refuses a field that has an
 * entry in `fieldMessages`, that message shows under the field.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
  fieldMessages: Partial<Record<FieldPath<Values>, string>> = {},
): FormSubmit {
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<Error | null>(null);

  function showFailure(failure: Error): void {
    const fieldErrors = failure instanceof ApiError ? failure.body.fieldErrors : undefined;
    const refusedNames = Object.keys(fieldErrors ?? {}) as FieldPath<Values>[];
    const wordedNames = refusedNames.filter((name) => name in fieldMessages);
    for (const name of wordedNames) {
      form.setError(name, { message: fieldMessages[name] }, { shouldFocus: true });
    }
    if (wordedNames.length === 0) setError(failure);
  }

  const submit = form.handleSubmit(async (values) => {
    setError(null);
    await sendValues(values).catch(showFailure);
  });

  return { submit: () => submit(), isSubmitting, error };
}
