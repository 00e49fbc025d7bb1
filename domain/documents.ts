import { z } from 'zod';
import { profileSchema, settlementAccountSchema, userSchema } from './account';
import { messageSchema, readMarkSchema, threadSchema } from './chat';
import { cleaningSchema } from './cleaning';
import { outsideCleaningSchema } from './earnings';
import { feedSchema, syncRoundSchema } from './feeds/feed';
import { bookingSchema } from './feeds/stays';
import { manualSchema } from './manual';
import { inboxRowSchema, outboxEntrySchema } from './notices/outbox';
import { offeredRunSchema } from './offeredRun';
import { accessInfoSchema, accommodationSchema, checklistItemSchema, supplyItemSchema } from './place';
import { applicationSchema, postingSchema } from './postings';
import { questionSchema } from './question';
import { relationSchema } from './relation';
import { releaseSchema } from './release';
import { runSchema } from './run';
import { termsSchema } from './schedule';

/** The collections that the app reads, by name. The server adds its own in `functions/src/data/schemas.ts`. */
export const DOCUMENTS = {
  release: releaseSchema,
  users: userSchema,
  managerProfiles: profileSchema,
  settlementAccounts: settlementAccountSchema,
  accommodations: accommodationSchema,
  checklist: checklistItemSchema,
  supplies: supplyItemSchema,
  feeds: feedSchema,
  syncRounds: syncRoundSchema,
  accessInfo: accessInfoSchema,
  manuals: manualSchema,
  /** The part of the server's record that its host is shown. */
  schedules: z.object({ terms: termsSchema }),
  bookings: bookingSchema,
  cleanings: cleaningSchema,
  runs: runSchema,
  offeredRuns: offeredRunSchema,
  outbox: outboxEntrySchema,
  inbox: inboxRowSchema,
  questions: questionSchema,
  relations: relationSchema,
  threads: threadSchema,
  readMarks: readMarkSchema,
  messages: messageSchema,
  outsideCleanings: outsideCleaningSchema,
  jobPostings: postingSchema,
  applications: applicationSchema,
};

export type Documents = { [Name in keyof typeof DOCUMENTS]: z.output<(typeof DOCUMENTS)[Name]> };

const PARENTS: Partial<Record<string, keyof Documents>> = {
  checklist: 'accommodations',
  supplies: 'accommodations',
  messages: 'threads',
};

/** `parentId` is for the collections that lie under another's document. */
export const collectionPath = (name: string, parentId?: string): string =>
  parentId ? `${PARENTS[name]}/${parentId}/${name}` : name;
