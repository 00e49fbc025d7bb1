import type { HostQuestion } from '@domain/question';
import type { Day } from '@domain/time';
import type { Source } from '@/store/live';
import { listSource, ref, write } from './firestore';

export const questionsSource = (hostId: string, today: Day, max: number): Source<HostQuestion[]> =>
  listSource('questions', {
    filters: [
      ['hostId', '==', hostId],
      ['until', '>=', today],
    ],
    order: ['until'],
    max,
  });

export const dismissQuestion = (id: string): Promise<void> =>
  write((transaction) => transaction.delete(ref('questions', id)));
