import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CameraPermission } from '../../hooks/useCameraPermission';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  permission: CameraPermission;
  /** Why the camera is needed, and what works without it. */
  message: string;
}

/** Fills a `MediaFrame` once the camera has been refused. Renders nothing otherwise. */
export function CameraPermissionPrompt({ permission, message }: Props): ReactNode {
  if (permission.status === null || permission.status === 'granted') return null;
  return (
    <View style={styles.prompt}>
      <Icon name="camera-outline" size={56} color="onFill" />
      <Text variant="title" color="onFill" style={styles.text}>
        Camera access is off
      </Text>
      <Text color="onFill" style={styles.text}>
        {message}
      </Text>
      <Button
        label={permission.status === 'blocked' ? 'Open settings' : 'Allow camera'}
        onPress={permission.requestAgain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.large,
  },
  text: { textAlign: 'center' },
});
