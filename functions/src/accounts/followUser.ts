import type { User } from '@domain/account';
import { assignAround } from '../schedule/triggers';
import type { Services } from '../services';
import { withdraw } from './deletion';

export async function followUser(
  services: Services,
  before: Partial<User> | undefined,
  after: Partial<User> | undefined,
): Promise<void> {
  if (!after?.id) return;
  // The callable withdraws too, but a user who asked for deletion cannot call it again if it dies midway.
  if (after.deletionRequestedAt && !before?.deletionRequestedAt) await withdraw(services, after.id);
  else if (before?.displayName !== after.displayName) await assignAround(services, after.id);
}
