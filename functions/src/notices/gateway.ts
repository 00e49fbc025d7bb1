import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type Clock, GatewayOutage, type PushResult } from '@domain/ports';
import { SECOND } from '@domain/time';
import { retryTime } from '../retryAfter';
import type { Services } from '../services';
import { type Push, toNotification } from './payload';

export interface GatewaySettings {
  /** The address of a server that speaks the gorush protocol. */
  url: string;
  token: string;
  bundleId: string;
  clock: Clock;
  timeout?: number;
}

const MAX_BATCH = 100;

// gorush keeps sending after its caller hangs up. So little is in flight, and even five pushes a second clear it in time.
const REQUESTS_AT_ONCE = 2;
export const GATEWAY_TIMEOUT = 45 * SECOND;

// BadDeviceToken is left out: a gateway set to the wrong Apple environment says that of good tokens.
const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/;

const reply = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), notif_id: z.string(), error: z.string().optional() })).nullish(),
});

async function ask(
  { url, token, clock, timeout = GATEWAY_TIMEOUT }: GatewaySettings,
  path: string,
  init?: RequestInit,
): Promise<{ status: number; text: string }> {
  const signal = AbortSignal.timeout(timeout);
  try {
    const response = await fetch(url.replace(/\/+$/, '') + path, {
      ...init,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      signal,
    });
    const { status, headers } = response;
    const text = await response.text();
    if (status !== 429 && status < 500) return { status, text };
    throw new GatewayOutage(`answered ${status}`, {
      retryAt: retryTime(headers.get('Retry-After'), clock.now()),
    });
  } catch (error) {
    if (error instanceof GatewayOutage) throw error;
    throw new GatewayOutage(signal.aborted ? 'did not answer in time' : 'is unreachable', {
      unanswered: signal.aborted,
    });
  }
}

async function post(settings: GatewaySettings, pushes: readonly Push[]): Promise<(PushResult | Error)[]> {
  const now = settings.clock.now();
  const notifications = pushes.map((push) => ({
    notif_id: randomUUID(),
    ...toNotification(push, settings.bundleId, now),
  }));
  const { status, text } = await ask(settings, '/api/push', {
    method: 'POST',
    body: JSON.stringify({ notifications }),
  });
  if (status !== 200) throw new Error(`The push gateway answered ${status}`);

  const { counts, logs } = reply.parse(JSON.parse(text));
  if (counts < pushes.length)
    throw new Error(`The push gateway took ${counts} of ${pushes.length}: is this platform enabled?`);

  const failures = new Map(
    logs?.filter(({ type }) => type === 'failed-push').map((log) => [log.notif_id, log.error ?? '']),
  );
  return notifications.map(({ notif_id: id }) => {
    const error = failures.get(id);
    if (error === undefined) return 'sent';
    return DEAD_TOKEN.test(error) ? 'dead_token' : new Error(`The push gateway reported: ${error}`);
  });
}

/** Sends made together travel together. Platforms go apart, because a disabled one shows only in the reply's count. */
export function createGatewaySender(settings: GatewaySettings): Services['push'] {
  const inFlight = pLimit(REQUESTS_AT_ONCE);
  let outages = 0;

  function postInTurn(pushes: readonly Push[]): Promise<(PushResult | Error)[]> {
    const outagesBefore = outages;
    return inFlight(async () => {
      if (outages > outagesBefore) throw new GatewayOutage('failed the request before');
      return post(settings, pushes).catch((error: unknown) => {
        if (error instanceof GatewayOutage) outages += 1;
        throw error;
      });
    });
  }

  const batcher = (): DataLoader<Push, PushResult> =>
    new DataLoader(postInTurn, { cache: false, maxBatchSize: MAX_BATCH });
  const batchers = { ios: batcher(), android: batcher() };

  return {
    send: (_userId, title, body, data) => batchers[data.device.platform].load({ title, body, data }),
    probe: async () => void (await ask(settings, '/healthz')),
  };
}
