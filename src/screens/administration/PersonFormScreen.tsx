import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  buildUserBody,
  EMPTY_PERSON_VALUES,
  getPersonValues,
  type PersonValues,
} from './personValues';
import { RolesField } from './RolesField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useCreateUser, useUpdateUser } from '../../hooks/queries/users';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { getChangedValues } from '../../utils/changes';
import { MAX_EXTENSION_LENGTH, requireText } from '../../utils/formRules';
import { DepartmentField } from '../shared/DepartmentField';

const MAX_EMAIL_LENGTH = 254;

const FIELD_MESSAGES = {
  accountName: 'Someone already has this account name.',
  email: 'Enter an address such as name@hospital.org, or leave it empty.',
  roles: 'Only people in an equipment department can be engineers or repair administrators.',
};

export function PersonFormScreen({ navigation, route }: ScreenProps<'PersonForm'>): ReactNode {
  const account = route.params?.account;
  const initialValues = account ? getPersonValues(account) : EMPTY_PERSON_VALUES;
  const isOwnAccount = useCurrentUser().id === account?.id;
  const exitForm = useFormExit();
  const createUser = useCreateUser();
  const updateUser = useUpdateUser();
  const form = useForm<PersonValues>({ defaultValues: initialValues });

  async function savePerson(values: PersonValues): Promise<void> {
    const body = buildUserBody(values);
    if (account) {
      const changes = getChangedValues(body, buildUserBody(initialValues));
      await updateUser.mutateAsync({ userId: account.id, ...changes });
      exitForm('Changes saved');
    } else {
      const params = { account: await createUser.mutateAsync(body) };
      // The code is returned only once, so it also opens if the user left during the request.
      if (navigation.isFocused()) navigation.replace('SetupCode', params);
      else navigation.navigate('SetupCode', params);
    }
  }
  const { submit, isSubmitting, error } = useFormSubmit(form, savePerson, FIELD_MESSAGES);

  return (
    <StackScreen title={account ? 'Edit person' : 'New person'}>
      <ScrollBody
        footer={
          <SubmitBar
            primary={{
              label: account ? 'Save' : 'Create account',
              onPress: submit,
              isBusy: isSubmitting,
            }}
            error={error}
          />
        }
      >
        <TextField
          control={form.control}
          name="name"
          label="Full name"
          rules={requireText('Enter their name.')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('accountName')}
        />
        <TextField
          control={form.control}
          name="accountName"
          label="Account name"
          placeholder="What they type to sign in"
          rules={requireText('Enter an account name.')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField
          control={form.control}
          name="email"
          label="Email · optional"
          hint="Without one, you hand them their password code."
          maxLength={MAX_EMAIL_LENGTH}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('extension')}
        />
        <TextField
          control={form.control}
          name="extension"
          label="Extension · optional"
          maxLength={MAX_EXTENSION_LENGTH}
          keyboardType="phone-pad"
          returnKeyType="done"
        />
        <DepartmentField control={form.control} name="department" />
        <RolesField control={form.control} isOwnAccount={isOwnAccount} />
      </ScrollBody>
      <DiscardGuard control={form.control} />
    </StackScreen>
  );
}
