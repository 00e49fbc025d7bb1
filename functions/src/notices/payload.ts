import type { Loudness, PushData } from '@domain/ports';
import { type Instant, SECOND } from '@domain/time';

export interface Push {
  title: string;
  body: string;
  data: PushData;
}

const INTERRUPTION_LEVELS: Record<Loudness, string> = {
  urgent: 'time-sensitive',
  normal: 'active',
  quiet: 'passive',
};

/** One push as the gorush protocol has it. */
export function toNotification({ title, body, data }: Push, bundleId: string, now: Instant): object {
  const { device, collapseKey, expiresAt, loudness, ...link } = data;
  // expo-notifications hands JavaScript only what is under `body`.
  const common = { tokens: [device.token], title, message: body, data: { body: link } };

  if (device.platform === 'ios') {
    return {
      ...common,
      platform: 1,
      topic: bundleId,
      collapse_id: collapseKey,
      push_type: 'alert',
      priority: 'high',
      interruption_level: INTERRUPTION_LEVELS[loudness],
      sound: loudness === 'quiet' ? undefined : 'default',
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
      notification: { tag: collapseKey, channel_id: loudness },
    },
  };
}
