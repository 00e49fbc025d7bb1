import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { unique } from '@domain/lists';

/** A stored document that does not fit its schema. The message names its path and fields, and none of its content. */
export class UnreadableDocument extends Error {
  constructor(path: string, error: z.ZodError) {
    super(`${path} has bad fields: ${unique(error.issues.map((issue) => issue.path.join('.'))).join(', ')}`);
    this.name = 'UnreadableDocument';
  }
}

/** For a `catch`: logs an unreadable document, so that the work goes on without it. Any other error is thrown again. */
export function passOver(error: unknown): undefined {
  if (!(error instanceof UnreadableDocument)) throw error;
  logger.error('Passed over a document', { cause: error.message });
  return undefined;
}
