import { type ReactNode, type Ref, use } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { spacing } from '../../constants/theme';
import { typography } from '../../constants/typography';
import { MaxFontScaleContext } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the app's type and colours, which fills the row that it is in. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it pushes single-line text off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.gap,
    paddingLeft: 0,
    paddingRight: spacing.card,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
