import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { createNotice, type Notice, type Recipient } from '@domain/notices/outbox';
import type { Slot } from '@domain/place';
import type { Application, Posting } from '@domain/postings';
import type { Instant } from '@domain/time';
import { type Found, readable, readVersioned, table, type Write } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { commitWithNotices } from '../notices/outbox';
import type { Work } from '../services';

export function postingNotice(
  { id: postingId, hostId, region }: Posting,
  id: string,
  recipient: Recipient,
  now: Instant,
  chosenFor?: { placeName: string; slot: Slot },
): Notice {
  return createNotice(
    id,
    { type: 'posting', hostId, postingId, region, placeName: null, slot: null, ...chosenFor },
    [recipient],
    now,
  );
}

export const applicationsTo = async (db: Firestore, postingId: string): Promise<Found<Application>[]> =>
  readable((await table(db, 'applications').where('postingId', '==', postingId).get()).docs);

/** The writes and notices that turn down those of `applications` that are pending. */
export function turnDown(
  posting: Posting,
  applications: Found<Application>[],
  now: Instant,
): { writes: Write[]; notices: Notice[] } {
  const pending = applications.filter(({ value }) => value.status === 'pending');
  return {
    writes: pending.map(
      ({ ref, version }) =>
        (batch) =>
          batch.update(ref, { status: 'rejected' }, { lastUpdateTime: version }),
    ),
    notices: pending.map(({ value }) =>
      postingNotice(
        posting,
        `${value.id}_outcome`,
        { userId: value.managerId, role: 'manager', kind: 'not_chosen' },
        now,
      ),
    ),
  };
}

/**
 * Counts a posting's applications and tells its host of new ones. Once it is no longer open, it turns down the rest.
 * It looks only at state, so triggers may repeat and come in any order.
 */
export function followPosting(work: Work, postingId: string): Promise<void> {
  const { db, clock } = work;
  return retryLostRaces(async () => {
    const stored = await readVersioned(db, 'jobPostings', postingId);
    if (!stored) return;
    const { value: posting, ref, version } = stored;
    const applications = await applicationsTo(db, postingId);
    const applicantCount = applications.length;
    const { writes, notices } = turnDown(posting, posting.status === 'open' ? [] : applications, clock.now());

    if (applicantCount !== posting.applicantCount)
      writes.push((batch) => batch.update(ref, { applicantCount }, { lastUpdateTime: version }));
    if (applicantCount > posting.applicantCount && posting.status === 'open')
      notices.push(
        postingNotice(
          posting,
          randomUUID(),
          { userId: posting.hostId, role: 'host', kind: 'applied' },
          clock.now(),
        ),
      );
    await commitWithNotices(work, notices, writes);
  });
}
