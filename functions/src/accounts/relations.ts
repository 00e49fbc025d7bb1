import { randomUUID } from 'node:crypto';
import { createNotice } from '@domain/notices/outbox';
import { Refusal } from '@domain/refusal';
import { relationId } from '@domain/relation';
import type { Handler } from '../callable';
import { leaveThreads } from '../chat/leaveThreads';
import { read, readVersioned } from '../data/collections';
import { retryLostRaces } from '../data/races';
import { commitWithNotices } from '../notices/outbox';
import { assignAround } from '../schedule/triggers';

/** Stopping takes a manager out of a host's slots, open cleanings and threads. Undoing it only lets the host pick her again. */
export const stopWorkingWith: Handler<'stopWorkingWith'> = async (work, caller, { hostId, stopped }) => {
  const { db, clock } = work;
  await retryLostRaces(async () => {
    const [relation, user] = await Promise.all([
      readVersioned(db, 'relations', relationId(hostId, caller.id)),
      read(db, 'users', caller.id),
    ]);
    if (!relation || !user || hostId === caller.id) throw new Refusal('not_yours');
    if (relation.value.stopped === stopped) return;

    const subject = {
      type: 'manager',
      hostId,
      placeName: null,
      person: { id: user.id, name: user.displayName },
      offer: null,
    } as const;
    const notice = createNotice(
      randomUUID(),
      subject,
      [{ userId: hostId, role: 'host', kind: 'manager_stopped' }],
      clock.now(),
    );
    await commitWithNotices(work, stopped ? [notice] : [], [
      (batch) => batch.update(relation.ref, { stopped }, { lastUpdateTime: relation.version }),
    ]);
  });
  if (!stopped) return;
  await assignAround(work, caller.id);
  await leaveThreads(db, hostId, caller.id);
};
