import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AssetModelCard } from './AssetModelCard';
import { PlanFields } from './PlanFields';
import { buildSchedule, PLAN_FIELD_MESSAGES, type PlanValues } from './planValues';
import { AssetCard } from '../../components/AssetCard';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TextLink } from '../../components/TextLink';
import {
  useCreateMaintenancePlan,
  useCreateMaintenancePlanBatch,
} from '../../hooks/queries/maintenancePlans';
import { useFormExit } from '../../hooks/useFormExit';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToday } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import type { PlanTarget } from '../../types/maintenance';
import { formatCount } from '../../utils/text';

export function NewPlanForm({ target }: { target: PlanTarget }): ReactNode {
  const navigation = useNavigation();
  const exitForm = useFormExit();
  const today = useToday();
  const createPlan = useCreateMaintenancePlan();
  const createBatch = useCreateMaintenancePlanBatch();
  const form = useForm<PlanValues>({
    defaultValues: {
      intervalDays: '',
      nextDue: today,
      assigneeId: null,
      assigneeName: null,
      checklist: [''],
    },
  });

  async function createPlans(values: PlanValues): Promise<void> {
    const schedule = buildSchedule(values);
    if ('asset' in target) {
      await createPlan.mutateAsync({ ...schedule, assetId: target.asset.id });
      exitForm('Plan created');
    } else {
      const batch = await createBatch.mutateAsync({ ...schedule, model: target.assetModel.model });
      exitForm(describeBatch(batch));
    }
  }

  const { submit, isSubmitting, error } = useFormSubmit(form, createPlans, PLAN_FIELD_MESSAGES);
  const label =
    'asset' in target
      ? 'Create plan'
      : `Create ${formatCount(target.assetModel.assetCount, 'plan')}`;
  const changeLink = (
    <TextLink label="Change" onPress={() => navigation.navigate('MaintenanceTargetPicker')} />
  );

  return (
    <ScrollBody
      footer={
        <SubmitBar primary={{ label, onPress: submit, isBusy: isSubmitting }} error={error} />
      }
    >
      {'asset' in target ? (
        <AssetCard asset={target.asset} trailing={changeLink} />
      ) : (
        <AssetModelCard assetModel={target.assetModel} trailing={changeLink} />
      )}
      <PlanFields form={form} dueDateLabel="First due" />
    </ScrollBody>
  );
}

function describeBatch({ createdCount, skippedCount }: Schemas['PmPlanBatch']): string {
  const summary = `${formatCount(createdCount, 'plan')} created`;
  return skippedCount > 0
    ? `${summary}. ${formatCount(skippedCount, 'asset')} already had this plan.`
    : summary;
}
