import { useRef, useState } from 'react';

import { useAssetLookup } from '../../../hooks/queries/scanning';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../types/api';
import { isReportBlocked } from '../BlockedAssetSheet';

/** How long a label must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 1500;

type ScannedAsset = Schemas['ScannedAsset'];

type ScanResult =
  | { type: 'inferred' | 'blocked'; asset: ScannedAsset }
  | { type: 'failed'; code: string; error: Error };

interface CodeResolution {
  /** An outcome that needs the user. Any other outcome leaves the scanner. */
  result: ScanResult | null;
  isResolving: boolean;
  /** Takes the camera's repeated callbacks, and resolves each label once. */
  handleScan: (code: string) => void;
  resolveCode: (code: string) => void;
  acceptAsset: (asset: ScannedAsset) => void;
  clearResult: () => void;
}

export function useCodeResolution({ navigation, route }: ScreenProps<'Scanner'>): CodeResolution {
  const userId = useCurrentUser().id;
  const { haptics } = useAdapters();
  const lookup = useAssetLookup();
  const [result, setResult] = useState<ScanResult | null>(null);
  // These are refs because the camera can call back several times before the next render.
  const isPausedRef = useRef(false);
  const lastSeenTimesRef = useRef(new Map<string, number>());

  function handleScan(code: string): void {
    const now = Date.now();
    const isStillInView = now - (lastSeenTimesRef.current.get(code) ?? 0) < RESCAN_DELAY_MS;
    if (isPausedRef.current && !isStillInView) return;
    lastSeenTimesRef.current.set(code, now);
    if (!isStillInView) resolveCode(code);
  }

  function resolveCode(code: string): void {
    isPausedRef.current = true;
    lookup.mutate(code, {
      onSuccess: (asset) =>
        asset.matchType === 'exact' ? acceptAsset(asset) : showResult({ type: 'inferred', asset }),
      onError: (error) => showResult({ type: 'failed', code, error }),
    });
  }

  function acceptAsset(asset: ScannedAsset): void {
    if (route.params.purpose === 'open_asset') {
      navigation.replace('AssetDetail', { assetId: asset.id });
    } else if (asset.openTicket?.assigneeId === userId) {
      navigation.replace('TicketDetail', { ticketId: asset.openTicket.id });
    } else if (isReportBlocked(asset)) {
      return showResult({ type: 'blocked', asset });
    } else {
      // Returns to a form whose asset is being changed, and otherwise replaces the scanner.
      navigation.popTo('ReportForm', { asset });
    }
    haptics.signalSuccess();
  }

  function showResult(newResult: ScanResult): void {
    haptics.signalWarning();
    setResult(newResult);
  }

  function clearResult(): void {
    isPausedRef.current = false;
    lookup.reset();
    setResult(null);
  }

  const isResolving = lookup.isPending;
  return { result, isResolving, handleScan, resolveCode, acceptAsset, clearResult };
}
