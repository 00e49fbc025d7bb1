import { type Clock, GatewayOutage, type PushData } from '@domain/ports';
import type { Instant } from '@domain/time';
import type { Services } from '@server/services';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: Omit<PushData, 'device'>;
  at: Instant;
}

/** Where the stand-in for the push gateway keeps what it is sent. */
export interface Recorder {
  isUp(): boolean | Promise<boolean>;
  record(push: RecordedPush): unknown;
}

export function recordingSender(clock: Clock, { isUp, record }: Recorder): Services['push'] {
  async function probe(): Promise<void> {
    if (!(await isUp())) throw new GatewayOutage('is switched off on the dev page');
  }
  return {
    probe,
    async send(_userId, title, body, { device, ...data }) {
      await probe();
      await record({ token: device.token, title, body, data, at: clock.now() });
      return 'sent';
    },
  };
}
