import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { checkApiReachability } from './connectivity';
import { API_URL } from '../config/environment';

const MIN_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

interface SocketListeners {
  onConnectionChange: (isConnected: boolean) => void;
  onDataChange: () => void;
  /** Events may have been missed. The server also closes a socket when its user's roles change. */
  onReconnect: () => void;
}

/** Connects to the live update hub. Returns a function that closes the connection. */
export function openSocket(accessToken: string, listeners: SocketListeners): () => void {
  const socket = io(API_URL, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let failureCount = 0;
  let reconnectionTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(): void {
    listeners.onConnectionChange(false);
    // socket.io-client reconnects by itself, unless the server closed or refused the socket.
    if (!socket.active) {
      const delayMs = Math.min(
        MIN_RECONNECTION_DELAY_MS * 2 ** failureCount,
        MAX_RECONNECTION_DELAY_MS,
      );
      clearTimeout(reconnectionTimeout);
      reconnectionTimeout = setTimeout(() => socket.connect(), delayMs);
    }
    failureCount += 1;
  }

  /** Skips the rest of the backoff delay. */
  function reconnectIfAvailable(isAvailable: boolean): void {
    if (!isAvailable || socket.connected || failureCount === 0) return;
    socket.disconnect();
    socket.connect();
  }

  socket.on('connect', () => {
    listeners.onConnectionChange(true);
    if (failureCount > 0) listeners.onReconnect();
    failureCount = 0;
  });
  socket.on('disconnect', () => {
    handleFailure();
    void checkApiReachability();
  });
  socket.on('connect_error', (error) => {
    handleFailure();
    // The refetch gets a 401, which ends the session.
    if (error.message === 'invalid_token') listeners.onDataChange();
  });
  socket.on('ticket_changed', listeners.onDataChange);
  socket.on('approval_changed', listeners.onDataChange);

  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIfAvailable);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectIfAvailable);

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearTimeout(reconnectionTimeout);
    socket.off();
    socket.disconnect();
  };
}
