import type { User } from '@domain/account';
import type { Change } from '../data/change';
import { assignAround } from '../schedule/triggers';
import type { Work } from '../services';
import { withdraw } from './deletion';

export async function followUser(work: Work, { before, after }: Change<User>): Promise<void> {
  if (!after) return;
  const bearsOnSchedules = (user: User | undefined): string =>
    JSON.stringify([user?.displayName, user?.daysOff]);
  // The callable withdraws too, but a user who asked for deletion cannot call it again if it dies midway.
  if (after.deletionRequestedAt && !before?.deletionRequestedAt) await withdraw(work, after.id);
  else if (bearsOnSchedules(before) !== bearsOnSchedules(after)) await assignAround(work, after.id);
}
