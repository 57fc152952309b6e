import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Check } from './checks';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const RESULT_OPTIONS = [
  { isPassed: false, label: 'Fail', icon: 'close', tone: 'red' },
  { isPassed: true, label: 'Pass', icon: 'checkmark', tone: 'green' },
] as const;

interface Props {
  check: Check;
  onChange: (isPassed: boolean) => void;
}

export function CheckRow({ check, onChange }: Props): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <Row style={styles.row}>
      <Text style={styles.label}>{check.label}</Text>
      {RESULT_OPTIONS.map(({ isPassed, label, icon, tone }) => {
        const isSelected = check.isPassed === isPassed;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${check.label}`}
            onPress={() => onChange(isPassed)}
            style={[
              styles.option,
              isSelected
                ? { borderColor: tints[tone], backgroundColor: tints[tone] }
                : { borderColor: colors.inputBorder },
            ]}
          >
            {isSelected ? (
              <Icon name={`${icon}-circle`} size={26} color={tone} />
            ) : (
              <Icon name={icon} size={22} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingVertical: 10 },
  label: { flex: 1 },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.small,
  },
});
