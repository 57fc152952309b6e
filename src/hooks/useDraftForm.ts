import { useEffect } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import { useCurrentUser } from './useSession';
import { deleteDraft, readDraft, writeDraft } from '../services/drafts';

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The form has no values until this is false. */
  isRestoring: boolean;
  /** Call once the server has accepted the form. */
  discardDraft: () => Promise<void>;
}

/** A form whose edits survive leaving the screen and closing the app. */
export function useDraftForm<Values extends FieldValues>(
  draftKey: string,
  initialValues: Values,
): DraftForm<Values> {
  const userId = useCurrentUser().id;
  const form = useForm<Values>({
    defaultValues: async () => ({
      ...initialValues,
      ...(await readDraft<Values>(userId, draftKey)),
    }),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // `name` is set only for an edit, so an untouched form leaves no draft.
        callback: ({ name, values }) => name && void writeDraft(userId, draftKey, values),
      }),
    [subscribe, userId, draftKey],
  );

  return {
    form,
    isRestoring: form.formState.isLoading,
    discardDraft: () => deleteDraft(userId, draftKey),
  };
}
