import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ACCOUNT_NAME_FIELD, NEW_PASSWORD_FIELD, SHORT_PASSWORD_MESSAGE } from './credentialFields';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useSetPassword } from '../../hooks/queries/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { AuthScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { requireText } from '../../utils/formRules';

const FIELD_MESSAGES = {
  setupCode: 'This code is wrong or has expired. Check it and the account name, or get a new code.',
  password: SHORT_PASSWORD_MESSAGE,
};

export function SetPasswordScreen({ route }: AuthScreenProps<'SetPassword'>): ReactNode {
  const { accountName, isResetRequested } = route.params;
  const setPassword = useSetPassword();
  const form = useForm<Schemas['PasswordSetup']>({
    defaultValues: { accountName, setupCode: '', password: '' },
  });
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    setPassword.mutateAsync,
    FIELD_MESSAGES,
  );

  return (
    <StackScreen title="Set your password">
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Save and sign in', onPress: submit, isBusy: isSubmitting }}
            error={error}
          />
        }
      >
        <Card>
          {isResetRequested ? (
            <ItemHeading
              leading={<IconTile icon="mail-unread-outline" tone="green" />}
              title="Check your email"
              subtitle="If this account has an email address, a code is on its way. If none arrives, ask the equipment department."
            />
          ) : (
            <ItemHeading
              leading={<IconTile icon="key-outline" />}
              title="Enter your one-time code"
              subtitle="It came by email, or from the equipment department."
            />
          )}
        </Card>
        <TextField
          control={form.control}
          {...ACCOUNT_NAME_FIELD}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('setupCode')}
        />
        <TextField
          control={form.control}
          name="setupCode"
          label="Code"
          placeholder="XXXX-XXXX"
          rules={requireText('Enter your code.')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField control={form.control} {...NEW_PASSWORD_FIELD} onSubmitEditing={submit} />
      </ScrollBody>
      <DiscardGuard control={form.control} />
    </StackScreen>
  );
}
