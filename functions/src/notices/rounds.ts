import { chunks, unique } from '@domain/lists';
import type { Delivery, OutboxEntry } from '@domain/notices/outbox';
import type { Instant } from '@domain/time';
import type { Versioned } from '../data/collections';

type Stored = Versioned<OutboxEntry>;

/** Some people, with every entry that has something due for them. */
export interface Round {
  userIds: string[];
  entries: Stored[];
}

const PEOPLE_IN_ROUND = 100;

export const dueIn = ({ deliveries }: OutboxEntry, now: Instant): Delivery[] =>
  Object.values(deliveries).filter(({ dueAt }) => dueAt !== null && dueAt <= now);

/** The groups of people who share entries, directly or through each other. */
function circlesOf(entriesOf: Map<string, Stored[]>, now: Instant): string[][] {
  const placed = new Set<string>();
  return [...entriesOf.keys()].flatMap((first) => {
    if (placed.has(first)) return [];
    const circle = new Set([first]);
    for (const userId of circle) {
      placed.add(userId);
      for (const { value } of entriesOf.get(userId) ?? [])
        dueIn(value, now).forEach((other) => circle.add(other.userId));
    }
    return [[...circle]];
  });
}

/**
 * Puts each person in one round. Lanes share no entry, so they can run side by side. Within a lane managers come
 * first, because a host's reminder says whether the manager's got through.
 */
export function planLanes(entries: Stored[], now: Instant): Round[][] {
  const entriesOf = new Map<string, Stored[]>();
  const hostIds = new Set<string>();
  for (const stored of entries) {
    for (const { userId, role } of dueIn(stored.value, now)) {
      const own = entriesOf.get(userId);
      if (own) own.push(stored);
      else entriesOf.set(userId, [stored]);
      if (role === 'host') hostIds.add(userId);
    }
  }

  const lanes: string[][] = [];
  for (const circle of circlesOf(entriesOf, now)) {
    const last = lanes.at(-1);
    if (last && last.length + circle.length <= PEOPLE_IN_ROUND) last.push(...circle);
    else lanes.push(circle);
  }
  return lanes.map((lane) =>
    chunks(
      lane.sort((a, b) => Number(hostIds.has(a)) - Number(hostIds.has(b))),
      PEOPLE_IN_ROUND,
    ).map((userIds) => ({
      userIds,
      entries: unique(userIds.flatMap((userId) => entriesOf.get(userId) ?? [])),
    })),
  );
}
