import type { ComponentType, ReactNode } from 'react';

import { AssetEventRow, MaintenanceRecordRow, RepairRow } from './HistoryRows';
import { AssetCard } from '../../components/AssetCard';
import { RowGroup } from '../../components/Card';
import { PagedList } from '../../components/layout/PagedList';
import { StackScreen } from '../../components/layout/Screen';
import { ASSET_HISTORY_TITLES, type AssetHistoryType } from '../../constants/assets';
import {
  useAssetEvents,
  useAssetMaintenanceRecords,
  useAssetRepairs,
} from '../../hooks/queries/assets';
import { useAssetDocuments } from '../../hooks/queries/documents';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import type { AssetReference } from '../../types/assets';
import { groupDocumentsByType } from '../../utils/documents';
import { DocumentGroupRow } from '../documents/DocumentGroupRow';

interface Props {
  asset: AssetReference;
}

const LISTS_BY_TYPE: Record<AssetHistoryType, ComponentType<Props>> = {
  repairs: RepairList,
  documents: DocumentList,
  maintenance: MaintenanceRecordList,
  events: EventList,
};

/** The whole of one of the histories that Asset detail previews. */
export function AssetHistoryScreen({ route }: ScreenProps<'AssetHistory'>): ReactNode {
  const { asset, type } = route.params;
  const List = LISTS_BY_TYPE[type];
  return (
    <StackScreen title={ASSET_HISTORY_TITLES[type]}>
      <List asset={asset} />
    </StackScreen>
  );
}

function RepairList({ asset }: Props): ReactNode {
  const query = useAssetRepairs(asset.id);
  return (
    <HistoryList
      asset={asset}
      query={query}
      items={query.data}
      getKey={(repair) => repair.closedAt}
      renderRow={(repair) => <RepairRow repair={repair} />}
    />
  );
}

function DocumentList({ asset }: Props): ReactNode {
  const query = useAssetDocuments(asset.id);
  return (
    <HistoryList
      asset={asset}
      query={query}
      items={query.data && groupDocumentsByType(query.data)}
      getKey={(group) => group.label}
      renderRow={(group) => <DocumentGroupRow key={group.label} group={group} />}
    />
  );
}

function MaintenanceRecordList({ asset }: Props): ReactNode {
  const query = useAssetMaintenanceRecords(asset.id);
  return (
    <HistoryList
      asset={asset}
      query={query}
      items={query.data}
      getKey={(record) => record.id}
      renderRow={(record) => <MaintenanceRecordRow record={record} />}
    />
  );
}

function EventList({ asset }: Props): ReactNode {
  const query = useAssetEvents(asset.id);
  return (
    <HistoryList
      asset={asset}
      query={query}
      items={query.data}
      getKey={(event) => event.id}
      renderRow={(event) => <AssetEventRow event={event} />}
    />
  );
}

interface HistoryListProps<Item> extends Props {
  query: PagedQuery<unknown>;
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

function HistoryList<Item>({ asset, renderRow, ...listProps }: HistoryListProps<Item>): ReactNode {
  return (
    <PagedList
      {...listProps}
      header={<AssetCard asset={asset} />}
      renderItem={(item) => <RowGroup>{renderRow(item)}</RowGroup>}
      emptyState={null}
    />
  );
}
