import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ENGINEER_RELEASE_MESSAGE, OWN_ACCOUNT_MESSAGE } from './personValues';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useIssueSetupCode, useUpdateUser } from '../../hooks/queries/users';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import type { Schemas } from '../../types/api';
import { hasRole } from '../../utils/roles';

interface Props {
  account: Schemas['Account'];
  onClose: () => void;
}

const DEACTIVATION = {
  label: 'Deactivate',
  variant: 'danger',
  message: 'They are signed out at once and can’t sign in. Their past work stays on record.',
  engineerMessage: ENGINEER_RELEASE_MESSAGE,
  successMessage: 'Account deactivated',
} as const;

const REACTIVATION = {
  label: 'Reactivate',
  variant: 'primary',
  message: 'They get their roles back, and can sign in with their password or a new code.',
  engineerMessage: 'Their earlier repairs and maintenance tasks are not assigned back to them.',
  successMessage: 'Account reactivated',
} as const;

export function ActivationSheet({
  account,
  isActivating,
  onClose,
}: Props & { isActivating: boolean }): ReactNode {
  const toast = useToast();
  const isOwnAccount = useCurrentUser().id === account.id;
  const { mutate, isPending, error } = useUpdateUser();
  const { label, variant, message, engineerMessage, successMessage } = isActivating
    ? REACTIVATION
    : DEACTIVATION;
  const paragraphs = [
    message,
    hasRole(account, 'engineer') && engineerMessage,
    isOwnAccount && OWN_ACCOUNT_MESSAGE,
  ];

  function showSuccess(): void {
    onClose();
    toast.showSuccess(successMessage);
  }

  return (
    <ConfirmSheet
      title={`${label} ${account.name}?`}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirm={{
        label,
        variant,
        isBusy: isPending,
        onPress: () =>
          mutate({ userId: account.id, active: isActivating }, { onSuccess: showSuccess }),
      }}
      error={error}
      onClose={onClose}
    />
  );
}

export function NewCodeSheet({ account, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useIssueSetupCode();

  function showCode(accountWithCode: Schemas['AccountWithSetupCode']): void {
    onClose();
    navigation.navigate('SetupCode', { account: accountWithCode });
  }

  return (
    <ConfirmSheet
      title="Issue a new code?"
      message={`${account.name} can use it once to choose a password. Any earlier code stops working.`}
      confirm={{
        label: 'Issue code',
        isBusy: isPending,
        onPress: () => mutate(account.id, { onSuccess: showCode }),
      }}
      error={error}
      onClose={onClose}
    />
  );
}
