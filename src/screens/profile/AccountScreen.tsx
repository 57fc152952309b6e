import type { ReactNode } from 'react';

import { AccountDetails } from './AccountDetails';
import { ProfileCard } from './ProfileCard';
import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { hasRole } from '../../utils/roles';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const user = useCurrentUser();
  const isAdministrator = hasRole(user, 'admin');
  return (
    <StackScreen title="Account">
      <ScrollBody>
        <ProfileCard user={user} />
        <AccountDetails user={user}>
          <DetailRow label="Hospital" value={user.settings.hospitalName} />
        </AccountDetails>
        <RowGroup>
          <ListRow
            title="Change password"
            leading={<Icon name="lock-closed-outline" color="blue" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {isAdministrator && (
            <ListRow
              title="Edit details and roles"
              leading={<Icon name="create-outline" color="blue" />}
              onPress={() => navigation.navigate('PersonForm', { account: user })}
            />
          )}
        </RowGroup>
        {!isAdministrator && (
          <Notice
            tone="grey"
            message="To change your details or roles, ask the equipment department."
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
