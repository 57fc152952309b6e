import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/Screen';
import { ASSET_STATUSES, type AssetStatus } from '../../constants/assets';
import { useSearch } from '../../hooks/useSearch';
import { useCurrentUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { listOptions } from '../../utils/options';
import { AssetList } from '../shared/AssetList';
import { DepartmentSheet } from '../shared/DepartmentSheet';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...listOptions(ASSET_STATUSES)];

export function AssetsScreen({ navigation }: TabScreenProps<'Assets'>): ReactNode {
  const user = useCurrentUser();
  const search = useSearch();
  const [status, setStatus] = useState<AssetStatus>();
  const [department, setDepartment] = useState<Schemas['Department'] | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <TabScreen
      title="Assets"
      headerControls={
        <>
          <SearchField
            placeholder="Name, asset number or model"
            value={search.text}
            onChange={search.setText}
            trailing={
              <IconButton
                icon="barcode-outline"
                label="Scan to open"
                onPress={() => navigation.navigate('Scanner', { purpose: 'open_asset' })}
              />
            }
          />
          <ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
    >
      <AssetList
        filter={{ q: search.q, status, departmentId: department?.id }}
        header={
          user.isEquipmentStaff && (
            <Button
              variant="link"
              size="small"
              icon="business-outline"
              label={department?.name ?? 'All departments'}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        emptyState={{
          icon: 'search-outline',
          title: 'No matching assets',
          message: 'Try another word, or clear a filter.',
        }}
        onSelect={(asset) => navigation.navigate('AssetDetail', { assetId: asset.id })}
      />
      {isSheetOpen && (
        <DepartmentSheet
          allLabel="All departments"
          selectedId={department?.id ?? null}
          onSelect={setDepartment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
