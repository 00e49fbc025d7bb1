import { readFileSync } from 'node:fs';
import { serverTimestamp } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { nameForm, profileForm } from '@domain/account';
import { messageText } from '@domain/chat';
import { outsideCleaningForm } from '@domain/earnings';
import { manualForm } from '@domain/manual';
import {
  accessForm,
  checklistLine,
  HOST_FIELDS,
  MAX_CHECKLIST_ITEMS,
  MAX_SUPPLIES,
  placesForm,
  suppliesForm,
} from '@domain/place';
import { applicationForm, postingForm } from '@domain/postings';
import { clientsOf, isAllowed } from '../support/clients';
import { applicationTo, furnish, postingBy } from '../support/furnish';
import { createWorld } from '../support/world';

/** The largest size that a form takes, found by halving. */
function largest(isTaken) {
  let [low, high] = [1, 2 ** 21];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (isTaken(middle)) low = middle;
    else high = middle;
  }
  return low;
}

const text = (size) => '가'.repeat(size);
const number = (size) => size;
const listOf = (item) => (size) => Array(Math.min(size, 1000)).fill(item);

test('each limit is the same in the forms and in the rules', async () => {
  const world = await furnish(await createWorld());
  const { host, manager, place, thread, db } = world;
  const as = await clientsOf(world);
  const stored = async (path) => (await db.doc(path).get()).data();
  const stamped = { changedAt: serverTimestamp() };
  const item = { id: 'new', order: 0 };
  const asRow = (form, wrap) => ({ safeParse: (values) => form.safeParse(wrap(values)) });

  // For each document: its writer, its form, a good value, and how to fill each limited field to a size.
  const documents = [
    [
      `users/${host}`,
      host,
      asRow(nameForm, ({ displayName }) => ({ name: displayName })),
      {},
      { displayName: text },
    ],
    [
      `managerProfiles/${manager}`,
      manager,
      profileForm,
      {},
      { name: text, bio: text, areas: listOf('seoul-mapo'), portfolioIds: listOf('photo') },
    ],
    [
      `accommodations/${place}`,
      host,
      asRow(placesForm, (row) => ({ rows: [row] })),
      {},
      { name: text, feeAmount: number },
    ],
    [
      `accommodations/${place}/checklist/new`,
      host,
      checklistLine,
      { ...item, zone: 'a', label: 'a' },
      { zone: text, label: text },
    ],
    [
      `accommodations/${place}/supplies/new`,
      host,
      asRow(suppliesForm, (row) => ({ supplies: [row] })),
      { ...item, name: 'a', minQty: 1 },
      { name: text, minQty: number },
    ],
    [`accessInfo/${place}`, host, accessForm, stamped, { address: text, doorCode: text, instructions: text }],
    [`manuals/${place}`, host, manualForm, stamped, { text }],
    ['outsideCleanings/outside', manager, outsideCleaningForm, {}, { placeText: text, fee: number }],
    ['jobPostings/new', host, postingForm, postingBy(host, 'new'), { description: text, fee: number }],
    [
      `applications/posting_${world.backup}`,
      world.backup,
      applicationForm,
      applicationTo(postingBy(host), world.backup),
      { message: text },
    ],
    [
      `threads/${thread}/messages/new`,
      manager,
      asRow(messageText, (message) => message.text),
      { id: 'new', senderId: manager, senderName: 'Park Jisoo', photoId: null, sentAt: serverTimestamp() },
      { text },
    ],
  ];

  for (const [path, writer, form, good, fields] of documents) {
    const existing = await stored(path);
    for (const [field, fill] of Object.entries(fields)) {
      const sized = (size) => ({ ...existing, ...good, [field]: fill(size) });
      const typed = (values) =>
        Object.fromEntries(
          Object.entries(values).map(([name, value]) => [
            name,
            typeof value === 'number' ? String(value) : value,
          ]),
        );
      const limit = largest((size) => form.safeParse(typed(sized(size))).success);
      const writes = (size) => isAllowed(as(writer).doc(path).set(sized(size)));
      expect
        .soft([await writes(limit + 1), await writes(limit)], `${path} ${field} ${limit}`)
        .toEqual([false, true]);
      if (!existing) await db.doc(path).delete();
    }
  }

  for (const [list, most, fields] of [
    ['checklist', MAX_CHECKLIST_ITEMS, { zone: 'a', label: 'a' }],
    ['supplies', MAX_SUPPLIES, { name: 'a', minQty: 1 }],
  ]) {
    const writes = (order) =>
      isAllowed(
        as(host)
          .doc(`accommodations/${place}/${list}/new`)
          .set({ ...item, ...fields, order }),
      );
    expect.soft([await writes(most), await writes(most - 1)], list).toEqual([false, true]);
  }
});

test("the rules list the same fields as the host's", () => {
  const [, listed] = /function hostFields\(\) \{\s*return \[([^\]]*)/.exec(
    readFileSync('firestore.rules', 'utf8'),
  );
  expect(listed.match(/\w+/g)).toEqual(HOST_FIELDS);
});
