import { FieldValue } from 'firebase-admin/firestore';
import { readMarkId } from '@domain/chat';
import { SyncFailure } from '@domain/feeds/syncError';
import { emptyRun } from '@domain/run';
import { dayOf } from '@domain/time';
import { addPlace, describePlace, finishRun, startRun } from '../../dev/actors';
import { drawRoom } from '../../dev/drawRoom';
import { detailsOf } from '../../dev/seed';
import { newStay } from '../../dev/standIns/calendars';

export const JPEG = drawRoom('after', 32, 24).toString('base64');

export const postingBy = (hostId, id = 'posting') => ({
  id,
  hostId,
  region: 'seoul-mapo',
  startDate: '2027-03-01',
  endDate: '2027-04-01',
  fee: 40_000,
  description: 'Three checkouts a week',
  status: 'open',
  createdAt: 1,
});

export const applicationTo = (posting, managerId) => ({
  id: `${posting.id}_${managerId}`,
  postingId: posting.id,
  hostId: posting.hostId,
  managerId,
  status: 'pending',
  message: 'I live nearby',
  createdAt: 1,
});

/** Takes a second place through the ways in which a cleaning changes hands. */
async function changeHands(world) {
  const { host, manager, backup, call } = world;
  const accommodationId = await addPlace(world, {
    hostId: host,
    name: 'Seochon Attic',
    dedicatedManagerId: manager,
    backupManagerId: backup,
  });
  const date = dayOf(world.now());
  const accepted = async () => world.answer(await world.addCleaning(date, { accommodationId }), 'accept');

  const handedBack = await world.answer(await accepted(), 'decline');
  await call(host, 'markDone', { cleaningId: handedBack.id, managerId: backup });

  const { id: cleaningId } = await accepted();
  await call(manager, 'sayOnMyWay', { cleaningId, date });
  await world.reassign({ id: cleaningId }, backup);
  await call(manager, 'offerRun', { offerId: 'late-work', cleaningId, date, run: emptyRun(cleaningId) });
  await call(host, 'askBackup', { cleaningId });

  await world.link(
    () => Promise.reject(new SyncFailure('server_error', world.now() + 1)),
    accommodationId,
    'busy.example',
  );
  await world.run('syncFeeds');
  await world.db.doc(`accommodations/${accommodationId}`).update({ keptIds: [manager] });
}

/** Gives a world something in every collection: a finished cleaning, a requested one, and a stranger with both roles. */
export async function furnish(world) {
  const { db, host, manager, place, call } = world;
  const stranger = await world.person('host', 'Choi Yuna');
  await call(stranger, 'addRole', {
    role: 'manager',
    displayName: 'Choi Yuna',
    area: 'seoul-mapo',
    language: 'en',
  });
  await describePlace(world, place, detailsOf('12 Wausan-ro', '4821*'));

  const [done, next] = await world.sync(
    newStay('2027-02-27', '2027-03-02'),
    newStay('2027-03-02', '2027-03-09'),
  );
  await world.answer(done, 'accept');
  await world.run('sendReminders', '2027-03-01 18:00');
  world.setTime('2027-03-02 11:00');
  await startRun(world, done);
  await finishRun(world, done);

  const thread = `${place}_${done.id}`;
  for (const senderId of [host, manager]) {
    const id = `from-${senderId}`;
    const senderName = (await world.read('users', senderId)).displayName;
    await call(senderId, 'uploadPhoto', {
      photoId: id,
      target: { kind: 'chat', threadId: thread },
      base64: JPEG,
    });
    await db
      .doc(`threads/${thread}/messages/${id}`)
      .create({ id, senderId, senderName, text: null, photoId: id, sentAt: FieldValue.serverTimestamp() });
    await world.functions.onMessageSent.run({ params: { threadId: thread, id } });
    const markId = readMarkId(thread, senderId);
    await db
      .doc(`readMarks/${markId}`)
      .create({ id: markId, userId: senderId, threadId: thread, readAt: 0, openUntil: 0 });
  }

  await call(manager, 'uploadPhoto', { photoId: 'portfolio', target: { kind: 'portfolio' }, base64: JPEG });
  await db.doc(`managerProfiles/${manager}`).update({ portfolioIds: ['portfolio'] });
  await call(manager, 'saveSettlementAccount', {
    bankName: 'Woori',
    accountNumber: '1002-345-678901',
    holderName: 'Park Jisoo',
  });
  await db
    .doc('outsideCleanings/outside')
    .create({ id: 'outside', managerId: manager, date: '2027-03-01', placeText: 'A villa', fee: 30_000 });
  const posting = postingBy(host);
  const application = applicationTo(posting, manager);
  await db.doc('jobPostings/posting').create(posting);
  await db.doc(`applications/${application.id}`).create(application);
  await world.functions.onApplicationChanged.run({ params: application });

  const hiring = { ...postingBy(host, 'hiring'), fee: 55_000 };
  await db.doc('jobPostings/hiring').create(hiring);
  await db.doc(`applications/hiring_${manager}`).create(applicationTo(hiring, manager));
  await call(host, 'chooseApplicant', {
    postingId: 'hiring',
    managerId: manager,
    accommodationId: place,
    slot: 'dedicated',
  });
  await changeHands(world);

  return { ...world, stranger, done, next, thread };
}
