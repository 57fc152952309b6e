import type { ReactNode } from 'react';

import { FileStep } from './FileStep';
import { ImportWizard } from './ImportWizard';
import { StackScreen } from '../../components/layout/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { type ImportDraft, useImportDraft, useImportJob } from '../../hooks/queries/assetImports';
import { hasErrorCode } from '../../services/apiError';

export function AssetImportScreen(): ReactNode {
  const draft = useImportDraft();
  return (
    <StackScreen title="Import assets">
      {draft === null && <FileStep />}
      {draft && <DraftBody key={draft.jobId} draft={draft} />}
    </StackScreen>
  );
}

function DraftBody({ draft }: { draft: ImportDraft }): ReactNode {
  const query = useImportJob(draft.jobId);
  if (hasErrorCode(query.error, 'asset_import_not_found')) return <FileStep />;
  return (
    <QueryBoundary query={query}>{(job) => <ImportWizard draft={draft} job={job} />}</QueryBoundary>
  );
}
