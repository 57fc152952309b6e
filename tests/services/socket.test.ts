import { onlineManager } from '@tanstack/react-query';

import { openSocket } from '../../src/services/socket';
import { getLastSocket } from '../support/fakeSocket';

let listeners, socket, closeSocket;

beforeEach(() => {
  globalThis.fetch = async () => Response.json({});
  listeners = { onConnectionChange: jest.fn(), onDataChange: jest.fn(), onReconnect: jest.fn() };
  closeSocket = openSocket('access-token', listeners);
  socket = getLastSocket();
  socket.emit('connect');
});

afterEach(() => {
  closeSocket();
});

function refuseConnection(reason) {
  socket.active = false;
  socket.emit('connect_error', new Error(reason));
}

test('the first connection is not a reconnection', () => {
  expect(listeners.onReconnect).not.toHaveBeenCalled();
});

test('a connection after a disconnection is a reconnection', () => {
  socket.emit('disconnect');
  socket.emit('connect');

  expect(listeners.onReconnect).toHaveBeenCalledTimes(1);
});

test('a refused socket tries again after a doubling delay', () => {
  refuseConnection('database_unavailable');
  jest.advanceTimersByTime(1000);
  refuseConnection('database_unavailable');

  jest.advanceTimersByTime(1999);
  expect(socket.connect).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1);
  expect(socket.connect).toHaveBeenCalledTimes(2);
});

test('the socket reconnects at once when the network returns', () => {
  socket.emit('connect_error', new Error('websocket error'));

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});
