import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

interface Props extends PropsWithChildren {
  /** Makes the whole card one button, so it must not contain another. */
  onPress?: () => void;
  isUrgent?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, isUrgent, style, testID, children }: Props): ReactNode {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} testID={testID} style={[styles.card, style]}>
      {isUrgent && <View style={styles.stripe} />}
      {children}
    </Container>
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.rowGroup}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

export function DividedRows({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 2px rgba(16, 24, 40, 0.08)',
    overflow: 'hidden',
  },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.urgentStripe,
  },
  rowGroup: { paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
