import type { Cleaning } from '@domain/cleaning';
import type { RefusalReason } from '@domain/refusal';
import { applyStep, obstacle, type Run, type RunPhoto, type RunStep } from '@domain/run';
import { type LocalRun, type Queued, type QueueItem, type QueueState, stepsOf, workOf } from './state';

/** A run with queued steps on top, as far as it can take them. */
export const withSteps = (run: Run, queued: Queued<'step'>[]): Run =>
  queued.reduce((sofar, { step }) => (obstacle(sofar, step.action) ? sofar : applyStep(sofar, step)), run);

export const uploadOf = (
  { id: cleaningId, date }: Cleaning,
  { id, kind }: Pick<RunPhoto, 'id' | 'kind'>,
): Queued<'upload'> => ({ id, type: 'upload', cleaningId, kind, date });

/** The items that send one step. A photo's bytes go apart from it. */
export function itemsFor(cleaning: Cleaning, step: RunStep): QueueItem[] {
  const { id, action } = step;
  const common = { id, type: 'step', cleaningId: cleaning.id } as const;
  if (action.type !== 'photo') return [{ ...common, step }];
  return [
    { ...common, step: { ...step, action: { ...action, pending: true } } },
    uploadOf(cleaning, { id: action.photoId, kind: action.kind }),
  ];
}

export const without = (items: QueueItem[], ids: (string | null)[]): QueueItem[] =>
  items.filter(({ id }) => !ids.includes(id));

export const marked = (
  items: QueueItem[],
  ids: string[],
  marks: Pick<QueueItem, 'refusal' | 'stalled'>,
): QueueItem[] => items.map((item) => (ids.includes(item.id) ? { ...item, ...marks } : item));

/** `saved` is the run as the server has it. */
export function withStep(
  { items, runs }: QueueState,
  cleaning: Cleaning,
  saved: Run,
  step: RunStep,
): Partial<QueueState> {
  const { action } = step;
  const queued = stepsOf(items, cleaning.id);
  const start =
    withSteps(saved, queued).startedAt === null && queued.find((each) => each.step.action.type === 'start');
  const added = itemsFor(cleaning, step);
  // A before photo goes ahead of a start that is stuck for lack of one.
  const all =
    start && action.type === 'photo' && action.kind === 'before'
      ? items.flatMap((item) => (item === start ? [...added, { ...start, refusal: undefined }] : item))
      : [...without(items, action.type === 'removePhoto' ? [action.photoId] : []), ...added];

  const local = runs.find((each) => each.cleaning.id === cleaning.id);
  return {
    items: all,
    runs: [
      ...runs.filter((each) => each !== local),
      { cleaning: local?.cleaning ?? cleaning, run: withSteps(saved, stepsOf(all, cleaning.id)) },
    ],
  };
}

/** Stops sending a run whose cleaning has changed, and keeps all of it. */
export function withInterruption(
  { items, runs, interrupted }: QueueState,
  cleaningId: string,
  reason: RefusalReason,
  id: string,
): Partial<QueueState> {
  const isIt = ({ cleaning }: LocalRun): boolean => cleaning.id === cleaningId;
  return {
    items: without(
      items,
      workOf(items, cleaningId).map((item) => item.id),
    ),
    runs: runs.filter((local) => !isIt(local)),
    interrupted: [
      ...interrupted,
      ...runs
        .filter((local) => isIt(local) && local.run.photos.length > 0)
        .map((local) => ({ ...local, id, reason })),
    ],
  };
}

/** What has become of a run's cleaning, which is null if its manager can no longer read it. */
export function fateOf(
  { cleaning: began, run }: LocalRun,
  cleaning: Cleaning | null,
): 'running' | 'over' | RefusalReason {
  const isHers = cleaning?.managerId === began.managerId;
  if (run.finishedAt !== null || (isHers && cleaning.status === 'done')) return 'over';
  if (!isHers) return 'reassigned';
  if (cleaning.status === 'cancelled') return 'cancelled';
  if (cleaning.date !== began.date) return 'moved';
  return cleaning.requestedAt === began.requestedAt ? 'running' : 'reassigned';
}
