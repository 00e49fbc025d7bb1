import { assign } from '@domain/assignment';
import { NEVER_SYNCED } from '@domain/place';
import { addCleaning, type Schedule } from '@domain/schedule';
import { dayOf } from '@domain/time';

/** `2027-03-01 18:00` in Seoul, worked out without the code under test. */
export const seoul = (text) => Date.parse(`${text.replace(' ', 'T')}+09:00`);

/** A place with a dedicated and a backup manager, on 1 March 2027 at 09:00. */
export function scheduleWith(dates, place = {}) {
  let lastId = 0;
  const schedule: Schedule = {
    place: {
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
    },
    cleanings: [],
    hostName: 'Minji',
    managerNames: new Map(Object.entries({ dedicated: 'Jisoo', backup: 'Hyunwoo', other: 'Yuna' })),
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
