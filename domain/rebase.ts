import { present, unique } from './lists';

/** For values that JSON can hold. */
export function isSame(a: unknown, b: unknown): boolean {
  if (!isRecord(a) || !isRecord(b)) return a === b;
  return unique([...Object.keys(a), ...Object.keys(b)]).every((key) => isSame(a[key], b[key]));
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isRows = (value: unknown): value is { id: string }[] =>
  Array.isArray(value) && value.every((row) => isRecord(row) && 'id' in row);

function rebaseRows<Row extends { id: string }>(base: Row[], mine: Row[], theirs: Row[]): Row[] {
  const ids = (rows: Row[]): string[] => rows.map(({ id }) => id);
  const order = isSame(ids(base), ids(mine)) ? [...theirs, ...mine] : [...mine, ...theirs];
  return present(
    unique(ids(order)).map((rowId) => {
      const [before, own, other] = [base, mine, theirs].map((rows) => rows.find(({ id }) => id === rowId));
      return rebase(before, own, other);
    }),
  );
}

/** `theirs`, with the edits that took `base` to `mine` made on it. Where both changed one thing, mine stands. */
export function rebase<T>(base: T, mine: T, theirs: T): T {
  if (isSame(base, mine)) return theirs;
  if (isRows(base) && isRows(mine) && isRows(theirs)) return rebaseRows(base, mine, theirs) as T;
  if (!isRecord(base) || !isRecord(mine) || !isRecord(theirs) || Array.isArray(mine)) return mine;
  return Object.fromEntries(
    Object.keys(mine).map((key) => [key, rebase(base[key], mine[key], theirs[key])]),
  ) as T;
}

/** The fields of `values` that differ from what is stored. */
export const editedFields = <T extends object>(stored: Partial<T>, values: T): Partial<T> =>
  Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isSame(stored[field as keyof T], value)),
  ) as Partial<T>;
