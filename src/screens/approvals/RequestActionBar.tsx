import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ButtonProps } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FailureNotice } from '../../components/states/FailureNotice';
import { ASSET_REQUEST_STATUSES, ASSET_REQUEST_TYPES } from '../../constants/assetRequests';
import { useRequestAction } from '../../hooks/queries/assetRequests';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

type AssetRequest = Schemas['AssetRequest'];
type Action = Schemas['AssetRequestAction'];

export interface DecisionValues {
  note: string;
}

interface Props {
  request: AssetRequest;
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

interface ActionSender {
  sendAction: (action: Action) => Promise<void>;
  lastType: Action['type'] | undefined;
  pendingType: Action['type'] | undefined;
  error: Error | null;
}

/** Reports by toast whatever ends the request, because the bar unmounts when it ends. */
function useActionSender(request: AssetRequest): ActionSender {
  const toast = useToast();
  const { mutateAsync, variables, isPending, error } = useRequestAction(request);

  async function sendAction(action: Action): Promise<void> {
    try {
      const { type, status } = await mutateAsync(action);
      const statusLabel = ASSET_REQUEST_STATUSES[status].label.toLowerCase();
      toast.showSuccess(`${ASSET_REQUEST_TYPES[type].title} ${statusLabel}`);
    } catch (failure) {
      // The bar shows any other failure, from `error`.
      if (hasErrorCode(failure, 'invalid_transition')) {
        toast.showError('This request has already been decided or withdrawn.');
      }
    }
  }

  const lastType = variables?.type;
  return { sendAction, lastType, pendingType: isPending ? lastType : undefined, error };
}
