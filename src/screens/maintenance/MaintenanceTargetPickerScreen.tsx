import { type ReactNode, useCallback, useState } from 'react';

import { AssetModelCard } from './AssetModelCard';
import { SearchField } from '../../components/forms/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { StackScreen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useAssetModels } from '../../hooks/queries/maintenancePlans';
import { useSearch } from '../../hooks/useSearch';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { listOptions } from '../../utils/options';
import { AssetList } from '../shared/AssetList';

const SEGMENTS = {
  asset: { label: 'One asset', placeholder: 'Name, asset number or model' },
  model: { label: 'Whole model', placeholder: 'Name or model' },
};
const NO_ASSETS: EmptyStateProps = {
  icon: 'cube-outline',
  title: 'Nothing to choose yet',
  message: 'Add or import assets with their models, then plan their maintenance.',
};

/** The first step of a new plan. `popTo` opens the form, or returns to it with its input kept. */
export function MaintenanceTargetPickerScreen({
  navigation,
}: ScreenProps<'MaintenanceTargetPicker'>): ReactNode {
  const toast = useToast();
  const { text, setText, q } = useSearch();
  const [segment, setSegment] = useState<'asset' | 'model'>('asset');
  const { placeholder } = SEGMENTS[segment];
  const noMatchesState: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matches',
    message: `Try another ${placeholder.toLowerCase()}.`,
  };
  const emptyState = q ? noMatchesState : NO_ASSETS;

  const selectAsset = useCallback(
    (asset: Schemas['AssetSummary']) => {
      if (asset.status === 'scrapped') toast.showError('A scrapped asset can’t have a plan.');
      else navigation.popTo('MaintenancePlanForm', { asset });
    },
    [navigation, toast],
  );
  const selectModel = useCallback(
    (assetModel: Schemas['AssetModel']) => navigation.popTo('MaintenancePlanForm', { assetModel }),
    [navigation],
  );

  return (
    <StackScreen
      title="What is the plan for?"
      headerControls={
        <>
          <SegmentedControl options={listOptions(SEGMENTS)} value={segment} onChange={setSegment} />
          <SearchField placeholder={placeholder} value={text} onChange={setText} />
        </>
      }
    >
      {segment === 'asset' ? (
        <AssetList filter={{ q }} emptyState={emptyState} onSelect={selectAsset} />
      ) : (
        <AssetModelList q={q} emptyState={emptyState} onSelect={selectModel} />
      )}
    </StackScreen>
  );
}

interface AssetModelListProps {
  q: string | undefined;
  emptyState: EmptyStateProps;
  onSelect: (assetModel: Schemas['AssetModel']) => void;
}

function AssetModelList({ q, emptyState, onSelect }: AssetModelListProps): ReactNode {
  const query = useAssetModels(q);
  return (
    <PagedList
      filterKey={q}
      query={query}
      items={query.data}
      getKey={({ model }) => model}
      renderItem={(assetModel) => <AssetModelCard assetModel={assetModel} onSelect={onSelect} />}
      emptyState={emptyState}
    />
  );
}
