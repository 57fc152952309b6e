import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Resolves to `port` if it is free on loopback, and rejects otherwise. 0 finds any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
