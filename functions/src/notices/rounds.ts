import type { Firestore } from 'firebase-admin/firestore';
import { chunks, present, unique } from '@domain/lists';
import type { Delivery, OutboxEntry, Recipient } from '@domain/notices/outbox';
import type { Instant } from '@domain/time';
import { readMany, type Versioned } from '../data/collections';

type Stored = Versioned<OutboxEntry>;

/** An entry that is due, and to whom. One that is not `held` in memory is read again for each of its rounds. */
export interface Due {
  id: string;
  to: Recipient[];
  held: Stored | null;
}

interface PlannedRound {
  userIds: string[];
  dues: Due[];
}

/** Some people, with every entry that has something due for them. */
export interface Round {
  userIds: string[];
  entries: Stored[];
}

const PEOPLE_IN_ROUND = 100;

export const dueIn = ({ deliveries }: OutboxEntry, now: Instant): Delivery[] =>
  Object.values(deliveries).filter(({ dueAt }) => dueAt !== null && dueAt <= now);

export const dueOf = (stored: Stored, now: Instant, isHeld = true): Due => ({
  id: stored.value.id,
  to: dueIn(stored.value, now).map(({ userId, role, kind }) => ({ userId, role, kind })),
  held: isHeld ? stored : null,
});

/** The groups of people who share entries, directly or through each other. */
function circlesOf(duesOf: Map<string, Due[]>): string[][] {
  const placed = new Set<string>();
  return [...duesOf.keys()].flatMap((first) => {
    if (placed.has(first)) return [];
    const circle = new Set([first]);
    for (const userId of circle) {
      placed.add(userId);
      for (const { to } of duesOf.get(userId) ?? []) to.forEach((other) => circle.add(other.userId));
    }
    return [[...circle]];
  });
}

/**
 * Puts each person in one round. Lanes share no entry, so they can run side by side. Within a lane managers come
 * first, because a host's reminder says whether the manager's got through.
 */
export function planLanes(dues: Due[]): PlannedRound[][] {
  const duesOf = new Map<string, Due[]>();
  const hostIds = new Set<string>();
  for (const due of dues) {
    for (const { userId, role } of due.to) {
      const own = duesOf.get(userId);
      if (own) own.push(due);
      else duesOf.set(userId, [due]);
      if (role === 'host') hostIds.add(userId);
    }
  }

  const lanes: string[][] = [];
  for (const circle of circlesOf(duesOf)) {
    const last = lanes.at(-1);
    if (last && last.length + circle.length <= PEOPLE_IN_ROUND) last.push(...circle);
    else lanes.push(circle);
  }
  return lanes.map((lane) =>
    chunks(
      lane.sort((a, b) => Number(hostIds.has(a)) - Number(hostIds.has(b))),
      PEOPLE_IN_ROUND,
    ).map((userIds) => ({ userIds, dues: unique(userIds.flatMap((userId) => duesOf.get(userId) ?? [])) })),
  );
}

export async function loadRound(db: Firestore, { userIds, dues }: PlannedRound): Promise<Round> {
  const reread = await readMany(
    db,
    'outbox',
    dues.flatMap(({ id, held }) => (held ? [] : id)),
  );
  return { userIds, entries: present(dues.map(({ id, held }) => held ?? reread.get(id))) };
}
