import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { FAULT_CATEGORY_LABELS, REPAIR_OUTCOME_LABELS } from '../../constants/tickets';
import { useMoneyFormat } from '../../hooks/useHospital';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import { describeAssetChanges } from '../../utils/assetEvents';
import { formatDate, formatInstant } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { getResultBadge } from '../maintenance/labels';

const EVENT_TITLES: Record<Schemas['AssetEvent']['type'], string> = {
  created: 'Added to the inventory',
  edited: 'Details edited',
  status_changed: 'Status changed',
  transferred: 'Transferred',
  document_added: 'Document added',
  document_removed: 'Document removed',
};

export const RepairRow = memo(function RepairRow({
  repair,
}: {
  repair: Schemas['AssetRepair'];
}): ReactNode {
  const navigation = useNavigation();
  const { formatAmount } = useMoneyFormat();
  const { ticketId, faultCategory, repairOutcome } = repair;
  return (
    <ListRow
      title={repair.workDone}
      // Without a ticket to open, this row is the only place to read the text.
      maxTitleLineCount={ticketId ? 2 : undefined}
      titleVariant="bodyStrong"
      subtitle={joinDetails(
        formatDate(repair.closedAt),
        faultCategory && FAULT_CATEGORY_LABELS[faultCategory],
        repairOutcome && repairOutcome !== 'fixed' && REPAIR_OUTCOME_LABELS[repairOutcome],
        ticketId === null && 'Previous department',
      )}
      trailing={<Text variant="bodyStrong">{formatAmount(repair.totalCost)}</Text>}
      onPress={ticketId ? () => navigation.navigate('TicketDetail', { ticketId }) : undefined}
    />
  );
});

export const MaintenanceRecordRow = memo(function MaintenanceRecordRow({
  record,
}: {
  record: Schemas['AssetMaintenanceRecord'];
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={`Done ${formatDate(record.doneAt)}`}
      titleVariant="bodyStrong"
      subtitle={joinDetails(formatCount(record.results.length, 'check'), record.doneByName)}
      trailing={<Badge {...getResultBadge(record.results)} />}
      onPress={() => navigation.navigate('MaintenanceTask', { taskId: record.id })}
    />
  );
});

export const AssetEventRow = memo(function AssetEventRow({
  event,
}: {
  event: Schemas['AssetEvent'];
}): ReactNode {
  const { formatAmount } = useMoneyFormat();
  const now = useNow();
  return (
    <View accessible style={styles.event}>
      <Text variant="bodyStrong">{EVENT_TITLES[event.type]}</Text>
      {describeAssetChanges(event, formatAmount).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <Text variant="caption">{joinDetails(event.actorName, formatInstant(event.at, now))}</Text>
    </View>
  );
});

const styles = StyleSheet.create({ event: { gap: 2, paddingVertical: spacing.gap } });
