import { expect, test } from 'vitest';
import { DEFAULT_WINDOW } from '@domain/place';
import { addPlace, finishRun, startRun } from '../../dev/actors';
import { throughGateway } from '../reminders/faults';
import { applicationTo, postingBy } from '../support/furnish';
import { seoul } from '../support/schedule';
import { createWorld, refusalOf } from '../support/world';

test('twelve silent hours pass a request to the backup, and twelve more alert the host', async () => {
  const world = await createWorld();
  const { id, date } = await world.addCleaning('2027-03-10');
  await world.run('assign', '2027-03-01 20:55');
  expect(await world.cleanings()).toMatchObject([{ managerId: world.manager }]);
  await world.run('assign', '2027-03-01 21:00');
  expect(await world.cleanings()).toMatchObject([{ status: 'requested', managerId: world.backup }]);
  expect(
    await refusalOf(world.call(world.manager, 'answerRequest', { cleaningId: id, date, answer: 'accept' })),
  ).toBe('request_expired');

  await Promise.all([1, 2].map(() => world.run('assign', '2027-03-02 09:00')));
  expect(await world.cleanings()).toMatchObject([{ status: 'unassigned', unassignedReason: 'timed_out' }]);
  expect(world.titlesTo(world.host)).toEqual(['Cleaning needs a manager']);
});

test('a cleaning still waiting its turn is requested at 17:00 the day before', async () => {
  const world = await createWorld();
  await world.accepted('2027-03-01');
  await world.addCleaning('2027-03-02');
  await world.run('assign', '2027-03-01 16:55');
  expect((await world.cleanings())[1].unassignedReason).toBe('waiting');
  await world.run('assign', '2027-03-01 17:00');
  expect((await world.cleanings())[1]).toMatchObject({ status: 'requested', managerId: world.manager });
});

test('a double tap adds one cleaning, and declines for one manager', async () => {
  const world = await createWorld();
  await Promise.all([1, 2].map(() => world.addCleaning('2027-03-05', { id: 'once' })));
  const input = { cleaningId: 'once', date: '2027-03-05', answer: 'decline' };
  await Promise.allSettled([1, 2].map(() => world.call(world.manager, 'answerRequest', input)));
  expect(await world.cleanings()).toMatchObject([{ status: 'requested', managerId: world.backup }]);
  expect(world.pushes.map(({ data }) => data.userId)).toEqual([world.manager, world.backup]);
});

test('an Accept that races a cancellation leaves the cleaning cancelled, and its manager told', async () => {
  const world = await createWorld();
  const cleaning = await world.addCleaning('2027-03-05');
  await Promise.all([refusalOf(world.answer(cleaning, 'accept')), world.cancel(cleaning)]);
  expect(await world.cleanings()).toMatchObject([{ status: 'cancelled' }]);
  expect(world.titlesTo(world.manager).at(-1)).toBe('Cleaning cancelled');
});

test("a cleaning's thread follows its manager", async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-05');
  await world.reassign(cleaning, world.backup);
  expect((await world.read('threads', `${world.place}_${cleaning.id}`)).memberIds).toEqual([
    world.host,
    world.backup,
  ]);
});

test('a past date, an archived place and someone who is no manager are refused', async () => {
  const world = await createWorld();
  expect(await refusalOf(world.addCleaning('2027-02-28'))).toBe('past_date');
  expect(await refusalOf(world.reassign(await world.addCleaning('2027-03-05'), world.host))).toBe(
    'manager_unavailable',
  );
  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { archived: true });
  expect(await refusalOf(world.addCleaning('2027-03-06'))).toBe('archived');
});

test('two simultaneous choices fill a posting once', async () => {
  const world = await createWorld();
  const applicants = [await world.person('manager', 'Choi Yuna'), await world.person('manager', 'Han Bora')];
  const posting = postingBy(world.host);
  await world.db.doc('jobPostings/posting').create(posting);
  for (const id of applicants)
    await world.db.doc(`applications/posting_${id}`).create(applicationTo(posting, id));
  await world.addCleaning('2027-03-05');

  const choice = { postingId: 'posting', accommodationId: world.place, slot: 'dedicated' };
  const refusals = await Promise.all(
    applicants.map((managerId) =>
      refusalOf(world.call(world.host, 'chooseApplicant', { ...choice, managerId })),
    ),
  );
  expect(refusals.toSorted()).toEqual([null, 'posting_closed']);
  const [chosen, rejected] = refusals[0] ? applicants.toReversed() : applicants;
  expect((await world.read('accommodations', world.place)).dedicatedManagerId).toBe(chosen);
  expect((await world.read('applications', `posting_${rejected}`)).status).toBe('rejected');
  expect(world.pushesTo(chosen)).toMatchObject([
    { body: expect.stringMatching(/^You were chosen.*\nCleaning request/) },
  ]);
  expect(world.titlesTo(rejected)).toEqual(['Application not chosen']);
});

test('a run elsewhere, for any host, puts off the question until the last hour', async () => {
  const world = await createWorld();
  const hostId = await world.person('host', 'Choi Yuna');
  const accommodationId = await addPlace(world, { hostId, dedicatedManagerId: world.manager });
  await world.call(hostId, 'addCleaning', {
    id: 'first',
    accommodationId,
    date: '2027-03-03',
    ...DEFAULT_WINDOW,
    note: '',
  });
  const first = await world.answer({ id: 'first' }, 'accept');
  const last = await world.accepted('2027-03-03');
  world.setTime('2027-03-03 11:00');
  await startRun(world, first);
  await world.run('assign', '2027-03-03 13:00');
  world.setTime('2027-03-03 13:20');
  await finishRun(world, first);
  for (const time of ['13:59', '14:00', '14:29']) await world.run('assign', `2027-03-03 ${time}`);
  expect((await world.read('cleanings', last.id)).steps).toEqual({ nudge: seoul('2027-03-03 14:00') });
});

test('a request for a cleaning that is weeks old is watched', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-03');
  await world.run('assign', '2027-03-25 10:00');
  await world.reassign(cleaning, world.backup);
  for (const time of ['10:30', '11:00']) await world.run('assign', `2027-03-25 ${time}`);
  expect(world.titlesTo(world.host).at(-1)).toBe('Nobody has accepted');
});

test('a dead token found in sending a late request brings in the backup at the next minute', async () => {
  const world = await createWorld();
  await throughGateway(world, {
    errorFor: (token) => (token === `phone-${world.manager}` ? 'Unregistered' : undefined),
  });
  await world.addCleaning('2027-03-01');
  await world.run('assign', '2027-03-01 09:01');
  expect(await world.cleanings()).toMatchObject([{ managerId: world.manager, secondId: world.backup }]);
});

test('an unreadable host or manager keeps their cleanings, and an unreadable place holds up no other', async () => {
  const world = await createWorld();
  const accommodationId = await addPlace(world, { hostId: world.host });
  await world.addCleaning('2027-03-03', { accommodationId });
  await world.accepted('2027-03-03');
  for (const path of [`users/${world.host}`, `users/${world.manager}`, `accommodations/${accommodationId}`])
    await world.db.doc(path).update({ id: 7 });
  await world.run('assign', '2027-03-03 13:30');
  expect(await world.cleanings()).toMatchObject([
    { status: 'accepted', managerName: 'Park Jisoo', trouble: 'no_start' },
  ]);
});

test('a manager who stops working with a host leaves everything of theirs, until she undoes it', async () => {
  const world = await createWorld();
  const cleaning = await world.accepted('2027-03-05');
  const stop = (stopped) => world.call(world.manager, 'stopWorkingWith', { hostId: world.host, stopped });
  await stop(true);
  await stop(true);

  expect(await world.cleanings()).toMatchObject([{ status: 'requested', managerId: world.backup }]);
  expect((await world.all('threads')).flatMap(({ memberIds }) => memberIds)).not.toContain(world.manager);
  expect(world.pushesTo(world.host)).toMatchObject([
    { body: expect.stringContaining('stopped working with you · Park Jisoo') },
  ]);
  expect(await refusalOf(world.reassign(cleaning, world.manager))).toBe('manager_unavailable');
  await world.edit('onPlaceChanged', `accommodations/${world.place}`, { dedicatedManagerId: world.manager });
  expect((await world.read('accommodations', world.place)).dedicatedManagerId).toBeNull();

  await stop(false);
  expect(await refusalOf(world.reassign(cleaning, world.manager))).toBeNull();
});

test('a host is told of an application once, and closing the posting tells the applicant', async () => {
  const world = await createWorld();
  const application = applicationTo(postingBy(world.host), world.backup);
  await world.db.doc('jobPostings/posting').create(postingBy(world.host));
  await world.db.doc(`applications/${application.id}`).create(application);
  await Promise.all([1, 2].map(() => world.functions.onApplicationChanged.run({ params: application })));
  await world.edit('onPostingChanged', 'jobPostings/posting', { status: 'closed' });
  expect([world.titlesTo(world.host), world.titlesTo(world.backup)]).toEqual([
    ['New application'],
    ['Application not chosen'],
  ]);
  expect((await world.read('jobPostings', 'posting')).applicantCount).toBe(1);
});
