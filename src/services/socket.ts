import { io } from 'socket.io-client';

import { checkApiReachability } from './connectivity';
import { API_URL } from '../config/environment';

interface SocketListeners {
  onConnectionChange: (isConnected: boolean) => void;
  onDataChange: () => void;
}

/** Connects to the live update hub. Returns a function that closes the connection. */
export function openSocket(accessToken: string, listeners: SocketListeners): () => void {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token: accessToken } });

  socket.on('connect', () => listeners.onConnectionChange(true));
  socket.on('disconnect', () => {
    listeners.onConnectionChange(false);
    void checkApiReachability();
  });
  socket.io.on('reconnect', listeners.onDataChange);
  socket.on('ticket_changed', listeners.onDataChange);
  socket.on('approval_changed', listeners.onDataChange);

  return () => {
    socket.off();
    socket.disconnect();
  };
}
