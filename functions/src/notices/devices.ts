import { createHash } from 'node:crypto';
import { FieldPath } from 'firebase-admin/firestore';
import { type Device, MAX_DEVICES, type User } from '@domain/account';
import { Refusal } from '@domain/refusal';
import type { Handler } from '../callable';
import { readable, readVersioned, table } from '../data/collections';
import { retryLostRaces } from '../data/races';
import type { Services } from '../services';

export const deviceId = (token: string): string =>
  createHash('sha256').update(token).digest('hex').slice(0, 16);

/** A user's fields for these devices, of which the five that registered last are kept. */
export function deviceFields(all: Device[]): Pick<User, 'devices' | 'pushToken'> {
  const kept = all.toSorted((a, b) => b.registeredAt - a.registeredAt).slice(0, MAX_DEVICES);
  return {
    devices: Object.fromEntries(kept.map((device) => [deviceId(device.token), device])),
    pushToken: kept[0]?.token ?? null,
  };
}

const otherDevices = ({ devices }: User, token: string): Device[] =>
  Object.values(devices).filter((device) => device.token !== token);

export function dropDevice({ db }: Services, userId: string, token: string): Promise<void> {
  return retryLostRaces(async () => {
    const user = await readVersioned(db, 'users', userId);
    if (user?.value.devices[deviceId(token)])
      await user.ref.update(deviceFields(otherDevices(user.value, token)), { lastUpdateTime: user.version });
  });
}

/** A phone speaks for one account, so its token is taken from whoever had it. */
export const registerPushToken: Handler<'registerPushToken'> = ({ db, clock }, caller, device) =>
  db.runTransaction(async (transaction) => {
    const users = table(db, 'users');
    const { token, language } = device;
    const { docs } = await transaction.get(
      users.where(new FieldPath('devices', deviceId(token), 'token'), '==', token),
    );
    const user = (await transaction.get(users.doc(caller.id))).data();
    if (!user) throw new Refusal('account_deleted');

    for (const { ref, value } of readable(docs)) {
      if (value.id !== caller.id) transaction.update(ref, deviceFields(otherDevices(value, token)));
    }
    transaction.update(users.doc(caller.id), {
      language,
      ...deviceFields([{ ...device, registeredAt: clock.now() }, ...otherDevices(user, token)]),
    });
  });

export const releasePushToken: Handler<'releasePushToken'> = (work, caller, { token }) =>
  dropDevice(work, caller.id, token);

/** For a phone that signed out while offline. Knowing the token is its proof, and the answer tells nothing. */
export const forgetDevice: Handler<'forgetDevice'> = (work, _caller, { userId, token }) =>
  dropDevice(work, userId, token);
