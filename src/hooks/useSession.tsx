import { Image } from 'expo-image';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useAdapters } from './useAdapters';
import { useRequiredContext } from './useRequiredContext';
import { clearStoredCache } from '../services/cachePersistence';
import { setCredentials } from '../services/credentials';
import { deleteSession, readSession, writeProfile, writeSession } from '../services/storedSession';
import type { Schemas } from '../types/api';

type Session = Schemas['Session'];
type EndReason = 'signed_out' | 'expired';

interface SessionContextValue {
  session: Session | null;
  /** False for a session restored from storage, whose profile may be outdated. */
  isNewSession: boolean;
  /** Why the last session ended, until the next one starts. */
  endReason: EndReason | null;
  startSession: (session: Session) => Promise<void>;
  endSession: (reason: EndReason) => Promise<void>;
  updateProfile: (profile: Schemas['Profile']) => void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { tokenStorage } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);
  const [session, setSession] = useState<Session | null>(null);
  const [isNewSession, setIsNewSession] = useState(false);
  const [endReason, setEndReason] = useState<EndReason | null>(null);

  const endSession = useCallback(
    async (reason: EndReason) => {
      setCredentials(null);
      setSession(null);
      setEndReason(reason);
      await Promise.all([deleteSession(tokenStorage), clearStoredCache(), Image.clearDiskCache()]);
    },
    [tokenStorage],
  );

  const activateSession = useCallback(
    (newSession: Session) => {
      const { accessToken } = newSession;
      setCredentials({ accessToken, onRejected: () => void endSession('expired') });
      setSession(newSession);
      setEndReason(null);
    },
    [endSession],
  );

  const startSession = useCallback(
    async (newSession: Session) => {
      activateSession(newSession);
      setIsNewSession(true);
      await writeSession(tokenStorage, newSession);
    },
    [activateSession, tokenStorage],
  );

  const updateProfile = useCallback((user: Schemas['Profile']) => {
    setSession((current) => current && { ...current, user });
    void writeProfile(user);
  }, []);

  useEffect(() => {
    readSession(tokenStorage)
      .then((storedSession) => storedSession && activateSession(storedSession))
      .catch((error) => console.warn('The stored session is unreadable.', error))
      .finally(() => setIsRestored(true));
  }, [activateSession, tokenStorage]);

  const value = useMemo(
    () => ({ session, isNewSession, endReason, startSession, endSession, updateProfile }),
    [session, isNewSession, endReason, startSession, endSession, updateProfile],
  );
  return isRestored && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useCurrentUser(): Schemas['Profile'] {
  const { session } = useSession();
  if (!session) throw new Error('useCurrentUser was called without a session.');
  return session.user;
}
