import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LaborHoursField } from './LaborHoursField';
import { NewerRecordNotice } from './NewerRecordNotice';
import { PartsField } from './PartsField';
import { requireUnlessDraft } from './repairRules';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { Text } from '../../../components/Text';
import { ReturnNotice } from '../../../components/tickets/ReturnNotice';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { FAULT_CATEGORY_LABELS, REPAIR_OUTCOME_LABELS } from '../../../constants/tickets';
import type { Schemas } from '../../../types/api';
import { listOptions } from '../../../utils/options';
import { joinDetails } from '../../../utils/text';
import type { RepairValues } from '../../../utils/ticketRepair';
import { formatTicketReference } from '../../../utils/ticketText';

const CATEGORY_OPTIONS = listOptions(FAULT_CATEGORY_LABELS);
const OUTCOME_OPTIONS = listOptions(REPAIR_OUTCOME_LABELS);
const BEYOND_REPAIR_HINT =
  'The department is told not to use it. After sign-off it goes to scrap approval.';

interface Props {
  form: UseFormReturn<RepairValues>;
  ticket: Schemas['Ticket'];
  suggestedHours: string;
  /** Set once the record is saved and only its photos remain to be sent. */
  isReadOnly: boolean;
}

export function RepairFields({ form, ticket, suggestedHours, isReadOnly }: Props): ReactNode {
  const { control } = form;
  return (
    <View style={[styles.fields, isReadOnly && styles.readOnly]}>
      <Text variant="caption" style={styles.reference}>
        {joinDetails(ticket.assetName, formatTicketReference(ticket))}
      </Text>
      <ReturnNotice ticket={ticket} />
      <NewerRecordNotice form={form} ticket={ticket} />
      <Controller
        control={control}
        name="faultCategory"
        rules={{ validate: requireUnlessDraft('Choose a fault category.') }}
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <Field ref={ref} label="Fault category" error={error?.message}>
            <ChipGroup isWrapping options={CATEGORY_OPTIONS} value={value} onChange={onChange} />
          </Field>
        )}
      />
      <TextField
        control={control}
        name="workDone"
        label="Work done"
        placeholder="What you did, and how you tested it"
        rules={{ validate: requireUnlessDraft('Describe the work you did.') }}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <PartsField form={form} suggestions={ticket.partSuggestions} />
      <LaborHoursField
        control={control}
        suggestedHours={suggestedHours}
        workStartedAt={ticket.workStartedAt}
      />
      <Controller
        control={control}
        name="repairOutcome"
        render={({ field: { value, onChange } }) => (
          <Field label="Outcome" hint={value === 'beyond_repair' ? BEYOND_REPAIR_HINT : undefined}>
            <ChipGroup isWrapping options={OUTCOME_OPTIONS} value={value} onChange={onChange} />
          </Field>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gap },
  readOnly: { opacity: 0.6, pointerEvents: 'none' },
  reference: { paddingHorizontal: 2 },
});
