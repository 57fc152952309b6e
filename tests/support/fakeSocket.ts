// Takes the place of socket.io-client. A test plays the server by emitting on `getLastSocket()`.
import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  active = true;
  connect = jest.fn();
  disconnect = jest.fn();
  off = () => this.removeAllListeners();
}

export const io = jest.fn(() => new FakeSocket());

export function getLastSocket(): FakeSocket {
  return io.mock.results.at(-1)!.value;
}
