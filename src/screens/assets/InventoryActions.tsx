import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { HeaderMenu, type MenuItem } from '../../components/sheets/HeaderMenu';
import { useExportAssets } from '../../hooks/queries/assets';
import { useToast } from '../../hooks/useToast';
import type { QueryFilter } from '../../types/api';
import { describeError } from '../../utils/errors';

interface Props {
  /** Selects the assets to label or export. */
  filter: QueryFilter<'/assets'>;
  /** `filter` in the user's words. */
  description: string;
}

/** An administrator's header buttons on the Assets tab. */
export function InventoryActions({ filter, description }: Props): ReactNode {
  const navigation = useNavigation();
  const toast = useToast();
  const exportAssets = useExportAssets();

  const items: MenuItem[] = [
    {
      label: 'Import assets',
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('AssetImport'),
    },
    {
      label: 'Print labels',
      icon: 'print-outline',
      onPress: () => navigation.navigate('Labels', { filter, description }),
    },
    {
      label: 'Export to Excel',
      icon: 'share-outline',
      onPress: () =>
        exportAssets.mutate(filter, { onError: (error) => toast.showError(describeError(error)) }),
    },
  ];

  return (
    <Row gap="tiny">
      <IconButton
        icon="add"
        label="Add asset"
        tone="blue"
        onPress={() => navigation.navigate('AssetForm')}
      />
      <HeaderMenu title={description} items={items} isBusy={exportAssets.isPending} />
    </Row>
  );
}
