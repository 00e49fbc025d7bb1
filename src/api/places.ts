import { serverTimestamp } from 'firebase/firestore';
import { collectionPath, type Documents } from '@domain/documents';
import type { Manual } from '@domain/manual';
import {
  type AccessInfo,
  type Accommodation,
  accommodationSchema,
  NEVER_SYNCED,
  type PlaceRow,
} from '@domain/place';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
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

export const accessSource = (accommodationId: string): Source<AccessInfo> =>
  mapSource(documentSource('accessInfo', accommodationId), (stored) => ({
    address: stored?.address ?? '',
    doorCode: stored?.doorCode ?? '',
    instructions: stored?.instructions ?? '',
  }));

export const manualSource = (accommodationId: string): Source<Manual> =>
  mapSource(documentSource('manuals', accommodationId), (stored) => stored ?? { text: '', marks: '' });

type Lists = Pick<Documents, 'checklist' | 'supplies'>;

export const placeListSource = <List extends keyof Lists>(
  accommodationId: string,
  list: List,
): Source<Lists[List][]> => listSource(list, { parentId: accommodationId, order: ['order'] });

/** Of a known place only the edited fields are written, so that a change made elsewhere meanwhile is kept. */
export function savePlaces(rows: PlaceRow[], known: PlaceRow[]): Promise<void> {
  return write((transaction) => {
    for (const row of rows) {
      const target = ref('accommodations', row.id);
      const before: Record<string, unknown> | undefined = known.find(({ id }) => id === row.id);
      const edited = Object.entries(row).filter(([field, value]) => value !== before?.[field]);
      if (!before)
        transaction.set(
          target,
          accommodationSchema.parse({ ...row, ...NEVER_SYNCED, hostId: currentUser().id, archived: false }),
        );
      else if (edited.length > 0) transaction.update(target, Object.fromEntries(edited));
    }
  });
}

export const setArchived = (accommodationId: string, archived: boolean): Promise<void> =>
  write((transaction) => transaction.update(ref('accommodations', accommodationId), { archived }));

export const saveAccess = (id: string, access: AccessInfo): Promise<void> =>
  write((transaction) =>
    transaction.set(ref('accessInfo', id), { id, ...access, changedAt: serverTimestamp() }),
  );

export const saveManual = (id: string, manual: Manual): Promise<void> =>
  write((transaction) =>
    transaction.set(ref('manuals', id), { id, ...manual, changedAt: serverTimestamp() }),
  );

/** Replaces the `stored` items by `items`, in their order. */
export function savePlaceList<List extends keyof Lists>(
  accommodationId: string,
  list: List,
  items: (Omit<Lists[List], 'order'> & { id: string })[],
  stored: Lists[List][],
): Promise<void> {
  const path = collectionPath(list, accommodationId);
  const keptIds = new Set(items.map(({ id }) => id));
  return write((transaction) => {
    items.forEach((item, order) => transaction.set(ref(path, item.id), { ...item, order }));
    for (const { id } of stored.filter((item) => !keptIds.has(item.id))) transaction.delete(ref(path, id));
  });
}
