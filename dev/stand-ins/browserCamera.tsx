import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';

import { CAMERA_PERMISSION_KEY, SCAN_EVENT_NAME } from './controls';
import type { Camera, CameraPreviewProps, PermissionStatus } from '../../src/types/adapters';

const DEMO_BARCODE = '690123';

export const browserCamera: Camera = {
  getPermission: readPermission,
  requestPermission: readPermission,
  Preview: BrowserCameraPreview,
};

async function readPermission(): Promise<PermissionStatus> {
  return (localStorage.getItem(CAMERA_PERMISSION_KEY) as PermissionStatus | null) ?? 'granted';
}

/** Shows the demo pump's label, which scans when clicked. */
function BrowserCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onCodeScanned,
}: CameraPreviewProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: async () => drawPhoto() }));

  const reportReady = useEffectEvent(() => onReady?.());
  const reportScan = useEffectEvent((event: Event) =>
    onCodeScanned?.((event as CustomEvent<string>).detail),
  );
  useEffect(() => {
    const listener = (event: Event): void => reportScan(event);
    window.addEventListener(SCAN_EVENT_NAME, listener);
    reportReady();
    return () => window.removeEventListener(SCAN_EVENT_NAME, listener);
  }, []);

  return (
    <div style={{ ...styles.scene, filter: isTorchOn ? 'brightness(1.4)' : undefined }}>
      <button
        aria-label={`Scan demo label ${DEMO_BARCODE}`}
        disabled={!onCodeScanned}
        onClick={() => onCodeScanned?.(DEMO_BARCODE)}
        style={styles.label}
      >
        <div style={styles.bars} />
        {DEMO_BARCODE}
      </button>
    </div>
  );
}

function drawPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context.');
  const rectangles = [
    ['#8FA3B8', 0, 0, 2400, 1800],
    ['#F4F6F8', 500, 350, 1400, 1100],
    ['#17304A', 620, 470, 1160, 480],
    ['#D92D20', 620, 1080, 320, 220],
    ['#2E78B7', 1040, 1080, 740, 220],
  ] as const;
  for (const [color, left, top, width, height] of rectangles) {
    context.fillStyle = color;
    context.fillRect(left, top, width, height);
  }
  return canvas.toDataURL('image/jpeg');
}

const styles = {
  scene: {
    position: 'absolute',
    inset: 0,
    display: 'grid',
    placeItems: 'center',
    background: 'radial-gradient(circle, #4A5868, #10151B 85%)',
  },
  label: {
    padding: 16,
    border: 0,
    borderRadius: 8,
    background: '#F4F4F4',
    color: '#111111',
    font: '16px Inter_600SemiBold',
    rotate: '-4deg',
    cursor: 'pointer',
  },
  bars: {
    width: 143,
    height: 84,
    marginBottom: 8,
    background:
      'repeating-linear-gradient(90deg, #111 0 5px, #0000 0 8px, #111 0 10px, #0000 0 15px, #111 0 18px, #0000 0 23px)',
  },
} satisfies Record<string, CSSProperties>;
