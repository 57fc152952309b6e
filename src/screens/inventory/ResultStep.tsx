import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { ImportCounts, RowErrors } from './ImportReport';
import type { StepProps } from './importSteps';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useImportCompletion } from '../../hooks/queries/assetImports';
import { useAdapters } from '../../hooks/useAdapters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/text';

export function ResultStep({ job }: StepProps): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const title = `${formatCount(job.createdCount + job.updatedCount, 'asset')} imported`;
  const hasNewAssets = job.createdCount > 0;
  useImportCompletion();
  useAnnouncement(title);
  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  const printLabelsAction = {
    label: 'Print labels',
    onPress: () => navigation.navigate('Labels', { filter: {}, description: 'All assets' }),
  };
  const viewAssetsAction = {
    label: 'View assets',
    needsConnection: false,
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assets' })),
  };

  return (
    <ScrollBody
      footer={
        hasNewAssets ? (
          <ActionBar primary={printLabelsAction} secondary={viewAssetsAction} />
        ) : (
          <ActionBar primary={viewAssetsAction} />
        )
      }
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="green"
        title={title}
        message={
          hasNewAssets
            ? 'Put a label on each new asset, so that staff can report a fault by scanning it.'
            : 'Each asset’s change history shows what was updated.'
        }
      />
      <ImportCounts job={job} />
      {job.sheetNames.length > 1 && (
        <Notice
          tone="blue"
          message={`Only the sheet “${job.sheetName}” was imported. For another sheet, import the file again.`}
        />
      )}
      {job.invalidRowCount > 0 && (
        <>
          <SectionHeader title={`${formatCount(job.invalidRowCount, 'row')} skipped`} />
          <RowErrors job={job} />
        </>
      )}
    </ScrollBody>
  );
}
