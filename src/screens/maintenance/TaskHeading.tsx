import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listScheduleDetails, getTaskBadge } from './labels';
import { MaintenanceCard } from './MaintenanceCard';
import type { Schemas } from '../../types/api';

/** The first card of a task's screen, which opens the asset. */
export function TaskHeading({ task }: { task: Schemas['PmTask'] }): ReactNode {
  const navigation = useNavigation();
  return (
    <MaintenanceCard
      record={task}
      badge={getTaskBadge(task)}
      details={listScheduleDetails(task.intervalDays, task.status === 'due' ? task.dueDate : null)}
      onPress={() => navigation.navigate('AssetDetail', { assetId: task.assetId })}
    />
  );
}
