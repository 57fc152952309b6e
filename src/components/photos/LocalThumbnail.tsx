import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Thumbnail } from './Thumbnail';
import { radii, sizes } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icons';
import type { UploadStatus } from '../../types/photos';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const STATUS_ICONS: Record<Exclude<UploadStatus, 'uploading'>, IconName> = {
  waiting: 'time-outline',
  uploaded: 'checkmark-circle',
  failed: 'alert-circle',
};

interface Props {
  /** Such as "photo 2". */
  name: string;
  uri: string;
  status: UploadStatus | undefined;
  onRemove?: () => void;
}

/** A photo in a form, with its upload status. It can be removed unless it is on its way. */
export function LocalThumbnail({ name, uri, status, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Thumbnail source={{ uri }}>
      {status && (
        <View
          accessible
          role="img"
          aria-label={`${name} ${status}`}
          style={[StyleSheet.absoluteFill, styles.status, status === 'failed' && styles.failed]}
        >
          {status === 'uploading' ? (
            <ActivityIndicator color={colors.onFill} />
          ) : (
            <Icon name={STATUS_ICONS[status]} size={24} color="onFill" />
          )}
        </View>
      )}
      {onRemove && (status === undefined || status === 'failed') && (
        <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} color="onFill" />
          </View>
        </Touchable>
      )}
    </Thumbnail>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  failed: { borderWidth: 3, borderRadius: radii.small - 1, borderColor: colors.danger },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 3,
  },
  removeIcon: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.mediaControl },
}));
