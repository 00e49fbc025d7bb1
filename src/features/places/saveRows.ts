import { present, unique } from '@domain/lists';
import { type Accommodation, doubtsAbout, MAX_PLACES, type PlaceRow, SLOTS } from '@domain/place';
import type { Day } from '@domain/time';
import { savePlaces } from '@/api/places';
import { LocalProblem } from '@/api/problems';
import { CALLED_OFF } from '@/hooks/useEditor';
import { t } from '@/i18n';
import { won } from '@/i18n/format';
import { confirm } from '@/store/prompts';
import { askToKeep } from './departures';

const slotsOf = (place: PlaceRow): string[] => present(SLOTS.map((slot) => place[`${slot}ManagerId`]));

/** Saves the bulk editor's rows, once the host has answered what they raise. */
export async function saveRows(rows: PlaceRow[], stored: Accommodation[], today: Day): Promise<unknown> {
  const added = rows.filter((row) => !stored.some(({ id }) => id === row.id));
  if (added.length > 0 && stored.filter(({ archived }) => !archived).length + added.length > MAX_PLACES)
    throw new LocalProblem('too_many_places');

  const doubts = unique(
    doubtsAbout(rows, stored).map(({ doubt, row }) =>
      t(`places.doubt.${doubt}`, { name: row.name, fee: won(row.feeAmount) }),
    ),
  );
  if (
    doubts.length > 0 &&
    !(await confirm({
      title: t('places.doubtTitle'),
      body: doubts.join('\n'),
      action: t('places.saveAnyway'),
    }))
  )
    return CALLED_OFF;

  const departures = stored.flatMap((place) => {
    const row = rows.find(({ id }) => id === place.id) ?? place;
    return unique(slotsOf(place))
      .filter((managerId) => !slotsOf(row).includes(managerId))
      .map((managerId) => ({ place, managerId }));
  });
  const keep = await askToKeep(departures, today);
  if (keep === null) return CALLED_OFF;

  return savePlaces(
    rows.map((row) => {
      const leaverIds = departures
        .filter(({ place }) => place.id === row.id)
        .map(({ managerId }) => managerId);
      return leaverIds.length > 0 ? { ...row, keptIds: keep ? leaverIds : [] } : row;
    }),
    stored,
  );
}
