import { create } from 'zustand';
import type { Cleaning } from '@domain/cleaning';
import type { RefusalReason } from '@domain/refusal';
import type { RunStep } from '@domain/run';
import type { Instant } from '@domain/time';
import type { Draft } from '@/api/chat';
import { photoFiles } from '@/features/photos/files';
import { load, remove, save } from './storage';

interface Queued {
  id: string;
  /** Set once the server has refused it. It then waits for the user. */
  refusal?: RefusalReason;
  /** Set once an attempt has got no answer. */
  stalled?: boolean;
}

export interface QueuedStep extends Queued {
  type: 'step';
  cleaningId: string;
  step: RunStep;
}

export interface QueuedMessage extends Queued {
  type: 'message';
  threadId: string;
  draft: Draft;
  at: Instant;
}

export type QueueItem = QueuedStep | QueuedMessage;

/** A run on this phone. Its photos stay in files until it is over, so that they show offline and outlive a refusal. */
export interface LocalRun {
  /** As the phone showed it at the first step. */
  cleaning: Cleaning;
  photoIds: string[];
}

/** A run whose cleaning was cancelled, moved or reassigned before the server heard of it. */
export interface InterruptedRun extends LocalRun {
  id: string;
  reason: RefusalReason;
}

export interface Queue {
  items: QueueItem[];
  runs: LocalRun[];
  interrupted: InterruptedRun[];
}

const EMPTY: Queue = { items: [], runs: [], interrupted: [] };

export const useQueue = create<Queue>(() => EMPTY);

const keyOf = (userId: string): string => `${userId}/queue`;

let ownerId: string | null = null;
let lastSave = Promise.resolve();

export const filesOf = ({ items, runs, interrupted }: Queue): string[] => [
  ...[...runs, ...interrupted].flatMap((run) => run.photoIds),
  ...items.flatMap((item) => (item.type === 'message' && item.draft.photoId) || []),
];

export async function openQueue(userId: string): Promise<void> {
  useQueue.setState((await load<Queue>(keyOf(userId))) ?? EMPTY);
  ownerId = userId;
}

/** Unsent work stays in storage, for when its owner signs in again. */
export function closeQueue(): void {
  ownerId = null;
  useQueue.setState(EMPTY);
}

export async function eraseQueue(userId: string): Promise<void> {
  if (ownerId === userId) closeQueue();
  await lastSave;
  await Promise.all(filesOf((await load<Queue>(keyOf(userId))) ?? EMPTY).map(photoFiles.remove));
  await remove(keyOf(userId));
}

/** Screens see the change at once. It is then saved, and photo files that nothing names any more are removed. */
export function changeQueue(change: (queue: Queue) => Partial<Queue>): void {
  if (!ownerId) return;
  const before = useQueue.getState();
  const after = { ...before, ...change(before) };
  const named = new Set(filesOf(after));
  lastSave = save(keyOf(ownerId), after);
  void lastSave.then(() =>
    Promise.allSettled(
      filesOf(before)
        .filter((id) => !named.has(id))
        .map(photoFiles.remove),
    ),
  );
  useQueue.setState(after);
}

/** Resolves once the queue as it now stands would survive a restart. */
export const queueSaved = (): Promise<void> => lastSave;

export function markItems(ids: string[], marks: Omit<Queued, 'id'>): void {
  changeQueue(({ items }) => ({
    items: items.map((item) => (ids.includes(item.id) ? { ...item, ...marks } : item)),
  }));
}

export function dropItems(ids: string[]): void {
  changeQueue(({ items }) => ({ items: items.filter((item) => !ids.includes(item.id)) }));
}

export const stepsOf = (items: QueueItem[], cleaningId: string): QueuedStep[] =>
  items.filter((item): item is QueuedStep => item.type === 'step' && item.cleaningId === cleaningId);
