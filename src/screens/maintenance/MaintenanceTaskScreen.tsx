import type { ReactNode } from 'react';

import { TaskForm } from './TaskForm';
import { TaskRecord } from './TaskRecord';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useMaintenanceTask } from '../../hooks/queries/maintenanceTasks';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { hasRole } from '../../utils/roles';

export function MaintenanceTaskScreen({
  navigation,
  route,
}: ScreenProps<'MaintenanceTask'>): ReactNode {
  const isAdmin = hasRole(useCurrentUser(), 'admin');
  const query = useMaintenanceTask(route.params.taskId);
  const openTask = query.data?.status === 'due' ? query.data : undefined;

  return (
    <StackScreen
      title="Maintenance task"
      headerAction={
        isAdmin &&
        openTask && (
          <IconButton
            icon="create-outline"
            label="Edit plan"
            onPress={() => navigation.navigate('MaintenancePlanForm', { planId: openTask.planId })}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(task) =>
          task.canClose ? (
            <TaskForm key={task.id} task={task} />
          ) : (
            <TaskRecord task={task} query={query} />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
