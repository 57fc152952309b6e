import type { ReactNode } from 'react';

import { type Bar, BarList } from './BarList';
import { ChartCard } from './ChartCard';

const MAX_VISIBLE_BAR_COUNT = 6;

interface Props {
  title: string;
  /** Largest first. */
  bars: Bar[];
}

/** The largest bars of a breakdown, with a link to all of them. */
export function RankingCard({ title, bars }: Props): ReactNode {
  const isTruncated = bars.length > MAX_VISIBLE_BAR_COUNT;
  return (
    <ChartCard
      title={title}
      details={isTruncated ? { label: `All ${bars.length}`, bars } : undefined}
    >
      <BarList bars={bars.slice(0, MAX_VISIBLE_BAR_COUNT)} />
    </ChartCard>
  );
}
