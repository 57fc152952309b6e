import { type ReactNode, useState } from 'react';

import { ExportSheet } from './ExportSheet';
import { StatisticsBody } from './StatisticsBody';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/Screen';
import { DateRangeSheet } from '../../components/sheets/DateRangeSheet';
import { useToday } from '../../hooks/useHospital';
import { type DateRange, getRecentMonthsRange } from '../../utils/dates';

const PRESETS = [
  { monthCount: 1, label: 'This month' },
  { monthCount: 6, label: '6 months' },
  { monthCount: 12, label: '12 months' },
];
const DEFAULT_MONTH_COUNT = 6;

/** A preset's month count, or a custom range. */
type Period = number | DateRange;

export function StatisticsScreen(): ReactNode {
  const today = useToday();
  const [period, setPeriod] = useState<Period>(DEFAULT_MONTH_COUNT);
  const [openSheet, setOpenSheet] = useState<'range' | 'export' | null>(null);
  const isPreset = typeof period === 'number';
  const range = isPreset ? getRecentMonthsRange(today, period) : period;

  return (
    <TabScreen
      title="Statistics"
      headerAction={
        <IconButton
          icon="share-outline"
          tone="blue"
          label="Export"
          onPress={() => setOpenSheet('export')}
        />
      }
      headerControls={
        <ChipRow>
          {PRESETS.map(({ monthCount, label }) => (
            <Chip
              key={monthCount}
              label={label}
              isSelected={period === monthCount}
              onPress={() => setPeriod(monthCount)}
            />
          ))}
          <Chip label="Custom" isSelected={!isPreset} onPress={() => setOpenSheet('range')} />
        </ChipRow>
      }
    >
      <StatisticsBody range={range} onChangeRange={() => setOpenSheet('range')} />
      {openSheet === 'range' && (
        <DateRangeSheet
          initialRange={range}
          onApply={setPeriod}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'export' && <ExportSheet range={range} onClose={() => setOpenSheet(null)} />}
    </TabScreen>
  );
}
