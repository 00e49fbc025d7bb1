import { randomInt } from 'node:crypto';
import { type ManagerProfile, nameKeyOf, type User } from '@domain/account';
import { present, unique } from '@domain/lists';
import { searchKeysOf } from '@domain/managerSearch';
import { Refusal } from '@domain/refusal';
import type { Handler } from '../callable';
import { readVersioned, table } from '../data/collections';
import { retryLostRaces, saveIfUnchanged } from '../data/races';
import { deviceFields } from '../notices/devices';

// No 0, 1, I, L or O, which are misread when a code is passed on.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function newProfile({ id, displayName }: User, area: string | null): ManagerProfile {
  const identity = {
    name: displayName,
    code: Array.from({ length: 5 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join(''),
  };
  return {
    id,
    ...identity,
    nameKey: nameKeyOf(displayName),
    searchKeys: searchKeysOf(identity),
    bio: '',
    areas: present([area]),
    photoId: null,
    portfolioIds: [],
    hidden: false,
  };
}

export const addRole: Handler<'addRole'> = async (
  { db, auth, clock },
  { id },
  { role, displayName, area, language },
) => {
  // After a purge no user document is left to refuse a token by, so the account itself is asked.
  const { users } = await auth.getUsers([{ uid: id }]);
  if (users.every((account) => account.disabled)) throw new Refusal('account_deleted');

  await retryLostRaces(async () => {
    const stored = await readVersioned(db, 'users', id);
    if (stored?.value.deletionRequestedAt) throw new Refusal('account_deleted');
    if (stored?.value.roles.includes(role)) return;
    const user: User = {
      id,
      authId: id,
      displayName,
      language,
      notify: { day_before: true, day_of: true, other: true, chat: true },
      daysOff: [],
      ...deviceFields([]),
      createdAt: clock.now(),
      deletionRequestedAt: null,
      ...stored?.value,
      roles: unique([...(stored?.value.roles ?? []), role]),
    };
    const batch = db.batch();
    saveIfUnchanged(table(db, 'users').doc(id), user, stored?.version)(batch);
    if (role === 'manager') batch.create(table(db, 'managerProfiles').doc(id), newProfile(user, area));
    await batch.commit();
  });
};
