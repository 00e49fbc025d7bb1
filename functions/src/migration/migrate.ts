import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Clock } from '@domain/ports';
import { RELEASE } from '@domain/release';
import type { Instant } from '@domain/time';
import { PAGE_SIZE, readVersioned, table } from '../data/collections';
import { publishRelease, storedFormat } from '../data/format';
import { retryLostRaces, saveIfUnchanged } from '../data/races';
import type { TableName } from '../data/schemas';
import { passOver } from '../data/unreadable';
import { UNATTACHED_LIFETIME } from '../media/records';
import { upgradePosting, upgradeProfile, upgradeUser } from './accounts';
import { upgradeCleaning, upgradeSchedule } from './cleanings';
import { upgradeEntry, upgradeRow } from './notices';
import { upgradeBooking, upgradeFeed, upgradeManual, upgradePlace } from './places';
import type { Upgrade } from './step';
import { upgradeThread } from './threads';

/** In order: a step may read what those before it have upgraded. */
const STEPS: [TableName, Upgrade][] = [
  ['users', upgradeUser],
  ['managerProfiles', upgradeProfile],
  ['jobPostings', upgradePosting],
  ['feeds', upgradeFeed],
  ['accommodations', upgradePlace],
  ['bookings', upgradeBooking],
  ['manuals', upgradeManual],
  ['cleanings', upgradeCleaning],
  ['schedules', upgradeSchedule],
  ['threads', upgradeThread],
  ['outbox', upgradeEntry],
  ['inbox', upgradeRow],
  ['photos', (_old, { now }) => ({ checkAt: now + UNATTACHED_LIFETIME })],
];

const PROGRESS_ID = `to-${RELEASE.format}`;

/** Upgrades the next page and notes how far that is in the same commit, so no document is upgraded twice. Null once all are. */
async function nextPage(db: Firestore, now: Instant): Promise<{ name: TableName; count: number } | null> {
  const progress = await readVersioned(db, 'migrations', PROGRESS_ID);
  const { step, lastId } = progress?.value ?? { step: 0, lastId: null };
  const [name, upgrade] = STEPS[step] ?? [];
  if (!name || !upgrade) return null;

  const inOrder = db.collection(name).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const { docs } = await (lastId ? inOrder.startAfter(lastId) : inOrder).get();
  const batch = db.batch();
  async function upgradeOne(old: QueryDocumentSnapshot, by: Upgrade): Promise<void> {
    batch.update(old.ref, await by(old, { db, now, batch }), { lastUpdateTime: old.updateTime });
  }
  await pMap(docs, (old) => upgradeOne(old, upgrade).catch(passOver), { concurrency: 16 });

  const next =
    docs.length < PAGE_SIZE ? { step: step + 1, lastId: null } : { step, lastId: docs.at(-1)?.id ?? null };
  saveIfUnchanged(table(db, 'migrations').doc(PROGRESS_ID), next, progress?.version)(batch);
  await batch.commit();
  return { name, count: docs.length };
}

/** Brings a project to the current format, yielding a line for each page. It can be stopped anywhere and run again. */
export async function* migrate(db: Firestore, clock: Clock): AsyncGenerator<string> {
  const format = await storedFormat(db);
  if (format > RELEASE.format)
    throw new Error(`The data is in format ${format}, which is newer than this code.`);

  if (format < RELEASE.format) {
    const counts = new Map<TableName, number>();
    for (;;) {
      const page = await retryLostRaces(() => nextPage(db, clock.now()));
      if (!page) break;
      counts.set(page.name, (counts.get(page.name) ?? 0) + page.count);
      yield `${page.name}: ${counts.get(page.name)}`;
    }
    await publishRelease(db);
  }
  yield `The data is in format ${RELEASE.format}.`;
}
