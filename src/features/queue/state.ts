import { z } from 'zod';
import { messageSchema } from '@domain/chat';
import { cleaningSchema } from '@domain/cleaning';
import { day } from '@domain/fields';
import { present, unique } from '@domain/lists';
import { RUN_PHOTO_KINDS } from '@domain/photo';
import { REFUSAL_REASONS } from '@domain/refusal';
import { runSchema, runStep } from '@domain/run';
import { instant } from '@domain/stored';

const queued = z.object({
  id: z.string(),
  /** Set once the server has refused it. It then waits for the user. */
  refusal: z.enum(REFUSAL_REASONS).optional().catch(undefined),
  /** Set once an attempt has got no answer. */
  stalled: z.boolean().optional(),
});
const ofCleaning = queued.extend({ cleaningId: z.string() });

const item = z.discriminatedUnion('type', [
  ofCleaning.extend({ type: z.literal('step'), step: runStep }),
  /** The bytes of a run's photo. Its id is the photo's. */
  ofCleaning.extend({ type: z.literal('upload'), kind: z.enum(RUN_PHOTO_KINDS), date: day }),
  ofCleaning.extend({ type: z.literal('seen'), revision: z.int(), at: instant }),
  queued.extend({
    type: z.literal('message'),
    threadId: z.string(),
    draft: messageSchema.pick({ id: true, text: true, photoId: true }),
    at: instant,
  }),
]);
export type QueueItem = z.output<typeof item>;
export type Queued<Type extends QueueItem['type']> = Extract<QueueItem, { type: Type }>;

/** A run as this phone last showed it, with its cleaning as it was at the first step. */
const localRun = z.object({ cleaning: cleaningSchema, run: runSchema });
export type LocalRun = z.output<typeof localRun>;

/** A run whose cleaning was cancelled, moved or reassigned before the run was over. */
const interruptedRun = localRun.extend({ id: z.string(), reason: z.enum(REFUSAL_REASONS) });
export type InterruptedRun = z.output<typeof interruptedRun>;

export const queueState = z.object({
  format: z.literal(2),
  items: z.array(item),
  runs: z.array(localRun),
  interrupted: z.array(interruptedRun),
  /** How many unreadable queues the user has been told of. */
  acknowledged: z.int(),
});
export type QueueState = z.output<typeof queueState>;

export const EMPTY_QUEUE: QueueState = { format: 2, items: [], runs: [], interrupted: [], acknowledged: 0 };

export const itemsOf = <Type extends QueueItem['type']>(items: QueueItem[], type: Type): Queued<Type>[] =>
  items.filter((each): each is Queued<Type> => each.type === type);

export const stepsOf = (items: QueueItem[], cleaningId: string): Queued<'step'>[] =>
  itemsOf(items, 'step').filter((step) => step.cleaningId === cleaningId);

/** The steps and uploads of one run, or of all. */
export const workOf = (items: QueueItem[], cleaningId?: string): Queued<'step' | 'upload'>[] =>
  [...itemsOf(items, 'step'), ...itemsOf(items, 'upload')].filter(
    (each) => !cleaningId || each.cleaningId === cleaningId,
  );

/** The photo that a step adds. */
export const photoIn = (each: QueueItem): string | null =>
  each.type === 'step' && each.step.action.type === 'photo' ? each.step.action.photoId : null;

/** How many things the user would say are unsent. A photo's step and bytes are one. */
export const countOf = (items: QueueItem[]): number =>
  unique(items.filter(({ type }) => type !== 'seen').map((each) => photoIn(each) ?? each.id)).length;

/** A run's photos stay in files until it is over, so that they show offline and outlive a refusal. */
export const filesOf = ({ items, runs, interrupted }: QueueState): string[] => [
  ...[...runs, ...interrupted].flatMap(({ run }) => run.photos.map(({ id }) => id)),
  ...itemsOf(items, 'upload').map(({ id }) => id),
  ...present(itemsOf(items, 'message').map(({ draft }) => draft.photoId)),
];
