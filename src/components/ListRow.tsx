import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ItemHeading, type ItemHeadingProps } from './ItemHeading';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../constants/theme';

interface ListRowProps extends ItemHeadingProps {
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

/** A row of a `RowGroup` or a sheet. */
export function ListRow({ onPress, ...heading }: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <ItemHeading titleVariant={heading.subtitle ? 'heading' : 'body'} {...heading} />
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const CHOICE_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Omit<ItemHeadingProps, 'trailing'> {
  role?: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isChecked,
  onPress,
  ...heading
}: ChoiceRowProps): ReactNode {
  const icon = CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <ListRow
        {...heading}
        trailing={<Icon name={icon} size={26} color={isChecked ? 'blue' : 'secondary'} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.input,
    paddingVertical: spacing.gap,
  },
  heading: { flex: 1 },
});
