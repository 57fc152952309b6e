import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PartRow } from './PartRow';
import { PartSuggestions } from './PartSuggestions';
import { validateTotalCost } from './repairRules';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { MAX_PART_COUNT } from '../../../constants/tickets';
import type { Schemas } from '../../../types/api';
import { filterPartSuggestions, type RepairValues } from '../../../utils/ticketRepair';

interface Props {
  form: UseFormReturn<RepairValues>;
  suggestions: Schemas['PartSuggestion'][];
}

export function PartsField({ form, suggestions }: Props): ReactNode {
  const { control } = form;
  const { fields, append, update, remove } = useFieldArray({
    control,
    name: 'parts',
    rules: { validate: validateTotalCost },
  });
  const parts = useWatch({ control, name: 'parts' });
  const { errors } = useFormState({ control, name: 'parts' });
  const canAddPart = fields.length < MAX_PART_COUNT;

  function addSuggestedPart(suggestion: Schemas['PartSuggestion']): void {
    const part = { ...suggestion, qty: '1' };
    const blankIndex = parts.findIndex(({ name, unitCost }) => name === '' && unitCost === '');
    if (blankIndex === -1) append(part, { shouldFocus: false });
    else update(blankIndex, part);
  }

  return (
    <Field
      label="Parts"
      hint={canAddPart ? undefined : `A repair can have up to ${MAX_PART_COUNT} parts.`}
      error={errors.parts?.root?.message}
    >
      <RowGroup>
        {fields.map((field, index) => (
          <PartRow
            key={field.id}
            form={form}
            index={index}
            initialValues={field}
            values={parts[index]}
            suggestions={filterPartSuggestions(suggestions, parts, parts[index]?.name)}
            onRemove={() => remove(index)}
          />
        ))}
        {canAddPart && (
          <Button
            label="Add part"
            icon="add-circle-outline"
            variant="link"
            onPress={() =>
              append(
                { name: '', qty: '1', unitCost: '' },
                { focusName: `parts.${fields.length}.name` },
              )
            }
            style={styles.addButton}
          />
        )}
      </RowGroup>
      {canAddPart && (
        <PartSuggestions
          title="Used before on this model"
          suggestions={filterPartSuggestions(suggestions, parts)}
          onSelect={addSuggestedPart}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
