import type { ReactNode } from 'react';

import { formatDuration, formatHours } from './formats';
import { MonthlyCostCard } from './MonthlyCostCard';
import { RankingCard } from './RankingCard';
import { Row } from '../../components/layout/Row';
import { StatTile } from '../../components/StatTile';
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
      <Row gap="gap" align="stretch">
        <StatTile
          label="Repair cost"
          value={formatRoundedAmount(statistics.totalCost)}
          caption={formatCount(statistics.ticketCount, 'closed ticket')}
        />
        <MedianTile label="Time to repair" seconds={statistics.medianRepairSeconds} />
      </Row>
      {/* A chart of one month would only repeat the tile above it. */}
      {statistics.costByMonth.length > 1 && <MonthlyCostCard months={statistics.costByMonth} />}
      <RankingCard title="Cost by department" bars={departmentBars} />
      <Row gap="gap" align="stretch">
        <StatTile
          label="Labour"
          value={formatHours(statistics.laborHours)}
          caption={formatCount(engineerBars.length, 'engineer')}
        />
        <MedianTile label="Time to accept" seconds={statistics.medianAcceptSeconds} />
      </Row>
      <RankingCard title="Workload per engineer" bars={engineerBars} />
      <RankingCard title="Faults by category" bars={faultBars} />
    </>
  );
}

function MedianTile({ label, seconds }: { label: string; seconds: number | null }): ReactNode {
  return (
    <StatTile
      label={label}
      value={seconds === null ? '–' : formatDuration(seconds)}
      caption="Median"
    />
  );
}
