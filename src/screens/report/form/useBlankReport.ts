import { useEffect, useState } from 'react';

import { useCurrentUser } from '../../../hooks/useSession';
import {
  moveReportDraft,
  readLastExtension,
  type ReportDraft,
} from '../../../services/reportDrafts';
import type { AssetReference } from '../../../types/assets';

/**
 * The values of an untouched report of `asset`, once storage has been read. When the user changes
 * the asset, the draft moves to the new asset first, so that the new form restores it.
 */
export function useBlankReport(asset: AssetReference): ReportDraft | undefined {
  const { id: userId, extension: profileExtension } = useCurrentUser();
  const [blankReport, setBlankReport] = useState<ReportDraft>();
  const currentAssetId = blankReport?.asset.id;

  useEffect(() => {
    async function prepareReport(): Promise<ReportDraft> {
      if (currentAssetId) await moveReportDraft(userId, currentAssetId, asset);
      const contactExtension = (await readLastExtension(userId)) ?? profileExtension ?? '';
      return { asset, description: '', urgency: 'normal', photos: [], contactExtension };
    }
    if (asset.id !== currentAssetId) void prepareReport().then(setBlankReport);
  }, [asset, currentAssetId, userId, profileExtension]);

  return blankReport;
}
