import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Row } from '../layout/Row';
import { Text } from '../Text';

const MAX_WIDTH_FRACTION = 0.68;
const MAX_HEIGHT_FRACTION = 0.36;

/** The aiming square over the camera preview, with an instruction below it. */
export function Viewfinder({ isBusy }: { isBusy: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * MAX_WIDTH_FRACTION, height * MAX_HEIGHT_FRACTION);
  return (
    <View style={styles.viewfinder}>
      <View style={styles.margin} />
      <View style={[styles.square, { width: size, height: size }]} />
      <View style={styles.margin}>
        <Row style={styles.instruction}>
          {isBusy && <ActivityIndicator color={colors.onFill} />}
          <Text color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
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
    marginTop: spacing.screen,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  text: { textAlign: 'center' },
}));
