import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { FixedArea } from '../layout/FixedArea';
import { FullScreenModal } from '../layout/FullScreenModal';
import { Row } from '../layout/Row';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  headerAction?: ReactNode;
  footer?: ReactNode;
}

/** A dark, edge-to-edge frame for the camera or a photo. `children` fill it, under the controls. */
export function MediaFrame({ title, onClose, headerAction, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FixedArea style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <Row style={[styles.header, { paddingTop: insets.top + spacing.tiny }]}>
        <IconButton icon="close" label="Close" color="onFill" onPress={onClose} />
        <Text variant="heading" color="onFill" role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.action}>{headerAction}</View>
      </Row>
      {footer && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>}
    </FixedArea>
  );
}

/** A `MediaFrame` above the current screen, open while it is rendered. */
export function MediaModal(props: Props): ReactNode {
  return (
    <FullScreenModal onClose={props.onClose}>
      <MediaFrame {...props} />
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.mediaBackground },
  header: {
    paddingHorizontal: spacing.small,
    paddingBottom: spacing.tiny,
    backgroundColor: colors.scrim,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: sizes.touchTarget },
  footer: { gap: spacing.gap, padding: spacing.screen },
}));
