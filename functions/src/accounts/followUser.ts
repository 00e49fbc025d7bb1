import type { User } from '@domain/account';
import type { Change } from '../data/change';
import { assignAround } from '../schedule/triggers';
import type { Services } from '../services';
import { withdraw } from './deletion';

export async function followUser(services: Services, { before, after }: Change<User>): Promise<void> {
  if (!after) return;
  // The callable withdraws too, but a user who asked for deletion cannot call it again if it dies midway.
  if (after.deletionRequestedAt && !before?.deletionRequestedAt) await withdraw(services, after.id);
  else if (before?.displayName !== after.displayName) await assignAround(services, after.id);
}
