import type { ReactNode } from 'react';

import { formatDuration, formatHours } from './formats';
import { MonthlyCostCard } from './MonthlyCostCard';
import { RankingCard } from './RankingCard';
import { type StatTile, StatTiles } from '../../components/StatTiles';
import { FAULT_CATEGORY_LABELS } from '../../constants/tickets';
import { useMoneyFormat } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { formatCount, formatPercent } from '../../utils/text';

/** The tiles and charts of a range that has at least one closed ticket. */
export function RepairFigures({ statistics }: { statistics: Schemas['Statistics'] }): ReactNode {
  const { formatRoundedAmount } = useMoneyFormat();
  const departmentBars = statistics.costByDepartment.map(({ departmentName, totalCost }) => ({
    label: departmentName,
    value: Number(totalCost),
    valueText: formatRoundedAmount(totalCost),
  }));
  const engineerBars = statistics.workloadByEngineer.map((workload) => ({
    label: workload.engineerName,
    value: workload.ticketCount,
    valueText: formatCount(workload.ticketCount, 'ticket'),
    detail: formatHours(workload.laborHours),
  }));
  const faultBars = statistics.faultsByCategory.map(({ faultCategory, ticketCount }) => ({
    label: FAULT_CATEGORY_LABELS[faultCategory],
    value: ticketCount,
    valueText: ticketCount.toLocaleString(),
    detail: formatPercent(ticketCount / statistics.ticketCount),
  }));

  return (
    <>
      <StatTiles
        tiles={[
          {
            label: 'Repair cost',
            value: formatRoundedAmount(statistics.totalCost),
            caption: formatCount(statistics.ticketCount, 'closed ticket'),
          },
          buildMedianTile('Time to repair', statistics.medianRepairSeconds),
        ]}
      />
      {/* A chart of one month would only repeat the tile above it. */}
      {statistics.costByMonth.length > 1 && <MonthlyCostCard months={statistics.costByMonth} />}
      <RankingCard title="Cost by department" bars={departmentBars} />
      <StatTiles
        tiles={[
          {
            label: 'Labour',
            value: formatHours(statistics.laborHours),
            caption: formatCount(engineerBars.length, 'engineer'),
          },
          buildMedianTile('Time to accept', statistics.medianAcceptSeconds),
        ]}
      />
      <RankingCard title="Workload per engineer" bars={engineerBars} />
      <RankingCard title="Faults by category" bars={faultBars} />
    </>
  );
}

function buildMedianTile(label: string, seconds: number | null): StatTile {
  return { label, value: seconds === null ? '–' : formatDuration(seconds), caption: 'Median' };
}
