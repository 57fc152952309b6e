import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useActionSender } from './useActionSender';
import type { ButtonProps } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FailureNotice } from '../../components/states/FailureNotice';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

export interface DecisionValues {
  note: string;
}

interface Props {
  request: Schemas['AssetRequest'];
  form: UseFormReturn<DecisionValues>;
}

/** Withdraw for the requester, or Approve and Reject for an approver. */
export function RequestActionBar({ request, form }: Props): ReactNode {
  if (request.availableActions.includes('withdraw')) return <WithdrawBar request={request} />;
  return <DecisionBar request={request} form={form} />;
}

function WithdrawBar({ request }: Pick<Props, 'request'>): ReactNode {
  const { sendAction, pendingType, error } = useActionSender(request);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionBar
        primary={{
          label: 'Withdraw request',
          variant: 'dangerSecondary',
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Withdraw this request?"
          message="The asset stays as it is. You can send a new request later."
          confirm={{
            label: 'Withdraw',
            variant: 'danger',
            isBusy: pendingType === 'withdraw',
            onPress: () => sendAction({ type: 'withdraw' }),
          }}
          cancelLabel="Keep request"
          error={error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function DecisionBar({ request, form }: Props): ReactNode {
  const { sendAction, lastType, pendingType, error } = useActionSender(request);
  const [isConfirming, setIsConfirming] = useState(false);

  function sendDecision(type: 'approve' | 'reject'): void {
    const note = form.getValues('note').trim() || null;
    if (type === 'reject' && note === null) {
      const message = `Tell ${request.requesterName} why you are rejecting this.`;
      form.setError('note', { message }, { shouldFocus: true });
    } else {
      void sendAction({ type, note });
    }
  }

  const approveButton: ButtonProps = {
    label: 'Approve',
    isBusy: pendingType === 'approve',
    isDisabled: pendingType === 'reject' || !request.availableActions.includes('approve'),
    onPress: () => (request.type === 'scrap' ? setIsConfirming(true) : sendDecision('approve')),
  };
  const rejectButton: ButtonProps = {
    label: 'Reject',
    variant: 'dangerSecondary',
    isBusy: pendingType === 'reject',
    isDisabled: pendingType === 'approve',
    onPress: () => sendDecision('reject'),
  };

  return (
    <>
      {error && !isConfirming && (
        <FailureNotice
          error={error}
          onRetry={lastType === 'reject' ? rejectButton.onPress : approveButton.onPress}
        />
      )}
      <ActionBar primary={approveButton} secondary={rejectButton} />
      {isConfirming && (
        <ConfirmSheet
          title="Scrap this asset?"
          message={`${joinDetails(request.assetName, request.assetNo)}\n\nThis can’t be undone. It can then no longer be reported or transferred, and its maintenance plans end.`}
          confirm={{
            ...approveButton,
            label: 'Scrap asset',
            variant: 'danger',
            onPress: () => sendDecision('approve'),
          }}
          error={lastType === 'approve' ? error : null}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
