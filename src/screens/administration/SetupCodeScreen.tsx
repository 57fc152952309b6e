import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { formatInstant } from '../../utils/dates';

export function SetupCodeScreen({ navigation, route }: ScreenProps<'SetupCode'>): ReactNode {
  const { name, accountName, email, setupCode, setupCodeExpiresAt } = route.params.account;
  const now = useNow();

  return (
    <StackScreen title="One-time code">
      <ScrollBody footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Card style={styles.summary}>
          <IconTile
            icon={setupCode ? 'key-outline' : 'mail-outline'}
            tone="green"
            size={72}
            isRound
          />
          <Text variant="title" role="heading" style={styles.centered}>
            {setupCode ? `Give this code to ${name}` : `Code emailed to ${name}`}
          </Text>
          {setupCode ? (
            <Text
              selectable
              variant="display"
              color="blue"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.code}
            >
              {setupCode}
            </Text>
          ) : (
            <Text color="secondary" style={styles.centered}>
              {email}
            </Text>
          )}
        </Card>
        {setupCode ? (
          <Notice
            icon="eye-off-outline"
            message="It is shown only now. If it gets lost, issue a new one."
          />
        ) : (
          <Notice
            tone="blue"
            message="If it doesn’t arrive, remove their email address and issue a new code to see it here."
          />
        )}
        <Card>
          <DetailRow label="Account name" value={accountName} />
          <DetailRow
            label="Works until"
            value={setupCodeExpiresAt && formatInstant(setupCodeExpiresAt, now)}
          />
          <Divider />
          <Text color="secondary">
            On the sign-in screen, they tap “New here? Enter your code” and choose their own
            password.
          </Text>
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.large },
  centered: { textAlign: 'center' },
  code: { fontSize: 32, lineHeight: 44, letterSpacing: 1 },
});
