import { z } from 'zod';
import { accessLedgerSchema } from '@domain/access';
import { threadHeadSchema } from '@domain/chat';
import { DOCUMENTS } from '@domain/documents';
import { day } from '@domain/fields';
import { photoSchema } from '@domain/photo';
import { termsSchema } from '@domain/schedule';
import { instant, reference } from '@domain/stored';

/** The server's own record of an accommodation. Every change to its cleanings rewrites it, which puts them in order. */
const scheduleState = z.object({
  revision: z.int(),
  nextCheckAt: instant.nullable(),
  access: accessLedgerSchema,
  /** Everyone who holds an open cleaning here. The security rules read this. */
  managerIds: z.array(reference),
  teamIds: z.array(reference).default([]),
  terms: termsSchema.prefault({ fees: {}, handovers: [] }),
  /** The requests whose push has since been found to reach no phone. */
  unreached: z.array(z.object({ cleaningId: reference, managerId: reference })).default([]),
  arrivals: z.array(day).default([]),
  /** The coming dates that sync has asked the host about. */
  doubted: z.array(day).default([]),
  thread: threadHeadSchema,
});
export type ScheduleState = z.output<typeof scheduleState>;

const ALL = {
  ...DOCUMENTS,
  schedules: scheduleState,
  photos: photoSchema,
  /** Which worker runs the sweep, and until when. */
  leases: z.object({ until: instant }),
  /** Present while the push gateway is out. */
  outages: z.object({ since: instant, retryAt: instant }),
  /** The calendar servers that have asked to be left alone. */
  platformPauses: z.object({ server: z.string(), until: instant }),
  quotas: z.object({ userId: reference, count: z.int(), until: instant }),
  /** When each job last finished. */
  heartbeats: z.object({ at: instant }),
  /** How far an unfinished migration has got. */
  migrations: z.object({ step: z.int(), lastId: z.string().nullable() }),
  reminderTicks: z.object({ scannedAt: instant }),
  settlementSecrets: z.object({ accountNumber: z.string() }),
};

export type TableName = keyof typeof ALL;
export type Tables = { [Name in TableName]: z.output<(typeof ALL)[Name]> };

/** Every collection, the server's own included. */
export const SCHEMAS: { [Name in TableName]: z.ZodType<Tables[Name]> } = ALL;
