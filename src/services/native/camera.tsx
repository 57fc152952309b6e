import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  Camera as ExpoCamera,
  CameraView,
} from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { getPermissionStatus } from './permissions';
import type { Camera, CameraPreviewProps } from '../../types/adapters';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'itf14',
    'upc_a',
    'upc_e',
  ],
};

export const camera: Camera = {
  getPermission: async () => getPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    getPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
  onCodeScanned,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // The app is locked to portrait, so iOS would otherwise save a landscape photo rotated.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      onBarcodeScanned={onCodeScanned && ((result) => onCodeScanned(getScannedText(result)))}
    />
  );
}

/** On Android `data` is a display form; `raw` is exact, and the string "null" when missing. */
function getScannedText({ raw, data }: BarcodeScanningResult): string {
  return raw && raw !== 'null' ? raw : data;
}
