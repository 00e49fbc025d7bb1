import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { manualOf } from '@domain/manual';
import { parseStored, read, readAll, table } from '@server/data/collections';
import { isMigrated } from '@server/data/format';
import { manualFromMarkdown } from '@server/migration/places';
import { callAs } from '../../dev/actors';
import { runJob } from '../../dev/jobs';
import { freshProject } from '../../dev/services';
import { createBackend } from '../../dev/standIns';
import { clientsOf, isAllowed } from '../support/clients';
import { formatOne, formatOneDocuments, loadFormatOne, runMigration } from '../support/formatOne';
import { indexUsage } from '../support/indexes';
import { seoul } from '../support/schedule';
import { dump, refusalOf } from '../support/world';

const { host, manager, backup } = formatOne.people;

async function setUp() {
  const projectId = freshProject();
  let now = seoul('2026-09-03 08:02');
  const backend = createBackend(projectId, { now: () => now });
  const { db } = backend.services;
  onTestFinished(async () => {
    await db.terminate();
    expect((await indexUsage(projectId)).missing).toEqual([]);
  });
  backend.services.downloadFeed = async () => formatOne.calendar;

  return {
    ...backend,
    projectId,
    db,
    async runJobs(time) {
      now = seoul(time);
      for (const job of ['syncFeeds', 'assign', 'sweepOutbox']) await runJob(backend.functions, job);
    },
    /** Runs the command in a process of its own, which is killed once it has printed `killAt`. */
    async command(killAt?) {
      const child = spawn(process.execPath, ['--import=tsx', 'scripts/migrate.ts'], {
        env: { ...process.env, GCLOUD_PROJECT: projectId },
      });
      let output = '';
      child.stdout.on('data', (chunk) => (output += chunk).includes(killAt) && child.kill('SIGKILL'));
      await once(child, 'close');
      return output;
    },
    migrate: () => runMigration(backend.services),
  };
}

test('jobs wait for the migration, which survives a kill, loses nothing, and changes nothing the second time', async () => {
  const world = await setUp();
  await loadFormatOne(world.services);
  await world.runJobs('2026-09-03 08:02');
  expect(await refusalOf(callAs(world, host.id, 'readInbox', {}))).toBe('upgrading');
  expect(await dump(world)).toEqual(formatOneDocuments);

  expect(await world.command('manuals: 2')).not.toContain('format 2');
  expect(await isMigrated(world.db)).toBe(false);
  expect(await world.command()).toMatch(/inbox: \d+\n.*format 2/s);

  const migrated = await dump(world);
  for (const [path, document] of Object.entries(migrated))
    expect(() => parseStored(path.split('/').at(-2), path, document)).not.toThrow();
  const reshaped = [
    'pushPlatform',
    'syncDigest',
    'emptySince',
    'leaseId',
    'nextCheckAt',
    'activeAt',
    'lastMessage',
    'url',
  ];
  for (const [path, old] of Object.entries(formatOneDocuments).filter(
    ([each]) => !each.startsWith('manuals/'),
  )) {
    expect(migrated[path]).toMatchObject(
      Object.fromEntries(Object.entries(old).filter(([field]) => !reshaped.includes(field))),
    );
  }
  expect(migrated['feeds/loft'].calendars).toMatchObject([{ url: formatOneDocuments['feeds/loft'].url }]);
  expect(migrated['manuals/hanok']).toMatchObject(
    manualOf([
      ['퇴실 후', 'heading'],
      ['\n'],
      ['환기는 10~20분, 수건은 2~3장', 'list'],
      ['\n'],
      ['세제(파란색)', 'list', 'bold'],
      ['를 쓰세요', 'list'],
      ['\n공동현관 #302*5678*\n침대 150*200 1개, 110*200 2개'],
    ]),
  );

  expect(await world.command()).toBe('The data is in format 2.\n');
  expect(await dump(world)).toEqual(migrated);
});

test('afterwards the waiting retry and the next reminder go once, nobody is asked again, and sync cancels nothing', async () => {
  const world = await setUp();
  await loadFormatOne(world.services);
  await world.db.doc('cleanings/broken').create({ date: '2026-09-04' });
  await world.migrate();
  const statuses = async () =>
    (await readAll(table(world.db, 'cleanings'))).map(({ id, status, managerId }) => [id, status, managerId]);
  const before = await statuses();
  const told = () => world.pushes.splice(0).map(({ data, title }) => [data.userId, title]);

  for (const time of ['08:02', '08:05']) await world.runJobs(`2026-09-03 ${time}`);
  expect(told()).toEqual([[host.id, 'Cleaning today']]);
  expect(await statuses()).toEqual(before);

  await world.runJobs('2026-09-03 17:59');
  told();
  for (const time of ['18:00', '18:05']) await world.runJobs(`2026-09-03 ${time}`);
  expect(told()).toEqual([
    [manager.id, 'Your answer is needed'],
    [host.id, 'Cleaning not confirmed yet'],
  ]);
});

test("afterwards an account number opens, and a manager reads her own chat but not her predecessor's", async () => {
  const world = await setUp();
  await loadFormatOne(world.services);
  await world.migrate();
  await callAs(world, manager.id, 'shareSettlementAccount', { shared: true });
  expect(await callAs(world, host.id, 'showSettlementAccount', { managerId: manager.id })).toMatchObject({
    accountNumber: '1002345678901',
  });

  const as = await clientsOf(world);
  const reads = ({ id }, threadId) => isAllowed(as(id).collection(`threads/${threadId}/messages`).get());
  expect([
    await reads(manager, 'loft'),
    await reads(host, 'hanok_passed-on'),
    await reads(backup, 'hanok_passed-on'),
  ]).toEqual([true, true, false]);
  expect(JSON.stringify(await read(world.db, 'threads', 'hanok_passed-on'))).not.toContain('110-222');
});

test('a new project needs no migration', async () => {
  expect(await isMigrated((await setUp()).db)).toBe(true);
});

test.each(['비번 1234**', '** 주의 **', '*****', '##붙은 제목', '-5도', ' - 들여 쓴 줄', '1. `첫째`_둘째_'])(
  'the manual line %j stays as typed',
  (text) => {
    expect(manualFromMarkdown(text)).toEqual({ text, marks: '' });
  },
);
