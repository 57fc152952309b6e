import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProfileCard } from './ProfileCard';
import { ShortcutTiles } from './ShortcutTiles';
import { SignOutButton } from './SignOutButton';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TabScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { APP_VERSION } from '../../config/environment';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routes';
import { hasRole } from '../../utils/roles';
import { joinDetails } from '../../utils/text';

const ADMINISTRATION_LINKS = [
  { route: 'People', title: 'People and departments', icon: 'people-outline' },
  { route: 'AssetImport', title: 'Import assets', icon: 'cloud-upload-outline' },
  { route: 'HospitalSettings', title: 'Hospital settings', icon: 'settings-outline' },
] as const;

export function MeScreen({ navigation }: TabScreenProps<'Me'>): ReactNode {
  const user = useCurrentUser();
  return (
    <TabScreen title="Me">
      <ScrollBody refreshControl={usePullToRefresh()}>
        <ProfileCard user={user} onPress={() => navigation.navigate('Account')} />
        <ShortcutTiles />
        {hasRole(user, 'admin') && (
          <>
            <SectionHeader title="Administration" />
            <RowGroup>
              {ADMINISTRATION_LINKS.map(({ route, title, icon }) => (
                <ListRow
                  key={route}
                  title={title}
                  leading={<Icon name={icon} color="blue" />}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </RowGroup>
          </>
        )}
        <SignOutButton />
        <Text variant="caption" style={styles.version}>
          {joinDetails(user.settings.hospitalName, `Wardfix ${APP_VERSION}`)}
        </Text>
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
