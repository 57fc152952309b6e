import type { ReactNode } from 'react';

import { type Bar, BarList } from './BarList';
import { ChartCard } from './ChartCard';
import { Text } from '../../components/Text';
import type { Schemas } from '../../types/api';

export function OnTimeCard({ statistics }: { statistics: Schemas['Statistics'] }): ReactNode {
  if (statistics.maintenance.taskCount === 0) return null;
  const bars = [
    buildBar('All assets', statistics.maintenance),
    buildBar('High-risk assets', statistics.highRiskMaintenance),
  ];
  return (
    <ChartCard title="Maintenance on time">
      <BarList bars={bars} maxValue={100} />
      <Text variant="caption">A task still open past its date counts as late.</Text>
    </ChartCard>
  );
}

function buildBar(label: string, { onTimeCount, taskCount }: Schemas['OnTimeCounts']): Bar {
  if (taskCount === 0) return { label, value: 0, valueText: 'None due' };
  // Rounded down, so that 100% means that no task was late.
  const percentage = Math.floor((100 * onTimeCount) / taskCount);
  return {
    label,
    value: percentage,
    valueText: `${percentage}%`,
    detail: `${onTimeCount.toLocaleString()} of ${taskCount.toLocaleString()}`,
  };
}
