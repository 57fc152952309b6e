import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Row } from '../layout/Row';

// For each placeholder card, the number of text lines below its heading.
const LINE_COUNTS = {
  rows: [0, 0, 0, 0, 0, 0],
  cards: [2, 2, 2, 2],
  detail: [4, 1, 3],
  sheet: [0, 0, 0],
};
const BAR_HEIGHTS = [56, 96, 72, 120, 88, 104];

export type SkeletonShape = keyof typeof LINE_COUNTS | 'chart';

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {shape === 'chart' ? (
        <ChartSkeleton />
      ) : (
        LINE_COUNTS[shape].map((lineCount, index) => (
          <CardSkeleton key={index} lineCount={lineCount} />
        ))
      )}
    </View>
  );
}

function CardSkeleton({ lineCount }: { lineCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="gap">
        <View style={styles.tile} />
        <View style={styles.heading}>
          <HeadingLines />
        </View>
      </Row>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={[styles.line, index % 2 === 1 && { width: '65%' }]} />
      ))}
    </Card>
  );
}

function ChartSkeleton(): ReactNode {
  const styles = useStyles();
  const figure = (
    <Card style={styles.heading}>
      <HeadingLines />
    </Card>
  );
  return (
    <>
      <Row gap="gap">
        {figure}
        {figure}
      </Row>
      <Card>
        <HeadingLines />
        <Row gap="gap">
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </Row>
      </Card>
    </>
  );
}

function HeadingLines(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.line, { width: '55%' }]} />
      <View style={[styles.line, { width: '80%' }]} />
    </>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  container: { gap: spacing.gap },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
    backgroundColor: tints.grey,
  },
  heading: { flex: 1, gap: spacing.small },
  bar: { flex: 1, alignSelf: 'flex-end', borderRadius: radii.small, backgroundColor: tints.grey },
  line: { height: 14, borderRadius: radii.pill, backgroundColor: tints.grey },
}));
