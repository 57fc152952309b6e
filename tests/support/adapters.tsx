import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

/** Device capabilities as jest functions with working defaults, which a test may override. */
export function createTestAdapters() {
  let storedToken = null;
  return {
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn() },
    camera: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      Preview: CameraPreview,
    },
    images: {
      pickImages: jest.fn().mockResolvedValue(['file:///gallery.jpg']),
      compressImage: jest.fn(async (uri) => ({ uri, byteCount: 200_000 })),
    },
    files: {
      openFile: jest.fn(async (uri) => new Blob([uri])),
      pickFile: jest.fn().mockResolvedValue(null),
      shareFile: jest.fn().mockResolvedValue(undefined),
      printPdf: jest.fn().mockResolvedValue(undefined),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      showNotification: jest.fn().mockResolvedValue(undefined),
      dismissAllNotifications: jest.fn().mockResolvedValue(undefined),
      addTapListener: jest.fn(() => jest.fn()),
    },
    DateInput,
  };
}

/** Scan with `fireEvent(screen.getByTestId('camera-preview'), 'codeScanned', code)`. */
function CameraPreview({ ref, onReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///camera.jpg' }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="camera-preview" {...props} />;
}

function DateInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
