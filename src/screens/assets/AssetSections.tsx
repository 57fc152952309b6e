// The newest rows of each of an asset's histories, with a link to the rest.
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AssetEventRow, MaintenanceRecordRow, RepairRow } from './HistoryRows';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ASSET_HISTORY_TITLES, type AssetHistoryType } from '../../constants/assets';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { groupDocumentsByType } from '../../utils/documents';
import { joinDetails } from '../../utils/text';
import { DocumentGroupRow } from '../documents/DocumentGroupRow';
import { formatInterval } from '../maintenance/labels';

const PREVIEW_ROW_COUNT = 3;

interface Props {
  asset: Schemas['AssetDetail'];
}

export function RecordSegments({ asset }: Props): ReactNode {
  const [segment, setSegment] = useState<'repairs' | 'documents'>('repairs');
  return (
    <>
      <SegmentedControl
        options={[
          { value: 'repairs', label: ASSET_HISTORY_TITLES.repairs },
          { value: 'documents', label: ASSET_HISTORY_TITLES.documents, count: asset.documentCount },
        ]}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'repairs' ? <RepairPreview asset={asset} /> : <DocumentPreview asset={asset} />}
    </>
  );
}

function RepairPreview({ asset }: Props): ReactNode {
  return (
    <RowGroup>
      {asset.repairCount === 0 && (
        <ListRow
          leading={<IconTile icon="construct-outline" tone="grey" />}
          title="No repairs yet"
          subtitle="A repair appears here once it is signed off."
        />
      )}
      {asset.repairs.items.slice(0, PREVIEW_ROW_COUNT).map((repair) => (
        <RepairRow key={repair.closedAt} repair={repair} />
      ))}
      {asset.repairCount > PREVIEW_ROW_COUNT && (
        <HistoryLink asset={asset} type="repairs" label="Show all repairs" />
      )}
    </RowGroup>
  );
}

function DocumentPreview({ asset }: Props): ReactNode {
  return (
    <RowGroup>
      {asset.documentCount === 0 && (
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="grey" />}
          title="No documents yet"
          subtitle="Repair administrators upload invoices, contracts and other records."
        />
      )}
      {groupDocumentsByType(asset.documents.items).map((group) => (
        <DocumentGroupRow key={group.label} group={group} />
      ))}
      {asset.documents.nextCursor !== null && (
        <HistoryLink asset={asset} type="documents" label="Show all documents" />
      )}
    </RowGroup>
  );
}

export function MaintenanceSection({ asset }: Props): ReactNode {
  const navigation = useNavigation();
  const { isEquipmentStaff } = useCurrentUser();
  const records = asset.maintenanceRecords.items;
  if (asset.openMaintenanceTasks.length === 0 && records.length === 0) return null;
  return (
    <>
      <SectionHeader title="Maintenance" />
      <RowGroup>
        {asset.openMaintenanceTasks.map((task) => (
          <ListRow
            key={task.id}
            title={`Due ${formatDate(task.dueDate)}`}
            titleVariant="bodyStrong"
            subtitle={joinDetails(formatInterval(task.intervalDays), task.assigneeName)}
            trailing={task.isOverdue && <Badge label="Overdue" tone="amber" />}
            // A clinical department can read only finished tasks.
            onPress={
              isEquipmentStaff
                ? () => navigation.navigate('MaintenanceTask', { taskId: task.id })
                : undefined
            }
          />
        ))}
        {records.slice(0, PREVIEW_ROW_COUNT).map((record) => (
          <MaintenanceRecordRow key={record.id} record={record} />
        ))}
        {records.length > PREVIEW_ROW_COUNT && (
          <HistoryLink asset={asset} type="maintenance" label="Show all checklists" />
        )}
      </RowGroup>
    </>
  );
}

export function ChangeHistorySection({ asset }: Props): ReactNode {
  const events = asset.events.items;
  return (
    <>
      <SectionHeader title={ASSET_HISTORY_TITLES.events} />
      <RowGroup>
        {events.slice(0, PREVIEW_ROW_COUNT).map((event) => (
          <AssetEventRow key={event.id} event={event} />
        ))}
        {events.length > PREVIEW_ROW_COUNT && (
          <HistoryLink asset={asset} type="events" label="Show all changes" />
        )}
      </RowGroup>
    </>
  );
}

interface HistoryLinkProps extends Props {
  type: AssetHistoryType;
  label: string;
}

function HistoryLink({ asset, type, label }: HistoryLinkProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      variant="link"
      size="small"
      onPress={() => navigation.navigate('AssetHistory', { asset, type })}
    />
  );
}
