import { arrayRemove, arrayUnion } from 'firebase/firestore';
import {
  type ManagerProfile,
  nameKeyOf,
  type NoticeSwitch,
  type ProfileFields,
  type User,
} from '@domain/account';
import { searchKeyOf } from '@domain/managerSearch';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { serverAction } from './call';
import { documentSource, type Filter, listSource, ref, write } from './firestore';

export const userSource = (userId: string): Source<User | null> => documentSource('users', userId);

export const profileSource = (userId: string): Source<ManagerProfile | null> =>
  documentSource('managerProfiles', userId);

/** The managers that a name or code finds in any area or, with nothing typed, those of one area or of all. */
export function managersSource(area: string | null, typed: string, max: number): Source<ManagerProfile[]> {
  const key = searchKeyOf(typed);
  const filters: Filter[] = [['hidden', '==', false]];
  if (key) filters.push(['searchKeys', 'array-contains', key]);
  else if (area) filters.push(['areas', 'array-contains', area]);
  return listSource('managerProfiles', { filters, order: ['nameKey'], max });
}

export const saveName = (displayName: string): Promise<void> =>
  write((transaction) => transaction.update(ref('users', currentUser().id), { displayName }));

export const saveNoticeSwitch = (name: NoticeSwitch, on: boolean): Promise<void> =>
  write((transaction) => transaction.update(ref('users', currentUser().id), { [`notify.${name}`]: on }));

export const saveDayOff = (weekday: number, off: boolean): Promise<void> =>
  write((transaction) =>
    transaction.update(ref('users', currentUser().id), {
      daysOff: (off ? arrayUnion : arrayRemove)(weekday),
    }),
  );

export function saveProfile({ name, ...edited }: Partial<ProfileFields>): Promise<void> {
  const { id } = currentUser();
  return write((transaction) => {
    transaction.update(ref('managerProfiles', id), {
      ...edited,
      ...(name && { name, nameKey: nameKeyOf(name) }),
    });
    if (name) transaction.update(ref('users', id), { displayName: name });
  });
}

export const addRole = serverAction('addRole');
export const requestDeletion = serverAction('requestDeletion');
