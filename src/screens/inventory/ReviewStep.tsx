import { type ReactNode, useState } from 'react';

import { FileCard } from './FileCard';
import { ImportCounts, PreviewRows, RowErrors } from './ImportReport';
import type { EditableStepProps } from './importSteps';
import { StartJobBar } from './StartJobBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ChoiceRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/text';

export function ReviewStep({ draft, job, onEdit }: EditableStepProps): ReactNode {
  const hasInvalidRows = job.invalidRowCount > 0;
  const changeCount = job.createdCount + job.updatedCount;
  const [skipInvalidRows, setSkipInvalidRows] = useState(false);
  const [segment, setSegment] = useState(hasInvalidRows ? 'errors' : 'preview');
  useAnnouncement('The file has been checked.');

  return (
    <ScrollBody
      footer={
        <>
          {hasInvalidRows && changeCount > 0 && (
            <ChoiceRow
              role="checkbox"
              title={`Skip ${formatCount(job.invalidRowCount, 'row')} with problems`}
              subtitle="Or correct the file and choose it again"
              isChecked={skipInvalidRows}
              onPress={() => setSkipInvalidRows(!skipInvalidRows)}
            />
          )}
          <StartJobBar
            label={
              changeCount > 0 ? `Import ${formatCount(changeCount, 'asset')}` : 'Nothing to import'
            }
            isDisabled={changeCount === 0 || (hasInvalidRows && !skipInvalidRows)}
            getRequest={() => ({
              ...draft,
              options: { ...draft.options, skipInvalidRows, dryRun: false },
            })}
          />
        </>
      }
    >
      <FileCard draft={draft} job={job} onEdit={onEdit} />
      <ImportCounts job={job} />
      {hasInvalidRows ? (
        <SegmentedControl
          options={[
            { value: 'errors', label: 'Problems', count: job.rowErrorCount },
            { value: 'preview', label: 'Preview' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      ) : (
        <SectionHeader title="Preview · nothing is saved yet" />
      )}
      {segment === 'errors' ? <RowErrors job={job} /> : <PreviewRows job={job} />}
    </ScrollBody>
  );
}
