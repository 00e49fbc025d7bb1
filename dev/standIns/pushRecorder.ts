import type { Clock, PushData, PushSender } from '@domain/ports';
import type { Instant } from '@domain/time';
import type { TokenLookup } from '@server/services';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
  at: Instant;
}

export const recordingSender = (
  clock: Clock,
  tokenOf: TokenLookup,
  record: (push: RecordedPush) => unknown,
): Pick<PushSender, 'send'> => ({
  async send(userId, title, body, data) {
    const device = tokenOf(userId);
    if (!device) return 'no_device';
    await record({ token: device.token, title, body, data, at: clock.now() });
    return 'sent';
  },
});
