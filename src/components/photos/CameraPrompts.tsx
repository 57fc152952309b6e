import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CameraPermission } from '../../hooks/useCameraPermission';
import { Button, type ButtonProps } from '../Button';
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
  const label = permission.status === 'blocked' ? 'Open settings' : 'Allow camera';
  return (
    <CameraPrompt
      title="Camera access is off"
      message={message}
      action={{ label, onPress: permission.requestAgain }}
    />
  );
}

export function CameraFailurePrompt({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <CameraPrompt
      title="The camera didn’t start"
      message="Close any other app that is using it, and try again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

function CameraPrompt({
  title,
  message,
  action,
}: {
  title: string;
  message: string;
  action: ButtonProps;
}): ReactNode {
  return (
    <View style={styles.prompt}>
      <Icon name="camera-outline" size={56} color="onFill" />
      <Text variant="title" color="onFill" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="onFill" style={styles.text}>
        {message}
      </Text>
      <Button {...action} />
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
