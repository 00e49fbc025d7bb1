import type { Role } from '@domain/account';
import type { Relation } from '@domain/relation';
import type { Source } from '@/store/live';
import { serverAction } from './call';
import { listSource } from './firestore';

export const relationsSource = (role: Role, userId: string): Source<Relation[]> =>
  listSource('relations', { filters: [[`${role}Id`, '==', userId]] });

export const stopWorkingWith = serverAction('stopWorkingWith');
