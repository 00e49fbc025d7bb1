import {
  type ManagerProfile,
  nameKeyOf,
  type NoticeSwitch,
  type ProfileFields,
  type User,
} from '@domain/account';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { serverAction } from './call';
import { documentSource, type Filter, listSource, ref, write } from './firestore';

import { arrayRemove, arrayUnion } from 'firebase/firestore';
export const userSource = (userId: string): Source<User | null> => documentSource('users', userId);

export const profileSource = (userId: string): Source<ManagerProfile | null> =>
  documentSource('managerProfiles', userId);

/** Managers whose name starts with `name`, in one area or in all. */
export function managersSource(area: string | null, name: string, max: number): Source<ManagerProfile[]> {
  const prefix = nameKeyOf(name);
  const filters: Filter[] = [['hidden', '==', false]];
  if (area) filters.push(['areas', 'array-contains', area]);
  if (prefix) filters.push(['nameKey', '>=', prefix], ['nameKey', '<', `${prefix}\uf8ff`]);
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

export function saveProfile(profile: ProfileFields): Promise<void> {
  const { id } = currentUser();
  return write((transaction) =>
    transaction
      .update(ref('managerProfiles', id), { ...profile, nameKey: nameKeyOf(profile.name) })
      .update(ref('users', id), { displayName: profile.name }),
  );
}

export const addRole = serverAction('addRole');
export const requestDeletion = serverAction('requestDeletion');
