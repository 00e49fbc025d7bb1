import { FIELD_ERRORS } from '@domain/fields';
import { problemOf } from '@/api/problems';
import { t } from '.';

/** A sentence for anything that a request can throw. */
export const problemText = (error: unknown): string => t(`problem.${problemOf(error)}`);

/** A sentence for a schema's error code. */
export function fieldErrorText(message: string): string {
  const [name, limit = ''] = message.split(':');
  return t(`field.${FIELD_ERRORS.find((known) => known === name) ?? 'required'}`, { limit });
}
