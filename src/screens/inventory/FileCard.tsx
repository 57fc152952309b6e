import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUESTIONS } from './importQuestions';
import type { EditableStep, StepProps } from './importSteps';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../constants/theme';
import {
  isJobFinished,
  useDiscardImportDraft,
  useIsImportJobStarting,
  useStartImportJob,
} from '../../hooks/queries/assetImports';
import { useToast } from '../../hooks/useToast';
import { describeError } from '../../utils/errors';
import { listOptions } from '../../utils/options';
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
  const mappedColumnCount = job.columns.filter((column) => column.field).length;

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
      {onEdit && job.columns.length > 0 && (
        <OptionRow
          label="Columns"
          text={`${mappedColumnCount} of ${job.columns.length} used`}
          onPress={() => onEdit('columns')}
        />
      )}
      {onEdit &&
        listOptions(QUESTIONS).map(({ value: name, label }) => {
          const answer = QUESTIONS[name].answers.find(({ value }) => value === draft.options[name]);
          return (
            answer && (
              <OptionRow
                key={name}
                label={label}
                text={answer.label}
                onPress={() => onEdit(name)}
              />
            )
          );
        })}
    </RowGroup>
  );
}

function WorksheetRow({ draft, job }: StepProps): ReactNode {
  const toast = useToast();
  const startJob = useStartImportJob();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The columns and answers of one worksheet do not apply to another, so the options are reset.
  function selectWorksheet(sheetName: string): void {
    if (sheetName === job.sheetName) return;
    startJob.mutate(
      { ...draft, options: { sheetName, dryRun: true } },
      { onError: (error) => toast.showError(describeError(error)) },
    );
  }

  return (
    <>
      <OptionRow
        label="Sheet"
        text={job.sheetName ?? 'Choose'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Sheet to import"
          options={job.sheetNames.map((name) => ({ value: name, label: name }))}
          value={job.sheetName}
          onSelect={({ value }) => selectWorksheet(value)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function OptionRow({
  label,
  text,
  onPress,
}: {
  label: string;
  text: string;
  onPress: () => void;
}): ReactNode {
  const isStarting = useIsImportJobStarting();
  return (
    <ListRow
      title={label}
      trailing={
        <Text variant="bodyStrong" style={styles.value}>
          {text}
        </Text>
      }
      onPress={isStarting ? undefined : onPress}
    />
  );
}

const styles = StyleSheet.create({
  file: { paddingVertical: spacing.gap },
  fileName: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
