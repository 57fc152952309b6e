import { type ReactNode, useState } from 'react';

import type { TicketListProps } from './TicketCard';
import { ChipGroup } from '../../components/Chip';
import { PagedList } from '../../components/layout/PagedList';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { useTickets } from '../../hooks/queries/tickets';
import { useToday } from '../../hooks/useHospital';
import { type DateRange, formatDateRange, getRecentMonthsRange } from '../../utils/dates';

type Period = 'all' | 'month' | 'custom';

export function CompletedList({ renderTicket }: TicketListProps): ReactNode {
  const monthRange = getRecentMonthsRange(useToday(), 1);
  const [period, setPeriod] = useState<Period>('all');
  const [customRange, setCustomRange] = useState(monthRange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = { all: undefined, month: monthRange, custom: customRange }[period];
  const query = useTickets({ view: 'completed', ...range });

  function applyCustomRange(newRange: DateRange): void {
    setCustomRange(newRange);
    setPeriod('custom');
  }

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        getKey={(ticket) => ticket.id}
        renderItem={renderTicket}
        skeleton="cards"
        header={
          <ChipGroup<Period>
            isWrapping
            options={[
              { value: 'all', label: 'All time' },
              { value: 'month', label: 'This month' },
              {
                value: 'custom',
                label: period === 'custom' ? formatDateRange(customRange) : 'Dates…',
              },
            ]}
            value={period}
            onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : setPeriod(value))}
          />
        }
        emptyState={
          range
            ? {
                icon: 'calendar-outline',
                title: 'Nothing in these dates',
                message: 'None of your tickets was closed in this period.',
                action: { label: 'Show all time', onPress: () => setPeriod('all') },
              }
            : {
                icon: 'archive-outline',
                title: 'No completed repairs yet',
                message: 'Tickets that you took part in appear here once they are signed off.',
              }
        }
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={customRange}
          onApply={applyCustomRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
