import { type ReactNode, useState } from 'react';

import { describeFileError } from './importMessages';
import { StartJobBar } from './StartJobBar';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import type { ImportRequest } from '../../hooks/queries/assetImports';
import { useAdapters } from '../../hooks/useAdapters';

export function FileStep(): ReactNode {
  const { files } = useAdapters();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile(): Promise<ImportRequest | null> {
    try {
      const file = await files.pickFile();
      const fileError = file && describeFileError(file);
      setErrorMessage(fileError);
      return file && !fileError ? { file, options: { dryRun: true } } : null;
    } catch {
      setErrorMessage('Couldn’t open that file. Save it to this phone and try again.');
      return null;
    }
  }

  return (
    <ScrollBody
      footer={
        <>
          {errorMessage && <Notice tone="red" message={errorMessage} />}
          <StartJobBar label="Choose a file" busyLabel="Sending the file" getRequest={pickFile} />
        </>
      }
    >
      <EmptyState
        icon="cloud-upload-outline"
        title="Bring in your inventory"
        message="An Excel or CSV file with one asset per row, up to 20 MB and 200,000 rows."
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="grid-outline" />}
          title="Three columns are enough"
          subtitle="Asset number, name and department, under any headings"
        />
        <ListRow
          leading={<IconTile icon="eye-outline" tone="violet" />}
          title="You check it first"
          subtitle="Nothing is saved until you confirm the preview"
        />
        <ListRow
          leading={<IconTile icon="sync-outline" tone="teal" />}
          title="Safe to import again"
          subtitle="Known asset numbers are updated, never duplicated"
        />
      </RowGroup>
    </ScrollBody>
  );
}
