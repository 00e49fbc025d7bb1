import { setTimeout as sleep } from 'node:timers/promises';
import express, { type Express, json } from 'express';
import { z } from 'zod';

const notification = z.looseObject({ notif_id: z.string(), tokens: z.tuple([z.string()]) });
const request = z.object({ notifications: z.array(notification).min(1).max(100) });

interface Behaviour {
  /** Milliseconds before each answer. */
  delay?: number;
  /** What Apple or Google would say against this token. */
  errorFor?(token: string): string | undefined;
}

export interface MockGateway {
  app: Express;
  /** The bearer token that it wants. */
  token: string;
  requests: z.output<typeof notification>[][];
}

/** Answers as a gorush server in sync mode would behind its proxy: 200 even when sends fail, with the failures in `logs`. */
export function mockGateway({ delay = 0, errorFor }: Behaviour = {}): MockGateway {
  const token = 'gateway-token';
  const requests: MockGateway['requests'] = [];
  const app = express().post('/api/push', json({ limit: '1mb' }), async ({ headers, body }, response) => {
    if (headers.authorization !== `Bearer ${token}`) return response.sendStatus(401);
    const { notifications } = request.parse(body);
    requests.push(notifications);
    await sleep(delay);
    const logs = notifications
      .map(({ notif_id, tokens }) => ({ type: 'failed-push', notif_id, error: errorFor?.(tokens[0]) }))
      .filter(({ error }) => error);
    return response.json({ success: 'ok', counts: notifications.length, logs });
  });
  return { app, token, requests };
}
