import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { FileCard } from './FileCard';
import type { StepProps } from './importSteps';
import { Card } from '../../components/Card';
import { ItemHeading } from '../../components/ItemHeading';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { ImportJob } from '../../hooks/queries/assetImports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { formatPercent } from '../../utils/text';

export function ProgressStep({ draft, job }: StepProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const fraction = getProgressFraction(job);
  return (
    <ScrollBody>
      <FileCard draft={draft} job={job} />
      <Card>
        <ItemHeading
          title={job.dryRun ? 'Checking the file' : 'Importing'}
          titleVariant="title"
          subtitle={
            job.status === 'queued' ? 'Waiting for the server' : `${formatPercent(fraction)} done`
          }
          trailing={isOnline && <ActivityIndicator aria-hidden color={colors.blue} />}
        />
        <ProgressBar fraction={fraction} />
      </Card>
      {isOnline ? (
        <Notice tone="blue" message="You can leave this screen and come back for the result." />
      ) : (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline. The server carries on, and the result shows when you reconnect."
        />
      )}
    </ScrollBody>
  );
}

/** An import reads every row and then saves it. A dry run only reads. */
function getProgressFraction(job: ImportJob): number {
  if (!job.totalRowCount) return 0;
  const passCount = job.dryRun ? 1 : 2;
  return (job.processedRowCount + job.savedRowCount) / (job.totalRowCount * passCount);
}
