import { askedAt } from '../cleaning';
import type { Language } from '../language';
import { present, unique } from '../lists';
import { type Day, dayOf, formatDay, type Instant } from '../time';
import { type Bundle, tickOf } from './bundles';
import type { Item } from './item';
import { PHRASES } from './phrases';
import type { Phrases } from './phrases/en';
import type { Tick } from './reminders';
import { cleaningIn } from './subject';
import { type Wording, wordNotice } from './wording';

// Five lines of the longest names stay well within a push's 4,096 bytes.
const MAX_LINES = 5;

const abridged = (lines: string[], say: Phrases): string[] =>
  lines.length > MAX_LINES
    ? [...lines.slice(0, MAX_LINES - 1), say.andMore(lines.length - MAX_LINES + 1)]
    : lines;

function troubleLine({ delivery, subject, managerUnreached }: Item, say: Phrases): string | null {
  const place = subject.placeName ?? say.deletedPlace;
  if (subject.type !== 'cleaning') return say.calendarDown(place);
  if (askedAt(subject.cleaning, delivery.userId) !== null) return say.needsAnswer(place);
  if (subject.cleaning.status !== 'accepted') return say.notConfirmed(place);
  return managerUnreached
    ? say.notReachedAbout(subject.cleaning.managerName ?? say.deletedManager, place)
    : null;
}

function wordTick(items: Bundle, { date }: Tick, say: Phrases, today: Day): Wording {
  const troubles = unique(present(items.map((item) => troubleLine(item, say))));
  const rest = items.flatMap((item) => {
    const cleaning = cleaningIn(item.subject);
    if (!cleaning || troubleLine(item, say)) return [];
    return `${item.subject.placeName} ${cleaning.windowStart}${cleaning.guestArrives ? ` (${say.sameDay})` : ''}.`;
  });
  const count = items.filter(({ subject }) => subject.type === 'cleaning').length;
  return {
    title: count > 0 ? say.cleaningsOn(count, date === today) : say.titles.calendar_still_down,
    body: abridged([...troubles, ...rest], say).join(' '),
  };
}

function wordNews(items: Bundle, language: Language, now: Instant): Wording {
  const say = PHRASES[language];
  const told = items.map(({ delivery, subject }) => {
    const { title } = wordNotice(delivery, subject, language, now);
    const date = cleaningIn(subject)?.date;
    const about = [
      subject.placeName ?? ('person' in subject ? subject.person?.name : null),
      date && formatDay(date, language, dayOf(now)),
    ];
    return { title, line: present([title, ...about]).join(' · ') };
  });
  const lines = unique(told.map(({ line }) => line));
  const [title = '', ...otherTitles] = unique(told.map((each) => each.title));
  return {
    title: otherTitles.length > 0 ? say.updates(lines.length) : `${title} (${items.length})`,
    body: abridged(lines, say).join('\n'),
  };
}

/** One item reads as it does in the inbox. Several are counted, with trouble first. */
export function wordBundle(items: Bundle, language: Language, now: Instant): Wording {
  const [{ delivery, subject, managerUnreached }] = items;
  if (items.length === 1) return wordNotice(delivery, subject, language, now, { managerUnreached });
  const tick = tickOf(items[0]);
  return tick ? wordTick(items, tick, PHRASES[language], dayOf(now)) : wordNews(items, language, now);
}
