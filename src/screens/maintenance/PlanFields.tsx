import { type ReactNode, useState } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { ChecklistEditor } from './ChecklistEditor';
import { UNASSIGNED_LABEL } from './labels';
import { type PlanValues, validateIntervalDays } from './planValues';
import { ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { EngineerPicker } from '../shared/EngineerPicker';

const INTERVAL_PRESETS = [
  { value: '30', label: 'Monthly' },
  { value: '90', label: 'Quarterly' },
  { value: '180', label: 'Half-yearly' },
  { value: '365', label: 'Yearly' },
];

const UNASSIGNED_OPTION = {
  leading: <IconTile icon="people-outline" tone="grey" isRound />,
  title: UNASSIGNED_LABEL,
  subtitle: 'Every engineer sees the task',
};

interface Props {
  form: UseFormReturn<PlanValues>;
  dueDateLabel: string;
}

export function PlanFields({ form, dueDateLabel }: Props): ReactNode {
  const { control, setValue } = form;
  const [intervalDays, assigneeId, assigneeName] = useWatch({
    control,
    name: ['intervalDays', 'assigneeId', 'assigneeName'],
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editOptions = { shouldDirty: true, shouldValidate: true };

  return (
    <>
      <TextField
        control={control}
        name="intervalDays"
        label="Days between tasks"
        rules={{ validate: validateIntervalDays }}
        inputMode="numeric"
        returnKeyType="done"
      />
      <ChipGroup
        options={INTERVAL_PRESETS}
        value={intervalDays}
        onChange={(value) => setValue('intervalDays', value, editOptions)}
      />
      <Controller
        control={control}
        name="nextDue"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <DateField
            ref={ref}
            label={dueDateLabel}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field: { ref }, fieldState: { error } }) => (
          <SelectField
            ref={ref}
            label="Engineer"
            text={assigneeName ?? UNASSIGNED_LABEL}
            error={error?.message}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      />
      <ChecklistEditor control={control} />
      <DiscardGuard control={control} />
      {isPickerOpen && (
        <EngineerPicker
          selectedId={assigneeId ?? undefined}
          nullOption={UNASSIGNED_OPTION}
          onSelect={(engineer) => {
            setValue('assigneeName', engineer?.name ?? null);
            setValue('assigneeId', engineer?.id ?? null, editOptions);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
