import { type ReactNode, useCallback, useState } from 'react';

import { BlockedAssetSheet, isReportBlocked } from './BlockedAssetSheet';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { AssetList } from '../shared/AssetList';

type Asset = Schemas['AssetSummary'];

const NO_ASSETS_STATE: EmptyStateProps = {
  icon: 'cube-outline',
  title: 'No assets yet',
  message: 'Ask a repair administrator to add your equipment.',
};

export function AssetPickerScreen({ navigation, route }: ScreenProps<'AssetPicker'>): ReactNode {
  const { purpose = 'report', initialSearch } = route.params ?? {};
  const search = useSearch(initialSearch);
  const [blockedAsset, setBlockedAsset] = useState<Asset | null>(null);

  const selectAsset = useCallback(
    (asset: Asset) => {
      if (purpose === 'open_asset') navigation.navigate('AssetDetail', { assetId: asset.id });
      else if (isReportBlocked(asset)) setBlockedAsset(asset);
      // `pop` returns to the form whose "Change" opened this picker.
      else navigation.navigate('ReportForm', { asset }, { pop: true });
    },
    [navigation, purpose],
  );

  function openTicket(ticketId: string): void {
    setBlockedAsset(null);
    navigation.navigate('TicketDetail', { ticketId });
  }

  const noMatchesState: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matching assets',
    message: 'Try part of the name, the asset number, the serial number or the room.',
    action: { label: 'Show all assets', onPress: () => search.setText('') },
  };

  return (
    <StackScreen
      title="Pick the asset"
      headerAction={
        <IconButton
          icon="barcode-outline"
          label="Scan instead"
          onPress={() => navigation.replace('Scanner', { purpose })}
        />
      }
      headerControls={
        <SearchField
          placeholder="Name, number or room"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <AssetList
        filter={{ q: search.q }}
        emptyState={search.q ? noMatchesState : NO_ASSETS_STATE}
        onSelect={selectAsset}
      />
      {blockedAsset && (
        <BlockedAssetSheet
          asset={blockedAsset}
          closeLabel="Pick another"
          onOpenTicket={openTicket}
          onClose={() => setBlockedAsset(null)}
        />
      )}
    </StackScreen>
  );
}
