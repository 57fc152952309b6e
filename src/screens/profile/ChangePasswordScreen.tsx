import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { useChangePassword } from '../../hooks/queries/auth';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { Schemas } from '../../types/api';
import { NEW_PASSWORD_FIELD, SHORT_PASSWORD_MESSAGE } from '../auth/credentialFields';

const FIELD_MESSAGES = {
  currentPassword: 'This isn’t your current password.',
  password: SHORT_PASSWORD_MESSAGE,
};

export function ChangePasswordScreen(): ReactNode {
  const exitForm = useFormExit();
  const changePassword = useChangePassword();
  const form = useForm<Schemas['PasswordChange']>({
    defaultValues: { currentPassword: '', password: '' },
  });

  async function savePassword(values: Schemas['PasswordChange']): Promise<void> {
    await changePassword.mutateAsync(values);
    exitForm('Password changed');
  }
  const { submit, isSubmitting, error } = useFormSubmit(form, savePassword, FIELD_MESSAGES);

  return (
    <StackScreen title="Change password">
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Save password', onPress: submit, isBusy: isSubmitting }}
            error={error}
          />
        }
      >
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          rules={{ required: 'Enter your current password.' }}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField control={form.control} {...NEW_PASSWORD_FIELD} onSubmitEditing={submit} />
        <Notice
          tone="blue"
          message="You stay signed in here, and are signed out on other phones."
        />
      </ScrollBody>
      <DiscardGuard control={form.control} />
    </StackScreen>
  );
}
