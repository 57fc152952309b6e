import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeaderMenu, type MenuItem } from '../../components/sheets/HeaderMenu';
import { ASSET_STATUSES } from '../../constants/assets';
import { useUpdateAsset } from '../../hooks/queries/assets';
import { useToast } from '../../hooks/useToast';
import type { Schemas } from '../../types/api';
import { describeBlockReason, findAssetAction } from '../../utils/assetActions';
import { describeError } from '../../utils/errors';

type Asset = Schemas['AssetDetail'];

const STATUS_ACTIONS = [
  { type: 'mark_idle', status: 'idle', label: 'Mark as idle', icon: 'pause-circle-outline' },
  { type: 'mark_in_use', status: 'in_use', label: 'Mark as in use', icon: 'play-circle-outline' },
] as const;

export function AssetMenu({ asset }: { asset: Asset }): ReactNode {
  const toast = useToast();
  const updateAsset = useUpdateAsset(asset.id);
  const administratorItems = useAdministratorItems(asset);

  function changeStatus(status: 'idle' | 'in_use'): void {
    updateAsset.mutate(
      { status, version: asset.version },
      {
        onSuccess: () =>
          toast.showSuccess(`Marked as ${ASSET_STATUSES[status].label.toLowerCase()}`),
        onError: (error) => toast.showError(describeError(error)),
      },
    );
  }

  const statusItems = STATUS_ACTIONS.flatMap(({ type, status, label, icon }): MenuItem[] => {
    const action = findAssetAction(asset, type);
    if (!action) return [];
    const { blockReason } = action;
    return [
      {
        label,
        icon,
        disabledReason: blockReason ? describeBlockReason(blockReason) : undefined,
        onPress: () => changeStatus(status),
      },
    ];
  });

  return (
    <HeaderMenu
      title={asset.name}
      items={[...administratorItems, ...statusItems]}
      isBusy={updateAsset.isPending}
    />
  );
}

function useAdministratorItems(asset: Asset): MenuItem[] {
  const navigation = useNavigation();
  if (!findAssetAction(asset, 'edit')) return [];
  return [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('AssetForm', { assetId: asset.id }),
    },
    {
      label: 'Print label',
      icon: 'print-outline',
      onPress: () => navigation.navigate('Labels', { asset }),
    },
    {
      label: 'Add maintenance plan',
      icon: 'calendar-outline',
      disabledReason:
        asset.status === 'scrapped' ? describeBlockReason('asset_scrapped') : undefined,
      onPress: () => navigation.navigate('MaintenancePlanForm', { asset }),
    },
  ];
}
