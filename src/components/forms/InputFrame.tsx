import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface Props extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The outline that text, select and date inputs share. */
export function InputFrame({ isFocused, isInvalid, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingLeft: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
}));
