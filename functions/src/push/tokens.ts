import type { User } from '@domain/account';
import type { PushToken } from '@domain/ports';
import type { Handler } from '../callable';
import { readVersioned, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';

export const tokenOf = (user: User | undefined): PushToken | null =>
  user?.pushToken && user.pushPlatform ? { token: user.pushToken, platform: user.pushPlatform } : null;

export const NO_TOKEN = { pushToken: null, pushPlatform: null } as const;

/** Leaves a token that is not `token` alone: it belongs to the user's newer phone. */
export function clearToken({ db }: Services, userId: string, token: string): Promise<void> {
  return retryLostRaces(async () => {
    const user = await readVersioned(db, 'users', userId);
    if (user?.value.pushToken !== token) return;
    await table(db, 'users').doc(userId).update(NO_TOKEN, { lastUpdateTime: user.version });
  });
}

/** A phone speaks for one account, so its token is taken from whoever had it. Pushes follow that phone's language. */
export const registerPushToken: Handler<'registerPushToken'> = (
  { db },
  caller,
  { token, platform, language },
) =>
  db.runTransaction(async (transaction) => {
    const users = table(db, 'users');
    const { docs } = await transaction.get(users.where('pushToken', '==', token));
    for (const other of docs.filter(({ id }) => id !== caller.id)) transaction.update(other.ref, NO_TOKEN);
    transaction.update(users.doc(caller.id), { pushToken: token, pushPlatform: platform, language });
  });

export const releasePushToken: Handler<'releasePushToken'> = (services, caller, { token }) =>
  clearToken(services, caller.id, token);
