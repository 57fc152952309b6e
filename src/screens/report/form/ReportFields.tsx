import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import {
  appendPhrase,
  FAULT_PHRASES,
  MAX_DESCRIPTION_LENGTH,
  validateDescription,
} from './faultDescription';
import { UrgencyField } from './UrgencyField';
import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/forms/TextField';
import { PhotoField } from '../../../components/photos/PhotoField';
import type { ReportDraft } from '../../../services/reportDrafts';
import type { UploadStatusById } from '../../../types/photos';
import { MAX_EXTENSION_LENGTH } from '../../../utils/formRules';

interface Props {
  form: UseFormReturn<ReportDraft>;
  uploadStatusById: UploadStatusById;
  /** True once an edit could no longer reach the ticket. Photos can still be changed. */
  isLocked: boolean;
}

export function ReportFields({ form, uploadStatusById, isLocked }: Props): ReactNode {
  function addPhrase(phrase: string): void {
    if (isLocked) return;
    const description = appendPhrase(form.getValues('description'), phrase);
    form.setValue('description', description, { shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="description"
        label="What is wrong?"
        placeholder="Describe the fault, or tap a phrase below"
        rules={{ validate: validateDescription }}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
        readOnly={isLocked}
      />
      <ChipRow>
        {FAULT_PHRASES.map((phrase) => (
          <Chip key={phrase} label={phrase} onPress={() => addPhrase(phrase)} />
        ))}
      </ChipRow>
      <Controller
        control={form.control}
        name="urgency"
        render={({ field }) => (
          <UrgencyField value={field.value} isDisabled={isLocked} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            label="Photos"
            hint="Keep patients and their details out of photos."
            photos={field.value}
            statusById={uploadStatusById}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={form.control}
        name="contactExtension"
        label="Contact extension"
        placeholder="Where the engineer can call you"
        keyboardType="phone-pad"
        returnKeyType="done"
        maxLength={MAX_EXTENSION_LENGTH}
        readOnly={isLocked}
      />
    </>
  );
}
