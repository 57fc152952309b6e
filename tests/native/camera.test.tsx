import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { expoModules } from './expoModules';
import { camera } from '../../src/services/native/camera';

const { ExpoCamera } = expoModules;
const { CameraView } = jest.requireActual('expo-camera');

function renderPreview(props = {}) {
  render(<camera.Preview isTorchOn={false} {...props} />);
  return screen.root.props;
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedStatus) => {
  ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);
  ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedStatus);
  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test.each([
  ['iOS sends only data', { data: '690123' }, '690123'],
  [
    'Android keeps a GS1 separator only in raw',
    { data: '10A21B', raw: '10A\x1d21B' },
    '10A\x1d21B',
  ],
  ['Android sends a missing raw as "null"', { data: '690123', raw: 'null' }, '690123'],
])('the scanned text is exact when %s', (_case, nativeEvent, expectedCode) => {
  const codes = [];
  const nativeProps = renderPreview({ onCodeScanned: (code) => codes.push(code) });

  nativeProps.onBarcodeScanned({ nativeEvent: { type: 'datamatrix', ...nativeEvent } });

  expect(codes).toEqual([expectedCode]);
});

test('the scanner reads QR, Data Matrix and one-dimensional codes', () => {
  const nativeProps = renderPreview({ onCodeScanned: jest.fn() });

  expect(nativeProps.barcodeScannerEnabled).toBe(true);
  expect(nativeProps.barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['qr', 'datamatrix', 'code128', 'code39', 'ean13', 'upc_a']),
  );
});

test('a preview for photos does not scan', () => {
  expect(renderPreview().barcodeScannerEnabled).toBe(false);
});

test('isTorchOn reaches the native view', () => {
  expect(renderPreview({ isTorchOn: true }).enableTorch).toBe(true);
});

test('photos follow the orientation of the phone', () => {
  expect(renderPreview().responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('a mount error reaches onError', () => {
  const errors = [];
  const nativeProps = renderPreview({ onError: (error) => errors.push(error) });

  nativeProps.onMountError({ nativeEvent: { message: 'Camera could not be started' } });

  expect(errors).toEqual([{ message: 'Camera could not be started' }]);
});

test('takePhoto resolves to the URI of the picture', async () => {
  const picture = { uri: 'file:///cache/Camera/photo.jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValueOnce(picture);
  const ref = createRef();
  renderPreview({ ref });

  expect(await ref.current.takePhoto()).toBe(picture.uri);
});
