import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Row } from '../layout/Row';
import { Text } from '../Text';

const MAX_WIDTH_FRACTION = 0.68;
const MAX_HEIGHT_FRACTION = 0.36;

/** The aiming square over the camera preview, with an instruction. */
export function Viewfinder({ isBusy }: { isBusy: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION);
  // With large text, the footer's buttons are stacked and take the room below the square.
  const flexDirection = useFontScale() > 1 ? 'column-reverse' : 'column';
  return (
    <View style={[styles.viewfinder, { flexDirection }]}>
      <View style={styles.margin} />
      <View style={[styles.square, { width: size, height: size }]} />
      <View style={[styles.margin, { flexDirection }]}>
        <Row style={styles.instruction}>
          {isBusy && <ActivityIndicator color={colors.onFill} />}
          <Text color="onFill" style={styles.text}>
            {isBusy ? 'Finding the asset…' : 'Point at the QR code or barcode'}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  margin: { flex: 1, paddingHorizontal: spacing.screen },
  square: { borderWidth: 3, borderRadius: 26, borderColor: colors.onFill },
  // The fill keeps the text readable over a white device.
  instruction: {
    marginVertical: spacing.screen,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  text: { textAlign: 'center' },
}));
