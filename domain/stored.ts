import { z } from 'zod';

// The parts that stored documents are made of. They check shape only: limits belong to forms and rules.

/** The id of a document, which is safe to build a path from. */
export const reference = z.string().regex(/^[^/]+$/);

export const instant = z.number();

/** A Firestore timestamp, as an instant. On the phone it is kept as one already. */
export const databaseTime = z.union([
  instant,
  z
    .custom<{ toMillis(): number }>((value) => value instanceof Object && 'toMillis' in value)
    .transform((time) => time.toMillis()),
]);

/** A field that reads as null where it is absent. */
export const orNull = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);
