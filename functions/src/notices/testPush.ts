import { PHRASES } from '@domain/notices/phrases';
import { spend } from '../accounts/quotas';
import type { Handler } from '../callable';
import { read } from '../data/collections';
import { createCourier } from './courier';
import { deviceId } from './devices';
import { readOutage } from './outage';

export const sendTestPush: Handler<'sendTestPush'> = async (
  work,
  { id: userId, roles: [role = 'host'] },
  { token },
) => {
  const device = (await read(work.db, 'users', userId))?.devices[deviceId(token)];
  if (!device) return 'dead_token';
  await spend(work, userId, 'testPushes');
  const say = PHRASES[device.language];
  const data = { userId, role, device, collapseKey: 'test', expiresAt: null, loudness: 'normal' } as const;
  return createCourier(work, (await readOutage(work.db)) !== undefined).send(
    userId,
    { title: say.titles.test, body: say.test },
    data,
  );
};
