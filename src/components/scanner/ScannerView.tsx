import { type ReactNode, useState } from 'react';

import { Viewfinder } from './Viewfinder';
import { useAdapters } from '../../hooks/useAdapters';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { CameraFailurePrompt, CameraPermissionPrompt } from '../photos/CameraPrompts';
import { MediaFrame } from '../photos/MediaFrame';
import { TorchButton } from '../photos/TorchButton';

interface Props {
  title: string;
  /** Fires repeatedly while a code is in view. */
  onCodeScanned: (code: string) => void;
  onClose: () => void;
  /** False releases the camera. */
  isActive?: boolean;
  /** Whether a scanned code is being looked up. */
  isBusy?: boolean;
  footer?: ReactNode;
}

/** The camera with a viewfinder and a torch, or the way to allow it. */
export function ScannerView({
  onCodeScanned,
  isActive = true,
  isBusy = false,
  ...frame
}: Props): ReactNode {
  const { camera } = useAdapters();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isCameraOn = isActive && !hasFailed && permission.status === 'granted';

  return (
    <MediaFrame
      {...frame}
      headerAction={isCameraOn && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    >
      {isCameraOn && (
        <>
          <camera.Preview
            isTorchOn={isTorchOn}
            onCodeScanned={onCodeScanned}
            onError={() => setHasFailed(true)}
          />
          <Viewfinder isBusy={isBusy} />
        </>
      )}
      {isActive && (
        <CameraPermissionPrompt
          permission={permission}
          message="Wardfix needs the camera to scan labels. You can also type the code."
        />
      )}
      {isActive && hasFailed && <CameraFailurePrompt onRetry={() => setHasFailed(false)} />}
    </MediaFrame>
  );
}
