import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { CameraFailurePrompt, CameraPermissionPrompt } from './CameraPrompts';
import { MediaModal } from './MediaFrame';
import { TorchButton } from './TorchButton';
import { radii } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { createThemedStyles } from '../../hooks/useTheme';
import type { CameraHandle } from '../../types/adapters';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

type CameraStatus = 'starting' | 'unavailable' | 'ready' | 'capturing' | 'failed';

interface Props {
  onCapture: (uri: string) => void;
  onChooseGallery: () => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onChooseGallery, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { camera } = useAdapters();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setStatus('capturing');
    try {
      onCapture(await cameraRef.current.takePhoto());
    } catch {
      setStatus('failed');
    }
  }

  if (permission.status !== 'granted' || status === 'unavailable') {
    return (
      <MediaModal
        title="Take a photo"
        onClose={onClose}
        footer={
          <Button
            label="Choose from gallery"
            variant="overlay"
            icon="images-outline"
            onPress={onChooseGallery}
          />
        }
      >
        {status === 'unavailable' && <CameraFailurePrompt onRetry={() => setStatus('starting')} />}
        <CameraPermissionPrompt
          permission={permission}
          message="Wardfix needs the camera to take photos. You can also choose them from your gallery."
        />
      </MediaModal>
    );
  }
  return (
    <MediaModal
      title="Take a photo"
      onClose={onClose}
      headerAction={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={
        <>
          {status === 'failed' && (
            <Notice tone="red" message="Couldn’t take the photo. Try again." />
          )}
          <Touchable
            aria-label="Shutter"
            disabled={status === 'starting' || status === 'capturing'}
            onPress={capturePhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
        </>
      }
    >
      <camera.Preview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('unavailable')}
      />
    </MediaModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shutterRing: {
    alignSelf: 'center',
    padding: 4,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
  },
  shutter: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
