import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Field } from '../../../components/forms/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { ReportDraft } from '../../../services/reportDrafts';

// At font scale 1. With large text, each option takes a row.
const MIN_OPTION_WIDTH = 110;

const OPTIONS = [
  { urgency: 'normal', label: 'Normal', hint: 'A spare is available', color: 'blue' },
  { urgency: 'urgent', label: 'Urgent', hint: 'Patient care affected', color: 'red' },
] as const;

interface Props {
  value: ReportDraft['urgency'];
  isDisabled: boolean;
  onChange: (urgency: ReportDraft['urgency']) => void;
}

export function UrgencyField({ value, isDisabled, onChange }: Props): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Field label="Urgency">
      <Row role="radiogroup" aria-label="Urgency" gap="gap" align="stretch" isWrapping>
        {OPTIONS.map(({ urgency, label, hint, color }) => (
          <Touchable
            key={urgency}
            role="radio"
            aria-checked={urgency === value}
            disabled={isDisabled}
            onPress={() => onChange(urgency)}
            style={[styles.option, { flexBasis }, urgency === value && styles[urgency]]}
          >
            <Row justify="space-between" gap="tiny" isWrapping>
              <Text variant="bodyStrong">{label}</Text>
              {urgency === value && <Icon name="checkmark-circle" size={18} color={color} />}
            </Row>
            <Text variant="caption">{hint}</Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  normal: {
    borderColor: colors.primary,
    backgroundColor: tints.blue,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  urgent: {
    borderColor: colors.danger,
    backgroundColor: tints.red,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
}));
