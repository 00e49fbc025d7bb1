import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { GatewayOutage } from '@domain/ports';
import { read, table } from '../data/collections';
import type { Tables } from '../data/schemas';
import type { Services } from '../services';

const ID = 'gateway';

export const readOutage = (db: Firestore): Promise<Tables['outages'] | undefined> => read(db, 'outages', ID);

/** Tells every worker to leave the gateway alone. Only the sweep tries it again. */
export async function noteOutage(
  { db, clock }: Services,
  { message, details }: GatewayOutage,
): Promise<void> {
  logger.warn(message);
  const [known, now] = [await readOutage(db), clock.now()];
  await table(db, 'outages')
    .doc(ID)
    .set({ since: known?.since ?? now, retryAt: Math.max(details.retryAt ?? now, known?.retryAt ?? 0) });
}

/** Whether pushes can be tried now. After an outage the gateway is asked first, so that no push is risked on it. */
export async function reopenGateway(services: Services): Promise<boolean> {
  const outage = await readOutage(services.db);
  if (!outage) return true;
  if (services.clock.now() < outage.retryAt) return false;
  try {
    await services.push.probe();
  } catch (error) {
    if (!(error instanceof GatewayOutage)) throw error;
    await noteOutage(services, error);
    return false;
  }
  await table(services.db, 'outages').doc(ID).delete();
  return true;
}
