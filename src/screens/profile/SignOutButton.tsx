import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSignOut } from '../../hooks/queries/auth';

export function SignOutButton(): ReactNode {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="dangerSecondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Your saved lists and unsent drafts will be removed from this phone."
          confirm={{
            label: 'Sign out',
            variant: 'danger',
            needsConnection: false,
            onPress: signOut,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
