import * as logger from 'firebase-functions/logger';
import type { DeviceResult } from '@domain/notices/attempts';
import type { Wording } from '@domain/notices/wording';
import { GatewayOutage, type PushData, type PushResult } from '@domain/ports';
import type { Services } from '../services';
import { dropDevice } from './devices';
import { noteOutage } from './outage';

/** Hands pushes to the gateway for one pass of delivery, and stops doing so at the first sign of an outage. */
export interface Courier {
  isOut(): boolean;
  send(userId: string, wording: Wording, data: PushData): Promise<DeviceResult>;
}

export function createCourier(services: Services, knownOut: boolean): Courier {
  let isOut = knownOut;
  const noted = new Set<GatewayOutage>();

  return {
    isOut: () => isOut,
    async send(userId, { title, body }, data) {
      if (isOut) return 'outage';
      let result: PushResult;
      try {
        result = await services.push.send(userId, title, body, data);
      } catch (error) {
        if (!(error instanceof GatewayOutage)) {
          logger.warn('Push failed', { userId, cause: String(error) });
          return 'failed';
        }
        isOut = true;
        if (!noted.has(error)) {
          noted.add(error);
          await noteOutage(services, error);
        }
        return error.details.unanswered ? 'unanswered' : 'outage';
      }
      if (result === 'dead_token') await dropDevice(services, userId, data.device.token);
      return result;
    },
  };
}
