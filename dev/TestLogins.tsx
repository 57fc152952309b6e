import testLogins from './test-logins.json';
import { Chip, ChipRow } from '../src/components/Chip';
import { SectionHeader } from '../src/components/SectionHeader';
import type { SignInAccessory } from '../src/screens/auth/SignInScreen';

export const TestLogins: SignInAccessory = ({ onSignIn }) => (
  <>
    <SectionHeader title="Test logins" />
    <ChipRow isWrapping>
      {testLogins.accounts.map(({ accountName, label }) => (
        <Chip
          key={accountName}
          label={label}
          onPress={() => onSignIn({ accountName, password: testLogins.password })}
        />
      ))}
    </ChipRow>
  </>
);
