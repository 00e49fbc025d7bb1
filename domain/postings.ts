import { z } from 'zod';
import { because, day, feeText, id, optionalText, requiredText } from './fields';
import { region } from './regions';
import type { Instant } from './time';

export const postingForm = z
  .object({ id, region, startDate: day, endDate: day, fee: feeText, description: requiredText(2000) })
  .refine((form) => form.startDate <= form.endDate, { path: ['endDate'], ...because('date_order') });
export type PostingFields = z.output<typeof postingForm>;

export interface Posting extends PostingFields {
  hostId: string;
  status: 'open' | 'filled' | 'closed';
  createdAt: Instant;
}

export const applicationForm = z.object({ message: optionalText(500) });

export interface Application extends z.output<typeof applicationForm> {
  id: string;
  postingId: string;
  hostId: string;
  managerId: string;
  status: 'pending' | 'chosen' | 'rejected';
  createdAt: Instant;
}

/** One id per pair, so nobody can apply twice. */
export const applicationId = (postingId: string, managerId: string): string => `${postingId}_${managerId}`;
