import * as hiring from '@domain/hiring';
import { isOpenPosting } from '@domain/postings';
import { Refusal } from '@domain/refusal';
import type { Handler } from '../callable';
import { readAsHost } from '../cleanings/ownership';
import { readVersioned } from '../data/collections';
import { changeSchedule } from '../schedule/changeSchedule';
import { applicationsTo, postingNotice, turnDown } from './applications';

/** An application that arrives meanwhile is turned down by `followPosting`. */
export const chooseApplicant: Handler<'chooseApplicant'> = async (
  work,
  caller,
  { postingId, managerId, accommodationId, slot, fee, keep = false },
) => {
  const { db } = work;
  await readAsHost(db, caller, 'jobPostings', postingId);
  await readAsHost(db, caller, 'accommodations', accommodationId);

  await changeSchedule(
    work,
    accommodationId,
    async (schedule, writes) => {
      const { place, today, now } = schedule;
      const [stored, applications] = await Promise.all([
        readVersioned(db, 'jobPostings', postingId),
        applicationsTo(db, postingId),
      ]);
      const chosen = applications.find(({ value }) => value.managerId === managerId);
      if (chosen?.value.status === 'chosen' && place[`${slot}ManagerId`] === managerId) return [];
      if (place.archived) throw new Refusal('archived');
      if (!stored || !isOpenPosting(stored.value, today)) throw new Refusal('posting_closed');
      if (!chosen) throw new Refusal('manager_unavailable');

      const posting = stored.value;
      hiring.hire(schedule, { managerId, slot, keep, fee: fee ?? posting.fee, from: posting.startDate });
      const others = turnDown(
        posting,
        applications.filter((application) => application !== chosen),
        now,
      );
      writes.push(...others.writes, (batch) =>
        batch
          .update(stored.ref, { status: 'filled' }, { lastUpdateTime: stored.version })
          .update(chosen.ref, { status: 'chosen' }),
      );
      return [
        postingNotice(
          posting,
          `${postingId}_chosen`,
          { userId: managerId, role: 'manager', kind: 'chosen' },
          now,
          { placeName: place.name, slot },
        ),
        ...others.notices,
      ];
    },
    { managerId, actorId: caller.id },
  );
};

export const endTerm: Handler<'endTerm'> = async (work, caller, { accommodationId, managerId, term }) => {
  await readAsHost(work.db, caller, 'accommodations', accommodationId);
  await changeSchedule(work, accommodationId, (schedule) => hiring.endTerm(schedule, managerId, term));
};
