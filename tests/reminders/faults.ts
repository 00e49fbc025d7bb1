import { createFunctions } from '@server/createFunctions';
import { runJob } from '../../dev/jobs';

export const isReminder = ({ data }) => /_day_(before|of)_/.test(data.inboxId);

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
    pushSender: (tokenOf) => ({
      send: (...push) => around('send', () => world.services.pushSender(tokenOf).send(...push)),
    }),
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
  const working = world.services.pushSender;
  const failed = [];
  world.services.pushSender = (tokenOf) => ({
    async send(userId, title, body, data) {
      if (!fails(data)) return working(tokenOf).send(userId, title, body, data);
      failed.push({ data, at: world.now() });
      throw new Error('The gateway is down');
    },
  });
  return failed;
}
