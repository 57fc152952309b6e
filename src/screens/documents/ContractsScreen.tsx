import type { ReactNode } from 'react';

import { ContractCard } from './ContractCard';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { StackScreen } from '../../components/layout/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useContracts } from '../../hooks/queries/documents';
import { useSearch } from '../../hooks/useSearch';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { hasRole } from '../../utils/roles';

const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching contracts',
  message: 'Try another contract number, or the name or number of an asset.',
};

export function ContractsScreen({ navigation }: ScreenProps<'Contracts'>): ReactNode {
  const isAdministrator = hasRole(useCurrentUser(), 'admin');
  const search = useSearch();
  const query = useContracts(search.q);
  const addAction = {
    label: 'Add contract',
    onPress: () => navigation.navigate('DocumentUpload', { docType: 'contract' }),
  };
  const noContractsState: EmptyStateProps = {
    icon: 'document-text-outline',
    title: 'No contracts yet',
    message: isAdministrator
      ? 'Photograph a contract’s pages to keep them with its assets.'
      : 'A contract appears here once a repair administrator uploads its pages.',
    action: isAdministrator ? addAction : undefined,
  };

  return (
    <StackScreen
      title="Contracts"
      headerAction={isAdministrator && <IconButton icon="add" {...addAction} />}
      headerControls={
        <SearchField
          placeholder="Contract number or asset"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        filterKey={search.q}
        query={query}
        items={query.data}
        getKey={(contract) => contract.key}
        renderItem={(contract) => <ContractCard contract={contract} />}
        skeleton="cards"
        emptyState={search.q ? NO_MATCHES_STATE : noContractsState}
      />
    </StackScreen>
  );
}
