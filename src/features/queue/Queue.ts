import { createStore } from 'zustand/vanilla';
import type { Cleaning } from '@domain/cleaning';
import { uniqueById } from '@domain/lists';
import { Refusal, type RefusalReason } from '@domain/refusal';
import { obstacle, type Run, type RunAction } from '@domain/run';
import type { Stop } from '@/config/services';
import { backoff } from '@/store/live';
import { fateOf, marked, uploadOf, withInterruption, without, withStep, withSteps } from './edits';
import { laneOf, nextBatches } from './lanes';
import { openShelf, type Shelf } from './shelf';
import {
  EMPTY_QUEUE,
  filesOf,
  type InterruptedRun,
  photoIn,
  type QueueItem,
  type QueueState,
  stepsOf,
  workOf,
} from './state';
import { type QueueParts, transmit } from './transmit';

/** The cleaning is no longer the one that the manager set out to do. */
const INTERRUPTIONS: RefusalReason[] = [
  'cancelled',
  'moved',
  'reassigned',
  'request_expired',
  'not_accepted',
];

interface Lane {
  sending: boolean;
  failures: number;
  /** Set while it sits out a backoff. */
  timer?: ReturnType<typeof setTimeout>;
}

/** All that one user has done and the server has yet to hear of. An item is saved with its id before it is sent. */
export class Queue {
  readonly store = createStore<QueueState>(() => EMPTY_QUEUE);
  private shelf: Shelf | null = null;
  private lanes = new Map<string, Lane>();
  private isHeld = false;
  private saved: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: QueueParts) {}

  /** How many of the user's stored queues cannot be read. */
  get setAside(): number {
    return this.shelf?.setAside ?? 0;
  }

  async open(key: string): Promise<void> {
    this.shelf = await openShelf(this.parts.storage, key);
    this.store.setState({ ...this.shelf.state });
    this.pump();
  }

  /** Unsent work stays in storage, for when its owner signs in again. */
  close(): void {
    this.lanes.forEach(({ timer }) => clearTimeout(timer));
    this.lanes = new Map();
    this.shelf = null;
    this.store.setState(EMPTY_QUEUE);
  }

  async erase(key: string): Promise<void> {
    this.close();
    await this.saved;
    const shelf = await openShelf(this.parts.storage, key);
    await Promise.all(filesOf(shelf.state).map(this.parts.files.remove));
    await shelf.erase();
  }

  /** Queues a step on top of the run as the server has it. Returns why not, if the run cannot take it. */
  takeStep(cleaning: Cleaning, saved: Run, action: RunAction): RefusalReason | null {
    const reason = obstacle(withSteps(saved, stepsOf(this.store.getState().items, cleaning.id)), action);
    if (!reason)
      this.change((state) =>
        withStep(state, cleaning, saved, { id: this.parts.newId(), at: this.parts.clock.now(), action }),
      );
    return reason;
  }

  say(threadId: string, content: { text: string } | { photoId: string }): void {
    const draft = { id: this.parts.newId(), text: null, photoId: null, ...content };
    this.add([{ id: draft.id, type: 'message', threadId, draft, at: this.parts.clock.now() }]);
  }

  noteSeen({ id: cleaningId, revision }: Pick<Cleaning, 'id' | 'revision'>): void {
    this.add([{ id: this.parts.newId(), type: 'seen', cleaningId, revision, at: this.parts.clock.now() }]);
  }

  /** Sends the bytes of these photos of an interrupted run. */
  upload({ cleaning, run }: InterruptedRun, photoIds: string[]): void {
    this.add(run.photos.filter(({ id }) => photoIds.includes(id)).map((photo) => uploadOf(cleaning, photo)));
  }

  /** Lets go of a run that is wholly sent and over, or keeps it as interrupted if its cleaning has changed. */
  follow(cleaningId: string, cleaning: Cleaning | null): void {
    const { items, runs } = this.store.getState();
    const local = runs.find((each) => each.cleaning.id === cleaningId);
    const fate = local && workOf(items, cleaningId).length === 0 ? fateOf(local, cleaning) : 'running';
    if (fate === 'over') this.change(() => ({ runs: runs.filter((each) => each !== local) }));
    else if (fate !== 'running')
      this.change((state) => withInterruption(state, cleaningId, fate, this.parts.newId()));
  }

  forgetInterrupted(id: string): void {
    this.change(({ interrupted }) => ({ interrupted: interrupted.filter((run) => run.id !== id) }));
  }

  acknowledgeSetAside(): void {
    this.change(() => ({ acknowledged: this.setAside }));
  }

  discard(item: QueueItem): void {
    this.change(({ items }) => ({ items: without(items, [item.id, photoIn(item)]) }));
  }

  retry(item: Pick<QueueItem, 'id'>): void {
    this.change(({ items }) => ({ items: marked(items, [item.id], { refusal: undefined, stalled: false }) }));
    this.wake();
  }

  /** Sends nothing until the returned function is called. */
  hold(): Stop {
    this.isHeld = true;
    return () => {
      this.isHeld = false;
      this.pump();
    };
  }

  /** Ends every backoff. */
  wake(): void {
    for (const lane of this.lanes.values()) {
      clearTimeout(lane.timer);
      lane.timer = undefined;
    }
    this.pump();
  }

  private add(added: QueueItem[]): void {
    this.change(({ items }) => ({ items: uniqueById([...items, ...added]) }));
  }

  /** Screens see the change at once. It is then saved, and photo files that nothing names any more are removed. */
  private change(edit: (state: QueueState) => Partial<QueueState>): void {
    if (!this.shelf) return;
    const before = this.store.getState();
    const after = { ...before, ...edit(before) };
    const named = new Set(filesOf(after));
    const unnamed = filesOf(before).filter((id) => !named.has(id));
    this.saved = this.shelf
      .save(after)
      .then(() => Promise.allSettled(unnamed.map(this.parts.files.remove)), this.parts.onStorageFull);
    this.store.setState(after);
    this.pump();
  }

  private pump(): void {
    if (this.isHeld) return;
    for (const [name, batch] of nextBatches(this.store.getState().items)) {
      const lane = this.lanes.get(name) ?? { sending: false, failures: 0 };
      this.lanes.set(name, lane);
      if (!lane.sending && !lane.timer) void this.send(name, lane, batch);
    }
  }

  private async send(name: string, lane: Lane, batch: QueueItem[]): Promise<void> {
    lane.sending = true;

    await this.saved;
    const outcome = await transmit(this.parts, batch, this.store.getState).then(
      () => null,
      (error: unknown) => ({ error }),
    );
    lane.sending = false;
    if (this.lanes.get(name) !== lane) return;

    const ids = batch.map(({ id }) => id);
    // A token that could not be refreshed in a weak signal reads as being signed out.
    if (
      outcome &&
      (!(outcome.error instanceof Refusal) || ['signed_out', 'upgrading'].includes(outcome.error.reason))
    )
      return this.stall(name, lane);
    lane.failures = 0;
    if (outcome?.error instanceof Refusal) this.refuse(batch, outcome.error);
    else this.change(({ items }) => ({ items: without(items, ids) }));
  }

  private stall(name: string, lane: Lane): void {
    lane.timer = setTimeout(() => {
      lane.timer = undefined;
      this.pump();
    }, backoff(lane.failures++));
    this.change(({ items }) => ({
      items: marked(
        items,
        items.filter((item) => laneOf(item) === name).map(({ id }) => id),
        { stalled: true },
      ),
    }));
  }

  private refuse([head]: QueueItem[], { reason, stepId }: Refusal): void {
    if (head?.type === 'seen') this.discard(head);
    else if (head?.type === 'step' && INTERRUPTIONS.includes(reason))
      this.change((state) => withInterruption(state, head.cleaningId, reason, head.id));
    else if (head)
      this.change(({ items }) => ({ items: marked(items, [stepId ?? head.id], { refusal: reason }) }));
  }
}
