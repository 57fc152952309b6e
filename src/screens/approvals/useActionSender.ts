import { ASSET_REQUEST_STATUSES, ASSET_REQUEST_TYPES } from '../../constants/assetRequests';
import { useRequestAction } from '../../hooks/queries/assetRequests';
import { useLateFailureToast } from '../../hooks/useLateFailureToast';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../types/api';

type Action = Schemas['AssetRequestAction'];

interface ActionSender {
  sendAction: (action: Action) => Promise<void>;
  lastType: Action['type'] | undefined;
  pendingType: Action['type'] | undefined;
  error: Error | null;
}

/** Reports by toast whatever ends the request, because the bar unmounts when it ends. */
export function useActionSender(request: Schemas['AssetRequest']): ActionSender {
  const toast = useToast();
  const showLateFailure = useLateFailureToast();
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
      } else {
        showLateFailure(failure as Error);
      }
    }
  }

  const lastType = variables?.type;
  return { sendAction, lastType, pendingType: isPending ? lastType : undefined, error };
}
