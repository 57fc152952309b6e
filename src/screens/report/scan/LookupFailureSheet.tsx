import type { ReactNode } from 'react';

import { describeLookupFailure, getSearchText } from './lookupFailures';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Panel } from '../AssetPanel';

interface Props {
  code: string;
  error: Error;
  isRetrying: boolean;
  closeLabel: string;
  onRetry: () => void;
  onPick: (initialSearch?: string) => void;
  onClose: () => void;
}

export function LookupFailureSheet({
  code,
  error,
  isRetrying,
  closeLabel,
  onRetry,
  onPick,
  onClose,
}: Props): ReactNode {
  const failure = describeLookupFailure(error, useIsOnline());
  const actions = {
    close: { label: closeLabel, onPress: onClose },
    pick: { label: 'Pick from list', onPress: () => onPick() },
    search: { label: 'Pick from list', onPress: () => onPick(getSearchText(code)) },
    retry: { label: 'Retry', onPress: onRetry, isBusy: isRetrying, needsConnection: true },
  };

  return (
    <Sheet
      title={failure.title}
      onClose={onClose}
      footer={
        <>
          <Button {...actions[failure.primaryAction]} />
          <Button {...actions[failure.secondaryAction]} variant="secondary" />
        </>
      }
    >
      <Text color="secondary">{failure.message}</Text>
      <Panel>
        <Row gap="gap">
          <IconTile icon={failure.icon} tone={failure.tone} />
          <Text variant="heading" numberOfLines={2}>
            Code {code}
          </Text>
        </Row>
      </Panel>
    </Sheet>
  );
}
