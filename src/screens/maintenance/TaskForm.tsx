import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CheckRow } from './CheckRow';
import { listChecks, type ResultsByKey } from './checks';
import { TaskHeading } from './TaskHeading';
import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useCloseMaintenanceTask } from '../../hooks/queries/maintenanceTasks';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { describeError } from '../../utils/errors';
import { formatCount } from '../../utils/text';

type Task = Schemas['PmTask'];

interface TaskValues {
  resultsByKey: ResultsByKey;
  note: string;
}

/** The checklist of an open task. It can be filled in offline, and is kept as a draft. */
export function TaskForm({ task }: { task: Task }): ReactNode {
  const { form, isRestoring, discardDraft } = useDraftForm<TaskValues>(`pm-task:${task.id}`, {
    resultsByKey: {},
    note: '',
  });
  return !isRestoring && <RestoredTaskForm task={task} form={form} discardDraft={discardDraft} />;
}

interface RestoredProps {
  task: Task;
  form: UseFormReturn<TaskValues>;
  discardDraft: () => Promise<void>;
}

function RestoredTaskForm({ task, form, discardDraft }: RestoredProps): ReactNode {
  const navigation = useNavigation();
  const toast = useToast();
  const closeTask = useCloseMaintenanceTask(task.id);
  const { field } = useController({ control: form.control, name: 'resultsByKey' });
  const checks = listChecks(task.checklist, field.value);
  const results = checks.flatMap((check) => check.isPassed ?? []);
  const remainingCount = checks.length - results.length;
  const hasFailure = results.includes(false);

  function markCheck(key: string, isPassed: boolean): void {
    field.onChange({ ...field.value, [key]: isPassed });
    form.clearErrors('note');
  }

  // After this error the finished task replaces the form, and with it the form's error notice.
  function reportClosedTask(error: Error): void {
    if (hasErrorCode(error, 'pm_task_closed')) toast.showError(describeError(error));
  }

  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ note }) => {
    const closedTask = await closeTask.mutateAsync(
      { checklist: task.checklist, results, note },
      { onError: reportClosedTask },
    );
    toast.showSuccess(describeClosure(closedTask));
    // After a failed check the screen stays open, to offer the reported repair.
    if (!closedTask.ticketId && navigation.isFocused()) navigation.goBack();
    await discardDraft();
  });

  return (
    <ScrollBody
      footer={
        <SubmitBar
          primary={{
            label:
              remainingCount > 0 ? `${formatCount(remainingCount, 'check')} left` : 'Close task',
            isDisabled: remainingCount > 0,
            isBusy: isSubmitting,
            onPress: submit,
          }}
          error={error}
        />
      }
    >
      <TaskHeading task={task} />
      <View style={styles.progress}>
        <DetailRow label="Checklist" value={`${results.length} of ${checks.length}`} />
        <ProgressBar fraction={results.length / checks.length} />
      </View>
      <RowGroup>
        {checks.map((check) => (
          <CheckRow
            key={check.key}
            check={check}
            onChange={(isPassed) => markCheck(check.key, isPassed)}
          />
        ))}
      </RowGroup>
      <TextField
        control={form.control}
        name="note"
        label="Note · needed when a check fails"
        rules={{ validate: (note) => !hasFailure || note.trim() !== '' || 'Say what was wrong.' }}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {hasFailure && (
        <Notice icon="construct-outline" message="Closing this task reports a repair." />
      )}
    </ScrollBody>
  );
}

function describeClosure({ ticketNumber, nextDue }: Task): string {
  if (ticketNumber) return `Task closed. The fault is on ticket #${ticketNumber}.`;
  return nextDue ? `Task closed. Next due ${formatDate(nextDue)}.` : 'Task closed.';
}

const styles = StyleSheet.create({ progress: { gap: spacing.tiny } });
