import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import { Button, type ButtonProps } from '../Button';
import { SubmitBar } from '../forms/SubmitBar';
import { Text } from '../Text';

interface Props {
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  error?: Error | null;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  error,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitBar primary={confirm} error={error} />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
