// What a job found in the file: its counts, a preview and its row errors.
import type { ReactNode } from 'react';

import { describeRowError } from './importMessages';
import { AssetIcon } from '../../components/AssetIcon';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ItemHeading } from '../../components/ItemHeading';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { ASSET_STATUSES } from '../../constants/assets';
import type { ImportJob } from '../../hooks/queries/assetImports';
import { useMoneyFormat } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';

type PreviewRow = Schemas['ImportPreviewRow'];

const ROW_ACTIONS: Record<PreviewRow['action'], BadgeProps> = {
  create: { label: 'New', tone: 'green' },
  update: { label: 'Updated', tone: 'blue' },
  unchanged: { label: 'Same', tone: 'grey' },
};

export function ImportCounts({ job }: { job: ImportJob }): ReactNode {
  return (
    <>
      <StatTiles
        tiles={[
          { label: ROW_ACTIONS.create.label, value: job.createdCount.toLocaleString() },
          { label: ROW_ACTIONS.update.label, value: job.updatedCount.toLocaleString() },
          { label: ROW_ACTIONS.unchanged.label, value: job.unchangedCount.toLocaleString() },
        ]}
      />
      {job.ignoredChangeCount > 0 && (
        <Notice
          message={`The file gives ${formatCount(job.ignoredChangeCount, 'existing asset')} another status or department. An import never changes those.`}
        />
      )}
    </>
  );
}

export function RowErrors({ job }: { job: ImportJob }): ReactNode {
  return (
    <>
      <RowGroup>
        {job.rowErrors.map((error) => (
          <ListRow
            key={`${error.rowNumber}:${error.field}`}
            leading={<Icon name="alert-circle" color="red" />}
            title={joinDetails(`Row ${error.rowNumber}`, error.column)}
            titleVariant="bodyStrong"
            subtitle={describeRowError(error)}
          />
        ))}
      </RowGroup>
      <OmittedCount count={job.rowErrorCount - job.rowErrors.length} noun="problem" />
    </>
  );
}

export function PreviewRows({ job }: { job: ImportJob }): ReactNode {
  const validRowCount = job.createdCount + job.updatedCount + job.unchangedCount;
  if (validRowCount === 0)
    return <Notice message="Every row has a problem, so there is nothing to preview." />;
  return (
    <>
      {job.previewRows.map((row) => (
        <PreviewCard key={row.rowNumber} row={row} />
      ))}
      <OmittedCount count={validRowCount - job.previewRows.length} noun="asset" />
    </>
  );
}

function PreviewCard({ row }: { row: PreviewRow }): ReactNode {
  const { formatAmount } = useMoneyFormat();
  return (
    <Card>
      <ItemHeading
        leading={<AssetIcon category={row.assetCategory} />}
        title={row.name}
        subtitle={joinDetails(row.assetNo, row.departmentName, row.location)}
        trailing={<Badge {...ROW_ACTIONS[row.action]} />}
      />
      <Text variant="caption">
        {joinDetails(
          ASSET_STATUSES[row.status].label,
          row.isHighRisk && 'High risk',
          row.manufacturer,
          row.model,
          row.serialNo && `Serial ${row.serialNo}`,
          row.barcode && `Barcode ${row.barcode}`,
          row.purchaseDate && `Bought ${formatDate(row.purchaseDate)}`,
          row.price && formatAmount(row.price),
          row.warrantyEnd && `Warranty until ${formatDate(row.warrantyEnd)}`,
        )}
      </Text>
    </Card>
  );
}

function OmittedCount({ count, noun }: { count: number; noun: string }): ReactNode {
  return count > 0 && <Text variant="caption">And {formatCount(count, `more ${noun}`)}.</Text>;
}
