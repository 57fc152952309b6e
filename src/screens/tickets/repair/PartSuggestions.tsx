import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useMoneyFormat } from '../../../hooks/useHospital';
import type { Schemas } from '../../../types/api';
import { joinDetails } from '../../../utils/text';

type Suggestion = Schemas['PartSuggestion'];

interface Props {
  title?: string;
  suggestions: Suggestion[];
  onSelect: (suggestion: Suggestion) => void;
}

/** Parts from earlier repairs, each with its last price. */
export function PartSuggestions({ title, suggestions, onSelect }: Props): ReactNode {
  const { formatAmount } = useMoneyFormat();
  if (suggestions.length === 0) return null;
  return (
    <View>
      {title !== undefined && (
        <Text variant="caption" style={styles.title}>
          {title}
        </Text>
      )}
      <ChipRow isWrapping>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={joinDetails(suggestion.name, formatAmount(suggestion.unitCost))}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ title: { padding: 2 } });
