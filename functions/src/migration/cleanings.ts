import { isConfirmed, isOpen, needsHost } from '@domain/cleaning';
import { watchDeadlines } from '@domain/deadlines';
import { present } from '@domain/lists';
import { relationId } from '@domain/relation';
import { dayOf } from '@domain/time';
import { readMany } from '../data/collections';
import { completed, type Upgrade } from './step';

export const upgradeCleaning: Upgrade = async (old, { db, now, batch }) => {
  const cleaning = completed('cleanings', old);
  const { hostId, hostName, managerId, status } = cleaning;
  const users = await readMany(
    db,
    'users',
    present([managerId, ...cleaning.declines.map((decline) => decline.managerId)]),
  );

  cleaning.declines = cleaning.declines.filter((decline) => hostId && users.has(decline.managerId));
  cleaning.acceptedIds = present([isConfirmed(cleaning) || status === 'done' ? managerId : null]);
  cleaning.watchedSince = Math.max(cleaning.scheduledAt, cleaning.requestedAt ?? 0);
  cleaning.hostAlerted = needsHost(cleaning) && cleaning.hadTurn;
  // Earlier days raise no alert now.
  if (isOpen(cleaning) && cleaning.date < dayOf(now)) cleaning.steps = watchDeadlines(cleaning, 0);

  for (const userId of hostId ? users.keys() : []) {
    const id = relationId(hostId ?? '', userId);
    const accepted = cleaning.acceptedIds.includes(userId);
    const earned = {
      ...(accepted && { accepted }),
      ...(accepted && status === 'done' && { finished: true }),
    };
    batch.set(
      db.collection('relations').doc(id),
      { id, hostId, hostName: hostName ?? '', managerId: userId, ...earned },
      { merge: true },
    );
  }
  return cleaning;
};

/** It is due at once, so that the next `assign` fills in all that follows from the rules. */
export const upgradeSchedule: Upgrade = (old) => {
  const state = completed('schedules', old);
  return {
    ...state,
    nextCheckAt: 0,
    teamIds: state.thread.memberIds.slice(1),
    access: { ...state.access, shownIds: Object.keys(state.access.readers).sort() },
  };
};
