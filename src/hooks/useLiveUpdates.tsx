import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';

import { PROFILE_QUERY_KEY } from './queries/auth';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import { startLiveRefetch } from '../services/liveRefetch';
import { openSocket } from '../services/socket';

export type ConnectionStatus = 'live' | 'connecting' | 'offline';

const IsSocketConnectedContext = createContext(false);

/** Keeps the session's socket open, and refetches what is on screen after each server event. */
export function LiveUpdatesProvider({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const accessToken = useSession().session?.accessToken;
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!accessToken) return;
    const liveRefetch = startLiveRefetch(queryClient);
    const closeSocket = openSocket(accessToken, {
      onConnectionChange: setIsConnected,
      onDataChange: liveRefetch.requestRefetch,
      onReconnect() {
        void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
        liveRefetch.requestRefetch();
      },
    });
    return () => {
      closeSocket();
      liveRefetch.stop();
    };
  }, [accessToken, queryClient]);

  return <IsSocketConnectedContext value={isConnected}>{children}</IsSocketConnectedContext>;
}

export function useConnectionStatus(): ConnectionStatus {
  const isConnected = use(IsSocketConnectedContext);
  const isOnline = useIsOnline();
  if (!isOnline) return 'offline';
  return isConnected ? 'live' : 'connecting';
}
