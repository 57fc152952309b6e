import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ItemHeading } from '../../components/ItemHeading';
import { PagedList } from '../../components/layout/PagedList';
import { ROLES } from '../../constants/roles';
import { useUsers } from '../../hooks/queries/users';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

interface RowProps {
  account: Schemas['Account'];
}

export function PersonList({ q }: { q: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const query = useUsers(q);
  return (
    <PagedList
      filterKey={q}
      query={query}
      items={query.data}
      getKey={(account) => account.id}
      renderItem={(account) => <PersonRow account={account} />}
      emptyState={{
        icon: 'search-outline',
        title: 'No matching people',
        message: 'Check the spelling, or add them.',
        action: { label: 'Add person', onPress: () => navigation.navigate('PersonForm') },
      }}
    />
  );
}

const PersonRow = memo(function PersonRow({ account }: RowProps): ReactNode {
  const navigation = useNavigation();
  const roleLabels = account.roles.map((role) => ROLES[role].label);
  return (
    <Card onPress={() => navigation.navigate('PersonDetail', { userId: account.id })}>
      <ItemHeading
        leading={<Avatar name={account.name} />}
        title={account.name}
        subtitle={joinDetails(account.departmentName, roleLabels.join(', '))}
        trailing={<AccountStatus account={account} />}
      />
    </Card>
  );
});

function AccountStatus({ account }: RowProps): ReactNode {
  if (!account.active) return <Badge label="Deactivated" tone="grey" />;
  if (!account.hasPassword) return <Badge label="Invited" tone="amber" />;
  return <Icon name="chevron-forward" size={18} />;
}
