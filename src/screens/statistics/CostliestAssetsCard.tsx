import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartCard } from './ChartCard';
import { DividedRows } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../../hooks/useHospital';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';

export function CostliestAssetsCard({ assets }: { assets: Schemas['AssetCost'][] }): ReactNode {
  const navigation = useNavigation();
  const { formatRoundedAmount } = useMoneyFormat();
  if (assets.length === 0) return null;

  return (
    <ChartCard title="Costliest assets">
      <View style={styles.rows}>
        <DividedRows>
          {assets.map(({ assetId, assetName, assetNo, isVisible, ticketCount, totalCost }) => (
            <ListRow
              key={assetId}
              title={assetName}
              titleVariant="bodyStrong"
              subtitle={joinDetails(
                assetNo,
                formatCount(ticketCount, 'repair'),
                !isVisible && 'Transferred',
              )}
              trailing={<Text variant="bodyStrong">{formatRoundedAmount(totalCost)}</Text>}
              onPress={
                isVisible ? () => navigation.navigate('AssetDetail', { assetId }) : undefined
              }
            />
          ))}
        </DividedRows>
      </View>
    </ChartCard>
  );
}

// Rows have vertical padding of their own.
const styles = StyleSheet.create({ rows: { marginVertical: -10 } });
