import { nameOf } from '@domain/asking';
import type { NoticeKind } from '@domain/notices/kinds';
import { createNotice, type Notice, NOTICE_LIFETIME_DAYS, type Recipient } from '@domain/notices/outbox';
import { type OfferedRun, takeRun } from '@domain/offeredRun';
import { Refusal } from '@domain/refusal';
import { feeOf } from '@domain/team';
import { addDays, type Instant } from '@domain/time';
import type { Handler } from '../callable';
import { read, readAll, readMany, readVersioned, table } from '../data/collections';
import { isOwnRunPhoto, reservePhotos } from '../media/records';
import { changeCleaning } from '../schedule/changeSchedule';
import { askHost } from '../schedule/questions';
import { readAsHost } from './ownership';

function noticeOf(
  { id, hostId, placeName, managerId, managerName, date }: OfferedRun,
  kind: NoticeKind,
  now: Instant,
): Notice {
  const subject = {
    type: 'manager',
    hostId,
    placeName,
    person: { id: managerId, name: managerName },
    offer: { id, date },
  } as const;
  const recipient: Recipient =
    kind === 'run_offered'
      ? { userId: hostId, role: 'host', kind }
      : { userId: managerId, role: 'manager', kind };
  return createNotice(`${id}_${kind}`, subject, [recipient], now);
}

/** The app chooses the id, so an offer sent twice is made once. */
export const offerRun: Handler<'offerRun'> = async (
  work,
  { id: managerId },
  { offerId: id, cleaningId, date, run },
) => {
  const { db } = work;
  const found = await read(db, 'cleanings', cleaningId);
  if (!found?.acceptedIds.includes(managerId)) throw new Refusal('not_yours');
  let lackingIds: string[] = [];

  await changeCleaning(
    work,
    found,
    async (_cleaning, schedule, writes) => {
      const { place, today, now } = schedule;
      const offers = table(db, 'offeredRuns');
      const [earlier, records] = await Promise.all([
        readAll(offers.where('cleaningId', '==', cleaningId)),
        readMany(
          db,
          'photos',
          run.photos.map((photo) => photo.id),
        ),
      ]);
      lackingIds = run.photos
        .filter((photo) => !records.get(photo.id)?.value.stored)
        .map((photo) => photo.id);
      const hers = earlier.find(
        (other) => other.managerId === managerId && (other.date === date || other.status === 'offered'),
      );
      if (hers?.id === id) return [];
      if (hers) throw new Refusal('already_offered');
      if (schedule.hostLeft) throw new Refusal('cancelled');
      if (date > today) throw new Refusal('too_early');
      if (![...records.values()].every(({ value }) => isOwnRunPhoto(value, managerId, cleaningId)))
        throw new Refusal('not_yours');

      const offer: OfferedRun = {
        id,
        cleaningId,
        hostId: place.hostId,
        managerId,
        managerName: nameOf(schedule, managerId),
        placeName: place.name,
        date,
        fee: feeOf(schedule, managerId),
        run,
        status: 'offered',
        offeredAt: now,
      };
      writes.push(
        (batch) => batch.create(offers.doc(id), offer),
        askHost(db, place, {
          id,
          kind: 'offered_run',
          date,
          until: addDays(today, NOTICE_LIFETIME_DAYS - 1),
        }),
        ...reservePhotos(work, run.photos, records, { managerId, cleaningId, date }),
      );
      return [noticeOf(offer, 'run_offered', now)];
    },
    { managerId },
  );
  return lackingIds;
};

export const judgeRun: Handler<'judgeRun'> = async (work, caller, { offerId, take }) => {
  const { db } = work;
  const { cleaningId, managerId } = await readAsHost(db, caller, 'offeredRuns', offerId);

  await changeCleaning(
    work,
    await readAsHost(db, caller, 'cleanings', cleaningId),
    async (cleaning, schedule, writes) => {
      const stored = await readVersioned(db, 'offeredRuns', offerId);
      if (stored?.value.status !== 'offered') return [];
      const { value: offer, ref, version } = stored;
      writes.push((batch) =>
        batch
          .update(ref, { status: take ? 'taken' : 'left' }, { lastUpdateTime: version })
          .delete(table(db, 'questions').doc(offerId)),
      );
      if (take) {
        const { id } = takeRun(schedule, cleaning, offer);
        writes.push((batch) => batch.set(table(db, 'runs').doc(id), { ...offer.run, id }));
        for (const photo of (
          await readMany(
            db,
            'photos',
            offer.run.photos.map((each) => each.id),
          )
        ).values())
          writes.push((batch) => batch.update(photo.ref, 'target.cleaningId', id));
      }
      return [noticeOf(offer, take ? 'run_taken' : 'run_left', schedule.now)];
    },
    { managerId, actorId: caller.id },
  );
};
