import { serverTimestamp } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { SCHEMAS } from '@server/data/schemas';
import { clientsOf, isAllowed } from '../support/clients';
import { applicationTo, furnish, postingBy } from '../support/furnish';
import { seoul } from '../support/schedule';
import { createWorld } from '../support/world';

const PEOPLE = ['host', 'manager', 'backup', 'stranger', 'signedOut'];

async function setUp() {
  const world = await furnish(await createWorld());
  const as = await clientsOf(world);
  const firstIn = async (path) => (await world.db.collection(path).limit(1).get()).docs[0].ref.path;
  const { host, manager, place, done, thread } = world;
  const hostRow = (await world.inboxOf(host))[0].id;
  const notice = (await world.all('outbox')).find(({ subject }) => subject.type === 'message').id;
  const askedAsWell = (await world.all('cleanings')).find(({ secondId }) => secondId).id;
  const expected = (await world.addCleaning('2027-03-20')).id;
  await world.db.doc('outages/gateway').create({ since: 0, retryAt: 0 });
  await world.db.doc('migrations/to-2').create({ step: 0, lastId: null });

  await world.db.doc(`questions/${place}_code`).create({ hostId: host });

  // For each document: who reads it, a change to try, who may make that change, and who may delete it.
  const documents = [
    ['release/current', PEOPLE.join(' '), { oldestApp: '9.0.0' }],
    [
      `users/${host}`,
      'host',
      { displayName: 'Minji', language: 'ko', 'notify.chat': false, daysOff: [0] },
      'host',
    ],
    [`managerProfiles/${manager}`, 'host manager stranger', { bio: 'Careful' }, 'manager'],
    [`settlementAccounts/${manager}`, 'manager', { lastDigits: '0000' }],
    [`settlementSecrets/${manager}`, '', { accountNumber: 'x' }],
    [`accommodations/${place}`, 'host manager backup', { feeAmount: 45_000 }, 'host'],
    [
      await firstIn(`accommodations/${place}/checklist`),
      'host manager backup',
      { label: 'Dust' },
      'host',
      'host',
    ],
    [await firstIn(`accommodations/${place}/supplies`), 'host manager backup', { minQty: 9 }, 'host', 'host'],
    [`feeds/${place}`, 'host', { calendars: [] }],
    ['syncRounds/last', 'host stranger', { startedAt: 0 }],
    ['questions/late-work', 'host', { kind: 'change_code' }],
    [`questions/${place}_code`, 'host', { until: '2027-01-01' }, '', 'host'],
    [`relations/${host}_${manager}`, 'host manager', { accepted: true }],
    ['offeredRuns/late-work', 'host manager', { status: 'taken' }],
    [`readMarks/${thread}_${manager}`, 'manager', { readAt: 5 }, 'manager'],
    [`cleanings/${askedAsWell}`, 'host manager backup', { status: 'accepted' }],
    [`cleanings/${expected}`, 'host manager', { status: 'accepted' }],
    ...(await Promise.all(
      ['leases', 'outages', 'quotas', 'platformPauses', 'heartbeats', 'migrations'].map(async (name) => [
        await firstIn(name),
        '',
        { until: 0 },
      ]),
    )),
    [`manuals/${place}`, 'host manager', { text: 'Air the room', changedAt: serverTimestamp() }, 'host'],
    [`accessInfo/${place}`, 'host manager', { doorCode: '1111', changedAt: serverTimestamp() }, 'host'],
    [await firstIn('bookings'), 'host', { cancelled: true }],
    [`cleanings/${done.id}`, 'host manager', { fee: 1_000_000 }],
    [`cleanings/${world.next.id}`, 'host manager', { status: 'accepted' }],
    [`runs/${done.id}`, 'host manager', { shortages: {} }],
    ['photos/portfolio', '', { ownerId: host }],
    [`outbox/${done.id}_day_before`, 'host manager', { deliveries: {} }],
    [`outbox/${notice}`, '', { dueAt: 0 }],
    [await firstIn('reminderTicks'), '', { scannedAt: 0 }],
    [`schedules/${place}`, 'host', { managerIds: [world.stranger] }],
    [`inbox/${hostRow}`, 'host', { openedAt: 1 }, 'host'],
    [`threads/${place}`, 'host manager backup', { memberIds: [world.stranger] }],
    [`threads/${thread}`, 'host manager', { memberIds: [world.stranger] }],
    [`threads/${thread}/messages/from-${manager}`, 'host manager', { text: 'Edited', photoId: null }],
    ['outsideCleanings/outside', 'manager', { fee: 35_000 }, 'manager', 'manager'],
    [`applications/posting_${manager}`, 'host manager', { status: 'chosen' }],
    ['jobPostings/posting', 'host manager backup stranger', { status: 'closed' }, 'host'],
  ];

  /** The owner comes last, so that their write does not hide that another's would have gone through. */
  async function whoCan(request) {
    const allowed = [];
    for (const name of PEOPLE.toReversed()) {
      if (await isAllowed(request(as(world[name] ?? null), name))) allowed.unshift(name);
    }
    return allowed.join(' ');
  }
  return { ...world, as, documents, whoCan, hostRow };
}

test('each document is read, changed and deleted only by those who should', async () => {
  const { documents, whoCan } = await setUp();
  const covered = new Set(documents.map(([path]) => path.split('/')[0]));
  expect(covered).toEqual(
    new Set(Object.keys(SCHEMAS).filter((name) => !/checklist|supplies|messages/.test(name))),
  );

  for (const [path, readers, change, writers = '', deleters = ''] of documents) {
    expect.soft(await whoCan((client) => client.doc(path).get()), `read ${path}`).toBe(readers);
    expect.soft(await whoCan((client) => client.doc(path).update(change)), `change ${path}`).toBe(writers);
    expect.soft(await whoCan((client) => client.doc(path).delete()), `delete ${path}`).toBe(deleters);
  }
});

test('nobody adds a paid flag to any document, or lists a whole collection', async () => {
  const { documents, whoCan } = await setUp();
  for (const [path, , change] of documents) {
    const [name] = path.split('/');
    expect.soft(await whoCan((client) => client.doc(path).update({ ...change, paid: true })), path).toBe('');
    const listers = name === 'jobPostings' ? 'manager backup stranger' : '';
    expect.soft(await whoCan((client) => client.collection(name).get()), name).toBe(listers);
  }
  expect(await whoCan((client) => client.collectionGroup('messages').get())).toBe('');
});

test("a list of one person's documents is theirs alone", async () => {
  const { host, manager, place, thread, whoCan } = await setUp();
  const lists = [
    ['accommodations', ['hostId', '==', host], 'host'],
    ['bookings', ['hostId', '==', host], 'host'],
    ['cleanings', ['hostId', '==', host], 'host'],
    ['cleanings', ['managerId', '==', manager], 'manager'],
    ['cleanings', ['accommodationId', '==', place], ''],
    ['inbox', ['userId', '==', manager], 'manager'],
    ['threads', ['memberIds', 'array-contains', manager], 'manager'],
    ['outsideCleanings', ['managerId', '==', manager], 'manager'],
    ['applications', ['hostId', '==', host], 'host'],
    ['applications', ['managerId', '==', manager], 'manager'],
    ['managerProfiles', ['hidden', '==', false], 'host stranger'],
    ['cleanings', ['secondId', '==', manager], 'manager'],
    ['cleanings', ['expectedId', '==', manager], 'manager'],
    ['relations', ['hostId', '==', host], 'host'],
    ['relations', ['managerId', '==', manager], 'manager'],
    ['questions', ['hostId', '==', host], 'host'],
    ['readMarks', ['userId', '==', manager], 'manager'],
    ['outbox', ['people', 'array-contains', host], ''],
    ['feeds', ['id', '==', place], ''],
    ['accessInfo', ['id', '==', place], ''],
    [`accommodations/${place}/checklist`, ['order', '>=', 0], 'host manager backup'],
    [`accommodations/${place}/supplies`, ['order', '>=', 0], 'host manager backup'],
    [`threads/${thread}/messages`, ['text', '==', null], 'host manager'],
  ];
  for (const [path, filter, readers] of lists) {
    expect
      .soft(
        await whoCan((client) =>
          client
            .collection(path)
            .where(...filter)
            .get(),
        ),
        `${path} ${filter[0]}`,
      )
      .toBe(readers);
  }
});

test('a new document is made only by its owner, with the listed fields and no others', async () => {
  const world = await setUp();
  const { host, manager, backup, place, thread, as, whoCan } = world;
  const copyOf = async (name, id) => ({ ...(await world.read(name, id)), id: 'new' });
  const unsynced = { syncStatus: 'none', lastSyncAt: null };
  const message = {
    id: 'new',
    senderId: manager,
    senderName: 'Park Jisoo',
    text: 'Hello',
    photoId: null,
    sentAt: serverTimestamp(),
  };

  const creations = [
    [
      'accommodations',
      { ...(await copyOf('accommodations', place)), ...unsynced },
      'host',
      [
        { feeAmount: 1_000_001 },
        { feeAmount: -1 },
        { feeAmount: 0.5 },
        { feeAmount: '40000' },
        { name: '' },
        { name: 'x'.repeat(61) },
        { syncStatus: 'ok' },
        { lastSyncAt: 1 },
        { windowEnd: '10:00' },
        { keptIds: ['a/b'] },
      ],
    ],
    [
      `accommodations/${place}/checklist`,
      { id: 'new', zone: 'Hall', label: 'Sweep', order: 7 },
      'host',
      [{ order: 200 }, { label: '' }],
    ],
    [
      `accommodations/${place}/supplies`,
      { id: 'new', name: 'Soap', minQty: 1, order: 4 },
      'host',
      [{ minQty: 1000 }],
    ],
    [
      `threads/${thread}/messages`,
      message,
      'manager',
      [
        { senderName: 'Kim Minji' },
        { text: 'x'.repeat(2001) },
        { text: null },
        { sentAt: new Date(0) },
        { writtenAt: 'now' },
      ],
    ],
    [
      'outsideCleanings',
      await copyOf('outsideCleanings', 'outside'),
      'manager',
      [{ fee: 1_000_001 }, { date: '1 March' }],
    ],
    [
      'jobPostings',
      postingBy(host, 'new'),
      'host',
      [{ status: 'filled' }, { endDate: '2027-01-01' }, { createdAt: seoul('2027-04-02 00:00') }],
    ],
    [
      'applications',
      applicationTo(postingBy(host), backup),
      'backup',
      [{ status: 'chosen' }, { hostId: backup }, { createdAt: seoul('2027-04-02 00:00') }],
    ],
    [
      'readMarks',
      { id: `${place}_${backup}`, userId: backup, threadId: place, readAt: 1, openUntil: 0 },
      'backup',
      [{ threadId: thread }, { readAt: 'all' }],
    ],
    [
      'readMarks',
      { id: `${thread}_${backup}`, userId: backup, threadId: thread, readAt: 1, openUntil: 0 },
      '',
    ],
    ['feeds', { id: place, url: 'https://calendar.example/unread.ics' }, ''],
    [
      'relations',
      { id: `${world.stranger}_${manager}`, hostId: world.stranger, managerId: manager, finished: true },
      '',
    ],
    ['cleanings', await copyOf('cleanings', world.done.id), ''],
    ['runs', { ...(await copyOf('runs', world.done.id)), id: world.next.id }, ''],
    [
      'outbox',
      { ...(await copyOf('outbox', `${world.done.id}_day_before`)), id: `${world.next.id}_day_before` },
      '',
    ],
    ['inbox', await copyOf('inbox', world.hostRow), ''],
    ['threads', await copyOf('threads', thread), ''],
    ['bookings', { ...(await world.all('bookings'))[0], id: 'new' }, ''],
    ['managerProfiles', { ...(await copyOf('managerProfiles', manager)), id: host }, ''],
    ['settlementAccounts', { ...(await copyOf('settlementAccounts', manager)), id: backup }, ''],
  ];
  for (const [path, document, owner, faults = []] of creations) {
    const create = (client, fault = {}) =>
      client.doc(`${path}/${document.id}`).set({ ...document, ...fault });
    for (const fault of owner ? [...faults, { plan: 'pro' }] : []) {
      expect
        .soft(await isAllowed(create(as(world[owner]), fault)), `${path} ${Object.keys(fault)}`)
        .toBe(false);
    }
    expect.soft(await whoCan((client) => create(client)), path).toBe(owner);
  }
});

test("not even its owner writes the server's fields of a document", async () => {
  const { host, manager, place, hostRow, stranger, whoCan } = await setUp();
  const attempts = [
    [`users/${host}`, { roles: ['host', 'manager'] }],
    [`users/${host}`, { plan: 'pro' }],
    [`users/${host}`, { pushToken: `phone-${manager}` }],
    [`users/${host}`, { deletionRequestedAt: 1 }],
    [`users/${host}`, { 'devices.another': { token: 'stolen' } }],
    [`users/${host}`, { daysOff: [7] }],
    [`managerProfiles/${manager}`, { searchKeys: ['a'] }],
    [`users/${host}`, { 'notify.premium': true }],
    [`managerProfiles/${manager}`, { code: 'AAAAA' }],
    [`managerProfiles/${manager}`, { hidden: true }],
    [`accommodations/${place}`, { hostId: stranger }],
    [`accommodations/${place}`, { syncStatus: 'failed' }],
    [`accessInfo/${place}`, { doorCode: '1111' }],
    [`inbox/${hostRow}`, { kind: 'chosen' }],
    ['jobPostings/posting', { status: 'filled' }],
  ];
  for (const [path, change] of attempts) {
    expect
      .soft(await whoCan((client) => client.doc(path).update(change)), `${path} ${Object.keys(change)}`)
      .toBe('');
  }
});

test('a new account cannot give itself a role, and one role cannot act as the other', async () => {
  const { as, read, host, manager } = await setUp();
  const user = { ...(await read('users', host)), id: 'newcomer', authId: 'newcomer' };
  const outside = { ...(await read('outsideCleanings', 'outside')), id: 'new', managerId: host };
  expect((await as('newcomer').doc('users/newcomer').get()).exists).toBe(false);
  expect(await isAllowed(as('newcomer').doc('users/newcomer').set(user))).toBe(false);
  expect(await isAllowed(as(manager).doc('jobPostings/new').set(postingBy(manager, 'new')))).toBe(false);
  expect(await isAllowed(as(host).doc('outsideCleanings/new').set(outside))).toBe(false);
});

test('nobody applies twice, to their own posting or to one that is not open', async () => {
  const { as, db, host, manager, stranger } = await setUp();
  const apply = (posting, managerId) => {
    const application = applicationTo(posting, managerId);
    return isAllowed(as(managerId).doc(`applications/${application.id}`).set(application));
  };
  const [own, filled] = [postingBy(stranger, 'own'), { ...postingBy(host, 'filled'), status: 'filled' }];
  for (const posting of [own, filled]) await db.doc(`jobPostings/${posting.id}`).create(posting);
  expect(await apply(own, manager)).toBe(true);
  expect(await apply(own, manager)).toBe(false);
  expect(await apply(own, stranger)).toBe(false);
  expect(await apply(filled, manager)).toBe(false);
  expect(await isAllowed(as(host).doc('jobPostings/filled').update({ status: 'open' }))).toBe(false);
});

test('a token that outlives a deletion request reads and writes nothing', async () => {
  const { db, host, manager, documents, whoCan } = await setUp();
  for (const userId of [host, manager]) await db.doc(`users/${userId}`).update({ deletionRequestedAt: 1 });
  for (const [path, , change] of documents.slice(1)) {
    expect.soft(await whoCan((client) => client.doc(path).get()), path).not.toMatch(/host|manager/);
    expect.soft(await whoCan((client) => client.doc(path).update(change)), path).toBe('');
  }
});

test('the largest checklist and a long bulk edit each save as one batch', async () => {
  const world = await createWorld();
  const client = (await clientsOf(world))(world.host);
  const place = await world.read('accommodations', world.place);
  const [items, places] = [client.batch(), client.batch()];
  for (let order = 0; order < 200; order++) {
    const id = `n${order}`;
    items.set(client.doc(`accommodations/${place.id}/checklist/${id}`), {
      id,
      zone: '욕실',
      label: '가'.repeat(120),
      order,
    });
    places.set(client.doc(`accommodations/${id}`), { ...place, id, name: '🏠'.repeat(30) });
  }
  await Promise.all([items.commit(), places.commit()]);
  expect(await world.all('accommodations')).toHaveLength(201);
});
