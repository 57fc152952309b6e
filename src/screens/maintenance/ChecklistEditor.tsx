import { type ReactNode, useRef, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';

import { MAX_CHECK_COUNT, type PlanValues, validateChecklist } from './planValues';
import { Button } from '../../components/Button';
import { Field } from '../../components/forms/Field';
import { InputFrame } from '../../components/forms/InputFrame';
import { TextInput } from '../../components/forms/TextInput';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { sizes, spacing } from '../../constants/theme';

export function ChecklistEditor({ control }: { control: Control<PlanValues> }): ReactNode {
  const {
    field: { ref, value: checklist, onChange },
    fieldState: { error },
  } = useController({ control, name: 'checklist', rules: { validate: validateChecklist } });
  const inputRefs = useRef<(NativeTextInput | null)[]>([]);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const isFull = checklist.length >= MAX_CHECK_COUNT;
  const hasSeveralChecks = checklist.length > 1;

  function appendCheck(): void {
    onChange([...checklist, '']);
  }

  function focusNextCheck(index: number): void {
    if (index < checklist.length - 1) inputRefs.current[index + 1]?.focus();
    else if (checklist[index] && !isFull) appendCheck();
    else inputRefs.current[index]?.blur();
  }

  function spliceChecks(index: number, deleteCount: number, ...labels: string[]): void {
    onChange([...checklist.slice(0, index), ...labels, ...checklist.slice(index + deleteCount)]);
  }

  function swapWithNextCheck(index: number): void {
    spliceChecks(index, 2, ...checklist.slice(index, index + 2).reverse());
  }

  return (
    <>
      <Field ref={ref} label="Checklist" error={error?.message}>
        {checklist.map((label, index) => (
          <InputFrame
            key={index}
            isFocused={index === focusedIndex}
            isInvalid={error !== undefined}
          >
            <Text variant="label" aria-hidden style={styles.number}>
              {index + 1}
            </Text>
            <TextInput
              ref={(input) => void (inputRefs.current[index] = input)}
              aria-label={`Check ${index + 1}`}
              placeholder="What to check"
              value={label}
              maxLength={MAX_NAME_LENGTH}
              // Only an appended row mounts blank below the first.
              autoFocus={index > 0 && label === ''}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={(text) => spliceChecks(index, 1, text)}
              onSubmitEditing={() => focusNextCheck(index)}
              onFocus={() => setFocusedIndex(index)}
              onBlur={() => setFocusedIndex((current) => (current === index ? null : current))}
            />
            {isReordering && (
              <MoveButtons
                index={index}
                checkCount={checklist.length}
                onSwapWithNext={swapWithNextCheck}
              />
            )}
            {!isReordering && hasSeveralChecks && (
              <IconButton
                icon="close"
                color="secondary"
                label={`Remove check ${index + 1}`}
                onPress={() => spliceChecks(index, 1)}
              />
            )}
          </InputFrame>
        ))}
      </Field>
      <Row isWrapping>
        <Button
          label={isFull ? `Limit of ${MAX_CHECK_COUNT} checks` : 'Add a check'}
          icon="add"
          variant="secondary"
          size="small"
          isDisabled={isFull}
          onPress={appendCheck}
          style={styles.action}
        />
        {hasSeveralChecks && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            variant="secondary"
            size="small"
            onPress={() => setIsReordering(!isReordering)}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

interface MoveButtonsProps {
  index: number;
  checkCount: number;
  onSwapWithNext: (index: number) => void;
}

function MoveButtons({ index, checkCount, onSwapWithNext }: MoveButtonsProps): ReactNode {
  return (
    <>
      {index > 0 && (
        <IconButton
          icon="arrow-up"
          label={`Move check ${index + 1} up`}
          onPress={() => onSwapWithNext(index - 1)}
        />
      )}
      <View style={styles.buttonSlot}>
        {index < checkCount - 1 && (
          <IconButton
            icon="arrow-down"
            label={`Move check ${index + 1} down`}
            onPress={() => onSwapWithNext(index)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: spacing.large, paddingRight: spacing.tiny, flexShrink: 0 },
  buttonSlot: { width: sizes.touchTarget },
  action: { flexGrow: 1 },
});
