import { askedAt } from '../cleaning';
import type { Language } from '../language';
import { regionName } from '../regions';
import { type Day, dayOf, daysBetween, formatDay, type Instant, timeOf } from '../time';
import { isReminder, type SkipReason } from './kinds';
import type { Recipient } from './outbox';
import { PHRASES } from './phrases';
import type { Phrases } from './phrases/en';
import type { CleaningFacts, Subject, SubjectOf } from './subject';

export interface Wording {
  title: string;
  body: string;
}

interface Circumstances {
  managerUnreached?: boolean;
  overtaken?: SkipReason | null;
}

/** Whether a reminder is about a cleaning that its reader cannot yet count on. */
export const isUnsettledReminder = ({ kind, userId }: Recipient, subject: Subject): boolean =>
  subject.type === 'cleaning' &&
  isReminder(kind) &&
  (subject.cleaning.status !== 'accepted' || subject.cleaning.secondId === userId);

function titleKey(
  reader: Recipient,
  subject: SubjectOf<'cleaning'>,
  today: Day,
  unreached: boolean,
): keyof Phrases['titles'] {
  const { kind } = reader;
  if (kind === 'request' && subject.movedFrom) return 'moved';
  if (kind === 'finished' && subject.findings) return 'finishedWithFindings';
  if (!isReminder(kind)) return kind;
  if (isUnsettledReminder(reader, subject)) return reader.role === 'host' ? 'unconfirmed' : 'answerNeeded';
  if (unreached) return 'unreached';
  const daysLeft = daysBetween(today, subject.cleaning.date);
  if (daysLeft === 1) return 'day_before';
  return daysLeft === 0 && kind === 'day_of' ? 'day_of' : 'reminder';
}

function standing({ userId }: Recipient, cleaning: CleaningFacts, say: Phrases): string {
  const manager = cleaning.managerName ?? say.deletedManager;
  if (askedAt(cleaning, userId) !== null)
    return cleaning.secondId ? `${say.pleaseAnswer} ${say.firstHasIt}` : say.pleaseAnswer;
  if (cleaning.status === 'unassigned')
    return cleaning.unassignedReason === 'waiting' ? say.waiting : say.nobody;
  if (cleaning.status === 'requested') return cleaning.secondId ? say.awaitingBoth : say.awaiting(manager);
  return cleaning.managerId === userId ? say.youConfirmed : say.confirmedWith(manager);
}

const NAMED_FINDINGS = 3;

function whatHappened(reader: Recipient, subject: SubjectOf<'cleaning'>, say: Phrases): (string | false)[] {
  const { cleaning, person, findings, happenedAt } = subject;
  const manager = cleaning.managerName ?? say.deletedManager;
  const named = (names: string[]): string =>
    [...names.slice(0, NAMED_FINDINGS), ...(names.length > NAMED_FINDINGS ? ['…'] : [])].join(', ');
  switch (reader.kind) {
    case 'cancelled':
      return [reader.role === 'host' ? say.bookingChanged : say.noNeedToGo];
    case 'taken_off':
    case 'withdrawn':
      return [say.noNeedToGo];
    case 'ran_out':
      return [say.ranOut, say.noNeedToGo];
    case 'taken':
    case 'replaced':
      return [say.anotherAccepted, say.noNeedToGo];
    case 'handed_back':
      return [say.cannotCome(person?.name ?? say.deletedManager), standing(reader, cleaning, say)];
    case 'backup_declined':
      return [say.cannotCome(person?.name ?? say.deletedManager), say.stillWith(manager)];
    case 'nudge':
      return [say.areYouComing];
    case 'no_start':
      return [say.noStart(manager), say.askOrReassign];
    case 'overdue':
      if (cleaning.status === 'in_progress') return [say.noFinish];
      return [cleaning.status === 'accepted' ? say.noStartAtAll : standing(reader, cleaning, say)];
    case 'started':
      return [say.startedBy(manager, happenedAt ? timeOf(happenedAt) : null)];
    case 'finished':
      return [
        Boolean(findings?.missing.length) && say.missing(named(findings?.missing ?? [])),
        Boolean(findings?.notDone.length) && say.notDone(named(findings?.notDone ?? [])),
        say.reportReady,
      ];
    case 'marked_done':
      return [say.countsInEarnings];
    case 'host_left':
      return [say.canStillRecord];
    default:
      return [cleaning.guestArrives && `${say.sameDay}.`, standing(reader, cleaning, say)];
  }
}

function wordCleaning(
  reader: Recipient,
  subject: SubjectOf<'cleaning'>,
  language: Language,
  today: Day,
  { managerUnreached = false, overtaken }: Circumstances,
): Wording {
  const say = PHRASES[language];
  const { cleaning, movedFrom, doubt } = subject;
  const dayName = (day: Day): string => formatDay(day, language, today);
  const news = [
    movedFrom && say.movedFrom(dayName(movedFrom)),
    ...whatHappened(reader, subject, say),
    managerUnreached && say.notReached,
    doubt && say[doubt](dayName(movedFrom ?? cleaning.date)),
  ];
  const where = `${subject.placeName ?? say.deletedPlace} · ${dayName(cleaning.date)} · ${cleaning.windowStart}–${cleaning.windowEnd}.`;
  const reasons: Partial<Record<SkipReason, string>> = say.overtaken;
  return {
    title:
      say.titles[
        overtaken && isReminder(reader.kind) ? 'reminder' : titleKey(reader, subject, today, managerUnreached)
      ],
    body: [where, ...(overtaken ? [reasons[overtaken] ?? say.overtaken.superseded] : news)]
      .filter(Boolean)
      .join(' '),
  };
}

function bodyOf(
  { kind }: Recipient,
  subject: Exclude<Subject, { type: 'cleaning' }>,
  language: Language,
  today: Day,
): string {
  const say = PHRASES[language];
  const place = subject.placeName ?? say.deletedPlace;
  switch (subject.type) {
    case 'message':
      return say.wrote(subject.person.name, place);
    case 'calendar':
      return kind === 'hidden_checkout'
        ? `${place}. ${say.joined_stays(formatDay(subject.date, language, today))}`
        : `${say.calendarDown(place)} ${say.mayMissCheckouts}`;
    case 'posting':
      if (kind === 'chosen') return say.chosen(place, subject.slot);
      return say[kind === 'applied' ? 'applied' : 'notChosen'](regionName(subject.region, language));
    case 'manager': {
      if (!subject.offer) return say.stopped(subject.person.name);
      const outcome = kind === 'run_taken' ? say.countsInEarnings : say.addAsOutside;
      return `${place} · ${formatDay(subject.offer.date, language, today)}. ${kind === 'run_offered' ? say.offered(subject.person.name) : outcome}`;
    }
  }
}

/** A notice in its reader's language, as it is true `now`. Push and inbox both use it. */
export function wordNotice(
  reader: Recipient,
  subject: Subject,
  language: Language,
  now: Instant,
  circumstances: Circumstances = {},
): Wording {
  if (subject.type === 'cleaning') return wordCleaning(reader, subject, language, dayOf(now), circumstances);
  return {
    title: PHRASES[language].titles[reader.kind],
    body: bodyOf(reader, subject, language, dayOf(now)),
  };
}
