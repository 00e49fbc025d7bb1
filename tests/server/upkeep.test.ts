import express from 'express';
import { expect, test, vi } from 'vitest';
import { sweepFor } from '../reminders/faults';
import { furnish, JPEG } from '../support/furnish';
import { serve } from '../support/http';
import { createWorld, dump, refusalOf } from '../support/world';

test('the health endpoint names a late job, a stuck outbox, and a gateway or store that is down', async () => {
  const world = await createWorld();
  const url = await serve(express().use(world.functions.health));
  const health = () => fetch(url).then(async (response) => [response.status, await response.json()]);
  for (const job of ['assign', 'sweepOutbox', 'syncFeeds', 'purgeAccounts', 'tidy']) await world.run(job);
  expect(await health()).toEqual([200, { failing: [] }]);

  world.switches.gateway = false;
  vi.spyOn(world.media, 'remove').mockRejectedValue(new Error('The store is down'));
  await world.addCleaning('2027-03-05');
  await sweepFor(world, 40, 10);
  expect(await health()).toEqual([503, { failing: ['assign', 'outbox', 'gateway', 'storage'] }]);
});

test('notices, ticks, bookings and unattached photos end, while reports, earnings and chat stay', async () => {
  const world = await furnish(await createWorld());
  await world.call(world.manager, 'uploadPhoto', {
    photoId: 'unsaved',
    target: { kind: 'portfolio' },
    base64: JPEG,
  });
  const [before, files] = [Object.keys(await dump(world)), world.media.files.size];
  await world.run('tidy', '2027-03-08 03:00');
  expect(world.media.files.size).toBe(files);

  await world.run('tidy', '2027-07-01 03:00');
  const kept = await dump(world);
  const gone = before.filter((path) => !kept[path]);
  expect(new Set(gone.map((path) => path.split('/')[0]))).toEqual(
    new Set([
      'inbox',
      'outbox',
      'reminderTicks',
      'bookings',
      'offeredRuns',
      'questions',
      'quotas',
      'platformPauses',
      'photos',
    ]),
  );
  expect(gone.filter((path) => path.startsWith('photos/'))).toEqual(['photos/unsaved']);
  expect(world.media.files.size).toBe(files - 1);
});

test('a photo taken off a profile is deleted, and a new name can be searched for', async () => {
  const world = await furnish(await createWorld());
  await world.edit('onProfileChanged', `managerProfiles/${world.manager}`, {
    portfolioIds: [],
    name: '한소라',
  });
  expect([await world.read('photos', 'portfolio'), world.media.files.has('photos/portfolio.jpg')]).toEqual([
    undefined,
    false,
  ]);
  expect((await world.read('managerProfiles', world.manager)).searchKeys).toContain('소라');
});

test('a cleaning is at most two years ahead', async () => {
  const world = await createWorld();
  expect([
    await refusalOf(world.addCleaning('9999-01-01')),
    await refusalOf(world.addCleaning('2029-02-28')),
  ]).toEqual(['too_far_ahead', null]);
});
