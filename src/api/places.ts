import { randomUUID } from 'expo-crypto';
import { serverTimestamp } from 'firebase/firestore';
import { collectionPath, type Documents } from '@domain/documents';
import type { Manual } from '@domain/manual';
import { type AccessInfo, type Accommodation, NEVER_SYNCED, type PlaceRow } from '@domain/place';
import { questionId } from '@domain/question';
import { editedFields } from '@domain/rebase';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { serverAction } from './call';
import { documentSource, listSource, mapSource, ref, write } from './firestore';

export const placesSource = (hostId: string): Source<Accommodation[]> =>
  mapSource(listSource('accommodations', { filters: [['hostId', '==', hostId]] }), (places) =>
    places.sort(
      (a, b) =>
        Number(a.archived) - Number(b.archived) || a.name.localeCompare(b.name, undefined, { numeric: true }),
    ),
  );

export const placeSource = (accommodationId: string): Source<Accommodation | null> =>
  documentSource('accommodations', accommodationId);

export const failingPlacesSource = (hostId: string, max: number): Source<Accommodation[]> =>
  listSource('accommodations', {
    filters: [
      ['hostId', '==', hostId],
      ['syncStatus', '==', 'failed'],
      ['archived', '==', false],
    ],
    max,
  });

const NO_ACCESS_INFO: AccessInfo = { address: '', doorCode: '', instructions: '' };

export const accessSource = (accommodationId: string): Source<AccessInfo> =>
  mapSource(documentSource('accessInfo', accommodationId), (stored) => stored ?? NO_ACCESS_INFO);

export const manualSource = (accommodationId: string): Source<Manual> =>
  mapSource(documentSource('manuals', accommodationId), (stored) => stored ?? { text: '', marks: '' });

export const termsSource = (accommodationId: string): Source<Documents['schedules'] | null> =>
  documentSource('schedules', accommodationId);

export const endTerm = serverAction('endTerm');

type Lists = Pick<Documents, 'checklist' | 'supplies'>;

export const placeListSource = <List extends keyof Lists>(
  accommodationId: string,
  list: List,
): Source<Lists[List][]> => listSource(list, { parentId: accommodationId, order: ['order'] });

/** Of a known place only the edited fields are written, so that a change made elsewhere meanwhile is kept. */
export function savePlaces(
  rows: (PlaceRow & Partial<Pick<Accommodation, 'keptIds'>>)[],
  known: Accommodation[],
): Promise<void> {
  const changes = rows
    .map((row) => {
      const stored = known.find(({ id }) => id === row.id);
      return { row, stored, edited: editedFields(stored ?? {}, row) };
    })
    .filter(({ edited }) => Object.keys(edited).length > 0);
  const saveId = `${changes[0]?.row.id}_${randomUUID()}`;
  return write((transaction) => {
    for (const { row, stored, edited } of changes) {
      const target = ref('accommodations', row.id);
      if (stored) transaction.update(target, { ...edited, saveId });
      else
        transaction.set(target, {
          ...row,
          ...NEVER_SYNCED,
          hostId: currentUser().id,
          archived: false,
          saveId,
        });
    }
  });
}

export const setArchived = (accommodationId: string, archived: boolean): Promise<void> =>
  write((transaction) => transaction.update(ref('accommodations', accommodationId), { archived }));

/** A new door code answers the question whether to change it. */
export const saveAccess = (id: string, edited: Partial<AccessInfo>): Promise<void> =>
  write(async (transaction) => {
    if (Object.keys(edited).length === 0) return;
    const stored = (await transaction.get(ref('accessInfo', id))).data();
    transaction.set(ref('accessInfo', id), {
      id,
      ...NO_ACCESS_INFO,
      ...stored,
      ...edited,
      changedAt: serverTimestamp(),
    });
    if ('doorCode' in edited) transaction.delete(ref('questions', questionId(id, 'code')));
  });

export const saveManual = (id: string, manual: Manual): Promise<void> =>
  write((transaction) =>
    transaction.set(ref('manuals', id), { id, ...manual, changedAt: serverTimestamp() }),
  );

/** Writes what takes the `stored` items to `items`, in their order, and nothing else. */
export function savePlaceList<List extends keyof Lists>(
  accommodationId: string,
  list: List,
  items: (Omit<Lists[List], 'order'> & { id: string })[],
  stored: Lists[List][],
): Promise<void> {
  const path = collectionPath(list, accommodationId);
  const keptIds = new Set(items.map(({ id }) => id));
  return write((transaction) => {
    items.forEach((item, order) => {
      const edited = editedFields<object>(stored.find(({ id }) => id === item.id) ?? {}, { ...item, order });
      if (Object.keys(edited).length > 0) transaction.set(ref(path, item.id), edited, { merge: true });
    });
    for (const { id } of stored.filter((item) => !keptIds.has(item.id))) transaction.delete(ref(path, id));
  });
}
