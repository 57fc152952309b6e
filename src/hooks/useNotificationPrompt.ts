import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useAdapters } from './useAdapters';
import { useCurrentUser } from './useSession';

interface NotificationPrompt {
  isVisible: boolean;
  acceptPrompt: () => void;
  dismissPrompt: () => void;
}

/** Offers notifications once to each user of the phone, while the phone can still ask. */
export function useNotificationPrompt(): NotificationPrompt {
  const { notifications } = useAdapters();
  const answeredKey = `notification-prompt-answered:${useCurrentUser().id}`;
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void Promise.all([notifications.getPermission(), AsyncStorage.getItem(answeredKey)]).then(
      ([permission, isAnswered]) => {
        if (permission === 'denied' && !isAnswered) setIsVisible(true);
      },
    );
  }, [notifications, answeredKey]);

  function dismissPrompt(): void {
    setIsVisible(false);
    void AsyncStorage.setItem(answeredKey, 'true');
  }

  function acceptPrompt(): void {
    dismissPrompt();
    void notifications.requestPermission();
  }

  return { isVisible, acceptPrompt, dismissPrompt };
}
