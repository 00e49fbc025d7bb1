import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { manualOf } from '@domain/manual';
import { applicationId } from '@domain/postings';
import {
  addDays,
  type Day,
  dayOf,
  daysBetween,
  HOUR,
  instantOf,
  MINUTE,
  nextTime,
  type TimeOfDay,
} from '@domain/time';
import { readAll, table } from '@server/data/collections';
import {
  addPerson,
  addPlace,
  answer,
  callAs,
  cleaningsAt,
  describePlace,
  type Details,
  finishRun,
  type Person,
  startRun,
  takeSteps,
} from './actors';
import { drawRoom } from './drawRoom';
import { advanceClock } from './jobs';
import { LOGINS } from './logins';
import type { Backend } from './standIns';
import { calendarUrl, newStay } from './standIns/calendars';
import { setClockOffset } from './standIns/clock';

export const detailsOf = (address: string, doorCode: string): Details => ({
  checklist: {
    Bedroom: ['Change the bedding', 'Vacuum under the bed'],
    Bathroom: ['Scrub the shower', 'Put out fresh towels'],
    Kitchen: ['Empty the fridge', 'Sort the recycling'],
  },
  supplies: { 'Toilet paper': 4, 'Bottled water': 2, Shampoo: 1 },
  access: { address, doorCode, instructions: 'Wake the keypad with your palm, then enter the code.' },
  manual: manualOf([
    ['Before you leave', 'heading'],
    ['\n'],
    ['Set the boiler to ', 'list'],
    ['away', 'list', 'bold'],
    ['\n'],
    ['Close every window', 'list'],
    ['\nSpare linen is in the hall cupboard.'],
  ]),
});

type People = Record<keyof typeof LOGINS, Person>;

async function seedProfile(backend: Backend, { id }: Person, bio: string): Promise<void> {
  const portfolioIds = await Promise.all(
    (['before', 'after'] as const).map(async (kind) => {
      const photoId = randomUUID();
      await callAs(backend, id, 'uploadPhoto', {
        photoId,
        target: { kind: 'portfolio' },
        base64: drawRoom(kind).toString('base64'),
      });
      return photoId;
    }),
  );
  const areas = ['seoul-mapo', 'seoul-jongno', 'seoul-seongdong'];
  await table(backend.services.db, 'managerProfiles').doc(id).update({ bio, areas, portfolioIds });
}

async function seedTalkAndPostings(
  { services: { db } }: Backend,
  { host, manager, backup }: People,
  accommodationId: string,
  today: Day,
): Promise<void> {
  const lines = [
    [manager, 'We are low on toilet paper. I put out the last two rolls.', 3],
    [host, 'Thank you! A new pack arrives tomorrow morning.', 2],
  ] as const;
  for (const [sender, text, hoursAgo] of lines) {
    const id = randomUUID();
    const sentAt = Timestamp.fromMillis(Date.now() - hoursAgo * HOUR);
    await db
      .doc(`threads/${accommodationId}/messages/${id}`)
      .create({ id, senderId: sender.id, senderName: sender.name, text, photoId: null, sentAt });
  }

  const postingId = randomUUID();
  const common = { hostId: host.id, createdAt: Date.now() };
  await table(db, 'jobPostings')
    .doc(postingId)
    .create({
      ...common,
      id: postingId,
      region: 'seoul-seongdong',
      startDate: today,
      endDate: addDays(today, 60),
      fee: 35_000,
      description: 'A studio five minutes from Seongsu station. About three checkouts a week.',
      status: 'open',
      applicantCount: 1,
    });
  const id = applicationId(postingId, backup.id);
  const message = 'I live nearby and am free on weekdays.';
  await table(db, 'applications')
    .doc(id)
    .create({ ...common, id, postingId, managerId: backup.id, status: 'pending', message });
}

async function openOlderNotices({ services: { db } }: Backend): Promise<void> {
  const { docs } = await table(db, 'inbox')
    .where('createdAt', '<', Date.now() - 6 * HOUR)
    .get();
  for (const row of docs) await row.ref.update({ openedAt: row.data().createdAt + 12 * MINUTE });
}

/** Lives through the last three days with the real functions, so that all that is seeded is what the product would hold. */
export async function seed(backend: Backend): Promise<void> {
  const { db } = backend.services;
  const today = dayOf(Date.now());
  const moment = (days: number, time: TimeOfDay): number => instantOf(addDays(today, days), time);
  setClockOffset(moment(-3, '16:00') - Date.now());

  const enrol = ({ role, name, email }: (typeof LOGINS)[keyof People]): Promise<Person> =>
    addPerson(backend, role, name, email);
  const people = {
    host: await enrol(LOGINS.host),
    manager: await enrol(LOGINS.manager),
    backup: await enrol(LOGINS.backup),
  };
  for (const { id } of Object.values(people))
    await callAs(backend, id, 'registerPushToken', {
      token: `seeded-${id}`,
      platform: 'ios',
      language: 'en',
    });
  await seedProfile(backend, people.manager, 'Five years in hotel housekeeping. I bring my own equipment.');
  await seedProfile(backend, people.backup, 'Careful with hanok floors and paper doors.');

  const team = {
    hostId: people.host.id,
    dedicatedManagerId: people.manager.id,
    backupManagerId: people.backup.id,
  };
  const loft = await addPlace(backend, { ...team, name: 'Hongdae Loft' });
  const hanok = await addPlace(backend, {
    ...team,
    name: 'Bukchon Hanok',
    region: 'seoul-jongno',
    feeAmount: 55_000,
  });
  const studio = await addPlace(backend, {
    ...team,
    name: 'Seongsu Studio',
    region: 'seoul-seongdong',
    feeAmount: 35_000,
  });
  await describePlace(backend, loft, detailsOf('12 Wausan-ro, Mapo-gu, unit 301', '4821*'));
  await describePlace(backend, hanok, detailsOf('7 Bukchon-ro 11-gil, Jongno-gu', '0937#'));
  await describePlace(backend, studio, detailsOf('20 Yeonmujang-gil, Seongdong-gu, unit 502', '7710*'));

  // The studio is left to be linked. Its first checkout is the one that the next 18:00 reminds of.
  const soon = daysBetween(today, dayOf(nextTime(Date.now(), '18:00'))) + 1;
  const changeovers = { hongdae: [-5, -2, 0, 3, 6], bukchon: [-4, -1, 2, 5], seongsu: [-1, soon, soon + 3] };
  for (const [name, days] of Object.entries(changeovers)) {
    const dates = days.map((offset) => addDays(today, offset));
    backend.calendars.set(
      name,
      dates.slice(1).map((checkOut, index) => newStay(dates[index] ?? today, checkOut)),
    );
  }
  for (const [accommodationId, name] of [
    [loft, 'hongdae'],
    [hanok, 'bukchon'],
  ] as const)
    await callAs(backend, people.host.id, 'syncNow', { accommodationId, url: calendarUrl(name) });

  const acceptRequests = async (): Promise<void> => {
    for (const cleaning of await readAll(table(db, 'cleanings').where('status', '==', 'requested')))
      await answer(backend, cleaning, 'accept');
  };
  await acceptRequests();
  for (const [accommodationId, days] of [
    [loft, -2],
    [hanok, -1],
  ] as const) {
    const [cleaning] = await cleaningsAt(backend, accommodationId);
    if (!cleaning) throw new Error('The sample calendar made no cleaning.');
    await advanceClock(backend, moment(days, '11:10'));
    await startRun(backend, cleaning);
    if (accommodationId === loft)
      await takeSteps(backend, cleaning, {
        type: 'shortage',
        supplyItemId: randomUUID(),
        name: 'Toilet paper',
        missingQty: 2,
      });
    await advanceClock(backend, moment(days, '12:45'));
    await finishRun(backend, cleaning);
    await acceptRequests();
  }
  await advanceClock(backend, Date.now());
  setClockOffset(0);
  await openOlderNotices(backend);
  backend.pushes.length = 0;
  await seedTalkAndPostings(backend, people, loft, today);
}
