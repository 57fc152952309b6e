import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PartSuggestions } from './PartSuggestions';
import { validateQuantity } from './repairRules';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/layout/Row';
import { PartSummary } from '../../../components/tickets/PartSummary';
import { Touchable } from '../../../components/Touchable';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import type { Schemas } from '../../../types/api';
import { AMOUNT_RULE, requireText } from '../../../utils/formRules';
import { parsePart, type PartValues, type RepairValues } from '../../../utils/ticketRepair';

const MAX_QUANTITY_DIGITS = 5;

interface Props {
  form: UseFormReturn<RepairValues>;
  index: number;
  initialValues: PartValues;
  /** Watched values, which lag one render behind an added or replaced row. */
  values: PartValues | undefined;
  /** The suggestions that match the typed name. */
  suggestions: Schemas['PartSuggestion'][];
  onRemove: () => void;
}

/** A part as one line, which opens into its fields. An invalid part always shows its fields. */
export function PartRow({
  form,
  index,
  initialValues,
  values = initialValues,
  suggestions,
  onRemove,
}: Props): ReactNode {
  const part = parsePart(values);
  const [isEditing, setIsEditing] = useState(parsePart(initialValues) === null);
  const path = `parts.${index}` as const;

  if (part && !isEditing) {
    return (
      <Touchable
        accessibilityHint="Edits this part"
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <PartSummary part={part} />
      </Touchable>
    );
  }

  function applySuggestion({ name, unitCost }: Schemas['PartSuggestion']): void {
    form.setValue(`${path}.name`, name, { shouldValidate: true });
    form.setValue(`${path}.unitCost`, unitCost, { shouldValidate: true });
  }

  async function finishEditing(): Promise<void> {
    const isValid = await form.trigger([`${path}.name`, `${path}.unitCost`, `${path}.qty`]);
    if (isValid) setIsEditing(false);
  }

  return (
    <View style={styles.row}>
      <TextField
        control={form.control}
        name={`${path}.name`}
        label="Part name"
        rules={requireText('Enter the part’s name.')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(`${path}.unitCost`)}
      />
      {values.name.trim() !== '' && (
        <PartSuggestions suggestions={suggestions} onSelect={applySuggestion} />
      )}
      <Row align="flex-start" gap="gap">
        <View style={styles.column}>
          <TextField
            control={form.control}
            name={`${path}.unitCost`}
            label="Unit cost"
            rules={AMOUNT_RULE}
            inputMode="decimal"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(`${path}.qty`)}
          />
        </View>
        <View style={styles.column}>
          <TextField
            control={form.control}
            name={`${path}.qty`}
            label="Quantity"
            rules={{ validate: validateQuantity }}
            inputMode="numeric"
            maxLength={MAX_QUANTITY_DIGITS}
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={finishEditing}
          />
        </View>
      </Row>
      <Row justify="space-between" isWrapping style={styles.buttons}>
        <Button label="Remove part" variant="dangerSecondary" size="small" onPress={onRemove} />
        <Button label="Done" variant="secondary" size="small" onPress={finishEditing} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.small, paddingVertical: spacing.gap },
  column: { flex: 1 },
  buttons: { marginTop: spacing.tiny },
});
