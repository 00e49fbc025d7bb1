import { unique } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import type { Day } from '@domain/time';
import { placeCleaningsSource } from '@/api/cleanings';
import { readOnce } from '@/api/firestore';
import { t } from '@/i18n';
import { ask } from '@/store/prompts';

/** Asks what to do with the cleanings accepted by managers who lose their slots. True leaves them, and null is for backing out. */
export async function askToKeep(
  departures: { place: Accommodation; managerId: string }[],
  from: Day,
): Promise<boolean | null> {
  const held = await Promise.all(
    departures.map(async ({ place, managerId }) =>
      (await readOnce(placeCleaningsSource(place.hostId, place.id, from))).filter(
        (cleaning) => cleaning.status === 'accepted' && cleaning.managerId === managerId,
      ),
    ),
  );
  const cleanings = held.flat();
  if (cleanings.length === 0) return false;
  const names = unique(cleanings.map(({ managerName }) => managerName)).join(', ');
  const reply = await ask({
    title: t('places.takeBackTitle'),
    body: t('places.takeBackBody', { count: cleanings.length, names }),
    action: t('places.takeBack'),
    other: t('places.leaveThem'),
  });
  return reply && reply === 'other';
}
