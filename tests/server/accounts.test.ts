import { createDecipheriv } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { earningsOf, totalOf } from '@domain/earnings';
import { DEFAULT_WINDOW } from '@domain/place';
import { dayOf } from '@domain/time';
import { addPlace } from '../../dev/actors';
import { clientsOf, isAllowed } from '../support/clients';
import { furnish } from '../support/furnish';
import { createWorld, dump, refusalOf } from '../support/world';

const leave = (world, userId) => world.call(userId, 'requestDeletion', { confirmed: true });
const purge = (world) => world.run('purgeAccounts', '2027-03-04 04:00');

/** Those of `texts` that stand anywhere in Firestore, Auth or the media store. */
async function traces(world, texts) {
  const { users } = await world.services.auth.listUsers();
  const everything = JSON.stringify([await dump(world), users, [...world.media.files.keys()]]).toLowerCase();
  return texts.filter((text) => everything.includes(text.toLowerCase()));
}

async function expectReportOpens(world, userId) {
  const client = (await clientsOf(world))(userId);
  const run = (await client.doc(`runs/${world.done.id}`).get()).data();
  const photoIds = run.photos.map(({ id }) => id);
  expect(Object.keys(await world.call(userId, 'photoLinks', { photoIds }))).toHaveLength(2);
  expect(photoIds.every((id) => world.media.files.has(`photos/${id}.jpg`))).toBe(true);
  return client;
}

test('the manager role brings one profile, however often it is asked for', async () => {
  const world = await createWorld();
  const input = { role: 'manager', displayName: 'Another', area: 'seoul-jongno', language: 'en' };
  await Promise.all([1, 2, 3].map(() => world.call(world.host, 'addRole', input)));
  expect((await world.read('users', world.host)).roles).toEqual(['host', 'manager']);
  expect(await world.read('managerProfiles', world.host)).toMatchObject({
    name: 'Kim Minji',
    areas: ['seoul-jongno'],
    code: expect.stringMatching(/^[2-9A-Z]{5}$/),
  });
});

test('an account number is stored only under AES-GCM', async () => {
  const world = await furnish(await createWorld());
  expect(await traces(world, ['1002345678901', '345-678'])).toEqual([]);
  expect((await world.read('settlementAccounts', world.manager)).lastDigits).toBe('8901');

  const sealed = Buffer.from((await world.read('settlementSecrets', world.manager)).accountNumber, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', world.services.encryptionKey, sealed.subarray(0, 12))
    .setAAD(Buffer.from(world.manager))
    .setAuthTag(sealed.subarray(-16));
  expect(`${decipher.update(sealed.subarray(12, -16))}${decipher.final()}`).toBe('1002345678901');
});

describe('a manager who asks for deletion', () => {
  test('is at once disabled, hidden, unreachable and replaced by the backup', async () => {
    const world = await furnish(await createWorld());
    await world.answer(world.next, 'accept');
    world.pushes.length = 0;
    await leave(world, world.manager);
    expect((await world.services.auth.getUser(world.manager)).disabled).toBe(true);
    expect(await world.read('users', world.manager)).toMatchObject({
      pushToken: null,
      deletionRequestedAt: world.now(),
    });
    expect(
      await isAllowed((await clientsOf(world))(world.host).doc(`managerProfiles/${world.manager}`).get()),
    ).toBe(false);
    expect(await world.read('cleanings', world.next.id)).toMatchObject({
      status: 'requested',
      managerId: world.backup,
    });
    expect(world.titlesTo(world.backup)).toEqual(['Cleaning request']);
  });

  test("leaves no trace after the purge, and the host's report still opens", async () => {
    const world = await furnish(await createWorld());
    const { email } = await world.services.auth.getUser(world.manager);
    const { accountNumber } = await world.read('settlementSecrets', world.manager);
    const personal = [
      'Park Jisoo',
      email,
      world.manager,
      accountNumber,
      'Woori',
      'photos/portfolio.jpg',
      'A villa',
      'I live nearby',
    ];
    expect(await traces(world, personal)).toEqual(personal);

    await leave(world, world.manager);
    await purge(world);
    expect(await traces(world, personal)).toEqual([]);
    await expectReportOpens(world, world.host);
  });
});

describe('a host who asks for deletion', () => {
  test('has feeds stopped and future cleanings cancelled at once, and the manager is told', async () => {
    const world = await furnish(await createWorld());
    await leave(world, world.host);
    expect(await world.all('feeds')).toEqual([]);
    expect(await world.cleanings()).toMatchObject([
      { status: 'done' },
      { status: 'cancelled', cancelReason: 'host_left' },
    ]);
    expect(world.titlesTo(world.manager).at(-1)).toBe('Cleaning cancelled (2)');
    expect((await world.read('jobPostings', 'posting')).status).toBe('closed');
  });

  test("leaves no trace after a purge that keeps crashing, and the manager's report and earnings still open", async () => {
    const world = await furnish(await createWorld());
    const { email } = await world.services.auth.getUser(world.host);
    const personal = [
      'Kim Minji',
      email,
      world.host,
      '4821*',
      'Wausan-ro',
      'calendar.example',
      'Hongdae Loft',
      'hall cupboard',
    ];
    expect(await traces(world, personal)).toEqual(personal);
    await leave(world, world.host);

    // Each run dies at its third commit.
    const batch = world.db.batch.bind(world.db);
    let [allowed, crashes] = [0, 0];
    vi.spyOn(world.db, 'batch').mockImplementation(() => {
      if (allowed-- <= 0) throw new Error('The worker died');
      return batch();
    });
    while (
      await purge(world).then(
        () => false,
        () => crashes++ < 60,
      )
    )
      allowed = 2;

    expect(crashes).toBeGreaterThan(5);
    expect(await traces(world, personal)).toEqual([]);
    const client = await expectReportOpens(world, world.manager);
    const { docs } = await client.collection('cleanings').where('managerId', '==', world.manager).get();
    expect(
      totalOf(
        earningsOf(
          docs.map((doc) => doc.data()),
          [],
        ),
      ),
    ).toBe(40_000);
  });
});

test('once all have left, nothing that they shared remains, and their tokens start no new account', async () => {
  const world = await furnish(await createWorld());
  await Promise.all([world.host, world.manager, world.backup].map((userId) => leave(world, userId)));
  await purge(world);
  const kept = new Set(Object.keys(await dump(world)).map((path) => path.split('/')[0]));
  for (const name of ['cleanings', 'runs', 'photos', 'threads', 'accommodations'])
    expect(kept).not.toContain(name);
  expect(world.media.files.size).toBe(0);
  const input = { role: 'host', displayName: 'Back', area: null, language: 'en' };
  expect(await refusalOf(world.call(world.host, 'addRole', input))).toBe('account_deleted');
});

test('an account is shown only once its manager chooses, and only to hosts for whom she has finished a cleaning', async () => {
  const world = await furnish(await createWorld());
  const shownTo = (hostId) => world.call(hostId, 'showSettlementAccount', { managerId: world.manager });
  const accommodationId = await addPlace(world, { hostId: world.stranger });
  await world.call(world.stranger, 'addCleaning', {
    id: 'claimed',
    accommodationId,
    date: dayOf(world.now()),
    ...DEFAULT_WINDOW,
    note: '',
  });
  await world.call(world.stranger, 'markDone', { cleaningId: 'claimed', managerId: world.manager });

  expect(await shownTo(world.host)).toBeNull();
  await world.call(world.manager, 'shareSettlementAccount', { shared: true });
  expect([await shownTo(world.host), await shownTo(world.stranger)]).toEqual([
    { bankName: 'Woori', holderName: 'Park Jisoo', accountNumber: '1002345678901' },
    null,
  ]);
});
