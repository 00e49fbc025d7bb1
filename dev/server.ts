import express, { json, Router, urlencoded } from 'express';
import { z } from 'zod';
import { day } from '@domain/fields';
import { PORTS } from './addresses';
import { listen } from './listen';
import type { PhoneReport } from './app/phone';
import { advanceClock, runJob } from './jobs';
import { renderPage } from './page';
import type { Backend } from './standIns';
import { airbnbCalendar, newStay } from './standIns/calendars';
import { clockOffset } from './standIns/clock';
import { mediaRoutes } from './standIns/memoryStore';

const stayForm = z
  .object({ uid: z.string().optional(), checkIn: day, checkOut: day, remove: z.string().optional() })
  .refine(({ checkIn, checkOut }) => checkIn < checkOut, 'Checkout must come after check-in.');

/** What the dev page's forms post to. */
const controls = (backend: Backend): Router =>
  Router()
    .use(urlencoded())
    .post('/clock', async ({ body }, _response, next) => {
      await advanceClock(backend, z.object({ to: z.coerce.number() }).parse(body).to);
      next();
    })
    .post('/sync', async (_request, _response, next) => {
      await runJob(backend.functions, 'syncFeeds');
      next();
    })
    .post('/calendars/:name', ({ params, body }, _response, next) => {
      const { uid, checkIn, checkOut, remove } = stayForm.parse(body);
      const others = (backend.calendars.get(params.name) ?? []).filter((stay) => stay.uid !== uid);
      const stays = remove
        ? others
        : [...others, uid ? { uid, checkIn, checkOut } : newStay(checkIn, checkOut)];
      backend.calendars.set(
        params.name,
        stays.sort((a, b) => a.checkIn.localeCompare(b.checkIn)),
      );
      next();
    })
    .post('/switches', ({ body }, _response, next) => {
      Object.assign(
        backend.switches,
        z
          .object({ notifications: z.stringbool(), storage: z.stringbool(), gateway: z.stringbool() })
          .partial()
          .parse(body),
      );
      next();
    })
    .use((_request, response) => response.redirect(303, '/'));

/** Serves the stand-ins to the emulator's workers and to the app, and the dev page to people. */
export async function serveStandIns(backend: Backend): Promise<void> {
  const { pushes, calendars, switches } = backend;
  const app = express()
    .get('/', async (_request, response) => response.send(await renderPage(backend)))
    .use('/controls', controls(backend))
    .get('/calendars/:name.ics', ({ params }, response) => {
      const stays = calendars.get(params.name);
      if (stays) response.type('text/calendar').send(airbnbCalendar(stays));
      else response.sendStatus(404);
    })
    .get('/gateway', (_request, response) => response.json(switches.gateway))
    .get('/pushes', (_request, response) => response.json(pushes))
    .post('/pushes', json(), ({ body }, response) => response.json(pushes.push(body)))
    .get('/phones/:token', ({ params }, response) => {
      const latestPush = pushes.findLast(({ token }) => token === params.token) ?? null;
      const report: PhoneReport = {
        offset: clockOffset(),
        notificationsAllowed: switches.notifications,
        latestPush,
      };
      response.set('Access-Control-Allow-Origin', '*').json(report);
    })
    .use('/media', (_request, response, next) => (switches.storage ? next() : response.sendStatus(503)))
    .use(mediaRoutes(backend.media));
  await listen(app, PORTS.standIns);
}
