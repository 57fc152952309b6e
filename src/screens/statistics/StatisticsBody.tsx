import type { ReactNode } from 'react';

import { CostliestAssetsCard } from './CostliestAssetsCard';
import { OnTimeCard } from './OnTimeCard';
import { RepairFigures } from './RepairFigures';
import { ItemHeading } from '../../components/ItemHeading';
import { DetailBody } from '../../components/layout/DetailBody';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { TextLink } from '../../components/TextLink';
import { useStatistics } from '../../hooks/queries/statistics';
import { hasErrorCode } from '../../services/apiError';
import { type DateRange, formatDateRange } from '../../utils/dates';
import { describeError } from '../../utils/errors';

interface Props {
  range: DateRange;
  onChangeRange: () => void;
}

export function StatisticsBody({ range, onChangeRange }: Props): ReactNode {
  const query = useStatistics(range);
  const changeAction = { label: 'Change dates', onPress: onChangeRange };

  if (hasErrorCode(query.error, 'range_too_long')) {
    return (
      <ScrollBody>
        <EmptyState
          icon="calendar-outline"
          tone="amber"
          title="That range is too long"
          message={describeError(query.error)}
          action={changeAction}
        />
      </ScrollBody>
    );
  }
  return (
    <QueryBoundary query={query} skeleton="chart">
      {(statistics) => (
        <DetailBody query={query}>
          <ItemHeading
            title={statistics.departmentName ?? 'Whole hospital'}
            subtitle={formatDateRange(range)}
            trailing={<TextLink label="Edit dates" onPress={onChangeRange} />}
          />
          {statistics.ticketCount > 0 ? (
            <RepairFigures statistics={statistics} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title="No closed tickets"
              message="No repair was signed off on these dates."
              action={changeAction}
            />
          )}
          <OnTimeCard statistics={statistics} />
          <CostliestAssetsCard assets={statistics.costliestAssets} />
        </DetailBody>
      )}
    </QueryBoundary>
  );
}
