import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getPlanBadge } from './labels';
import { MaintenanceCard } from './MaintenanceCard';
import { PlanFields } from './PlanFields';
import { PlanStatusSheet } from './PlanStatusSheet';
import { buildPlanValues, buildSchedule, PLAN_FIELD_MESSAGES, type PlanValues } from './planValues';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useUpdateMaintenancePlan } from '../../hooks/queries/maintenancePlans';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { Schemas } from '../../types/api';
import { getChangedValues } from '../../utils/changes';

export function EditPlanForm({ plan }: { plan: Schemas['PmPlan'] }): ReactNode {
  const exitForm = useFormExit();
  const updatePlan = useUpdateMaintenancePlan(plan);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [basePlan, setBasePlan] = useState(plan);
  const initialValues = buildPlanValues(basePlan);
  const form = useForm<PlanValues>({ values: initialValues });
  // A refetched plan replaces the cached one in the form, but never typed input.
  if (!form.formState.isDirty && plan !== basePlan) setBasePlan(plan);

  async function savePlan(values: PlanValues): Promise<void> {
    // Sending an unedited `nextDue` would restore a date that a closed task has since advanced.
    const changes = getChangedValues(buildSchedule(values), buildSchedule(initialValues));
    await updatePlan.mutateAsync(changes);
    exitForm('Plan saved');
  }

  const { submit, isSubmitting, error } = useFormSubmit(form, savePlan, PLAN_FIELD_MESSAGES);

  return (
    <ScrollBody
      footer={
        <SubmitBar
          primary={{ label: 'Save plan', onPress: submit, isBusy: isSubmitting }}
          secondary={{
            label: plan.active ? 'Pause' : 'Resume',
            isDisabled: isSubmitting,
            onPress: () => setIsSheetOpen(true),
          }}
          error={error}
        />
      }
    >
      <MaintenanceCard record={plan} badge={getPlanBadge(plan)} details={[plan.assetModel]} />
      <PlanFields form={form} dueDateLabel="Next due" />
      {isSheetOpen && <PlanStatusSheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </ScrollBody>
  );
}
