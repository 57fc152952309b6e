import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextInput } from './TextInput';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface Props {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  /** An `IconButton` that shows while the field is empty. */
  trailing?: ReactNode;
}

export function SearchField({ placeholder, value, onChange, trailing }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          onPress={() => onChange('')}
        />
      ) : (
        trailing
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: tints.grey,
  },
  input: { paddingLeft: spacing.small, paddingRight: 0 },
}));
