import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { Row } from '../../components/layout/Row';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';

/** Explains notifications above the list that they are about, before the phone asks. */
export function NotificationPrompt(): ReactNode {
  const { isVisible, acceptPrompt, dismissPrompt } = useNotificationPrompt();
  if (!isVisible) return null;
  return (
    <Card>
      <ItemHeading
        leading={<IconTile icon="notifications-outline" />}
        title="Don’t miss a job"
        subtitle="Get an alert when something new needs you."
      />
      <Row justify="flex-end" isWrapping>
        <Button label="No thanks" variant="link" size="small" onPress={dismissPrompt} />
        <Button label="Turn on alerts" variant="secondary" size="small" onPress={acceptPrompt} />
      </Row>
    </Card>
  );
}
