import { compare, validateStrict } from 'compare-versions';
import { z } from 'zod';

/** What the server publishes about itself. */
export const releaseSchema = z.object({
  /** The format that the stored data is in. */
  format: z.int(),
  /** The oldest version of the app that it serves. */
  oldestApp: z.string().refine(validateStrict),
});
export type Release = z.output<typeof releaseSchema>;

export const RELEASE: Release = { format: 2, oldestApp: '2.0.0' };

export const RELEASE_ID = 'current';

export const isOlder = (version: string, than: string): boolean => compare(version, than, '<');
