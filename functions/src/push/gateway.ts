import DataLoader from 'dataloader';
import { z } from 'zod';
import {
  ANDROID_CHANNEL,
  type Clock,
  type PushData,
  type PushResult,
  type PushSender,
  type PushToken,
} from '@domain/ports';
import { type Instant, SECOND } from '@domain/time';
import type { TokenLookup } from '../services';

export interface GatewaySettings {
  /** The address of a server that speaks the gorush protocol. */
  url: string;
  token: string;
  bundleId: string;
  clock: Clock;
  timeout?: number;
}

interface Push extends PushToken {
  title: string;
  body: string;
  data: PushData;
}

const MAX_BATCH = 100;

// BadDeviceToken is left out: a gateway set to the wrong Apple environment says that of good tokens.
const DEAD_TOKEN = /Unregistered|NotRegistered|Requested entity was not found/;

const reply = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), notif_id: z.string(), error: z.string().optional() })).nullish(),
});

function toNotification(push: Push, bundleId: string, now: Instant): object {
  const { collapseKey, expiresAt, ...link } = push.data;
  // expo-notifications hands JavaScript only what is under `body`.
  const common = {
    notif_id: link.inboxId,
    tokens: [push.token],
    title: push.title,
    message: push.body,
    data: { body: link },
  };
  if (push.platform === 'ios') {
    return {
      ...common,
      platform: 1,
      topic: bundleId,
      collapse_id: collapseKey,
      push_type: 'alert',
      priority: 'high',
      sound: 'default',
      expiration: expiresAt === null ? undefined : Math.floor(expiresAt / SECOND),
    };
  }
  return {
    ...common,
    platform: 2,
    data: { ...common.data, tag: collapseKey },
    android: {
      priority: 'high',
      ttl: expiresAt === null ? undefined : `${Math.max(0, Math.floor((expiresAt - now) / SECOND))}s`,
      notification: { tag: collapseKey, channel_id: ANDROID_CHANNEL },
    },
  };
}

async function post(settings: GatewaySettings, pushes: readonly Push[]): Promise<(PushResult | Error)[]> {
  const now = settings.clock.now();
  const response = await fetch(`${settings.url.replace(/\/+$/, '')}/api/push`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${settings.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({
      notifications: pushes.map((push) => toNotification(push, settings.bundleId, now)),
    }),
    signal: AbortSignal.timeout(settings.timeout ?? 10 * SECOND),
  });
  if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);

  const { counts, logs } = reply.parse(await response.json());
  if (counts < pushes.length)
    throw new Error(`The push gateway took ${counts} of ${pushes.length}: is this platform enabled?`);
  const failures = new Map(
    logs?.filter(({ type }) => type === 'failed-push').map((log) => [log.notif_id, log.error ?? '']),
  );
  return pushes.map(({ data }) => {
    const error = failures.get(data.inboxId);
    if (error === undefined) return 'sent';
    return DEAD_TOKEN.test(error) ? 'dead_token' : new Error(`The push gateway reported: ${error}`);
  });
}

/** Sends made together travel together. Platforms go apart, because a disabled one shows only in the reply's count. */
export function createGatewaySender(
  settings: GatewaySettings,
  tokenOf: TokenLookup,
): Pick<PushSender, 'send'> {
  const batcher = (): DataLoader<Push, PushResult> =>
    new DataLoader((pushes) => post(settings, pushes), { cache: false, maxBatchSize: MAX_BATCH });
  const batchers = { ios: batcher(), android: batcher() };
  return {
    async send(userId, title, body, data) {
      const device = tokenOf(userId);
      return device ? batchers[device.platform].load({ ...device, title, body, data }) : 'no_device';
    },
  };
}
