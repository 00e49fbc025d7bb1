import type { Language } from '../language';
import { present } from '../lists';
import { type Day, daysBetween, formatDay } from '../time';
import { type CleaningFacts, isReminder, type Recipient, type Subject } from './outbox';
import { type Phrases, PHRASES } from './phrases';

export interface Wording {
  title: string;
  body: string;
}

function titleKey({ kind }: Recipient, subject: Subject, date: Day, today: Day): keyof Phrases['titles'] {
  if (kind === 'request' && subject.movedFrom) return 'moved';
  if (!isReminder(kind)) return kind;
  const daysLeft = daysBetween(today, date);
  if (daysLeft === 1) return 'tomorrow';
  return daysLeft === 0 && kind === 'day_of' ? 'today' : 'reminder';
}

function standing({ kind, role, userId }: Recipient, cleaning: CleaningFacts, say: Phrases): string {
  const manager = cleaning.managerName ?? say.deletedManager;
  if (kind === 'cancelled' && role === 'host') return say.bookingChanged;
  if (kind === 'cancelled' || kind === 'taken_off') return say.noNeedToGo;
  if (kind === 'started') return say.startedBy(manager);
  if (kind === 'finished') return say.reportReady;
  if (cleaning.status === 'unassigned')
    return cleaning.unassignedReason === 'waiting' ? say.waiting : say.nobody;
  const isTheirs = cleaning.managerId === userId;
  if (cleaning.status === 'requested') return isTheirs ? say.pleaseAnswer : say.awaiting(manager);
  return isTheirs ? say.youConfirmed : say.confirmedWith(manager);
}

/** A notice in its reader's language, as it is true on `today`. Push and inbox both use it. */
export function wordNotice(reader: Recipient, subject: Subject, language: Language, today: Day): Wording {
  const say = PHRASES[language];
  const { cleaning, movedFrom, doubt } = subject;
  const place = subject.placeName ?? say.deletedPlace;
  if (!cleaning) return { title: say.titles.chosen, body: say.chosen(place) };

  const dayName = (day: Day): string => formatDay(day, language, today);
  const sentences = [
    `${place} · ${dayName(cleaning.date)} · ${cleaning.windowStart}–${cleaning.windowEnd}.`,
    movedFrom && say.movedFrom(dayName(movedFrom)),
    standing(reader, cleaning, say),
    doubt && reader.userId === subject.hostId ? say[doubt](dayName(movedFrom ?? cleaning.date)) : null,
  ];
  return {
    title: say.titles[titleKey(reader, subject, cleaning.date, today)],
    body: present(sentences).join(' '),
  };
}
