import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPreparingPhotos } from '../../hooks/useIsPreparingPhotos';
import { ActionBar, type ActionBarProps } from '../layout/ActionBar';
import { FailureNotice } from '../states/FailureNotice';
import { OfflineNotice } from '../states/OfflineNotice';

interface Props extends ActionBarProps {
  /** The last failure of the form's request. */
  error?: Error | null;
  /** Repeats the failed request. The primary action by default. */
  onRetry?: () => void;
}

/** The footer of a form: its buttons, below the reason why it failed or cannot be sent. */
export function SubmitBar({
  primary,
  secondary,
  error,
  onRetry = primary.onPress,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  const isDisabled = useIsPreparingPhotos() || primary.isDisabled;
  return (
    <>
      {primary.needsConnection !== false && <OfflineNotice advice="Reconnect to send." />}
      {error && isOnline && <FailureNotice error={error} onRetry={onRetry} />}
      <ActionBar primary={{ ...primary, isDisabled }} secondary={secondary} />
    </>
  );
}
