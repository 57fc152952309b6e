import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { TextField } from '../../../components/forms/TextField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { radii, spacing } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { createThemedStyles } from '../../../hooks/useTheme';
import { requireText } from '../../../utils/formRules';

interface Props {
  isBusy: boolean;
  onSubmit: (code: string) => void;
  onClose: () => void;
}

/** Takes the code of a label that the camera cannot read. It stays above the keyboard. */
export function CodeEntryPanel({ isBusy, onSubmit, onClose }: Props): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submit = handleSubmit(({ code }) => onSubmit(code.trim()));

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.panel, { paddingBottom: bottomInset + spacing.gap }]}
    >
      <TextField
        control={control}
        name="code"
        label="Asset number, barcode or serial number"
        placeholder="As printed on the label"
        rules={requireText('Type the code on the label.')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      <ActionBar
        primary={{ label: 'Find asset', onPress: submit, isBusy, needsConnection: false }}
        secondary={{ label: 'Cancel', onPress: onClose, needsConnection: false }}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.gap,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
