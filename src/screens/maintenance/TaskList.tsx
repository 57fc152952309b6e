import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { listTaskDetails, getDueGroup, getTaskBadge } from './labels';
import { MaintenanceCard } from './MaintenanceCard';
import { PagedList } from '../../components/layout/PagedList';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useMaintenanceTasks } from '../../hooks/queries/maintenanceTasks';
import type { QueryFilter, Schemas } from '../../types/api';

interface Props {
  filter: QueryFilter<'/pm-tasks'>;
  emptyState: EmptyStateProps;
}

export function TaskList({ filter, emptyState }: Props): ReactNode {
  const query = useMaintenanceTasks(filter);
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(task) => task.id}
      getSectionTitle={filter.status === 'due' ? getDueGroup : undefined}
      renderItem={(task) => <TaskRow task={task} />}
      emptyState={emptyState}
      skeleton="cards"
    />
  );
}

const TaskRow = memo(function TaskRow({ task }: { task: Schemas['PmTask'] }): ReactNode {
  const navigation = useNavigation();
  return (
    <MaintenanceCard
      record={task}
      badge={getTaskBadge(task)}
      details={listTaskDetails(task)}
      onPress={() => navigation.navigate('MaintenanceTask', { taskId: task.id })}
    />
  );
});
