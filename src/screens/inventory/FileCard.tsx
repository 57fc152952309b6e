import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listAnswers } from './importQuestions';
import type { EditableStep, StepProps } from './importSteps';
import { AnswerRows, WorksheetRow } from './OptionRows';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../constants/theme';
import {
  isJobFinished,
  useDiscardImportDraft,
  useIsImportJobStarting,
} from '../../hooks/queries/assetImports';
import { formatCount } from '../../utils/text';

interface Props extends StepProps {
  /** Adds rows that reopen the columns and each answered question. */
  onEdit?: (step: EditableStep) => void;
}

/** The chosen file, and how it is being read. */
export function FileCard({ draft, job, onEdit }: Props): ReactNode {
  const discardDraft = useDiscardImportDraft();
  const isStarting = useIsImportJobStarting();
  const canDiscard = !isStarting && (job.dryRun || isJobFinished(job));
  const isEditable = job.columns.length > 0 || listAnswers(draft.options).length > 0;

  return (
    <RowGroup>
      <Row gap="gap" style={styles.file}>
        <IconTile icon="document-text-outline" tone="green" />
        <View style={styles.fileName}>
          <Text variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {draft.file.name}
          </Text>
          {job.totalRowCount !== null && (
            <Text variant="caption">{formatCount(job.totalRowCount, 'row')}</Text>
          )}
        </View>
        {canDiscard && <TextLink label="Change" onPress={discardDraft} />}
      </Row>
      {job.sheetNames.length > 1 && isJobFinished(job) && <WorksheetRow draft={draft} job={job} />}
      {onEdit && isEditable && <AnswerRows draft={draft} job={job} onEdit={onEdit} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  file: { paddingVertical: spacing.gap },
  fileName: { flex: 1 },
});
