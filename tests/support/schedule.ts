import { isDeepStrictEqual } from 'node:util';
import { assign, nextCheckAt } from '@domain/assignment';
import { announce } from '@domain/notices/changes';
import { accommodationSchema, NEVER_SYNCED } from '@domain/place';
import { addCleaning, type Schedule } from '@domain/schedule';
import { dayOf } from '@domain/time';

/** `2027-03-01 18:00` in Seoul, worked out without the code under test. */
export const seoul = (text) => Date.parse(`${text.replace(' ', 'T')}+09:00`);

/** A place with a dedicated and a backup manager, on 1 March 2027 at 09:00. */
export function scheduleWith(dates, place = {}) {
  let lastId = 0;
  const schedule: Schedule = {
    place: accommodationSchema.parse({
      id: 'place',
      hostId: 'host',
      name: 'Loft',
      region: 'seoul-mapo',
      feeAmount: 40_000,
      dedicatedManagerId: 'dedicated',
      backupManagerId: 'backup',
      archived: false,
      ...NEVER_SYNCED,
      ...place,
    }),
    cleanings: [],
    hostName: 'Minji',
    hostLeft: false,
    managers: new Map(
      Object.entries({ dedicated: 'Jisoo', backup: 'Hyunwoo', other: 'Yuna' }).map(([id, name]) => [
        id,
        { name, daysOff: [], hasDevice: true, busyUntil: 0 },
      ]),
    ),
    teamIds: [],
    arrivals: [],
    terms: { fees: {}, handovers: [] },
    doubts: new Map(),
    now: seoul('2027-03-01 09:00'),
    today: '2027-03-01',
    newId: () => `id${++lastId}`,
  };
  for (const date of dates) addCleaning(schedule, { date });
  assign(schedule);
  return schedule;
}

export function passTime(schedule, now) {
  Object.assign(schedule, { now, today: dayOf(now) });
  assign(schedule);
}

/** Runs a schedule as the server would: each change is announced, and time stops only at the stored deadline. */
export function living(schedule) {
  const told = [];

  function change(edit = () => undefined, actorId = null) {
    const before = structuredClone(schedule.cleanings);
    edit(schedule);
    assign(schedule);
    schedule.cleanings.forEach((cleaning, index) => {
      if (!isDeepStrictEqual(before[index], cleaning))
        told.push(...announce(schedule, before[index], cleaning, actorId).flatMap(({ rows }) => rows));
    });
  }

  function until(time) {
    const end = typeof time === 'string' ? seoul(time) : time;
    for (let now = nextCheckAt(schedule); now !== null && now <= end; now = nextCheckAt(schedule))
      change(() => Object.assign(schedule, { now, today: dayOf(now) }));
    Object.assign(schedule, { now: end, today: dayOf(end) });
  }

  return { schedule, told, change, until };
}
