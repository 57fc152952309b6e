import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { validateLaborHours } from './repairRules';
import { Card } from '../../../components/Card';
import { TextInput } from '../../../components/forms/TextInput';
import { IconButton } from '../../../components/IconButton';
import { ItemHeading } from '../../../components/ItemHeading';
import { Row } from '../../../components/layout/Row';
import { Notice } from '../../../components/Notice';
import { sizes } from '../../../constants/theme';
import { MAX_BAR_FONT_SCALE, typography } from '../../../constants/typography';
import { useNow } from '../../../hooks/useNow';
import { formatTimeAgo } from '../../../utils/dates';
import { adjustLaborHours, type RepairValues } from '../../../utils/ticketRepair';

const STEP_HOURS = 0.5;

interface Props {
  control: Control<RepairValues>;
  suggestedHours: string;
  workStartedAt: string | null;
}

export function LaborHoursField({ control, suggestedHours, workStartedAt }: Props): ReactNode {
  const now = useNow();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'laborHours',
    rules: { validate: (hours, values) => validateLaborHours(hours ?? suggestedHours, values) },
  });
  const text = value ?? suggestedHours;

  return (
    <Card>
      <ItemHeading
        title="Labour hours"
        subtitle={workStartedAt && `Started ${formatTimeAgo(workStartedAt, now)}`}
        trailing={
          <Row gap="tiny">
            <IconButton
              icon="remove"
              tone="grey"
              label="Half an hour less"
              onPress={() => onChange(adjustLaborHours(text, -STEP_HOURS))}
            />
            <View style={styles.inputFrame}>
              <TextInput
                ref={ref}
                aria-label="Labour hours"
                value={text}
                onChangeText={onChange}
                placeholder="–"
                inputMode="decimal"
                returnKeyType="done"
                selectTextOnFocus
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.input}
              />
            </View>
            <IconButton
              icon="add"
              tone="grey"
              label="Half an hour more"
              onPress={() => onChange(adjustLaborHours(text, STEP_HOURS))}
            />
          </Row>
        }
      />
      {error?.message !== undefined && <Notice tone="red" message={error.message} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  inputFrame: { flexDirection: 'row', width: 50, minHeight: sizes.touchTarget },
  input: {
    paddingRight: 0,
    textAlign: 'center',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
