import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { listPlanDetails, getPlanBadge } from './labels';
import { MaintenanceCard } from './MaintenanceCard';
import type { ButtonProps } from '../../components/Button';
import { PagedList } from '../../components/layout/PagedList';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useMaintenancePlans } from '../../hooks/queries/maintenancePlans';
import type { QueryFilter, Schemas } from '../../types/api';

const NO_PLANS: EmptyStateProps = {
  icon: 'calendar-outline',
  title: 'No plans yet',
  message: 'A plan repeats a checklist for one asset, or for every asset of a model.',
};

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching plans',
  message: 'Try another word, or clear the filter.',
};

interface Props {
  filter: QueryFilter<'/pm-plans'>;
  createAction: ButtonProps;
  onClearFilter: () => void;
}

export function PlanList({ filter, createAction, onClearFilter }: Props): ReactNode {
  const query = useMaintenancePlans(filter);
  const isFiltered = filter.q !== undefined || filter.active !== undefined;
  return (
    <PagedList
      filterKey={JSON.stringify(filter)}
      query={query}
      items={query.data}
      getKey={(plan) => plan.id}
      renderItem={(plan) => <PlanRow plan={plan} />}
      emptyState={
        isFiltered
          ? { ...NO_MATCHES, action: { label: 'Show all plans', onPress: onClearFilter } }
          : { ...NO_PLANS, action: createAction }
      }
      skeleton="cards"
    />
  );
}

const PlanRow = memo(function PlanRow({ plan }: { plan: Schemas['PmPlan'] }): ReactNode {
  const navigation = useNavigation();
  return (
    <MaintenanceCard
      record={plan}
      badge={getPlanBadge(plan)}
      details={listPlanDetails(plan)}
      onPress={() => navigation.navigate('MaintenancePlanForm', { planId: plan.id })}
    />
  );
});
