import { useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { useLateFailureToast } from './useLateFailureToast';
import { ApiError } from '../services/apiError';

interface FormSubmit {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, unless it is shown under a field. */
  error: Error | null;
}

const submittingControls = new WeakSet<object>();

/** Unlike `formState.isSubmitting`, this changes at once and not with the next render. */
export function isFormSubmitting<Values extends FieldValues>(control: Control<Values>): boolean {
  return submittingControls.has(control);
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
  const showLateFailure = useLateFailureToast();
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<Error | null>(null);

  function showFailure(failure: Error): void {
    showLateFailure(failure);
    const fieldErrors = failure instanceof ApiError ? failure.body.fieldErrors : undefined;
    const refusedNames = Object.keys(fieldErrors ?? {}) as FieldPath<Values>[];
    const invalidNames = refusedNames.filter((name) => name in fieldMessages);
    for (const name of invalidNames) form.setError(name, { message: fieldMessages[name] });
    if (invalidNames[0]) form.setFocus(invalidNames[0]);
    else setError(failure);
  }

  const validateAndSend = form.handleSubmit(async (values) => {
    setError(null);
    await sendValues(values).catch(showFailure);
  });

  async function submit(): Promise<void> {
    // The keyboard's return key stays enabled while the button is busy.
    if (isFormSubmitting(form.control)) return;
    submittingControls.add(form.control);
    await validateAndSend().finally(() => submittingControls.delete(form.control));
  }

  return { submit, isSubmitting, error };
}
