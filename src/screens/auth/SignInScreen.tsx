import { Image } from 'expo-image';
import type { ComponentType, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ACCOUNT_NAME_FIELD } from './credentialFields';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useSignIn } from '../../hooks/queries/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';

type Credentials = Schemas['Credentials'];

/** Content that an entry point adds below the form. */
export type SignInAccessory = ComponentType<{ onSignIn: (credentials: Credentials) => void }>;

interface Props extends AuthScreenProps<'SignIn'> {
  Accessory?: SignInAccessory;
}

export function SignInScreen({ navigation, Accessory }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { endReason } = useSession();
  const signIn = useSignIn();
  const form = useForm<Credentials>({ defaultValues: { accountName: '', password: '' } });
  const { submit, isSubmitting, error } = useFormSubmit(form, signIn.mutateAsync);

  function submitCredentials(credentials: Credentials): void {
    form.reset(credentials);
    void submit();
  }

  function openScreen(name: 'ForgotPassword' | 'SetPassword'): void {
    navigation.navigate(name, { accountName: form.getValues('accountName') });
  }

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollBody>
        {!isOnline && (
          <Notice
            icon="cloud-offline-outline"
            message="You’re offline. Connect to the hospital’s network to sign in."
          />
        )}
        {endReason === 'expired' && (
          <Notice tone="blue" message="Your session has ended. Sign in again to continue." />
        )}
        <View style={styles.brand}>
          <Image source={require('../../../assets/logo.png')} alt="" style={styles.logo} />
          <Text variant="display" role="heading">
            Wardfix
          </Text>
          <Text color="secondary" style={styles.tagline}>
            Equipment repair for your hospital
          </Text>
        </View>
        <TextField
          control={form.control}
          {...ACCOUNT_NAME_FIELD}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          rules={{ required: 'Enter your password.' }}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <SubmitBar
          primary={{
            label: 'Sign in',
            onPress: submit,
            isBusy: isSubmitting,
            needsConnection: false,
          }}
          error={error}
        />
        <View>
          <Button
            label="Forgot password?"
            variant="link"
            size="small"
            onPress={() => openScreen('ForgotPassword')}
          />
          <Button
            label="New here? Enter your code"
            variant="link"
            size="small"
            onPress={() => openScreen('SetPassword')}
          />
        </View>
        {Accessory && <Accessory onSignIn={submitCredentials} />}
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: { alignItems: 'center', gap: spacing.small, paddingTop: 48, paddingBottom: spacing.large },
  logo: { width: 82, height: 82 },
  tagline: { textAlign: 'center' },
});
