import { serverTimestamp } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { describePlace, finishRun, startRun } from '../../dev/actors';
import { detailsOf } from '../../dev/seed';
import { createWorld } from '../support/world';
import { clientsOf, isAllowed } from '../support/clients';

async function setUp() {
  const world = await createWorld();
  const as = await clientsOf(world);
  await describePlace(world, world.place, detailsOf('12 Wausan-ro', '4821*'));
  return {
    ...world,
    /** The code that a user can read, or null. The manual goes with it. */
    async codeSeenBy(userId) {
      const [access, manual] = ['accessInfo', 'manuals'].map((name) =>
        as(userId).doc(`${name}/${world.place}`).get(),
      );
      const allowed = await Promise.all([access, manual].map(isAllowed));
      if (allowed[0]) expect(allowed[1]).toBe(true);
      return allowed[0] ? (await access).data().doorCode : null;
    },
    readsManual: (userId) => isAllowed(as(userId).doc(`manuals/${world.place}`).get()),
    editManual: () =>
      as(world.host)
        .doc(`manuals/${world.place}`)
        .update({ text: 'The key box is 0000', changedAt: serverTimestamp() }),
    setSlots: (slots) => world.edit('onPlaceChanged', `accommodations/${world.place}`, slots),
    changeCode: (doorCode) =>
      as(world.host).doc(`accessInfo/${world.place}`).update({ doorCode, changedAt: serverTimestamp() }),
  };
}

test('a manager gets the door code by accepting, not by holding a slot or being asked', async () => {
  const world = await setUp();
  const cleaning = await world.addCleaning('2027-03-05');
  expect(await world.codeSeenBy(world.manager)).toBeNull();
  await world.answer(cleaning, 'accept');
  expect(await world.codeSeenBy(world.manager)).toBe('4821*');
  expect(await world.codeSeenBy(world.backup)).toBeNull();
  expect(await world.codeSeenBy(await world.person('manager', 'Choi Yuna'))).toBeNull();
  await world.changeCode('9999#');
  expect(await world.codeSeenBy(world.manager)).toBe('9999#');
});

test('a manager who declined gets none', async () => {
  const world = await setUp();
  await world.answer(await world.addCleaning('2027-03-05'), 'decline');
  expect(await world.codeSeenBy(world.manager)).toBeNull();
});

test.each(['cancel', 'reassign'])('%s takes it away at once', async (action) => {
  const world = await setUp();
  await world[action](await world.accepted('2027-03-05'), world.backup);
  expect(await world.codeSeenBy(world.manager)).toBeNull();
});

test('after a cleaning is finished, its manager never learns a new code or a later manual', async () => {
  const world = await setUp();
  const cleaning = await world.accepted('2027-03-01');
  await startRun(world, cleaning).then(() => finishRun(world, cleaning));
  expect(await world.codeSeenBy(world.manager)).toBe('4821*');

  await world.changeCode('9999#');
  expect(await world.codeSeenBy(world.manager)).toBeNull();
  await world.editManual();
  expect(await world.readsManual(world.manager)).toBe(false);

  const next = await world.addCleaning('2027-03-08');
  expect(await world.codeSeenBy(world.manager)).toBeNull();
  await world.answer(next, 'accept');
  expect(await world.codeSeenBy(world.manager)).toBe('9999#');
});

test('a slot holder keeps the code for her own overdue cleaning', async () => {
  const world = await setUp();
  await world.accepted('2027-03-01');
  await world.run('assign', '2027-03-09 00:00');
  await world.changeCode('9999#');
  expect(await world.codeSeenBy(world.manager)).toBe('9999#');
});

test.each([true, false])(
  'a replaced manager loses access once she holds nothing, and the host is asked to change the code (kept: %s)',
  async (kept) => {
    const world = await setUp();
    const cleaning = await world.accepted('2027-03-01');
    await world.setSlots({ dedicatedManagerId: null, keptIds: kept ? [world.manager] : [] });
    if (kept) {
      expect([await world.codeSeenBy(world.manager), await world.all('questions')]).toEqual(['4821*', []]);
      await startRun(world, cleaning).then(() => finishRun(world, cleaning));
    }
    expect([await world.codeSeenBy(world.manager), await world.readsManual(world.manager)]).toEqual([
      null,
      false,
    ]);
    expect(await world.all('questions')).toMatchObject([{ kind: 'change_code' }]);
  },
);

test('for a manager with no slot, finishing an overdue cleaning does not open a code that was changed after its date', async () => {
  const world = await setUp();
  await world.setSlots({ dedicatedManagerId: null });
  const asked = await world.addCleaning('2027-03-01');
  await world.reassign(asked, world.manager);
  const cleaning = await world.answer(asked, 'accept');
  await world.run('assign', '2027-03-02 00:00');
  await world.changeCode('9999#');
  world.setTime('2027-03-20 12:00');
  await startRun(world, cleaning);
  await finishRun(world, cleaning);
  expect(await world.codeSeenBy(world.manager)).toBeNull();
});
