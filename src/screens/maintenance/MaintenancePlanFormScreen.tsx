import type { ReactNode } from 'react';

import { EditPlanForm } from './EditPlanForm';
import { NewPlanForm } from './NewPlanForm';
import { StackScreen } from '../../components/layout/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useMaintenancePlan } from '../../hooks/queries/maintenancePlans';
import type { ScreenProps } from '../../navigation/routes';

export function MaintenancePlanFormScreen({
  route: { params },
}: ScreenProps<'MaintenancePlanForm'>): ReactNode {
  if ('planId' in params) return <EditPlanScreen planId={params.planId} />;
  return (
    <StackScreen title="New plan">
      <NewPlanForm target={params} />
    </StackScreen>
  );
}

function EditPlanScreen({ planId }: { planId: string }): ReactNode {
  const query = useMaintenancePlan(planId);
  return (
    <StackScreen title="Edit plan">
      <QueryBoundary query={query}>{(plan) => <EditPlanForm plan={plan} />}</QueryBoundary>
    </StackScreen>
  );
}
