import { type ReactNode, useRef } from 'react';

import { ScannerView } from './ScannerView';
import { useAdapters } from '../../hooks/useAdapters';
import { FullScreenModal } from '../layout/FullScreenModal';

interface Props {
  onScan: (code: string) => void;
  /** Stop rendering the modal to close it. */
  onClose: () => void;
}

/** Reads one code and closes. It is open while it is rendered, and sends no request. */
export function BarcodeScannerModal({ onScan, onClose }: Props): ReactNode {
  const { haptics } = useAdapters();
  const hasScannedRef = useRef(false);

  function acceptFirstCode(code: string): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    haptics.signalSuccess();
    onClose();
    onScan(code);
  }

  return (
    <FullScreenModal onClose={onClose}>
      <ScannerView title="Scan barcode" onCodeScanned={acceptFirstCode} onClose={onClose} />
    </FullScreenModal>
  );
}
