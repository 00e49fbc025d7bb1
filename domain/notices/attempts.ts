import type { PushResult } from '../ports';
import { type Instant, MINUTE } from '../time';
import type { SkipReason } from './kinds';
import type { Delivery } from './outbox';

/** The wait before each of the three retries. */
const BACKOFF = [MINUTE, 2 * MINUTE, 4 * MINUTE];

/** A push that the gateway did not answer may have gone, so it is sent only once more. */
const MAX_UNANSWERED = 2;

export type DeviceResult = PushResult | 'failed' | 'outage' | 'unanswered';

/** Nothing that happens later takes "sent" away. */
function withState(delivery: Delivery, changes: Partial<Delivery>, now: Instant): Delivery {
  const { state, changedAt, skipReason } = delivery;
  return {
    ...delivery,
    changedAt: now,
    ...changes,
    ...(state === 'sent' && { state, changedAt, skipReason }),
  };
}

export const afterSkip = (delivery: Delivery, skipReason: SkipReason, now: Instant): Delivery =>
  withState(delivery, { state: 'skipped', skipReason, dueAt: null }, now);

export const afterWithholding = (
  delivery: Delivery,
  state: 'muted' | 'no_device' | 'capped',
  now: Instant,
): Delivery => withState(delivery, { state, dueAt: null }, now);

/** A delivery after one attempt on each device that lacked it. With `encoreAt`, it is looked at again then. */
export function afterSend(
  delivery: Delivery,
  byDevice: Map<string, DeviceResult>,
  encoreAt: Instant | null,
  now: Instant,
): Delivery {
  const results = [...byDevice.values()];
  const counted = {
    ...delivery,
    reached: [
      ...delivery.reached,
      ...[...byDevice.keys()].filter((deviceId) => byDevice.get(deviceId) === 'sent'),
    ],
    failures: delivery.failures + Number(results.includes('failed')),
    unanswered: delivery.unanswered + Number(results.includes('unanswered')),
  };
  const next = counted.reached.length > 0 ? withState(counted, { state: 'sent' }, now) : counted;
  const backoff = results.includes('failed') ? BACKOFF[delivery.failures] : undefined;

  if (results.includes('outage') || (results.includes('unanswered') && next.unanswered < MAX_UNANSWERED))
    return withState(next, { state: 'waiting' }, now);
  if (backoff) return withState(next, { state: 'retrying', dueAt: now + backoff }, now);
  if (next.state === 'sent' && !next.encore && encoreAt !== null)
    return { ...next, encore: true, reached: [], failures: 0, unanswered: 0, dueAt: encoreAt };

  const failure = results.includes('failed') ? 'failed' : 'no_device';
  return withState(
    next,
    { state: results.includes('unanswered') ? 'unconfirmed' : failure, dueAt: null },
    now,
  );
}
