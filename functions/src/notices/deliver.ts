import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { present } from '@domain/lists';
import { afterSend, afterWithholding } from '@domain/notices/attempts';
import { bundle, type Bundle, envelopeOf } from '@domain/notices/bundles';
import { wordBundle } from '@domain/notices/bundleWording';
import type { Item } from '@domain/notices/item';
import { isReminder } from '@domain/notices/kinds';
import { encoreTime } from '@domain/notices/loudness';
import { isUnreached } from '@domain/notices/outbox';
import type { Instant } from '@domain/time';
import type { Services, Work } from '../services';
import { check, type Checked, type Outcomes } from './check';
import { type Courier, createCourier } from './courier';
import { GATEWAY_TIMEOUT } from './gateway';
import type { Lease } from './lease';
import { readOutage } from './outage';
import { type Due, dueOf, loadRound, planLanes, type Round } from './rounds';
import { settle } from './settle';
import { overAllowance } from './strangers';

const LANES_AT_ONCE = 4;

/** Sends each of a person's devices, in its language, the part of a bundle that it lacks. */
async function sendBundle(
  courier: Courier,
  items: Bundle,
  { users, outcomes }: Checked,
  now: Instant,
): Promise<void> {
  const { userId } = items[0].delivery;
  const attempts = await Promise.all(
    Object.entries(users.get(userId)?.value.devices ?? {}).map(
      async ([deviceId, { token, platform, language }]) => {
        const [first, ...rest] = items.filter(({ delivery }) => !delivery.reached.includes(deviceId));
        if (!first) return null;
        const lacking: Bundle = [first, ...rest];
        const data = { ...envelopeOf(lacking, now), device: { token, platform } };
        return [deviceId, await courier.send(userId, wordBundle(lacking, language, now), data)] as const;
      },
    ),
  );
  for (const item of items) {
    const own = present(attempts).filter(([deviceId]) => !item.delivery.reached.includes(deviceId));
    outcomes.set(item.delivery, afterSend(item.delivery, new Map(own), encoreTime(item, now), now));
  }
}

const isHostsReminder = ({ delivery }: Item): boolean =>
  delivery.role === 'host' && isReminder(delivery.kind);

function isManagerUnreached({ entry, cleaning }: Item, outcomes: Outcomes): boolean {
  const theirs = cleaning?.status === 'accepted' && entry.deliveries[cleaning.managerId ?? ''];
  if (!theirs) return false;
  const latest = outcomes.get(theirs) ?? theirs;
  return isUnreached(latest) || (latest.state === 'retrying' && latest.openedAt === null);
}

async function deliverRound(services: Services, round: Round, courier: Courier, lease: Lease): Promise<void> {
  const { clock } = services;
  const checked = await check(services, round);
  const { items, outcomes } = checked;
  const capped = await overAllowance(services, items);
  for (const { delivery } of capped)
    outcomes.set(delivery, afterWithholding(delivery, 'capped', clock.now()));

  const bundles = bundle(items.filter((item) => !capped.has(item)));
  async function sendAll(toHosts: boolean): Promise<void> {
    if (!(await lease.keep())) return;
    await Promise.all(
      bundles
        .filter((each) => each.some(isHostsReminder) === toHosts)
        .map((each) => sendBundle(courier, each, checked, clock.now())),
    );
  }

  await sendAll(false);
  for (const item of items.filter(isHostsReminder))
    item.managerUnreached = isManagerUnreached(item, outcomes);
  await sendAll(true);
  await settle(services, round.entries, outcomes);
}

interface Pass {
  lease: Lease;
  /** Whether the gateway is known to be out. */
  isOut: boolean;
  /** No round begins after this. */
  endsAt: Instant;
}

/** Checks, bundles and sends what is due in entries that no other worker will touch, and records each outcome. What it does not get to stays due. */
export async function deliver(
  services: Services,
  dues: Due[],
  { lease, isOut, endsAt }: Pass,
): Promise<void> {
  const courier = createCourier(services, isOut);
  await pMap(
    planLanes(dues),
    async (rounds) => {
      for (const round of rounds) {
        if (services.clock.now() > endsAt || courier.isOut() !== isOut) return;
        await deliverRound(services, await loadRound(services.db, round), courier, lease);
      }
    },
    { concurrency: LANES_AT_ONCE, stopOnError: false },
  );
}

async function deliverOwn({ outgoing, ...services }: Work): Promise<void> {
  const hasTime = (dueAt: Instant | null): boolean => services.clock.now() + GATEWAY_TIMEOUT < (dueAt ?? 0);
  const entries = outgoing.filter(({ value }) => hasTime(value.dueAt));
  if (entries.length === 0) return;
  const endsAt = entries.reduce((least, { value }) => Math.min(least, value.dueAt ?? 0), Infinity);
  const lease = { keep: async (): Promise<boolean> => hasTime(endsAt) };
  const dues = entries.map((stored) => dueOf(stored, services.clock.now()));
  await deliver(services, dues, { lease, endsAt, isOut: (await readOutage(services.db)) !== undefined });
}

/** Runs a piece of work, then pushes its notices, one push a person. Its changes are saved by then, so a fault in pushing is left to the sweep. */
export async function withDelivery<T>(services: Services, run: (work: Work) => Promise<T>): Promise<T> {
  const work: Work = { ...services, outgoing: [] };
  try {
    return await run(work);
  } finally {
    await deliverOwn(work).catch((error: unknown) => logger.error('Delivery interrupted', error));
  }
}
