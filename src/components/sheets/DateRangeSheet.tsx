import { type ReactNode, useState } from 'react';

import { Sheet } from './Sheet';
import { useToday } from '../../hooks/useHospital';
import type { DateRange } from '../../utils/dates';
import { Button } from '../Button';
import { DateField } from '../forms/DateField';

interface Props {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** Picks a range of past days, both ends included, and closes. */
export function DateRangeSheet({ initialRange, onApply, onClose }: Props): ReactNode {
  const today = useToday();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);
  const isReversed = startDate > endDate;

  function applyRange(): void {
    onClose();
    onApply({ startDate, endDate });
  }

  return (
    <Sheet
      title="Date range"
      onClose={onClose}
      footer={<Button label="Apply" isDisabled={isReversed} onPress={applyRange} />}
    >
      <DateField label="From" value={startDate} maxDate={today} onChange={setStartDate} />
      <DateField
        label="To"
        value={endDate}
        maxDate={today}
        onChange={setEndDate}
        error={isReversed ? 'Choose a day on or after the first day.' : undefined}
      />
    </Sheet>
  );
}
