import { type ReactNode, useCallback } from 'react';

import { CoveredAssetRow } from './CoveredAssetRow';
import { RowGroup } from '../../components/Card';
import { SearchField } from '../../components/forms/SearchField';
import { StackScreen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/routes';
import type { AssetReference } from '../../types/assets';
import { AssetList } from '../shared/AssetList';

/** Chooses the asset of a document, and returns it to the upload form. */
export function DocumentAssetPickerScreen({
  route,
  navigation,
}: ScreenProps<'DocumentAssetPicker'>): ReactNode {
  const { coveredAssets } = route.params;
  const search = useSearch();
  const selectAsset = useCallback(
    (asset: AssetReference) => navigation.popTo('DocumentUpload', { asset }, { merge: true }),
    [navigation],
  );

  const suggestions = coveredAssets && !search.q && (
    <>
      <SectionHeader title="In this contract" />
      <RowGroup>
        {coveredAssets.map((asset) => (
          <CoveredAssetRow key={asset.id} asset={asset} onPress={() => selectAsset(asset)} />
        ))}
      </RowGroup>
      <SectionHeader title="All assets" />
    </>
  );

  return (
    <StackScreen
      title="Choose an asset"
      headerControls={
        <SearchField
          placeholder="Name, asset number or model"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <AssetList
        filter={{ q: search.q }}
        header={suggestions}
        emptyState={{
          icon: 'search-outline',
          title: 'No matching assets',
          message: 'Try another word, or add the asset on the Assets tab first.',
        }}
        onSelect={selectAsset}
      />
    </StackScreen>
  );
}
