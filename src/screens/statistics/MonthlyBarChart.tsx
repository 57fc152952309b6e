import moment from 'moment';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { formatCompactNumber } from './formats';
import { Text } from '../../components/Text';
import { typography } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../types/api';

const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_FRACTION = 0.6;
const MAX_BAR_WIDTH = 64;
const BAR_RADIUS = 6;
// Twelve months fit on a phone that is 390 points wide.
const MIN_COLUMN_WIDTH = 27;
const SCROLLING_COLUMN_WIDTH = 40;

interface Props {
  months: Schemas['MonthCost'][];
  width: number;
}

/** Scrolls sideways from the latest month when `months` do not fit in `width`. */
export const MonthlyBarChart = memo(function MonthlyBarChart({ months, width }: Props): ReactNode {
  const { colors } = useTheme();
  const isScrollable = months.length * MIN_COLUMN_WIDTH > width;
  // Only whole columns show, because a label cut from "13k" to "3k" would be misread.
  const columnCount = isScrollable ? Math.floor(width / SCROLLING_COLUMN_WIDTH) : months.length;
  const columnWidth = width / columnCount;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);

  const bars = months.map(({ month, totalCost }, index): barDataItem => ({
    value: Number(totalCost),
    frontColor: index === months.length - 1 ? colors.primary : colors.primaryMuted,
    topLabelComponent: () => <ChartLabel text={formatCompactNumber(Number(totalCost))} />,
    labelComponent: () => (
      <ChartLabel text={moment(month).format(isScrollable ? 'MMM[\n]YYYY' : 'MMM')} />
    ),
  }));

  return (
    <BarChart
      // Resets the scroll offset, which could otherwise hide the bars of a shorter range.
      key={`${months.length}:${width}`}
      data={bars}
      width={width}
      height={MAX_BAR_HEIGHT}
      // A maximum of 0 would make every bar's height NaN.
      maxValue={Math.max(1, ...months.map(({ totalCost }) => Number(totalCost)))}
      minHeight={MIN_BAR_HEIGHT}
      // Each item fills its column, so that its labels can, and draws a narrower bar in the middle.
      barWidth={columnWidth}
      barStyle={{ width: barWidth, left: (columnWidth - barWidth) / 2 }}
      barBorderTopLeftRadius={BAR_RADIUS}
      barBorderTopRightRadius={BAR_RADIUS}
      spacing={0}
      yAxisExtraHeight={typography.micro.lineHeight}
      xAxisTextNumberOfLines={isScrollable ? 2 : 1}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      hideAxesAndRules
      disablePress
      disableScroll={!isScrollable}
      showScrollIndicator={isScrollable}
      scrollToEnd={isScrollable}
      scrollAnimation={false}
    />
  );
});

/** Columns have a fixed width, so the text does not scale. The card's details sheet does. */
function ChartLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="micro" allowFontScaling={false} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { textAlign: 'center' } });
