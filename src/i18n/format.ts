import type { SettlementAccount } from '@domain/account';
import type { Thread } from '@domain/chat';
import type { Cleaning } from '@domain/cleaning';
import { PHRASES } from '@domain/notices/phrases';
import { regionName } from '@domain/regions';
import { type Day, dayOf, daysBetween, formatDay, type Instant, timeOf } from '@domain/time';
import { services } from '@/config/services';
import { language, t } from '.';

const today = (): Day => dayOf(services().clock.now());

export const grouped = (amount: number): string => amount.toLocaleString('en-US');

export const won = (amount: number): string => t('common.won', { amount: grouped(amount) });

export const dayText = (day: Day): string => formatDay(day, language(), today());

/** The date, after "Today" or "Tomorrow" when it is one of those. */
export function nearDayText(day: Day): string {
  const near = [t('common.today'), t('common.tomorrow')][daysBetween(today(), day)];
  return near ? `${near} · ${dayText(day)}` : dayText(day);
}

export const momentText = (at: Instant): string => `${dayText(dayOf(at))} ${timeOf(at)}`;

/** Just the time for a moment today. */
export const recentText = (at: Instant): string => (dayOf(at) === today() ? timeOf(at) : momentText(at));

export const windowText = ({ windowStart, windowEnd }: Cleaning): string => `${windowStart}–${windowEnd}`;

export const regionText = (regionId: string): string => regionName(regionId, language());

export const placeText = ({ placeName }: Pick<Cleaning, 'placeName'>): string =>
  placeName ?? PHRASES[language()].deletedPlace;

export const threadText = ({ date, cancelled }: Thread): string =>
  date ? t(cancelled ? 'chat.cancelledOn' : 'chat.cleaningOn', { day: dayText(date) }) : t('chat.general');

export const accountText = ({ bankName, lastDigits, holderName }: SettlementAccount): string =>
  `${bankName} •••• ${lastDigits} · ${holderName}`;
