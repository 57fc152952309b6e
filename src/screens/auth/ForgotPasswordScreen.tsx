import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ACCOUNT_NAME_FIELD } from './credentialFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useRequestPasswordReset } from '../../hooks/queries/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { AuthScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactNode {
  const requestReset = useRequestPasswordReset();
  const form = useForm<Schemas['PasswordReset']>({ defaultValues: route.params });
  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    await requestReset.mutateAsync(values);
    navigation.navigate('SetPassword', { ...values, isResetRequested: true });
  });

  return (
    <StackScreen title="Forgot password">
      <ScrollBody
        footer={
          <SubmitBar
            primary={{ label: 'Email me a code', onPress: submit, isBusy: isSubmitting }}
            error={error}
          />
        }
      >
        <Card>
          <ItemHeading
            leading={<IconTile icon="mail-outline" />}
            title="Get a code by email"
            subtitle="You’ll use it to choose a new password."
          />
        </Card>
        <TextField
          control={form.control}
          {...ACCOUNT_NAME_FIELD}
          hint="No email on your account? Ask the equipment department for a code."
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <Button
          label="I already have a code"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('SetPassword', form.getValues())}
        />
      </ScrollBody>
    </StackScreen>
  );
}
