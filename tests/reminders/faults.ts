import { MINUTE } from '@domain/time';
import { createFunctions } from '@server/createFunctions';
import { deviceFields } from '@server/notices/devices';
import { createGatewaySender } from '@server/notices/gateway';
import { runJob } from '../../dev/jobs';
import { mockGateway } from '../../dev/standIns/gateway';
import { serve } from '../support/http';

export const isReminder = ({ data }) => /_day_(before|of)/.test(data.inboxId ?? data.collapseKey);

export const remindersTo = (world, userId) => world.pushesTo(userId).filter(isReminder);

export const reminderRows = async (world) =>
  (await world.all('inbox')).filter(({ kind }) => kind.startsWith('day_'));

export const deliveries = async (world, { id }, kind = 'day_before') =>
  (await world.read('outbox', `${id}_${kind}`))?.deliveries;

/** The points between a reminder job's effects, in order. */
export const STEPS = [
  'before record',
  'after record',
  'before send',
  'after send',
  'before outcome',
  'after outcome',
];

/**
 * Runs a job on a worker of its own, which freezes at `step`: no catch or finally of its runs. Resolves then, or
 * when the job ends without getting there. A worker that is never resumed has crashed.
 */
export async function freezeAt(world, step, job = 'sendReminders') {
  let reached, thaw;
  const frozen = new Promise((resolve) => (reached = resolve));
  const thawed = new Promise((resolve) => (thaw = resolve));
  const inFlight = [];
  let isFrozen = false;

  async function pass(point) {
    isFrozen ||= point === step;
    if (!isFrozen) return;
    reached();
    await thawed;
  }
  async function around(name, effect) {
    await pass(`before ${name}`);
    inFlight.push(effect());
    const result = await inFlight.at(-1);
    await pass(`after ${name}`);
    return result;
  }

  let commits = 0;
  const batch = () => {
    const real = world.db.batch();
    const commit = real.commit.bind(real);
    return Object.assign(real, { commit: () => around(commits++ === 0 ? 'record' : 'outcome', commit) });
  };
  const services = {
    ...world.services,
    db: Object.assign(Object.create(world.db), { batch }),
    push: {
      ...world.services.push,
      send: (...push) => around('send', () => world.services.push.send(...push)),
    },
  };

  const ended = runJob(
    createFunctions(() => services),
    job,
  );
  await Promise.race([frozen, ended]);
  await Promise.allSettled(inFlight);
  return { isFrozen, resume: () => (thaw(), ended) };
}

/** Makes each push for which `fails` holds fail. Returns the pushes that have failed so far. */
export function failPushes(world, fails) {
  const working = world.services.push;
  const failed = [];
  world.services.push = {
    ...working,
    async send(userId, title, body, data) {
      if (!fails(data)) return working.send(userId, title, body, data);
      failed.push({ data, body, at: world.now() });
      throw new Error('Apple refused it');
    },
  };
  return failed;
}

/** Sends the world's pushes through the production adapter to a mock gateway. */
export async function throughGateway(world, behaviour?, settings = {}) {
  const gateway = mockGateway(behaviour);
  const url = await serve(gateway.app);
  world.services.push = createGatewaySender({
    url,
    token: gateway.token,
    bundleId: 'app',
    clock: world.services.clock,
    ...settings,
  });
  return Object.assign(gateway, { url, titles: () => gateway.requests.flat().map(({ title }) => title) });
}

/** Copies of an accepted cleaning for 2 March, each with a host and a manager of its own. */
export async function crowd(world, size) {
  const cleaning = await world.accepted('2027-03-02');
  const user = await world.read('users', world.manager);
  const batch = world.db.batch();
  for (let n = 1; n < size; n++) {
    const people = { hostId: `host${n}`, managerId: `manager${n}` };
    batch.create(world.db.doc(`cleanings/copy${n}`), { ...cleaning, ...people, id: `copy${n}` });
    for (const id of Object.values(people))
      batch.create(world.db.doc(`users/${id}`), {
        ...user,
        id,
        ...deviceFields([{ token: id, platform: 'ios', language: 'en', registeredAt: 0 }]),
      });
  }
  await batch.commit();
  world.pushes.length = 0;
  return cleaning;
}

export async function sweepFor(world, minutes, every = 1) {
  for (let minute = 0; minute < minutes; minute += every) {
    world.wait(every * MINUTE);
    await world.run('sweepOutbox');
  }
}
