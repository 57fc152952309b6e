import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChartCard } from './ChartCard';
import { MonthlyBarChart } from './MonthlyBarChart';
import { useMoneyFormat } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/text';

// The chart's screen-reader label has the latest months. The details sheet has all of them.
const MAX_ANNOUNCED_MONTH_COUNT = 12;

export function MonthlyCostCard({ months }: { months: Schemas['MonthCost'][] }): ReactNode {
  const { formatRoundedAmount } = useMoneyFormat();
  const [width, setWidth] = useState(0);
  const bars = months
    .map(({ month, totalCost, ticketCount }) => ({
      label: moment(month).format('MMMM YYYY'),
      value: Number(totalCost),
      valueText: formatRoundedAmount(totalCost),
      detail: formatCount(ticketCount, 'ticket'),
    }))
    .reverse();
  const summary = bars
    .slice(0, MAX_ANNOUNCED_MONTH_COUNT)
    .map(({ label, valueText }) => `${label}, ${valueText}`)
    .join('. ');

  return (
    <ChartCard title="Cost by month" details={{ label: 'Details', bars }}>
      <View
        accessible
        role="img"
        aria-label={`Bar chart. ${summary}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <MonthlyBarChart months={months} width={width} />}
      </View>
    </ChartCard>
  );
}
