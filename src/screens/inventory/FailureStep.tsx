import type { ReactNode } from 'react';

import { FileCard } from './FileCard';
import { describeJobError } from './importMessages';
import { buildDryRun, type EditableStepProps } from './importSteps';
import { StartJobBar } from './StartJobBar';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { useDiscardImportDraft } from '../../hooks/queries/assetImports';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function FailureStep({ draft, job, onEdit }: EditableStepProps): ReactNode {
  const discardDraft = useDiscardImportDraft();
  const message = describeJobError(job);
  // An import follows a dry run that accepted the file, so the file is not why it failed.
  const isRetryable =
    !job.dryRun || job.errorCode === 'interrupted' || job.errorCode === 'internal_error';
  useAnnouncement(message);

  return (
    <ScrollBody
      footer={
        isRetryable ? (
          <StartJobBar label="Check the file again" getRequest={() => buildDryRun(draft)} />
        ) : (
          <Button label="Choose another file" onPress={discardDraft} />
        )
      }
    >
      <FileCard draft={draft} job={job} onEdit={onEdit} />
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Nothing was imported"
        message={message}
      />
    </ScrollBody>
  );
}
