import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { onTestFinished } from 'vitest';
import { readFileSync } from 'node:fs';
import { HOST, PORTS } from '../../dev/addresses';

setLogLevel('silent');

/** Returns a function that gives the app's view of a world's database, as a user or as `null`, signed out. */
export async function clientsOf({ projectId }) {
  const firestore = { host: HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') };
  const environment = await initializeTestEnvironment({ projectId, firestore });
  onTestFinished(() => environment.cleanup());
  const clients = new Map();
  return (userId) => {
    if (!clients.has(userId)) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      clients.set(userId, context.firestore());
    }
    return clients.get(userId);
  };
}

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
