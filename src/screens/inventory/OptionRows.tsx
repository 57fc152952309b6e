// The rows of the file card that show how the file is read, and change it.
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { listAnswers } from './importQuestions';
import type { EditableStepProps, StepProps } from './importSteps';
import { DividedRows } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { useIsImportJobStarting, useStartImportJob } from '../../hooks/queries/assetImports';
import { useToast } from '../../hooks/useToast';
import { describeError } from '../../utils/errors';
import { formatCount, joinDetails } from '../../utils/text';

/** Starts as one row, which leaves room for the preview on a small phone. */
export function AnswerRows({ draft, job, onEdit }: EditableStepProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const answers = listAnswers(draft.options);
  const columnRatio = `${job.columns.filter(({ field }) => field).length} of ${job.columns.length}`;
  const hasColumns = job.columns.length > 0;

  if (hasColumns && answers.length > 0 && !isExpanded) {
    return (
      <ListRow
        title={joinDetails(`${columnRatio} columns`, formatCount(answers.length, 'answer'))}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <DividedRows>
      {hasColumns && (
        <OptionRow label="Columns" text={`${columnRatio} used`} onPress={() => onEdit('columns')} />
      )}
      {answers.map(({ name, label, text }) => (
        <OptionRow key={name} label={label} text={text} onPress={() => onEdit(name)} />
      ))}
    </DividedRows>
  );
}

export function WorksheetRow({ draft, job }: StepProps): ReactNode {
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

interface OptionRowProps {
  label: string;
  text: string;
  onPress: () => void;
}

function OptionRow({ label, text, onPress }: OptionRowProps): ReactNode {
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

const styles = StyleSheet.create({ value: { maxWidth: '55%', textAlign: 'right' } });
