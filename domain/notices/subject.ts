import { z } from 'zod';
import { type Cleaning, cleaningSchema } from '../cleaning';
import { day } from '../fields';
import { present } from '../lists';
import { SLOTS } from '../place';
import type { PushLink } from '../ports';
import { SYNC_DOUBTS } from '../question';
import { instant, reference } from '../stored';

/** All that a notice may say about a cleaning. The note stays out, because hosts put door codes in it. */
const cleaningFacts = cleaningSchema.pick({
  id: true,
  accommodationId: true,
  date: true,
  windowStart: true,
  windowEnd: true,
  status: true,
  unassignedReason: true,
  managerId: true,
  managerName: true,
  requestedAt: true,
  secondId: true,
  secondAskedAt: true,
  guestArrives: true,
  revision: true,
});
export type CleaningFacts = z.output<typeof cleaningFacts>;

const person = z.object({ id: reference, name: z.string() });

const ofHost = z.object({ hostId: reference.nullable(), placeName: z.string().nullable() });

/** What a notice is about, as it was when the notice was recorded. */
export const subjectSchema = z.discriminatedUnion('type', [
  ofHost.extend({
    type: z.literal('cleaning'),
    cleaning: cleaningFacts,
    /** The date that the cleaning had before this change moved it. */
    movedFrom: day.nullish(),
    doubt: z.enum(SYNC_DOUBTS).nullish(),
    /** The manager who backed out. */
    person: person.nullish(),
    /** When a start or finish really happened. */
    happenedAt: instant.nullish(),
    findings: cleaningSchema.shape.findings.unwrap().optional(),
  }),
  ofHost.extend({
    type: z.literal('message'),
    threadId: reference,
    cleaningId: reference.nullable(),
    person,
    sentAt: instant,
  }),
  ofHost.extend({ type: z.literal('calendar'), accommodationId: reference, date: day }),
  ofHost.extend({
    type: z.literal('posting'),
    postingId: reference,
    region: z.string(),
    slot: z.enum(SLOTS).nullable(),
  }),
  ofHost.extend({
    type: z.literal('manager'),
    person,
    /** The run that she sent after its cleaning had changed. */
    offer: z.object({ id: reference, date: day }).nullable(),
  }),
]);
export type Subject = z.output<typeof subjectSchema>;
export type SubjectOf<Type extends Subject['type']> = Extract<Subject, { type: Type }>;

export const subjectOf = (cleaning: Cleaning): SubjectOf<'cleaning'> => ({
  type: 'cleaning',
  hostId: cleaning.hostId,
  placeName: cleaning.placeName,
  cleaning: cleaningFacts.parse(cleaning),
});

export const cleaningIn = (subject: Subject): CleaningFacts | undefined =>
  subject.type === 'cleaning' ? subject.cleaning : undefined;

export function peopleIn(subject: Subject): string[] {
  const cleaning = cleaningIn(subject);
  return present([
    subject.hostId,
    'person' in subject ? subject.person?.id : null,
    cleaning?.managerId,
    cleaning?.secondId,
  ]);
}

/** What a tap on the notice opens. */
export function targetOf(subject: Subject): Partial<PushLink> {
  switch (subject.type) {
    case 'cleaning':
      return { cleaningId: subject.cleaning.id };
    case 'message':
      return { threadId: subject.threadId };
    case 'calendar':
      return { accommodationId: subject.accommodationId };
    case 'posting':
      return { postingId: subject.postingId };
    case 'manager':
      return subject.offer ? { offerId: subject.offer.id } : {};
  }
}
