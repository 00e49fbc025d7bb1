import { onTestFinished } from 'vitest';
import { listen } from '../../dev/listen';

/** Serves `handler` on a free loopback port until the test ends, and returns its origin. */
export async function serve(handler) {
  const { server, origin } = await listen(handler);
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return origin;
}
