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

export type SkeletonShape = keyof typeof LINE_COUNTS;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {LINE_COUNTS[shape].map((lineCount, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="gap">
            <View style={styles.tile} />
            <View style={styles.heading}>
              <View style={[styles.line, { width: '55%' }]} />
              <View style={[styles.line, { width: '80%' }]} />
            </View>
          </Row>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <View key={lineIndex} style={[styles.line, lineIndex % 2 === 1 && { width: '65%' }]} />
          ))}
        </Card>
      ))}
    </View>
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
  line: { height: 14, borderRadius: radii.pill, backgroundColor: tints.grey },
}));
