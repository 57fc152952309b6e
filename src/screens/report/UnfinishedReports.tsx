import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useSession';
import { listReportDrafts, type ReportDraft } from '../../services/reportDrafts';
import { joinDetails } from '../../utils/text';

/** Reopens a draft without a new scan. Renders nothing if there is none. */
export function UnfinishedReports(): ReactNode {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const [drafts, setDrafts] = useState<ReportDraft[]>([]);
  useFocusEffect(useCallback(() => void listReportDrafts(userId).then(setDrafts), [userId]));

  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ asset }) => (
        <ListRow
          key={asset.id}
          leading={<IconTile icon="create-outline" tone="amber" />}
          title="Finish your report"
          subtitle={joinDetails(asset.name, asset.assetNo)}
          onPress={() => navigation.navigate('ReportForm', { asset })}
        />
      ))}
    </RowGroup>
  );
}
