import { type Instant, nextTime, timeOf, type TimeOfDay } from './time';

const [NIGHTFALL, MORNING] = ['22:00', '07:00'];

export const isNight = (at: Instant): boolean => timeOf(at) >= NIGHTFALL || timeOf(at) < MORNING;

export const nextMorning = (at: Instant): Instant => nextTime(at, MORNING);

/** A window so early that news of it cannot wait for the morning. */
export const isEarly = ({ windowStart }: { windowStart: TimeOfDay }): boolean => windowStart < '09:00';

/** The end of a short wait in which the night's minutes do not count. */
export function afterWakingTime(from: Instant, wait: number): Instant {
  const start = isNight(from) ? nextMorning(from) : from;
  const nightfall = nextTime(start, NIGHTFALL);
  const left = start + wait - nightfall;
  return left > 0 ? nextMorning(nightfall) + left : start + wait;
}
