import { expect, test, vi } from 'vitest';
import { earningsOf, totalOf } from '@domain/earnings';
import { MAX_PHOTO_BYTES } from '@domain/photo';
import { emptyRun } from '@domain/run';
import { finishRun, photograph, startRun, takeSteps } from '../../dev/actors';
import { newStay } from '../../dev/standIns/calendars';
import { furnish, JPEG } from '../support/furnish';
import { seoul } from '../support/schedule';
import { createWorld, refusalOf } from '../support/world';

const start = { type: 'start', checklist: [{ id: 'bed', zone: 'Bedroom', label: 'Make the bed' }] };

async function setUp(date = '2027-03-01') {
  const world = await createWorld('2027-02-25 09:00');
  const cleaning = await world.accepted(date);
  world.setTime('2027-03-01 11:00');
  return {
    ...world,
    cleaning,
    attempt: (...actions) => refusalOf(takeSteps(world, cleaning, ...actions)),
    photo: (kind) => photograph(world, cleaning, kind),
    upload: (base64) =>
      world.call(world.manager, 'uploadPhoto', {
        photoId: 'photo',
        target: { kind: 'before', cleaningId: cleaning.id, date },
        base64,
      }),
  };
}

test('the server holds a run to its order, tells the host, and then requests the next cleaning', async () => {
  const { attempt, photo, ...world } = await setUp();
  await world.addCleaning('2027-03-09');
  expect(await attempt(start)).toBe('needs_before_photo');
  expect(await attempt({ type: 'photo', photoId: 'never-sent', kind: 'before', zone: null }, start)).toBe(
    'photo_missing',
  );
  expect(await attempt(await photo('before'), start)).toBeNull();
  expect(await refusalOf(world.cancel(world.cleaning))).toBe('already_started');
  expect(await refusalOf(world.reassign(world.cleaning, world.backup))).toBe('already_started');
  expect(await attempt({ type: 'finish' })).toBe('needs_answers');
  expect(await attempt({ type: 'answer', itemId: 'bed', answer: { done: false, note: ' ' } })).toBe(
    'invalid_input',
  );
  expect(
    await attempt({ type: 'answer', itemId: 'bed', answer: { done: false, note: 'No linen' } }),
  ).toBeNull();
  expect(await attempt({ type: 'finish' })).toBe('needs_after_photo');
  expect(await world.cleanings()).toMatchObject([{ status: 'in_progress' }, { status: 'unassigned' }]);

  expect(await attempt(await photo('after'), { type: 'finish' })).toBeNull();
  expect(await world.cleanings()).toMatchObject([{ status: 'done' }, { status: 'requested' }]);
  expect(world.titlesTo(world.host)).toEqual([
    'Cleaning started',
    'Cleaning finished, with something to check',
  ]);
});

test('a run cannot begin before its date', async () => {
  const { attempt, photo } = await setUp('2027-03-02');
  expect(await refusalOf(photo('before'))).toBe('too_early');
  expect(await attempt(start)).toBe('too_early');
});

test('the twenty-first photo of a kind is refused, until one is removed', async () => {
  const { attempt, photo, media } = await setUp();
  const photos = await Promise.all(Array.from({ length: 20 }, () => photo('before')));
  expect(await attempt(...photos)).toBeNull();
  expect(await refusalOf(photo('before'))).toBe('too_many_photos');
  await attempt({ type: 'removePhoto', photoId: photos[0].photoId });
  expect(await attempt(await photo('before'))).toBeNull();
  expect(media.files.size).toBe(20);
});

test('steps sent again change nothing, and keep the times at which they were taken', async () => {
  const { cleaning, photo, ...world } = await setUp();
  const record = (steps) =>
    world.call(world.manager, 'recordRun', { cleaningId: cleaning.id, date: cleaning.date, steps });
  const stamped = (time, actions) =>
    actions.map((action, n) => ({ id: `${time.slice(0, 2)}-${n}`, at: seoul(`2027-03-01 ${time}`), action }));
  world.setTime('2027-03-01 14:00');

  const opening = stamped('11:05', [await photo('before'), { type: 'start', checklist: [] }]);
  await Promise.all([record(opening), record(opening)]);
  const closing = stamped('12:40', [await photo('after'), { type: 'finish' }]);
  const report = await record(closing);
  expect(await record(closing)).toEqual(report);
  expect(report).toMatchObject({
    startedAt: seoul('2027-03-01 11:05'),
    finishedAt: seoul('2027-03-01 12:40'),
    revision: 4,
  });
  expect(world.titlesTo(world.host)).toEqual(['Cleaning started', 'Cleaning finished']);
});

test("the server's status stands against a run that was offline", async () => {
  const world = await createWorld();
  const stay = newStay('2027-02-27', '2027-03-01');
  const [cleaning] = await world.sync(stay);
  await world.answer(cleaning, 'accept');
  await world.sync({ ...stay, checkOut: '2027-03-03' });
  expect(await refusalOf(startRun(world, cleaning))).toBe('moved');
  await world.cancel(cleaning);
  expect(await refusalOf(startRun(world, cleaning))).toBe('cancelled');
});

test('a run that arrives weeks late is still recorded', async () => {
  const world = await setUp();
  await world.run('assign', '2027-03-25 09:00');
  await startRun(world, world.cleaning);
  await finishRun(world, world.cleaning);
  expect(await world.cleanings()).toMatchObject([{ status: 'done' }]);
});

test('a broken or oversized upload is refused, and one that the store missed can be sent again', async () => {
  const { upload, attempt, media } = await setUp();
  const step = { type: 'photo', photoId: 'photo', kind: 'before', zone: null };
  expect(await refusalOf(upload(btoa('<html>')))).toBe('photo_broken');
  expect(await refusalOf(upload(Buffer.alloc(MAX_PHOTO_BYTES + 1, 'ffd8ff', 'hex').toString('base64')))).toBe(
    'photo_too_large',
  );

  vi.spyOn(media, 'put').mockRejectedValueOnce(new Error('The store is down'));
  await expect(upload(JPEG)).rejects.toThrow('The store is down');
  expect(await attempt(step)).toBe('photo_missing');
  await Promise.all([upload(JPEG), upload(JPEG)]);
  expect(await attempt(step)).toBeNull();
  expect(media.files.size).toBe(1);
});

test('nobody outside a cleaning gets its photos, even by naming them in their own profile', async () => {
  const world = await furnish(await createWorld());
  const photoIds = [
    ...(await world.read('runs', world.done.id)).photos.map(({ id }) => id),
    `from-${world.host}`,
  ];
  await world.db.doc(`managerProfiles/${world.stranger}`).update({ portfolioIds: photoIds });
  const seenBy = async (name) =>
    Object.keys(await world.call(world[name], 'photoLinks', { photoIds })).length;
  expect(await Promise.all(['host', 'manager', 'backup', 'stranger'].map(seenBy))).toEqual([3, 3, 0, 0]);

  const overwrite = { photoId: photoIds[0], target: { kind: 'portfolio' }, base64: JPEG };
  expect(await refusalOf(world.call(world.stranger, 'uploadPhoto', overwrite))).toBe('not_yours');
});

test('a portfolio photo is for its manager, and for hosts while the profile shows it and until deletion is requested', async () => {
  const world = await furnish(await createWorld());
  const sees = async (name) =>
    'portfolio' in (await world.call(world[name], 'photoLinks', { photoIds: ['portfolio'] }));
  const show = (portfolioIds) => world.db.doc(`managerProfiles/${world.manager}`).update({ portfolioIds });
  await show([]);
  expect(await Promise.all(['manager', 'host', 'backup'].map(sees))).toEqual([true, false, false]);
  await show(['portfolio']);
  expect(await Promise.all(['manager', 'host', 'backup'].map(sees))).toEqual([true, true, false]);
  await world.call(world.manager, 'requestDeletion', { confirmed: true });
  expect(await sees('host')).toBe(false);
});

test("a photo's bytes can follow its step, even after the finish", async () => {
  const { attempt, upload, photo, ...world } = await setUp();
  const pending = { type: 'photo', photoId: 'photo', kind: 'before', zone: null, pending: true };
  expect(await attempt(pending, { type: 'start', checklist: [] })).toBeNull();
  await attempt(await photo('after'), { type: 'finish' });
  await upload(JPEG);
  expect(Object.keys(await world.call(world.host, 'photoLinks', { photoIds: ['photo'] }))).toEqual(['photo']);
});

test('uploads that no step names count towards the twenty, and a header alone is no image', async () => {
  const { photo, upload, media } = await setUp();
  await Promise.allSettled(Array.from({ length: 30 }, () => photo('before')));
  expect(media.files.size).toBeLessThanOrEqual(20);
  const disguised = Buffer.concat([Buffer.from(JPEG, 'base64').subarray(0, 200), Buffer.alloc(5000, 'text')]);
  expect(await refusalOf(upload(disguised.toString('base64')))).toBe('photo_broken');
});

test('a manager is told when the host leaves mid-run, and can still record the work', async () => {
  const world = await setUp();
  await startRun(world, world.cleaning);
  await world.call(world.host, 'requestDeletion', { confirmed: true });
  await finishRun(world, world.cleaning);
  expect(world.titlesTo(world.manager).at(-1)).toBe('The host has deleted their account');
  expect(await world.cleanings()).toMatchObject([{ status: 'done' }]);
});

test.each([
  ['reassigned', (world) => world.reassign(world.cleaning, world.backup), ['done']],
  ['cancelled', (world) => world.cancel(world.cleaning), ['done']],
  [
    'moved',
    (world) => world.call(world.host, 'editCleaning', { cleaningId: world.cleaning.id, date: '2027-03-04' }),
    ['done', 'requested'],
  ],
])(
  'the run of a cleaning that was %s meanwhile can be taken as the report, and counts once',
  async (_name, change, statuses) => {
    const world = await setUp();
    await change(world);
    const { id: cleaningId, date } = world.cleaning;
    const run = {
      ...emptyRun(cleaningId),
      photos: [{ id: 'photo', kind: 'before', zone: null, takenAt: 1 }],
      shortages: { soap: { name: 'Soap', missingQty: 1 } },
    };
    const offer = (managerId) =>
      world.call(managerId, 'offerRun', { offerId: 'work', cleaningId, date, run });
    expect(await refusalOf(offer(world.backup))).toBe('not_yours');
    expect([await offer(world.manager), await world.upload(JPEG).then(() => offer(world.manager))]).toEqual([
      ['photo'],
      [],
    ]);
    expect(
      world.titlesTo(world.host).filter((title) => title === 'A place may be clean already'),
    ).toHaveLength(1);

    for (let times = 0; times < 2; times++)
      await world.call(world.host, 'judgeRun', { offerId: 'work', take: true });
    const cleanings = await world.cleanings();
    expect(cleanings).toMatchObject(statuses.map((status) => ({ status, managerId: world.manager })));
    expect(await world.read('runs', cleanings[0].id)).toMatchObject({ shortages: run.shortages });
    expect(totalOf(earningsOf(cleanings, [{ id: 'work', cleaningId, date, fee: 40_000 }]))).toBe(40_000);
    expect(await world.all('questions')).toEqual([]);
  },
);
