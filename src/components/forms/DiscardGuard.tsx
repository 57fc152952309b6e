import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { isFormSubmitting } from '../../hooks/useFormSubmit';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Asks before an edited form that keeps no draft is left. It lets the screen go while the form is
 * submitting, so navigate from inside the callback of `useFormSubmit`.
 */
export function DiscardGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isFormSubmitting(control)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered has not been saved."
      confirm={{
        label: 'Discard',
        variant: 'danger',
        needsConnection: false,
        onPress: () => navigation.dispatch(blockedAction),
      }}
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
