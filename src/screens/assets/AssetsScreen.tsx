import { type ReactNode, useCallback, useState } from 'react';

import { DepartmentFilterButton } from './DepartmentFilterButton';
import { InventoryActions } from './InventoryActions';
import { ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { ASSET_STATUSES, type AssetStatus } from '../../constants/assets';
import { useSearch } from '../../hooks/useSearch';
import { useCurrentUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../types/api';
import { listOptions } from '../../utils/options';
import { hasRole } from '../../utils/roles';
import { joinDetails } from '../../utils/text';
import { AssetList } from '../shared/AssetList';
import { ALL_DEPARTMENTS_LABEL, DepartmentPicker } from '../shared/DepartmentPicker';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...listOptions(ASSET_STATUSES)];

export function AssetsScreen({ navigation }: TabScreenProps<'Assets'>): ReactNode {
  const user = useCurrentUser();
  const isAdministrator = hasRole(user, 'admin');
  const search = useSearch();
  const [status, setStatus] = useState<AssetStatus>();
  const [department, setDepartment] = useState<Schemas['Department'] | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const filter = { q: search.q, status, departmentId: department?.id };
  const filterDescription = joinDetails(
    search.q && `“${search.q}”`,
    status && ASSET_STATUSES[status].label,
    department?.name,
  );

  const openAsset = useCallback(
    ({ id }: { id: string }) => navigation.navigate('AssetDetail', { assetId: id }),
    [navigation],
  );

  function clearFilter(): void {
    search.setText('');
    setStatus(undefined);
    setDepartment(null);
  }

  function getEmptyState(): EmptyStateProps {
    if (filterDescription) {
      return {
        icon: 'search-outline',
        title: 'No matching assets',
        message: 'Try another name, number, model or room, or clear the filters.',
        action: { label: 'Show all assets', onPress: clearFilter },
      };
    }
    const heading = { icon: 'cube-outline', title: 'No assets yet' } as const;
    if (!isAdministrator) {
      return { ...heading, message: 'Ask a repair administrator to add your equipment.' };
    }
    return {
      ...heading,
      message: 'Import your inventory from Excel or CSV, or tap + to add one asset.',
      action: { label: 'Import assets', onPress: () => navigation.navigate('AssetImport') },
    };
  }

  return (
    <TabScreen
      title="Assets"
      headerAction={
        isAdministrator && (
          <InventoryActions filter={filter} description={filterDescription || 'All assets'} />
        )
      }
      headerControls={
        <>
          <SearchField
            placeholder="Name, number or model"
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
        filter={filter}
        header={
          user.isEquipmentStaff && (
            <DepartmentFilterButton
              label={department?.name ?? ALL_DEPARTMENTS_LABEL}
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
        emptyState={getEmptyState()}
        onSelect={openAsset}
      />
      {isPickerOpen && (
        <DepartmentPicker
          hasAllOption
          selectedId={department?.id}
          onSelect={setDepartment}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabScreen>
  );
}
