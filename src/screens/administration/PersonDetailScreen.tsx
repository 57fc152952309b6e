import { type ReactNode, useState } from 'react';

import { ActivationSheet, NewCodeSheet } from './PersonSheets';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ActionBar } from '../../components/layout/ActionBar';
import { DetailBody } from '../../components/layout/DetailBody';
import { StackScreen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useUser } from '../../hooks/queries/users';
import type { ScreenProps } from '../../navigation/routes';
import { AccountDetails } from '../profile/AccountDetails';
import { ProfileCard } from '../profile/ProfileCard';

type SheetName = 'new_code' | 'deactivate' | 'reactivate';

export function PersonDetailScreen({ navigation, route }: ScreenProps<'PersonDetail'>): ReactNode {
  const query = useUser(route.params.userId);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <StackScreen title="Person">
      <QueryBoundary query={query}>
        {(account) => (
          <DetailBody
            query={query}
            footer={
              <ActionBar
                primary={{
                  label: 'Edit details and roles',
                  onPress: () => navigation.navigate('PersonForm', { account }),
                }}
              />
            }
          >
            {!account.active && (
              <Notice icon="ban-outline" message="This account is deactivated and can’t sign in." />
            )}
            <ProfileCard user={account} />
            <AccountDetails user={account}>
              <DetailRow label="Password" value={account.hasPassword ? 'Set' : 'Not set yet'} />
            </AccountDetails>
            {account.active ? (
              <>
                <Button
                  label="Issue a new password code"
                  icon="key-outline"
                  variant="secondary"
                  needsConnection
                  onPress={() => setSheetName('new_code')}
                />
                <Button
                  label="Deactivate account"
                  variant="dangerSecondary"
                  needsConnection
                  onPress={() => setSheetName('deactivate')}
                />
              </>
            ) : (
              <Button
                label="Reactivate account"
                variant="secondary"
                needsConnection
                onPress={() => setSheetName('reactivate')}
              />
            )}
            {sheetName === 'new_code' && <NewCodeSheet account={account} onClose={closeSheet} />}
            {sheetName && sheetName !== 'new_code' && (
              <ActivationSheet
                account={account}
                isActivating={sheetName === 'reactivate'}
                onClose={closeSheet}
              />
            )}
          </DetailBody>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
