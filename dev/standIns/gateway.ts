import { setTimeout as sleep } from 'node:timers/promises';
import express, { type Express, json } from 'express';
import pLimit from 'p-limit';
import { z } from 'zod';
import { SECOND } from '@domain/time';

const notification = z.looseObject({
  notif_id: z.string(),
  tokens: z.tuple([z.string()]),
  title: z.string(),
});
const request = z.object({ notifications: z.array(notification).min(1).max(100) });

interface Behaviour {
  /** Milliseconds before each answer. */
  delay?: number;
  /** How many pushes it gets through in a second, over all requests. */
  perSecond?: number;
  /** What Apple or Google would say against this token. */
  errorFor?(token: string): string | undefined;
}

export interface MockGateway {
  app: Express;
  /** The bearer token that it wants. */
  token: string;
  /** Those that it has taken. It sends them even if their caller hangs up. */
  requests: z.output<typeof notification>[][];
  /** While set, its proxy answers every request with this. */
  outage: { status: number; retryAfter?: string } | null;
}

/** Answers as a gorush server in sync mode would behind its proxy: 200 even when sends fail, with the failures in `logs`. */
export function mockGateway({ delay = 0, perSecond = Infinity, errorFor }: Behaviour = {}): MockGateway {
  const gateway: MockGateway = { app: express(), token: 'gateway-token', requests: [], outage: null };
  const queue = pLimit(1);
  gateway.app
    .use(({ headers }, response, next) => {
      const { outage, token } = gateway;
      if (outage?.retryAfter) response.set('Retry-After', outage.retryAfter);
      if (outage) response.sendStatus(outage.status);
      else if (headers.authorization === `Bearer ${token}`) next();
      else response.sendStatus(401);
    })
    .get('/healthz', (_request, response) => response.sendStatus(200))
    .post('/api/push', json({ limit: '1mb' }), async ({ body }, response) => {
      const { notifications } = request.parse(body);
      gateway.requests.push(notifications);
      await queue(() => sleep((notifications.length * SECOND) / perSecond));
      await sleep(delay);
      const logs = notifications
        .map(({ notif_id, tokens }) => ({ type: 'failed-push', notif_id, error: errorFor?.(tokens[0]) }))
        .filter(({ error }) => error);
      response.json({ success: 'ok', counts: notifications.length, logs });
    });
  return gateway;
}
