import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOST } from './addresses';

/** Serves `handler` on loopback, at a free port unless one is given. */
export async function listen(
  handler: RequestListener,
  port = 0,
): Promise<{ server: Server; origin: string }> {
  const server = createServer(handler).listen(port, HOST);
  await once(server, 'listening');
  return { server, origin: `http://${HOST}:${(server.address() as AddressInfo).port}` };
}
