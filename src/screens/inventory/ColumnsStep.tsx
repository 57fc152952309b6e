import { type ReactNode, useState } from 'react';

import { FileCard } from './FileCard';
import { buildDryRun, type StepProps } from './importSteps';
import { StartJobBar } from './StartJobBar';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { ASSET_FIELD_LABELS } from '../../constants/assets';
import type { ImportField } from '../../hooks/queries/assetImports';
import type { Schemas } from '../../types/api';
import { listOptions } from '../../utils/options';
import { joinDetails } from '../../utils/text';

type Column = Schemas['ImportColumn'];

const REQUIRED_FIELDS: ImportField[] = ['assetNo', 'name', 'department'];
const IGNORED_LABEL = 'Not used';
const FIELD_OPTIONS = [{ value: null, label: IGNORED_LABEL }, ...listOptions(ASSET_FIELD_LABELS)];

export function ColumnsStep({ draft, job }: StepProps): ReactNode {
  const [columns, setColumns] = useState(job.columns);
  const [selectedColumn, setSelectedColumn] = useState<Column | null>(null);
  const columnMapping = Object.fromEntries(columns.map(({ name, field }) => [name, field]));
  const missingLabels = REQUIRED_FIELDS.filter(
    (field) => !columns.some((column) => column.field === field),
  ).map((field) => ASSET_FIELD_LABELS[field]);

  return (
    <ScrollBody
      footer={
        <>
          {missingLabels.length > 0 && (
            <Notice message={`Still needed: ${missingLabels.join(', ')}`} />
          )}
          <StartJobBar
            label="Continue"
            isDisabled={missingLabels.length > 0}
            getRequest={() => buildDryRun(draft, { columnMapping })}
          />
        </>
      }
    >
      <FileCard draft={draft} job={job} />
      <SectionHeader title="What is in each column?" />
      <RowGroup>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={column.name}
            subtitle={joinDetails(...column.sampleValues) || 'Empty'}
            trailing={
              column.field ? (
                <Badge label={ASSET_FIELD_LABELS[column.field]} tone="blue" />
              ) : (
                <Badge label={IGNORED_LABEL} tone="grey" />
              )
            }
            onPress={() => setSelectedColumn(column)}
          />
        ))}
      </RowGroup>
      {selectedColumn && (
        <OptionSheet<ImportField | null>
          title={`What is in “${selectedColumn.name}”?`}
          options={FIELD_OPTIONS}
          value={selectedColumn.field}
          onSelect={({ value }) => setColumns(assignField(columns, selectedColumn.index, value))}
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </ScrollBody>
  );
}

/** A field has one column, so the column that had `field` becomes unused. */
function assignField(columns: Column[], columnIndex: number, field: ImportField | null): Column[] {
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field };
    return column.field === field ? { ...column, field: null } : column;
  });
}
