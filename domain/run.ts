import { z } from 'zod';
import type { Cleaning } from './cleaning';
import { because, id, MAX_QUANTITY, optionalText } from './fields';
import { RUN_PHOTO_KINDS, type RunPhotoKind } from './photo';
import {
  checklistLine,
  type ChecklistLine,
  MAX_CHECKLIST_ITEMS,
  MAX_SUPPLIES,
  supplyName,
  zoneName,
} from './place';
import { Refusal, type RefusalReason } from './refusal';
import { instant } from './stored';

export const MAX_PHOTOS_PER_KIND = 20;

export const answerForm = z
  .object({ done: z.boolean(because('done_or_not')), note: optionalText(300) })
  .refine(({ done, note }) => done || note !== '', { path: ['note'], ...because('required') });
export type Answer = z.output<typeof answerForm>;

const action = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('photo'),
    photoId: id,
    kind: z.enum(RUN_PHOTO_KINDS),
    zone: zoneName.nullable(),
    /** Whether its bytes follow, so that a store that is down holds up no start. */
    pending: z.boolean().optional(),
  }),
  z.object({ type: z.literal('removePhoto'), photoId: id }),
  z.object({ type: z.literal('start'), checklist: z.array(checklistLine).max(MAX_CHECKLIST_ITEMS) }),
  z.object({ type: z.literal('answer'), itemId: id, answer: answerForm.nullable() }),
  z.object({
    type: z.literal('shortage'),
    supplyItemId: id,
    name: supplyName,
    missingQty: z.int().min(0).max(MAX_QUANTITY),
  }),
  z.object({ type: z.literal('finish') }),
]);
export type RunAction = z.output<typeof action>;

/** `at` is when the manager took the step, which can be long before the server hears of it. */
export const runStep = z.object({ id, at: z.int().nonnegative(), action });
export type RunStep = z.output<typeof runStep>;

export const MAX_STEPS_PER_CALL = 100;

const runPhoto = z.object({ id, kind: z.enum(RUN_PHOTO_KINDS), zone: zoneName.nullable(), takenAt: instant });
export type RunPhoto = z.output<typeof runPhoto>;

/** What a manager recorded during a cleaning. Once finished, it is the report. */
export const runSchema = z.object({
  /** The cleaning's id. */
  id,
  startedAt: instant.nullable(),
  finishedAt: instant.nullable(),
  checklist: z.array(checklistLine).max(MAX_CHECKLIST_ITEMS),
  answers: z.record(id, answerForm),
  shortages: z.record(id, z.object({ name: supplyName, missingQty: z.int() })),
  photos: z.array(runPhoto).max(2 * MAX_PHOTOS_PER_KIND),
  /** The latest steps applied, so that one sent again is known. */
  stepIds: z.array(id).max(2 * MAX_STEPS_PER_CALL),
  /** How many steps have been applied. */
  revision: z.int(),
});
export type Run = z.output<typeof runSchema>;

export const emptyRun = (cleaningId: string): Run => ({
  id: cleaningId,
  startedAt: null,
  finishedAt: null,
  checklist: [],
  answers: {},
  shortages: {},
  photos: [],
  stepIds: [],
  revision: 0,
});

export const photosOf = (run: Run, kind: RunPhotoKind): RunPhoto[] =>
  run.photos.filter((photo) => photo.kind === kind);

export const unanswered = (run: Run): ChecklistLine[] =>
  run.checklist.filter((line) => !Object.hasOwn(run.answers, line.id));

/** What in a run its host should look into. */
export function findingsOf(run: Run): Cleaning['findings'] {
  const missing = Object.values(run.shortages).map(({ name }) => name);
  const notDone = run.checklist
    .filter((line) => run.answers[line.id]?.done === false)
    .map(({ label }) => label);
  return missing.length + notDone.length > 0 ? { missing, notDone } : null;
}

/** Why the run cannot take this action now. The phone asks before it queues, and the server before it saves. */
export function obstacle(run: Run, next: RunAction): RefusalReason | null {
  const started = run.startedAt !== null;
  if (run.finishedAt !== null) return 'already_done';
  switch (next.type) {
    case 'photo':
      if (next.kind === 'after' && !started) return 'not_started';
      return photosOf(run, next.kind).length >= MAX_PHOTOS_PER_KIND ? 'too_many_photos' : null;
    case 'removePhoto':
      return started && photosOf(run, 'before').every((photo) => photo.id === next.photoId)
        ? 'needs_before_photo'
        : null;
    case 'start':
      if (started) return 'already_started';
      return photosOf(run, 'before').length === 0 ? 'needs_before_photo' : null;
    case 'answer':
      if (!started) return 'not_started';
      return run.checklist.some((line) => line.id === next.itemId) ? null : 'invalid_input';
    case 'shortage':
      if (!started) return 'not_started';
      return Object.keys({ ...run.shortages, [next.supplyItemId]: null }).length > MAX_SUPPLIES
        ? 'invalid_input'
        : null;
    case 'finish':
      if (!started) return 'not_started';
      if (unanswered(run).length > 0) return 'needs_answers';
      return photosOf(run, 'after').length === 0 ? 'needs_after_photo' : null;
  }
}

function withEntry<T>(record: Record<string, T>, key: string, value: T | null): Record<string, T> {
  const result = { ...record };
  if (value === null) delete result[key];
  else result[key] = value;
  return result;
}

function changesOf(run: Run, { action: next, at }: RunStep): Partial<Run> {
  switch (next.type) {
    case 'photo': {
      const others = run.photos.filter((photo) => photo.id !== next.photoId);
      return { photos: [...others, { id: next.photoId, kind: next.kind, zone: next.zone, takenAt: at }] };
    }
    case 'removePhoto':
      return { photos: run.photos.filter((photo) => photo.id !== next.photoId) };
    case 'start':
      return { startedAt: at, checklist: next.checklist };
    case 'answer':
      return { answers: withEntry(run.answers, next.itemId, next.answer) };
    case 'shortage': {
      const { supplyItemId, name, missingQty } = next;
      return {
        shortages: withEntry(run.shortages, supplyItemId, missingQty > 0 ? { name, missingQty } : null),
      };
    }
    case 'finish':
      return { finishedAt: Math.max(at, run.startedAt ?? at) };
  }
}

/** The run after one step. A step that it already holds changes nothing. */
export function applyStep(run: Run, step: RunStep): Run {
  if (run.stepIds.includes(step.id)) return run;
  const reason = obstacle(run, step.action);
  if (reason) throw new Refusal(reason, step.id);
  return {
    ...run,
    ...changesOf(run, step),
    stepIds: [...run.stepIds, step.id].slice(-2 * MAX_STEPS_PER_CALL),
    revision: run.revision + 1,
  };
}
