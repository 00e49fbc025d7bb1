import type { z } from 'zod';
import {
  type Application,
  applicationId,
  type Posting,
  type PostingFields,
  type postingSchema,
} from '@domain/postings';
import type { Day, Instant } from '@domain/time';
import { services } from '@/config/services';
import type { Source } from '@/store/live';
import { currentUser } from '@/store/session';
import { serverAction } from './call';
import { documentSource, listSource, ref, write } from './firestore';

export const postingSource = (postingId: string): Source<Posting | null> =>
  documentSource('jobPostings', postingId);

export const ownPostingsSource = (hostId: string, max: number): Source<Posting[]> =>
  listSource('jobPostings', { filters: [['hostId', '==', hostId]], order: ['createdAt', 'desc'], max });

export const boardSource = (areas: string[], today: Day, max: number): Source<Posting[]> =>
  listSource('jobPostings', {
    filters: [
      ['status', '==', 'open'],
      ['region', 'in', areas],
      ['endDate', '>=', today],
    ],
    order: ['endDate'],
    max,
  });

/** A posting's applications as one party may read them: all for its host, their own for a manager. */
export const applicationsSource = (
  postingId: string,
  party: 'hostId' | 'managerId',
  userId: string,
): Source<Application[]> =>
  listSource('applications', {
    filters: [
      ['postingId', '==', postingId],
      [party, '==', userId],
    ],
  });

export const ownApplicationsSource = (managerId: string, max: number): Source<Application[]> =>
  listSource('applications', {
    filters: [['managerId', '==', managerId]],
    order: ['createdAt', 'desc'],
    max,
  });

export function createPosting(fields: PostingFields, createdAt: Instant): Promise<void> {
  const posting: z.input<typeof postingSchema> = {
    ...fields,
    hostId: currentUser().id,
    status: 'open',
    createdAt,
  };
  return write((transaction) => transaction.set(ref('jobPostings', posting.id), posting));
}

export const closePosting = (postingId: string): Promise<void> =>
  write((transaction) => transaction.update(ref('jobPostings', postingId), { status: 'closed' }));

export function applyTo({ id: postingId, hostId }: Posting, message: string): Promise<void> {
  const managerId = currentUser().id;
  const application: Application = {
    id: applicationId(postingId, managerId),
    postingId,
    hostId,
    managerId,
    status: 'pending',
    message,
    createdAt: services().clock.now(),
  };
  const target = ref('applications', application.id);
  // An attempt whose reply was lost may have got through.
  return write(
    async (transaction) => (await transaction.get(target)).exists() || transaction.set(target, application),
  );
}

export const chooseApplicant = serverAction('chooseApplicant');
