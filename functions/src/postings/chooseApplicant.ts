import { createNotice } from '@domain/notices/outbox';
import { Refusal } from '@domain/refusal';
import { changeSchedule } from '../schedule/changeSchedule';
import type { Handler } from '../callable';
import { readAsHost } from '../cleanings/ownership';
import { readMany, table } from '../data/collections';
import { deliverOrLeave } from '../push/deliver';
import { claim, enqueue } from '../push/outbox';

/** A real transaction, because an application that arrives meanwhile must be rejected or refused too. */
export const chooseApplicant: Handler<'chooseApplicant'> = async (services, caller, input) => {
  const { db, clock } = services;
  const { postingId, managerId, accommodationId, slot } = input;
  await readAsHost(db, caller, 'jobPostings', postingId);
  const place = await readAsHost(db, caller, 'accommodations', accommodationId);
  if (place.archived) throw new Refusal('archived');

  const subject = { hostId: caller.id, placeName: place.name, cleaning: null, movedFrom: null, doubt: null };
  const notice = createNotice(
    `${postingId}_chosen`,
    subject,
    [{ userId: managerId, role: 'manager', kind: 'chosen' }],
    clock.now(),
  );

  await db.runTransaction(async (transaction) => {
    const posting = await transaction.get(table(db, 'jobPostings').doc(postingId));
    if (posting.data()?.status !== 'open') throw new Refusal('posting_closed');
    const { docs } = await transaction.get(table(db, 'applications').where('postingId', '==', postingId));
    const profile = await transaction.get(table(db, 'managerProfiles').doc(managerId));
    const chosen = docs.find((application) => application.data().managerId === managerId);
    if (!chosen || profile.data()?.hidden !== false) throw new Refusal('manager_unavailable');

    transaction.update(posting.ref, { status: 'filled' });
    for (const application of docs) {
      transaction.update(application.ref, { status: application === chosen ? 'chosen' : 'rejected' });
    }
    transaction.update(table(db, 'accommodations').doc(accommodationId), { [`${slot}ManagerId`]: managerId });
    enqueue(db, transaction, notice);
  });

  const claimed = readMany(db, 'outbox', [notice.entry.id]).then((stored) =>
    claim(services, [...stored.values()]),
  );
  await Promise.all([deliverOrLeave(services, claimed), changeSchedule(services, accommodationId)]);
};
