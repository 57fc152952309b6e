import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useUpdateMaintenancePlan } from '../../hooks/queries/maintenancePlans';
import { useToast } from '../../hooks/useToast';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';

interface Props {
  plan: Schemas['PmPlan'];
  onClose: () => void;
}

/** Pauses an active plan, or resumes a paused one. */
export function PlanStatusSheet({ plan, onClose }: Props): ReactNode {
  const toast = useToast();
  const updatePlan = useUpdateMaintenancePlan(plan);
  // Fixed at mount, so that a refetched `plan` cannot reverse the action being confirmed.
  const [isPausing] = useState(plan.active);

  function confirmChange(): void {
    toast.showSuccess(isPausing ? 'Plan paused' : 'Plan resumed');
    onClose();
  }

  return (
    <ConfirmSheet
      title={isPausing ? 'Pause this plan?' : 'Resume this plan?'}
      message={
        isPausing
          ? 'Its open task is removed until you resume the plan. Finished tasks are kept.'
          : `Its next task will be due on ${formatDate(plan.nextDue)}.`
      }
      confirm={{
        label: isPausing ? 'Pause plan' : 'Resume plan',
        isBusy: updatePlan.isPending,
        onPress: () => updatePlan.mutate({ active: !isPausing }, { onSuccess: confirmChange }),
      }}
      error={updatePlan.error}
      onClose={onClose}
    />
  );
}
