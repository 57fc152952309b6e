import type { ReactNode } from 'react';

import { UnfinishedReports } from './UnfinishedReports';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PagedList } from '../../components/layout/PagedList';
import { TabScreen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useActionSummary } from '../../hooks/queries/actionSummary';
import { useTickets } from '../../hooks/queries/tickets';
import { useCurrentUser } from '../../hooks/useSession';
import { createThemedStyles } from '../../hooks/useTheme';
import type { TabScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/text';
import { ProgressCard } from '../progress/ProgressCard';

export function ReportScreen({ navigation }: TabScreenProps<'Report'>): ReactNode {
  const user = useCurrentUser();
  const assetCount = useActionSummary()?.departmentAssetCount;
  const query = useTickets({ view: 'progress', isOpen: true });

  return (
    <TabScreen title="Report">
      <PagedList
        query={query}
        items={query.data}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => <ProgressCard ticket={ticket} />}
        header={
          <>
            <ScanButton onPress={() => navigation.navigate('Scanner', { purpose: 'report' })} />
            <RowGroup>
              <ListRow
                leading={<IconTile icon="list" />}
                title="Pick from list"
                subtitle={describePickerScope(user, assetCount)}
                onPress={() => navigation.navigate('AssetPicker')}
              />
            </RowGroup>
            <UnfinishedReports />
            <SectionHeader
              title="Repair progress"
              action={{ label: 'See all', onPress: () => navigation.navigate('RepairProgress') }}
            />
          </>
        }
        emptyState={{
          icon: 'checkmark-done',
          tone: 'green',
          title: 'No open repairs',
          message: 'Report a fault, and follow it here.',
        }}
      />
    </TabScreen>
  );
}

function ScanButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Scan the asset label" onPress={onPress} style={styles.scanButton}>
      <Icon name="scan-outline" size={58} color="onFill" />
      <Text variant="title" color="onFill" style={styles.scanText}>
        Scan the asset label
      </Text>
      <Text color="onFill" style={styles.scanText}>
        QR code or barcode
      </Text>
    </Touchable>
  );
}

function describePickerScope(user: Schemas['Profile'], assetCount: number | undefined): string {
  if (user.isEquipmentStaff) return 'Assets of every department';
  const assets = assetCount === undefined ? 'Assets' : formatCount(assetCount, 'asset');
  return `${assets} in ${user.departmentName}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scanButton: {
    alignItems: 'center',
    gap: 6,
    padding: spacing.large,
    borderRadius: 16,
    backgroundColor: colors.primary,
  },
  scanText: { textAlign: 'center' },
}));
