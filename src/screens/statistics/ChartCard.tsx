import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Bar, BarList } from './BarList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

interface Props extends PropsWithChildren {
  title: string;
  /** Adds a link that opens `bars` in a sheet, for figures that do not fit in the card. */
  details?: { label: string; bars: Bar[] };
}

export function ChartCard({ title, details, children }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {details && (
          <Button
            label={details.label}
            accessibilityLabel={`${title}: ${details.label}`}
            variant="link"
            size="small"
            onPress={() => setIsSheetOpen(true)}
            style={styles.link}
          />
        )}
      </Row>
      {children}
      {details && isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <BarList bars={details.bars} />
        </Sheet>
      )}
    </Card>
  );
}

// The link's touch target extends into the card's padding.
const styles = StyleSheet.create({
  link: { marginVertical: -spacing.gap, marginHorizontal: -spacing.card },
});
