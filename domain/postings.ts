import { z } from 'zod';
import { because, day, feeText, id, optionalText, requiredText } from './fields';
import { SLOTS } from './place';
import { region } from './regions';
import { instant, reference } from './stored';
import type { Day } from './time';

export const postingForm = z
  .object({ id, region, startDate: day, endDate: day, fee: feeText, description: requiredText(2000) })
  .refine((form) => form.startDate <= form.endDate, { path: ['endDate'], ...because('date_order') });
export type PostingFields = z.output<typeof postingForm>;

export const postingSchema = z.object({
  id: reference,
  hostId: reference,
  region: z.string(),
  startDate: day,
  endDate: day,
  fee: z.int(),
  description: z.string(),
  status: z.enum(['open', 'filled', 'closed']),
  applicantCount: z.int().default(0),
  createdAt: instant,
});
export type Posting = z.output<typeof postingSchema>;

/** One whose dates have passed is over, whatever its status. */
export const isOpenPosting = ({ status, endDate }: Posting, today: Day): boolean =>
  status === 'open' && endDate >= today;

export const hiringForm = z.object({ accommodationId: id, slot: z.enum(SLOTS), fee: feeText });

export const applicationForm = z.object({ message: optionalText(500) });

export const applicationSchema = z.object({
  id: reference,
  postingId: reference,
  hostId: reference,
  managerId: reference,
  message: z.string(),
  status: z.enum(['pending', 'chosen', 'rejected']),
  createdAt: instant,
});
export type Application = z.output<typeof applicationSchema>;

/** One id per pair, so nobody can apply twice. */
export const applicationId = (postingId: string, managerId: string): string => `${postingId}_${managerId}`;
