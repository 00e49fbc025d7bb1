import { HOUR, type Instant, SECOND } from '@domain/time';

const LONGEST_WAIT = 6 * HOUR;

/** The moment that a `Retry-After` header names, in seconds or as a date. */
export function retryTime(header: string | null, now: Instant): Instant | undefined {
  const at = /^\d+$/.test(header ?? '') ? now + Number(header) * SECOND : Date.parse(header ?? '');
  return at > now ? Math.min(at, now + LONGEST_WAIT) : undefined;
}
