import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { opensAt } from '@domain/cleaning';
import { present, uniqueById } from '@domain/lists';
import { emptyRun, MAX_PHOTOS_PER_KIND, type Run, type RunPhoto } from '@domain/run';
import { itemsFor, withSteps } from './edits';
import { EMPTY_QUEUE, photoIn, queueState, type QueueState, stepsOf } from './state';

export type TextStorage = Pick<typeof AsyncStorage, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;

const { items, runs, interrupted } = queueState.shape;
const photoIds = z.array(z.string());

/** In format 1 a photo's step carried its bytes, and of a run only the photos' ids were kept. */
const formatOne = z
  .strictObject({
    items,
    runs: z.array(runs.element.omit({ run: true }).extend({ photoIds })),
    interrupted: z.array(interrupted.element.omit({ run: true }).extend({ photoIds })),
  })
  .transform((old): QueueState => {
    function upgraded<Old extends (typeof old.runs)[number]>({
      photoIds: ids,
      ...rest
    }: Old): Omit<Old, 'photoIds'> & { run: Run } {
      const steps = old.runs.some(({ cleaning }) => cleaning === rest.cleaning)
        ? stepsOf(old.items, rest.cleaning.id)
        : [];
      const sent = ids.filter((id) => !steps.map(photoIn).includes(id)).slice(-2 * MAX_PHOTOS_PER_KIND);
      const photos = sent.map((id): RunPhoto => ({
        id,
        kind: 'before',
        zone: null,
        takenAt: opensAt(rest.cleaning),
      }));
      return { ...rest, run: withSteps({ ...emptyRun(rest.cleaning.id), photos }, steps) };
    }
    return {
      ...EMPTY_QUEUE,
      items: old.items.flatMap((item) => {
        const cleaning =
          item.type === 'step' && old.runs.find((local) => local.cleaning.id === item.cleaningId)?.cleaning;
        return cleaning ? itemsFor(cleaning, item.step) : item;
      }),
      runs: old.runs.map(upgraded),
      interrupted: old.interrupted.map(upgraded),
    };
  });

const anyFormat = z.union([queueState, formatOne]);

/** One user's queue in storage. */
export interface Shelf {
  state: QueueState;
  /** How many stored queues cannot be read. */
  setAside: number;
  save(state: QueueState): Promise<void>;
  erase(): Promise<void>;
}

/** A queue that cannot be read stays under its key, and the next key is used. If it can be read some day, it is taken in. */
export async function openShelf(storage: TextStorage, firstKey: string): Promise<Shelf> {
  const keys = (await storage.getAllKeys().catch(() => [firstKey]))
    .filter((key) => key.startsWith(firstKey))
    .sort();
  const found = await Promise.all(
    keys.map((key) =>
      storage
        .getItem(key)
        .then((text) => (text === null ? EMPTY_QUEUE : anyFormat.parse(JSON.parse(text))))
        .catch(() => null),
    ),
  );
  const parts = present(found);
  const [key = keys.length > 0 ? `${keys.at(-1)}+` : firstKey, ...takenIn] = keys.filter(
    (_, index) => found[index],
  );
  const remove = async (all: string[]): Promise<void> =>
    void (await Promise.all(all.map((each) => storage.removeItem(each))));

  return {
    state: {
      ...EMPTY_QUEUE,
      items: uniqueById(parts.flatMap((part) => part.items)),
      runs: parts.flatMap((part) => part.runs),
      interrupted: uniqueById(parts.flatMap((part) => part.interrupted)),
      acknowledged: parts[0]?.acknowledged ?? 0,
    },
    setAside: keys.length - parts.length,
    save: (state) => storage.setItem(key, JSON.stringify(state)).then(() => remove(takenIn.splice(0))),
    erase: () => remove([key, ...takenIn]),
  };
}
